import type { Queries } from '../db.ts';
import { define } from '../ddl.ts';

export interface AssistantTables {
  /** A user's chat is their rows in the order of `seq`. */
  assistantExchanges: {
    seq: number;
    userId: string;
    id: string;
    question: string;
    /** JSON: the answer as it was given, whatever the manual says later. */
    answer: string;
    askedAt: string;
  };
}

export const createAssistant = (trx: Queries) =>
  define(
    trx,
    `create table "assistantExchanges" (
      seq integer primary key, "userId" text not null references users, id text not null, question text not null,
      answer text not null, "askedAt" text not null, unique ("userId", id)
    )`,
  );
