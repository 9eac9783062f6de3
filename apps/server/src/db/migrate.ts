import { timestamp, type Db } from './db.ts';
import { createProjects } from './migrations/0001-projects.ts';
import { createAccounts } from './migrations/0002-accounts.ts';
import { createRecords } from './migrations/0003-records.ts';
import { createFiles } from './migrations/0004-files.ts';
import { createDelivery } from './migrations/0005-delivery.ts';
import { createUsers } from './migrations/0006-users.ts';
import { createSupport } from './migrations/0007-support.ts';
import { createStats } from './migrations/0008-stats.ts';
import { createMailboxes } from './migrations/0009-mailboxes.ts';

/** In order. A released migration never changes: add another. */
export const migrations = {
  '0001-projects': createProjects,
  '0002-accounts': createAccounts,
  '0003-records': createRecords,
  '0004-files': createFiles,
  '0005-delivery': createDelivery,
  '0006-users': createUsers,
  '0007-support': createSupport,
  '0008-stats': createStats,
  '0009-mailboxes': createMailboxes,
};

/** Runs as one write, so it happens wholly or not at all, and once when several servers start together. */
export function migrate(db: Db): Promise<void> {
  return db.write(async (trx) => {
    await trx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .addColumn('at', 'text', (column) => column.notNull())
      .execute();
    const done = (await trx.selectFrom('migrations').select('name').execute()).map((row) => row.name);
    const unknown = done.find((name) => !(name in migrations));
    if (unknown)
      throw new Error(
        `The database was written by a newer release (it has migration ${unknown}). Upgrade cms to open it.`,
      );

    for (const [name, run] of Object.entries(migrations)) {
      if (done.includes(name)) continue;
      await run(trx);
      await trx.insertInto('migrations').values({ name, at: timestamp() }).execute();
    }
  });
}
