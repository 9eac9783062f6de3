import type { User } from '@cms/contract/manifest';
import { forgiveAttempt } from '../auth/attempts.ts';
import { hashPassword, hashToken, newToken } from '../auth/secrets.ts';
import { endSignIns } from '../auth/tokens.ts';
import { timestamp, type Db, type Queries } from '../db/db.ts';
import type { Settings } from '../settings.ts';
import { userColumns } from './store.ts';

const DAY_MS = 24 * 3600_000;
export const linkDays = (user: Pick<User, 'status'>) => (user.status === 'invited' ? 7 : 1);

export const SET_PASSWORD_PATH = '/auth/set-password';

export interface IssuedLink {
  user: User;
  link: string;
  expiresAt: string;
}

const digestOf = (passwordHash: string | null) => hashToken(passwordHash ?? '');

/** A link with which the user chooses a password, once. It replaces any earlier one. */
export async function issuePasswordLink(
  trx: Queries,
  { publicUrl }: Pick<Settings, 'publicUrl'>,
  userId: string,
  issuedBy: string | null = null,
): Promise<IssuedLink> {
  const { passwordHash, ...user } = await trx
    .selectFrom('users')
    .select([...userColumns, 'passwordHash'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const token = newToken();
  const expiresAt = timestamp(linkDays(user) * DAY_MS);
  await trx.deleteFrom('passwordLinks').where('userId', '=', userId).execute();
  await trx
    .insertInto('passwordLinks')
    .values({ userId, hash: hashToken(token), replaces: digestOf(passwordHash), issuedBy, expiresAt })
    .execute();
  return { user, link: `${publicUrl}${SET_PASSWORD_PATH}?token=${token}`, expiresAt };
}

/** Whose link this is, if it still works. */
export async function holderOfLink(queries: Queries, token: string) {
  const holder = await queries
    .selectFrom('passwordLinks')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'name', 'email', 'role', 'status', 'passwordHash', 'replaces'])
    .where('hash', '=', hashToken(token))
    .where('expiresAt', '>', timestamp())
    .where('status', '!=', 'disabled')
    .executeTakeFirst();
  return holder && holder.replaces === digestOf(holder.passwordHash) ? holder : undefined;
}

/** Sets the password and signs the user out everywhere. False if the link no longer works. */
export async function redeemLink(db: Db, token: string, password: string, address: string): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  return db.write(async (trx) => {
    const holder = await holderOfLink(trx, token);
    if (!holder) return false;
    await trx.deleteFrom('passwordLinks').where('userId', '=', holder.id).execute();
    await trx.updateTable('users').set({ passwordHash, status: 'active' }).where('id', '=', holder.id).execute();
    await endSignIns(trx, holder.id);
    // Someone who forgot their password has often just used up their attempts.
    await forgiveAttempt(trx, holder.email, address);
    return true;
  });
}
