import type { Queries } from '../db/db.ts';
import { readMeta, writeMeta } from '../db/meta.ts';

const KEY = 'support:changes';

/** How many changes support has had. Writes are serial, so every server sees the numbers appear in order. */
export async function latestChange(queries: Queries): Promise<number> {
  return Number((await readMeta(queries, KEY)) ?? 0);
}

export async function nextChange(trx: Queries): Promise<number> {
  const seq = (await latestChange(trx)) + 1;
  await writeMeta(trx, KEY, String(seq));
  return seq;
}
