import type { Queries } from '../db.ts';
import { define } from '../ddl.ts';

/** Nearly every file is an upload in the library, and those can be counted without looking at them. */
export const indexFileLists = (trx: Queries) =>
  define(
    trx,
    `drop index "filesListed";
    create index "filesOfProject" on files ("projectId", seq);
    create index "libraryUploads" on files ("projectId", seq, kind, "deletedAt", "sectionId", origin) where "deletedAt" is null and "sectionId" is null and origin = 'upload';
    create index "otherFiles" on files ("projectId", seq) where ("sectionId" is not null or origin = 'generated')`,
  );
