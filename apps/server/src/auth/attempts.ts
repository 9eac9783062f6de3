import { timestamp, type Db, type Queries } from '../db/db.ts';
import { Refusal } from '../http/refusal.ts';
import { hashToken } from './secrets.ts';

const WINDOW_MINUTES = 15;

// The tight limit is for one address, so that a stranger cannot easily lock an owner out.
function countersFor(email: string, address: string) {
  return [
    { key: hashToken(`pair ${address} ${email}`), most: 10 },
    { key: hashToken(`email ${email}`), most: 50 },
    { key: hashToken(`address ${address}`), most: 100 },
  ] as const;
}

/** Counts a password attempt before it is checked, so that simultaneous guesses count too. */
export function countAttempt(db: Db, email: string, address: string): Promise<void> {
  return db.write(async (trx) => {
    await trx.deleteFrom('attempts').where('expiresAt', '<=', timestamp()).execute();
    for (const { key, most } of countersFor(email, address)) {
      const { count } = await trx
        .insertInto('attempts')
        .values({ key, count: 1, expiresAt: timestamp(WINDOW_MINUTES * 60_000) })
        .onConflict((conflict) => conflict.column('key').doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) })))
        .returning('count')
        .executeTakeFirstOrThrow();
      if (count > most)
        throw new Refusal(429, 'too_many_attempts', `Too many attempts. Try again in ${WINDOW_MINUTES} minutes`);
    }
  });
}

/** The password was right, so this attempt does not count. */
export async function forgiveAttempt(trx: Queries, email: string, address: string): Promise<void> {
  const [pair, ...wider] = countersFor(email, address);
  await trx.deleteFrom('attempts').where('key', '=', pair.key).execute();
  await trx
    .updateTable('attempts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where(
      'key',
      'in',
      wider.map(({ key }) => key),
    )
    .execute();
}
