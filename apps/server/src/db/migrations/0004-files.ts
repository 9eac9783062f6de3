import type { Queries } from '../db.ts';
import { define } from '../ddl.ts';

export interface FilesTables {
  files: {
    seq: number;
    id: string;
    projectId: string;
    /** The data or support section whose rights hold for this file for good; null in the library. */
    sectionId: string | null;
    name: string;
    mime: string;
    uploadedBy: string;
    deletedAt: string | null;
  };
  fileReferences: {
    recordId: string;
    /** The user whose pending changes use the file, or '' for the saved record. */
    pendingOf: string;
    fileId: string;
    sectionId: string;
    /** The instant from which this use makes the file public. */
    liveFrom: string | null;
  };
}

export const createFiles = (trx: Queries) =>
  define(
    trx,
    `create table files (
      seq integer primary key, id text not null unique, "projectId" text not null references projects, "sectionId" text,
      name text not null, mime text not null, "uploadedBy" text not null, "deletedAt" text
    );
    create table "fileReferences" (
      "recordId" text not null, "pendingOf" text not null, "fileId" text not null references files (id),
      "sectionId" text not null, "liveFrom" text, primary key ("recordId", "pendingOf", "fileId")
    ) without rowid;
    create index "fileReferencesByFile" on "fileReferences" ("fileId", "liveFrom")`,
  );
