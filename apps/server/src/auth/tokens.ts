import type { TokenReply } from '@cms/contract/auth';
import { messages } from '@cms/contract/messages';
import { timestamp, type Db, type Queries } from '../db/db.ts';
import { Refusal } from '../http/refusal.ts';
import { hashToken, newToken } from './secrets.ts';

const ACCESS_SECONDS = 15 * 60;
const REFRESH_MS = 60 * 24 * 3600_000;
const GRACE_MS = 60_000;

/** OAuth clients read `error`; ours read `code`. */
export function oauthRefusal(error: string, detail: string, code = error): Refusal {
  return new Refusal(400, code, detail, { error, error_description: detail });
}

export async function issueTokens(
  trx: Queries,
  { userId, familyId }: { userId: string; familyId: string },
): Promise<TokenReply> {
  const user = await trx.selectFrom('users').select('status').where('id', '=', userId).executeTakeFirstOrThrow();
  if (user.status !== 'active') throw oauthRefusal('invalid_grant', messages.accountInactive, 'account_inactive');

  const [access, refresh] = [newToken(), newToken()];
  await trx
    .insertInto('accessTokens')
    .values({ hash: hashToken(access), userId, familyId, expiresAt: timestamp(ACCESS_SECONDS * 1000) })
    .execute();
  await trx
    .insertInto('refreshTokens')
    .values({ hash: hashToken(refresh), userId, familyId, expiresAt: timestamp(REFRESH_MS) })
    .execute();
  return { access_token: access, refresh_token: refresh, token_type: 'Bearer', expires_in: ACCESS_SECONDS };
}

async function endFamily(trx: Queries, familyId: string): Promise<void> {
  for (const table of ['accessTokens', 'refreshTokens'] as const)
    await trx.deleteFrom(table).where('familyId', '=', familyId).execute();
}

/** Signs a user out everywhere, or everywhere but in one family. */
export async function endSignIns(trx: Queries, userId: string, keptFamilyId = ''): Promise<void> {
  await trx.deleteFrom('authCodes').where('userId', '=', userId).execute();
  for (const table of ['accessTokens', 'refreshTokens'] as const) {
    await trx.deleteFrom(table).where('userId', '=', userId).where('familyId', '!=', keptFamilyId).execute();
  }
}

function findRefreshToken(trx: Queries, token: string) {
  return trx
    .selectFrom('refreshTokens')
    .selectAll()
    .where('hash', '=', hashToken(token))
    .where('expiresAt', '>', timestamp())
    .executeTakeFirst();
}

/**
 * A used token works again for a short grace, which covers two refreshes at once. After that it works only for the
 * very `attempt` that used it, while nothing newer has been used: that is a lost reply. Anything else is a stolen copy.
 */
export async function rotateTokens(db: Db, token: string, attempt: string | undefined): Promise<TokenReply> {
  const attemptHash = attempt ? hashToken(attempt) : null;
  const reply = await db.write(async (trx) => {
    const stored = await findRefreshToken(trx, token);
    if (!stored) return undefined;
    const { usedAt, familyId, hash } = stored;
    if (usedAt === null) {
      await trx
        .updateTable('refreshTokens')
        .set({ usedAt: timestamp(), attemptHash })
        .where('hash', '=', hash)
        .execute();
    } else if (usedAt < timestamp(-GRACE_MS)) {
      const newerUse = await trx
        .selectFrom('refreshTokens')
        .select('hash')
        .where('familyId', '=', familyId)
        .where('hash', '!=', hash)
        .where('usedAt', '>=', usedAt)
        .executeTakeFirst();
      if (!attemptHash || attemptHash !== stored.attemptHash || newerUse) return endFamily(trx, familyId);
    }
    return issueTokens(trx, stored);
  });
  if (!reply) throw oauthRefusal('invalid_grant', 'Sign in again');
  return reply;
}

export function revokeTokens(db: Db, refreshToken: string): Promise<void> {
  return db.write(async (trx) => {
    const stored = await findRefreshToken(trx, refreshToken);
    if (stored) await endFamily(trx, stored.familyId);
  });
}

export function dropExpiredTokens(db: Db): Promise<void> {
  return db.write(async (trx) => {
    for (const table of ['authCodes', 'accessTokens', 'refreshTokens'] as const) {
      await trx.deleteFrom(table).where('expiresAt', '<=', timestamp()).execute();
    }
  });
}
