import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';

export async function freePort(wanted = 0): Promise<number> {
  const probe = createServer();
  await once(probe.listen(wanted, '127.0.0.1'), 'listening');
  const { port } = probe.address();
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

/** A free port whose next one is free too, for the demo and its site. */
export async function freePortPair(): Promise<number> {
  const port = await freePort();
  return freePort(port + 1).then(() => port, freePortPair);
}

/** Settings for an empty PostgreSQL database and the S3 store under `npm run test:services`; otherwise none. */
export async function serviceSettings(): Promise<Record<string, string>> {
  const { CMS_TEST_POSTGRES_URL: postgres, CMS_TEST_S3: s3 } = process.env;
  if (!postgres) return {};
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(postgres);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return { DATABASE_URL: new URL(`/${name}`, postgres).href, ...(s3 && JSON.parse(s3)) };
}
