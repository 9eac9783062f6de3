import type { Consent } from '@cms/contract/assistant';
import type { User } from '@cms/contract/manifest';
import { timestamp, type Db, type Queries } from '../db/db.ts';
import { Refusal } from '../http/refusal.ts';
import { requireLicence, type Member } from '../projects/member.ts';
import { userColumns } from '../users/store.ts';

const storedUser = (queries: Queries, userId: string): Promise<User> =>
  queries.selectFrom('users').select(userColumns).where('id', '=', userId).executeTakeFirstOrThrow();

/** The gate before anything that a user wrote reaches the assistant. */
export async function requireConsent(queries: Queries, userId: string, detail: string): Promise<void> {
  if ((await storedUser(queries, userId)).aiConsent !== 'granted') throw new Refusal(403, 'consent_required', detail);
}

/** Withdrawing works under an expired licence too, and deletes the chat. */
export function changeConsent(db: Db, member: Member, aiConsent: Consent): Promise<User> {
  if (aiConsent === 'granted') requireLicence(member);
  const { id } = member.user;
  return db.write(async (trx) => {
    await trx
      .updateTable('users')
      .set({ aiConsent, aiConsentAt: aiConsent === 'unset' ? null : timestamp() })
      .where('id', '=', id)
      .where('aiConsent', '!=', aiConsent)
      .execute();
    if (aiConsent !== 'granted') await trx.deleteFrom('assistantExchanges').where('userId', '=', id).execute();
    return storedUser(trx, id);
  });
}
