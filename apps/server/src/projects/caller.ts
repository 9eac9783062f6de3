import type { User } from '@cms/contract/manifest';
import type { FastifyRequest } from 'fastify';
import type { Member } from './member.ts';

/** Anyone who is signed in. Provider staff are members of no project. */
export interface Account {
  user: User;
  member: Member | undefined;
  /** The sign-in that the token descends from. */
  familyId: string;
}

/** Who may call a route: anyone, any signed-in user, a project's user, its administrators, or provider staff. */
export type Access = 'public' | 'account' | 'member' | 'admin' | 'staff';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** This write is not refused at the door when the project's licence has expired. */
    whileExpired?: true;
  }
  interface FastifyRequest {
    account: Account | undefined;
  }
}

export function accountOf(request: FastifyRequest): Account {
  if (!request.account) throw new Error(`${request.routeOptions.url} is public, so it has no caller`);
  return request.account;
}

export function memberOf(request: FastifyRequest): Member {
  const { member } = accountOf(request);
  if (!member) throw new Error(`${request.routeOptions.url} lets staff in, who have no project`);
  return member;
}
