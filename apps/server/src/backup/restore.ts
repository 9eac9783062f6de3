import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { sql } from 'kysely';
import { extract } from 'tar-stream';
import type { Queries } from '../db/db.ts';
import { appliedMigrations, migrate, refuseNewer } from '../db/migrate.ts';
import { connectDb } from '../db/open.ts';
import type { Settings } from '../settings.ts';
import { isStorageKey, openStorage, type Storage } from '../storage/storage.ts';
import { FORMAT_VERSION, HEADER_ENTRY, headerSchema, tablesAfter } from './format.ts';

const ROWS_AN_INSERT = 500;
const NOT_A_BACKUP = 'This is not a whole backup made by cms backup';

/** A server that was started once, with nobody in it, still counts as empty. */
async function clearUnusedDatabase(trx: Queries): Promise<void> {
  const applied = await appliedMigrations(trx);
  if (applied.length === 0) return;
  for (const table of ['projects', 'users'] as const) {
    if (await trx.selectFrom(table).select('id').limit(1).executeTakeFirst()) {
      throw new Error(`This database already holds ${table}. Restore into an empty data folder or database`);
    }
  }
  for (const table of ['migrations', ...(await tablesAfter(applied)).reverse()])
    await trx.schema.dropTable(table).execute();
}

async function startFromHeader(trx: Queries, entry: unknown): Promise<string[]> {
  const { data: header } = headerSchema.safeParse(entry);
  if (!header) throw new Error(NOT_A_BACKUP);
  if (header.version > FORMAT_VERSION)
    throw new Error('This backup was written by a newer release. Upgrade cms to open it');
  refuseNewer(header.migrations, 'backup');
  await migrate(trx, header.migrations);
  return tablesAfter(header.migrations);
}

async function insertRows(trx: Queries, table: string, rows: Record<string, unknown>[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  for (let start = 0; start < rows.length; start += ROWS_AN_INSERT) {
    const tuples = rows
      .slice(start, start + ROWS_AN_INSERT)
      .map((row) => sql`(${sql.join(columns.map((column) => row[column]))})`);
    await sql`insert into ${sql.id(table)} (${sql.join(columns.map((column) => sql.id(column)))}) values ${sql.join(tuples)}`.execute(
      trx,
    );
  }
}

async function load(trx: Queries, storage: Storage, file: string): Promise<void> {
  const archive = extract();
  const unpacked = pipeline(createReadStream(file), createGunzip(), archive).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(cause.syscall ? `Cannot read ${file}` : NOT_A_BACKUP, { cause });
  });

  async function loadEntries() {
    let tables: string[] | undefined;
    for await (const entry of archive) {
      const { name, size = 0 } = entry.header;
      const [, table = ''] = /^rows\/(\w+)\/\d+\.json$/.exec(name) ?? [];
      const key = name.replace(/^media\//, '');
      if (!tables && name === HEADER_ENTRY) tables = await startFromHeader(trx, await json(entry));
      else if (tables?.includes(table)) await insertRows(trx, table, (await json(entry)) as Record<string, unknown>[]);
      else if (tables && isStorageKey(key)) await storage.put(key, Readable.from(entry, { objectMode: false }), size);
      else throw new Error(NOT_A_BACKUP);
    }
    if (!tables) throw new Error(NOT_A_BACKUP);
  }

  // Both must end before the transaction does. A damaged file breaks both, and then the unpacking knows why.
  const [unpacking, loading] = await Promise.allSettled([unpacked, loadEntries()]);
  const broken = unpacking.status === 'rejected' && (unpacking.reason as Error);
  if (loading.status === 'rejected') throw broken && broken.cause === loading.reason ? broken : loading.reason;
  if (broken) throw broken;
}

/** Restores in one transaction, so that a damaged backup leaves the database empty. An older release's data is then migrated. */
export async function restore(settings: Settings, file: string): Promise<void> {
  const db = await connectDb(settings);
  try {
    const storage = await openStorage(settings);
    await db.write(async (trx) => {
      await clearUnusedDatabase(trx);
      await load(trx, storage, file);
      await migrate(trx);
    });
  } finally {
    await db.close();
  }
}
