import type { Queries } from '../db.ts';
import { define } from '../ddl.ts';

export type Slot = `s${number}`;

export interface RecordsTables {
  records: {
    seq: number;
    id: string;
    projectId: string;
    sectionId: string;
    version: number;
    /** The place of an item in an ordered section. */
    position: number;
    createdBy: string;
    createdAt: string;
    updatedBy: string;
    updatedAt: string;
    deletedAt: string | null;
    values: string;
  };
  /** One row for each record outside the trash; a slot holds one field's sortable key. */
  recordIndex: { seq: number; sectionSeq: number } & Record<Slot, string | null>;
  recordWords: { sectionSeq: number; word: string; seq: number };
  revisions: {
    recordSeq: number;
    version: number;
    saveId: string | null;
    savedBy: string;
    savedAt: string;
    values: string;
  };
  pending: { recordId: string; userId: string; version: number; saveId: string; updatedAt: string; changes: string };
  /** Every slug that an item has had, so that old addresses redirect. */
  slugs: { sectionId: string; slug: string; recordId: string };
}

const slots = Array.from({ length: 16 }, (_, index) => `s${index}`);

export const createRecords = (trx: Queries) =>
  define(
    trx,
    `create table records (
      seq integer primary key, id text not null unique, "projectId" text not null, "sectionId" text not null references sections (id),
      version integer not null, position integer not null, "createdBy" text not null, "createdAt" text not null,
      "updatedBy" text not null, "updatedAt" text not null, "deletedAt" text, "values" text not null
    );
    create index "recordsInTrash" on records ("sectionId", "deletedAt") where "deletedAt" is not null;
    create table "recordIndex" (seq integer primary key, "sectionSeq" integer not null, ${slots.map((slot) => `${slot} text`).join(', ')});
    create index "recordIndexBySection" on "recordIndex" ("sectionSeq", seq);
    ${slots.map((slot) => `create index "recordIndexBy_${slot}" on "recordIndex" ("sectionSeq", ${slot}, seq) where ${slot} is not null`).join(';')};
    create table "recordWords" (
      "sectionSeq" integer not null, word text not null, seq integer not null, primary key ("sectionSeq", word, seq)
    ) without rowid;
    create table revisions (
      "recordSeq" integer not null references records, version integer not null, "saveId" text, "savedBy" text not null,
      "savedAt" text not null, "values" text not null, primary key ("recordSeq", version)
    );
    create table pending (
      "recordId" text not null references records (id), "userId" text not null references users, version integer not null,
      "saveId" text not null, "updatedAt" text not null, changes text not null, primary key ("userId", "recordId")
    );
    create table slugs (
      "sectionId" text not null, slug text not null, "recordId" text not null, primary key ("sectionId", slug)
    ) without rowid`,
  );
