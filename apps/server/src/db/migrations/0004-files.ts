import type { Queries } from '../db.ts';
import { define } from '../ddl.ts';

export interface FilesTables {
  files: {
    seq: number;
    id: string;
    projectId: string;
    /** The data or support section whose rights hold for this file for good; null in the library. */
    sectionId: string | null;
    /** The section that it was uploaded for, or generated from. */
    madeFor: string | null;
    kind: 'photo' | 'document';
    origin: 'upload' | 'generated';
    /** The current row of `fileVersions`. */
    version: number;
    name: string;
    alt: string;
    /** The name and the alt text, folded. */
    searchText: string;
    /** JSON. */
    focalPoint: string | null;
    uploadedBy: string;
    createdAt: string;
    updatedAt: string;
    deletedAt: string | null;
  };
  /** Rows never change or go, and neither do the bytes under their keys. */
  fileVersions: {
    fileId: string;
    version: number;
    storageKey: string;
    /** Stands for what the bytes were made from, so that a repeated request is recognised. */
    digest: string;
    mime: string;
    sizeBytes: number;
    width: number | null;
    height: number | null;
    /** Null for a PDF whose first page cannot be drawn. */
    thumbhash: string | null;
    /** JSON. */
    crop: string | null;
    savedBy: string;
    savedAt: string;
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
  /** The file is attached to a ticket that this user opened. */
  fileAttachments: { fileId: string; ticketOwnerId: string };
}

export const createFiles = (trx: Queries) =>
  define(
    trx,
    `create table files (
      seq integer primary key, id text not null unique, "projectId" text not null references projects, "sectionId" text,
      "madeFor" text, kind text not null, origin text not null, version integer not null, name text not null,
      alt text not null, "searchText" text not null, "focalPoint" text, "uploadedBy" text not null,
      "createdAt" text not null, "updatedAt" text not null, "deletedAt" text
    );
    create index "filesListed" on files ("projectId", seq, "sectionId", origin, kind, "deletedAt");
    create table "fileVersions" (
      "fileId" text not null references files (id), version integer not null, "storageKey" text not null,
      digest text not null, mime text not null, "sizeBytes" integer not null, width integer, height integer,
      thumbhash text, crop text, "savedBy" text not null, "savedAt" text not null, primary key ("fileId", version)
    );
    create index "fileVersionsByKey" on "fileVersions" ("storageKey");
    create index "fileVersionsByDigest" on "fileVersions" (digest);
    create table "fileReferences" (
      "recordId" text not null, "pendingOf" text not null, "fileId" text not null references files (id),
      "sectionId" text not null, "liveFrom" text, primary key ("recordId", "pendingOf", "fileId")
    ) without rowid;
    create index "fileReferencesByFile" on "fileReferences" ("fileId", "liveFrom");
    create table "fileAttachments" (
      "fileId" text not null references files (id), "ticketOwnerId" text not null, primary key ("fileId", "ticketOwnerId")
    ) without rowid`,
  );
