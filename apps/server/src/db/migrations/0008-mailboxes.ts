import type { Generated } from 'kysely';
import type { Queries } from '../db.ts';
import { define } from '../ddl.ts';

export interface MailboxesTables {
  /** The domain is always the project's, so no two projects can hold addresses on one. */
  mailboxes: {
    id: string;
    projectId: string;
    localPart: string;
    passwordHash: string;
    quotaMb: number;
    usedMb: Generated<number>;
    status: 'active' | 'suspended';
    /** JSON. */
    forwards: Generated<string>;
    /** Names a change of password or status whose open mail sessions have not been ended yet. */
    pendingSignOut: string | null;
  };
}

export const createMailboxes = (trx: Queries) =>
  define(
    trx,
    `create table mailboxes (
      id text primary key, "projectId" text not null references projects, "localPart" text not null,
      "passwordHash" text not null, "quotaMb" integer not null, "usedMb" integer not null default 0,
      status text not null, forwards text not null default '[]', "pendingSignOut" text, unique ("projectId", "localPart")
    )`,
  );
