import type { Queries } from './db.ts';

export async function readMeta(queries: Queries, key: string): Promise<string | undefined> {
  return (await queries.selectFrom('meta').select('value').where('key', '=', key).executeTakeFirst())?.value;
}

export async function writeMeta(trx: Queries, key: string, value: string): Promise<void> {
  await trx
    .insertInto('meta')
    .values({ key, value })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ value }))
    .execute();
}
