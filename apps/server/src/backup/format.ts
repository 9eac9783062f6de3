import { sql } from 'kysely';
import * as z from 'zod';
import { migrate } from '../db/migrate.ts';
import { openSqlite } from '../db/sqlite.ts';

/**
 * A backup is a gzipped tar: this header, then `rows/<table>/<n>.json` (arrays of rows, parents before children),
 * then `media/<key>`. It holds no SQL, so it restores onto either engine.
 */
export const HEADER_ENTRY = 'backup.json';
export const headerSchema = z.object({
  format: z.literal('cms-backup'),
  version: z.number(),
  takenAt: z.string(),
  migrations: z.array(z.string()),
});
export type Header = z.infer<typeof headerSchema>;
export const FORMAT_VERSION = 1;

/** The tables that these migrations make, in the order in which they make them. */
export async function tablesAfter(migrations: string[]): Promise<string[]> {
  const scratch = openSqlite(':memory:');
  const { rows } = await scratch.write(async (trx) => {
    await migrate(trx, migrations);
    return sql<{ name: string }>`select name from sqlite_schema where type = 'table' order by rowid`.execute(trx);
  });
  await scratch.close();
  return rows.map(({ name }) => name).filter((name) => name !== 'migrations' && !name.startsWith('sqlite_'));
}
