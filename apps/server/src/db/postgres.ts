import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import { markEngine, type Db } from './db.ts';
import { createWriteQueue } from './writeQueue.ts';

function connect(connectionString: string, max: number) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, max, types, connectionTimeoutMillis: 10_000, keepAlive: true });
  // A lost connection fails its query and is replaced; unheard, its error event would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  return markEngine(new Kysely({ dialect: new PostgresDialect({ pool, cursor: Cursor }) }), 'postgres');
}

export function openPostgres(url: string): Db {
  // Separate pools, so that slow searches cannot take the connections that reads and saves need.
  const read = connect(url, 8);
  const scanner = connect(url, 3);
  const writer = connect(url, 1);
  const { write, drained } = createWriteQueue(writer);
  return {
    engine: 'postgres',
    read,
    write,
    scan: async (query) => (await scanner.executeQuery(query)).rows,
    snapshot: (work) =>
      scanner
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((view) => work(markEngine(view, 'postgres'))),
    async close() {
      await drained();
      await Promise.all([read, scanner, writer].map((pool) => pool.destroy()));
    },
  };
}
