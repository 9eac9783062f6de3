import type { Queries } from '../db/db.ts';

export interface LiveChange {
  projectId: string;
  sectionId: string;
  /** Absent when a whole section changed, as by reordering. */
  recordId?: string;
  /** The instants from which the item was, and now is, live; null while it is unpublished or in the trash. */
  liveFrom?: { before: string | null; after: string | null };
}

/** Every write that may change an answer of the public API calls this, in its own transaction. */
export async function noteLiveChange(trx: Queries, change: LiveChange): Promise<void> {
  await trx
    .updateTable('projects')
    .set((eb) => ({ contentVersion: eb('contentVersion', '+', 1) }))
    .where('id', '=', change.projectId)
    .execute();
}
