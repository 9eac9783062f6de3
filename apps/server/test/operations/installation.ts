import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { issueTokens } from '../../src/auth/tokens.ts';
import { openServices } from '../../src/services.ts';
import { readSettings } from '../../src/settings.ts';
import { apiClient } from '../client.ts';
import { serviceSettings } from '../infrastructure.ts';
import { roles, seedWorld } from '../world.ts';
import { startCommand } from './command.ts';

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'cms-operations-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** Settings for a new data folder, on PostgreSQL and S3 when the tests run with those. */
export async function emptyInstallation({ sqlite = false } = {}): Promise<Record<string, string>> {
  return {
    CMS_DATA_DIR: join(await scratchFolder(), 'data'),
    CMS_RATE_LIMIT: '1000000',
    ...(!sqlite && (await serviceSettings())),
  };
}

export async function inspect(env, work) {
  const services = await openServices(readSettings(env));
  return work(services).finally(services.close);
}

/** Fills an installation with the test world. `as(server, role)` is then a client that stays signed in across restarts. */
export function populate(env) {
  return inspect(env, async ({ db }) => {
    const world = await seedWorld(db);
    const tokens = {};
    for (const role of roles)
      tokens[role] = (
        await db.write((trx) => issueTokens(trx, { userId: world.users[role].id, familyId: randomUUID() }))
      ).access_token;
    return { ...world, tokens, as: (server, role) => apiClient(server.url, () => tokens[role]) };
  });
}

/** Starts `cms serve`, or another serving command, until the test ends. */
export async function serve(...args: Parameters<typeof startCommand>) {
  const server = await startCommand(...args);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}
