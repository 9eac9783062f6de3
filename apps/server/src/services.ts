import type { Db } from './db/db.ts';
import { openDb } from './db/open.ts';
import type { Settings } from './settings.ts';
import { openStorage, type Storage } from './storage/storage.ts';

/** What operations work with. */
export interface Services {
  settings: Settings;
  db: Db;
  storage: Storage;
  close(): Promise<void>;
}

export async function openServices(settings: Settings): Promise<Services> {
  const db = await openDb(settings);
  const storage = await openStorage(settings);
  return { settings, db, storage, close: () => db.close() };
}
