import rateLimit from '@fastify/rate-limit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../http/app.ts';
import { Refusal } from '../http/refusal.ts';
import type { Access, Account } from '../projects/caller.ts';
import { requireLicence } from '../projects/member.ts';
import type { Services } from '../services.ts';
import { authenticate } from './authenticate.ts';

function requireAccess({ user, member }: Account, access: Access): void {
  if (access === 'staff' && user.role !== 'staff')
    throw new Refusal(403, 'staff_only', "Only the provider's staff can do this");
  if (access === 'member' && !member) throw new Refusal(403, 'no_access', 'Provider staff have no access to a project');
  if (access === 'admin' && user.role !== 'admin')
    throw new Refusal(403, 'admin_only', 'Only an administrator can do this');
}

/** The one door: it knows the caller, and applies the route's access rule, the licence and the rate limit before any body is read. */
export async function guardRoutes(app: App, { db, settings }: Services): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: settings.rateLimit,
    timeWindow: 60_000,
    cache: 50_000,
    keyGenerator: (request) => request.account?.user.id ?? request.ip,
  });
  const countRequest = app.createRateLimit();

  async function limitRate(request: FastifyRequest, reply: FastifyReply) {
    const usage = await countRequest(request);
    if (usage.isAllowed || !usage.isExceeded) return;
    reply.header('retry-after', usage.ttlInSeconds);
    throw new Refusal(
      429,
      'rate_limited',
      `More than ${settings.rateLimit} requests in a minute. Try again in ${usage.ttlInSeconds} seconds`,
    );
  }

  app.decorateRequest('account', undefined);
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} declares no access rule`);
  });
  app.addHook('onRequest', async (request, reply) => {
    // Only the answer for an unknown address has no rule.
    const { access = 'public', whileExpired } = request.routeOptions.config;
    if (access === 'public') return request.url === '/health' ? undefined : limitRate(request, reply);

    try {
      request.account = await authenticate(db, request.headers.authorization);
    } finally {
      await limitRate(request, reply);
    }
    const { member } = request.account;
    requireAccess(request.account, access);
    if (member && !whileExpired && request.method !== 'GET' && request.method !== 'HEAD') requireLicence(member);
  });
}
