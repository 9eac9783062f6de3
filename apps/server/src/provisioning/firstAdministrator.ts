import { timestamp, type Queries } from '../db/db.ts';
import { Refusal } from '../http/refusal.ts';
import type { Settings } from '../settings.ts';
import { createInvitation } from '../users/invitations.ts';
import { issuePasswordLink } from '../users/passwordLinks.ts';
import { usersOf } from '../users/store.ts';
import { faultAt } from './faults.ts';
import type { ProjectFile } from './projectSchema.ts';

const setStatus = (trx: Queries, id: string, status: 'invited' | 'disabled') =>
  trx.updateTable('users').set({ status }).where('id', '=', id).execute();

/** Acts only while the project has no active administrator: after that, its users are the client's business. */
export async function inviteAdministrator(
  trx: Queries,
  settings: Settings,
  projectId: string,
  { administrator }: ProjectFile,
): Promise<string[]> {
  const admins = await usersOf(trx, projectId)
    .leftJoin('passwordLinks', 'userId', 'id')
    .select(['id', 'email', 'status', 'expiresAt'])
    .where('role', '=', 'admin')
    .execute();
  if (admins.some(({ status }) => status === 'active')) return [];
  if (!administrator) return admins.length > 0 ? [] : ['Nobody can sign in yet: add an administrator to the file.'];

  const { email } = administrator;
  // An address that the file no longer names was probably mistyped, and its link must not stay open.
  for (const { id } of admins.filter((admin) => admin.email !== email)) await setStatus(trx, id, 'disabled');

  const known = admins.find((admin) => admin.email === email);
  // A new link would void the one that the client has been sent.
  if (known?.status === 'invited' && known.expiresAt && known.expiresAt > timestamp())
    return [`The invitation of ${email} is still open, until ${known.expiresAt.slice(0, 10)}.`];
  if (known) await setStatus(trx, known.id, 'invited');
  try {
    const { link, expiresAt } = await (known
      ? issuePasswordLink(trx, settings, known.id)
      : createInvitation(trx, settings, { ...administrator, projectId, role: 'admin' }));
    return [`Send this invitation to ${email}. It works once, until ${expiresAt.slice(0, 10)}:`, link];
  } catch (error) {
    throw error instanceof Refusal ? faultAt(['administrator', 'email'], error.message) : error;
  }
}
