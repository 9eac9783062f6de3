import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { issueTokens } from '../src/auth/tokens.ts';
import { migrate } from '../src/db/migrate.ts';
import { openSqlite } from '../src/db/sqlite.ts';
import { buildServer } from '../src/server.ts';
import { openServices } from '../src/services.ts';
import { readSettings } from '../src/settings.ts';
import { openStorage } from '../src/storage/storage.ts';
import { apiClient } from './client.ts';
import { noFaults, obeyFaults } from './faults.ts';
import { freePort, serviceSettings } from './infrastructure.ts';
import { seedWorld, type Role, type SectionKey } from './world.ts';

export interface ServerOptions {
  env?: Record<string, string>;
  /** Uses a database file, as a real server does, instead of memory. */
  onDisk?: boolean;
  panel?: any;
  /** Fills the empty database in place of `seedWorld`, and gives the same shape. */
  seed?: (services) => Promise<any>;
  siteUrl?: string;
}

async function inMemory(settings) {
  const db = openSqlite(':memory:');
  await db.write(migrate);
  return { settings, db, storage: await openStorage(settings), close: () => db.close() };
}

/** The real server on a free loopback port, with an empty world of its own. */
export async function startServer({ env = {}, onDisk, panel, seed, siteUrl }: ServerOptions = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'cms-test-'));
  const port = await freePort();
  const environment = {
    PORT: String(port),
    CMS_DATA_DIR: dataDir,
    CMS_LOG_LEVEL: 'error',
    CMS_RATE_LIMIT: '1000000',
    ...(await serviceSettings()),
    ...env,
  };
  const settings = readSettings(environment);
  const services = await (onDisk || settings.databaseUrl ? openServices(settings) : inMemory(settings));
  const { db } = services;
  const world: Awaited<ReturnType<typeof seedWorld>> = await (seed ? seed(services) : seedWorld(db, siteUrl));

  const faults = noFaults();
  const routes: { method: string; url: string; access: string }[] = [];
  const app = await buildServer(services, {
    panel,
    extras(server) {
      obeyFaults(server, faults);
      server.addHook(
        'onRoute',
        ({ method, url, config }) =>
          void routes.push(...[method].flat().map((each) => ({ method: each, url, access: config?.access }))),
      );
    },
  });
  await app.listen({ port, host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;

  const tokensFor = (userId: string) => db.write((trx) => issueTokens(trx, { userId, familyId: randomUUID() }));
  const tokens = new Map();
  /** A client signed in with a role, or as the user with an id. */
  const as = (who: Role | (string & {})) =>
    apiClient(url, async () => {
      if (!tokens.has(who)) tokens.set(who, tokensFor(world.users[who]?.id ?? who));
      return (await tokens.get(who)).access_token;
    });

  return {
    ...world,
    url,
    app,
    services,
    db,
    faults,
    routes,
    environment,
    as,
    tokensFor,
    visitor: apiClient(url),
    /** Creates a record through the API, and fails if it is refused. */
    async create(section: SectionKey, values: object, role: Role = 'admin') {
      const answer = await as(role).post(`/records/${randomUUID()}`, { sectionId: world.sections[section], values });
      if (answer.status !== 201) throw new Error(`Creating a record answered ${answer.status}: ${answer.body.detail}`);
      return answer.body;
    },
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await services.close();
      await rm(dataDir, { recursive: true, force: true, maxRetries: 10 });
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startServer>>;
