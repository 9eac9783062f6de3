import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';
import { issueTokens } from '../../src/auth/tokens.ts';
import { openServices } from '../../src/services.ts';
import { readSettings } from '../../src/settings.ts';
import { apiClient } from '../client.ts';
import { freePort, serviceSettings } from '../infrastructure.ts';
import { roles, seedWorld } from '../world.ts';

/** The built command, as it is shipped. */
const CMS = fileURLToPath(new URL('../../../../dist/server/cms.js', import.meta.url));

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

export function cms(env, ...args: string[]): Promise<{ code: number; output: string }> {
  return new Promise((resolve) =>
    execFile(process.execPath, [CMS, ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    ),
  );
}

/** Starts `cms serve`, or another serving command, and waits until it answers. */
export async function serve(env, command = 'serve') {
  const port = env.PORT ?? String(await freePort());
  const child = spawn(process.execPath, [CMS, command], { env: { ...env, PORT: port } });
  const exited = once(child, 'exit').then(([code]) => code);
  const server = {
    url: `http://127.0.0.1:${port}`,
    output: '',
    stop: (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), exited),
  };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (server.output += chunk));
  onTestFinished(async () => void (await server.stop('SIGKILL')));

  await vi.waitFor(() => child.exitCode !== null || fetch(`${server.url}/health`), { timeout: 90_000, interval: 25 });
  if (child.exitCode !== null) throw new Error(`cms ${command} ended: ${server.output}`);
  return server;
}
