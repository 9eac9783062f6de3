import { randomBytes } from 'node:crypto';
import type { Db, Queries } from './db.ts';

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

/** A random key for one purpose, made on first use and shared by every server on the database. */
export function sharedSecret(db: Db, purpose: string): Promise<string> {
  return db.write(async (trx) => {
    const secret = (await readMeta(trx, `secret:${purpose}`)) ?? randomBytes(32).toString('base64url');
    await writeMeta(trx, `secret:${purpose}`, secret);
    return secret;
  });
}
