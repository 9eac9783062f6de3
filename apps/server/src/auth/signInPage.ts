import { readFile } from 'node:fs/promises';
import { OAUTH_CLIENT_ID, PHONE_REDIRECT_URI } from '@cms/contract/auth';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import type { Routes } from '../http/app.ts';
import { assetPath } from '../http/assets.ts';
import { sendPage } from '../http/page.ts';
import { Refusal } from '../http/refusal.ts';
import { signIn } from './signIn.ts';

// With no action, the form posts to the page's own address, which holds the authorization request.
const FORM = `<form method="post">
<label for="email">E-mail</label>
<input id="email" name="email" type="email" value="{{email}}" autocomplete="username" autocapitalize="none" required{{^email}} autofocus{{/email}}>
<label for="password">Password</label>
<input id="password" name="password" type="password" autocomplete="current-password" required{{#email}} autofocus{{/email}}>
<button>Sign in</button>
</form>
<p>Forgot your password? Your administrator can send you a link to choose a new one.</p>`;

const credentialsSchema = z.object({ email: z.string().max(1000).catch(''), password: z.string().max(1000).catch('') });

export const signInPageRoutes: Routes = (app, { db, settings }) => {
  const devOrigins = settings.devOrigin ? [settings.devOrigin] : [];
  const redirectUris = [
    PHONE_REDIRECT_URI,
    `${settings.publicUrl}/app/auth`,
    ...devOrigins.map((origin) => `${origin}/auth`),
  ];
  const requestSchema = z.object({
    response_type: z.literal('code', 'response_type must be code'),
    client_id: z.literal(OAUTH_CLIENT_ID, `client_id must be ${OAUTH_CLIENT_ID}`),
    redirect_uri: z.enum(
      redirectUris,
      `This address may not receive a sign-in. The web panel is at ${settings.publicUrl}/app`,
    ),
    code_challenge_method: z.literal('S256', 'code_challenge_method must be S256'),
    code_challenge: z
      .string('code_challenge is missing')
      .regex(/^[\w-]{43}$/, 'code_challenge must be a SHA-256 hash in base64url'),
    state: z.string().max(1000).optional(),
  });

  const showForm = (reply: FastifyReply, view: { email?: string; error?: string } = {}) =>
    sendPage(reply, { title: 'Sign in', lead: 'Use the account that your administrator gave you.', ...view }, FORM, [
      'cms:',
      ...devOrigins,
    ]);

  app.route({
    method: ['GET', 'POST'],
    url: '/auth/authorize',
    config: { access: 'public' },
    schema: {
      summary: 'The sign-in form: OAuth 2 authorization code with PKCE',
      description: 'Post the form fields `email` and `password` to the same address. A 303 then carries the `code`.',
      produces: ['text/html'],
      described: { querystring: requestSchema },
    },
    async handler(request, reply) {
      const parsed = requestSchema.safeParse(request.query);
      if (!parsed.success)
        return sendPage(reply.status(400), { title: 'Cannot sign in', error: parsed.error.issues[0]?.message });
      if (request.method !== 'POST') return showForm(reply);

      const { redirect_uri: redirectUri, code_challenge: challenge, state } = parsed.data;
      const credentials = credentialsSchema.parse({ ...(request.body as object) });
      try {
        const outcome = await signIn(db, { ...credentials, address: request.ip, redirectUri, challenge });
        return await reply.redirect(
          `${redirectUri}?${new URLSearchParams({ ...outcome, ...(state && { state }) })}`,
          303,
        );
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return showForm(reply.status(error.status), { email: credentials.email, error: error.message });
      }
    },
  });

  app.get(
    '/auth/fonts/:weight.woff2',
    { config: { access: 'public' }, schema: { hide: true, params: z.object({ weight: z.enum(['400', '600']) }) } },
    async ({ params }, reply) => {
      const font = await readFile(
        assetPath(`node_modules/@fontsource/inter/files/inter-latin-${params.weight}-normal.woff2`),
      );
      return reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(font);
    },
  );
};
