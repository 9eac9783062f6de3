import { tidy } from '@cms/contract/text';
import { endSignIns } from '../auth/tokens.ts';
import type { Services } from '../services.ts';
import { createInvitation } from '../users/invitations.ts';
import { issuePasswordLink, type IssuedLink } from '../users/passwordLinks.ts';

const describe = ({ user, link, expiresAt }: IssuedLink) =>
  `${user.email} chooses a password here, once, before ${expiresAt.slice(0, 16).replace('T', ' ')} UTC:\n${link}`;

export async function addStaff({ db, settings }: Services, email: string, name: string): Promise<string> {
  return describe(
    await db.write((trx) => createInvitation(trx, settings, { projectId: null, role: 'staff', email, name })),
  );
}

async function requireUser({ db }: Services, email: string) {
  const user = await db.read
    .selectFrom('users')
    .select(['id', 'role', 'status'])
    .where('email', '=', tidy(email).toLowerCase())
    .executeTakeFirst();
  if (!user) throw new Error(`No account has the address ${email}`);
  return user;
}

export async function setStaffStatus(
  services: Services,
  email: string,
  status: 'active' | 'disabled',
): Promise<string> {
  const { id, role } = await requireUser(services, email);
  if (role !== 'staff') throw new Error(`${email} belongs to a project, whose administrator manages it`);
  await services.db.write(async (trx) => {
    await trx.updateTable('users').set({ status }).where('id', '=', id).execute();
    await endSignIns(trx, id);
  });
  return `${email} is ${status}.`;
}

/** For staff, and for a project's only administrator, whom nobody else can help. */
export async function resetPassword(services: Services, email: string): Promise<string> {
  const { id, status } = await requireUser(services, email);
  if (status === 'disabled') throw new Error(`The account of ${email} is disabled`);
  return describe(await services.db.write((trx) => issuePasswordLink(trx, services.settings, id)));
}
