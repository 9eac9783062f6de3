import { changePasswordSchema, OAUTH_CLIENT_ID, tokenReplySchema } from '@cms/contract/auth';
import formBody from '@fastify/formbody';
import * as z from 'zod';
import { noContent, type Routes } from '../http/app.ts';
import { repeatWhileServing } from '../http/chores.ts';
import { accountOf } from '../projects/caller.ts';
import { changePassword, redeemCode } from './signIn.ts';
import { signInPageRoutes } from './signInPage.ts';
import { dropExpiredTokens, oauthRefusal, revokeTokens, rotateTokens } from './tokens.ts';

const clientId = z.literal(OAUTH_CLIENT_ID).optional();
const grantSchema = z.discriminatedUnion('grant_type', [
  z.object({
    grant_type: z.literal('authorization_code'),
    client_id: clientId,
    code: z.string(),
    code_verifier: z.string().regex(/^[\w.~-]{43,128}$/),
    redirect_uri: z.string(),
  }),
  z.object({
    grant_type: z.literal('refresh_token'),
    client_id: clientId,
    refresh_token: z.string(),
    attempt: z.string().optional().describe('A random string, sent again when retrying a refresh whose reply was lost'),
  }),
]);

export const authRoutes: Routes = async (app, services) => {
  const { db } = services;
  await app.register(formBody, { bodyLimit: 16_384 });
  await signInPageRoutes(app, services);
  repeatWhileServing(app, 'dropping expired tokens', 3600_000, () => dropExpiredTokens(db));

  app.post(
    '/auth/token',
    {
      config: { access: 'public' },
      attachValidation: true,
      schema: {
        summary: 'Exchange a code or a refresh token',
        consumes: ['application/x-www-form-urlencoded'],
        body: grantSchema,
        response: { 200: tokenReplySchema },
      },
    },
    ({ body, validationError }) => {
      if (validationError) throw oauthRefusal('invalid_request', validationError.message);
      return body.grant_type === 'refresh_token'
        ? rotateTokens(db, body.refresh_token, body.attempt)
        : redeemCode(db, body);
    },
  );

  app.post(
    '/auth/revoke',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign out: end the sign-in that a refresh token belongs to',
        body: z.object({ token: z.string() }),
        response: { 200: z.object({}) },
      },
    },
    async ({ body }) => {
      await revokeTokens(db, body.token);
      return {};
    },
  );

  app.put(
    '/auth/password',
    {
      config: { access: 'account', whileExpired: true },
      schema: { summary: "Change the caller's password", body: changePasswordSchema, response: noContent },
    },
    async (request, reply) => {
      await changePassword(db, accountOf(request), request.body, request.ip);
      return reply.status(204).send();
    },
  );
};
