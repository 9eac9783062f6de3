import type { ActivityAction } from '@cms/contract/activity';
import type { User } from '@cms/contract/manifest';
import type { Generated } from 'kysely';
import type { Queries } from '../db.ts';
import { define } from '../ddl.ts';

export interface AccountsTables {
  users: {
    id: string;
    /** Null for provider staff. */
    projectId: string | null;
    email: string;
    name: string;
    role: User['role'];
    status: User['status'];
    passwordHash: string | null;
    /** JSON: a level for each section id. It lies in this row so that one query answers who may do what. */
    permissions: Generated<string>;
    aiConsent: Generated<User['aiConsent']>;
    aiConsentAt: string | null;
    createdAt: string;
  };
  authCodes: { hash: string; userId: string; redirectUri: string; challenge: string; expiresAt: string };
  /** A family is every token that descends from one sign-in. */
  accessTokens: { hash: string; userId: string; familyId: string; expiresAt: string };
  refreshTokens: {
    hash: string;
    userId: string;
    familyId: string;
    expiresAt: string;
    usedAt: string | null;
    attemptHash: string | null;
  };
  attempts: { key: string; count: number; expiresAt: string };
  activity: {
    seq: number;
    projectId: string;
    userId: string;
    action: ActivityAction;
    sectionId: string | null;
    recordId: string | null;
    subject: string | null;
    at: string;
  };
}

export const createAccounts = (trx: Queries) =>
  define(
    trx,
    `create table users (
      id text primary key, "projectId" text references projects, email text not null unique, name text not null,
      role text not null, status text not null, "passwordHash" text, permissions text not null default '{}',
      "aiConsent" text not null default 'unset', "aiConsentAt" text, "createdAt" text not null
    );
    create index "usersByProject" on users ("projectId");
    create table "authCodes" (
      hash text primary key, "userId" text not null references users, "redirectUri" text not null,
      challenge text not null, "expiresAt" text not null
    );
    create table "accessTokens" (
      hash text primary key, "userId" text not null references users, "familyId" text not null, "expiresAt" text not null
    ) without rowid;
    create table "refreshTokens" (
      hash text primary key, "userId" text not null references users, "familyId" text not null,
      "expiresAt" text not null, "usedAt" text, "attemptHash" text
    ) without rowid;
    create index "refreshTokensByFamily" on "refreshTokens" ("familyId");
    create table attempts (key text primary key, count integer not null, "expiresAt" text not null) without rowid;
    create table activity (
      seq integer primary key, "projectId" text not null, "userId" text not null, action text not null,
      "sectionId" text, "recordId" text, subject text, at text not null
    );
    create index "activityByProject" on activity ("projectId", seq, "sectionId", "userId")`,
  );
