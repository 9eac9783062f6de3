import type { Queries } from '../db/db.ts';

/** Every storage key that the database refers to, earlier versions and the trash included. */
export function referredKeys(view: Queries): Promise<{ key: string; sizeBytes: number }[]> {
  return view.selectFrom('fileVersions').select(['storageKey as key', 'sizeBytes']).distinct().execute();
}

export async function isReferred(queries: Queries, key: string): Promise<boolean> {
  const row = await queries
    .selectFrom('fileVersions')
    .select('version')
    .where('storageKey', '=', key)
    .executeTakeFirst();
  return row !== undefined;
}
