import { join } from 'node:path';
import type { Settings } from '../settings.ts';
import type { Db } from './db.ts';
import { migrate } from './migrate.ts';
import { openSqlite } from './sqlite.ts';

export async function openDb({ databaseUrl, dataDir }: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Db> {
  const db = databaseUrl
    ? (await import('./postgres.ts')).openPostgres(databaseUrl)
    : openSqlite(join(dataDir, 'cms.sqlite'));
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}
