import { randomUUID } from 'node:crypto';
import type { LiveEvent } from '@cms/contract/delivery';
import { timestamp, type Queries } from '../db/db.ts';
import { prepared } from '../db/prepared.ts';

export interface LiveChange {
  projectId: string;
  sectionId: string;
  /** Absent when a whole section changed, as by reordering. */
  recordId?: string;
  /** The instants from which the item was, and now is, live; null while it is unpublished or in the trash. */
  liveFrom?: { before: string | null; after: string | null };
}

const raiseContentVersion = prepared((trx, { projectId }: { projectId: string }) =>
  trx
    .updateTable('projects')
    .set((eb) => ({ contentVersion: eb('contentVersion', '+', 1) }))
    .where('id', '=', projectId),
);

const selectWebhook = prepared((trx, { projectId }: { projectId: string }) =>
  trx.selectFrom('projectDetails').select('webhookUrl').where('projectId', '=', projectId),
);

function owe(trx: Queries, { projectId, sectionId, recordId }: LiveChange, event: LiveEvent, at: string) {
  return trx
    .insertInto('webhookOutbox')
    .values({ id: randomUUID(), projectId, sectionId, recordId, event, at, dueAt: at, attempts: 0 })
    .execute();
}

/** What a visitor of the site would notice at `now`, if anything. */
function eventAt(now: string, { liveFrom }: LiveChange): LiveEvent | undefined {
  if (!liveFrom) return 'updated';
  const [was, is] = [liveFrom.before, liveFrom.after].map((from) => from !== null && from <= now);
  if (is) return was ? 'updated' : 'published';
  return was ? 'unpublished' : undefined;
}

/** Every write that may change an answer of the public API calls this, in its own transaction. */
export async function noteLiveChange(trx: Queries, change: LiveChange): Promise<void> {
  await raiseContentVersion(trx, change);

  const now = timestamp();
  const { recordId, liveFrom } = change;
  if (recordId && liveFrom?.before && liveFrom.before > now)
    await trx.deleteFrom('webhookOutbox').where('recordId', '=', recordId).where('at', '>', now).execute();
  // Owed even where there is no webhook, since the provider may set one before the moment comes.
  if (liveFrom?.after && liveFrom.after > now) await owe(trx, change, 'published', liveFrom.after);

  const event = eventAt(now, change);
  if (event && (await selectWebhook(trx, change))[0]?.webhookUrl) await owe(trx, change, event, now);
}
