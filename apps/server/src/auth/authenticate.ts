import { messages } from '@cms/contract/messages';
import { timestamp, type Db } from '../db/db.ts';
import { prepared } from '../db/prepared.ts';
import { Refusal } from '../http/refusal.ts';
import type { Account } from '../projects/caller.ts';
import type { Member, StoredProject } from '../projects/member.ts';
import { cachedSections } from '../projects/sections.ts';
import { hashToken } from './secrets.ts';

const findCaller = prepared((read, { hash, now }: { hash: string; now: string }) =>
  read
    .selectFrom('accessTokens')
    .innerJoin('users', 'users.id', 'accessTokens.userId')
    .leftJoin('projects', 'projects.id', 'users.projectId')
    .selectAll('projects')
    .select([
      'familyId',
      'userId',
      'email',
      'users.name as userName',
      'role',
      'status',
      'aiConsent',
      'aiConsentAt',
      'permissions',
    ])
    .where('hash', '=', hash)
    .where('expiresAt', '>', now),
);

/** The key under which the access token of an Authorization header is stored. */
export function bearerHash(authorization: string | undefined): string | undefined {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  return token && hashToken(token);
}

/** Reads the caller from the database each time, so that a withdrawn right holds at once on every server. */
export async function authenticate(db: Db, authorization: string | undefined): Promise<Account> {
  const hash = bearerHash(authorization);
  const [row] = hash ? await findCaller(db.read, { hash, now: timestamp() }) : [];
  if (!row) throw new Refusal(401, 'unauthenticated', 'Sign in to continue');

  const { familyId, userId, email, userName, role, status, aiConsent, aiConsentAt, permissions, ...joined } = row;
  if (status !== 'active') throw new Refusal(401, 'account_inactive', messages.accountInactive);
  const user = { id: userId, email, name: userName, role, status, aiConsent, aiConsentAt };
  if (joined.id === null) return { user, familyId, member: undefined };

  const project = joined as StoredProject;
  const sections = await cachedSections(db.read, project);
  return {
    user,
    familyId,
    member: { user, project, sections, permissions: JSON.parse(permissions) as Member['permissions'] },
  };
}
