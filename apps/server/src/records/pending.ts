import { randomUUID } from 'node:crypto';
import type { Pending, SavePending } from '@cms/contract/records';
import { sameValue, valueAt, type Values } from '@cms/contract/values';
import { timestamp, type Queries } from '../db/db.ts';
import { prepared } from '../db/prepared.ts';
import { setReferences } from '../files/references.ts';
import { invalid, Refusal } from '../http/refusal.ts';
import type { Member } from '../projects/member.ts';
import { acceptChanges } from './changes.ts';
import { fileUses } from './derived.ts';
import { parseRow, requireRecord, type RecordRow } from './stored.ts';

const selectPending = prepared((queries, { userId, recordId }: { userId: string; recordId: string }) =>
  queries
    .selectFrom('pending')
    .select(['version', 'saveId', 'updatedAt', 'changes'])
    .where('userId', '=', userId)
    .where('recordId', '=', recordId),
);

async function valuesAt(queries: Queries, record: RecordRow, version: number): Promise<Values> {
  if (version === record.version) return record.values;
  const row = await queries
    .selectFrom('revisions')
    .select('values')
    .where('recordSeq', '=', record.seq)
    .where('version', '=', version)
    .executeTakeFirst();
  if (!row) throw invalid({ version: 'This item has no such version' });
  return parseRow(row).values;
}

async function findPending(queries: Queries, member: Member, record: RecordRow): Promise<Pending | undefined> {
  const [row] = await selectPending(queries, { userId: member.user.id, recordId: record.id });
  if (!row) return undefined;
  const changes = JSON.parse(row.changes) as Values;
  return { ...row, changes, values: { ...(await valuesAt(queries, record, row.version)), ...changes } };
}

const holderOf = (member: Member, { id, projectId, sectionId }: RecordRow) => ({
  projectId,
  sectionId,
  recordId: id,
  pendingOf: member.user.id,
});

async function dropPending(trx: Queries, member: Member, record: RecordRow): Promise<void> {
  await trx.deleteFrom('pending').where('userId', '=', member.user.id).where('recordId', '=', record.id).execute();
  await setReferences(trx, holderOf(member, record), []);
}

export async function getPending(queries: Queries, member: Member, id: string): Promise<Pending> {
  const { record } = await requireRecord(queries, member, id, 'read');
  const pending = await findPending(queries, member, record);
  if (!pending) throw new Refusal(404, 'no_pending', 'You have no unpublished changes to this item');
  return pending;
}

/** Keeps changes beside an item, which stays as it is. They replace the caller's earlier ones. */
export async function savePending(trx: Queries, member: Member, id: string, save: SavePending): Promise<Pending> {
  const { section, record } = await requireRecord(trx, member, id, 'edit');
  if (!section.content) throw invalid({ values: 'Only website content can have unpublished changes' });

  const { version = record.version, saveId = randomUUID(), replaces } = save;
  const current = await findPending(trx, member, record);
  if (current && replaces !== undefined && current.saveId !== replaces && current.saveId !== saveId) {
    throw new Refusal(409, 'pending_conflict', 'You saved other changes to this item on another device', { current });
  }

  const base = await valuesAt(trx, record, version);
  const changes = await acceptChanges(trx, member, section, base, save.values);
  const stamp = { version, saveId, updatedAt: timestamp() };
  const row = { ...stamp, changes: JSON.stringify(changes) };
  await trx
    .insertInto('pending')
    .values({ recordId: id, userId: member.user.id, ...row })
    .onConflict((conflict) => conflict.columns(['userId', 'recordId']).doUpdateSet(row))
    .execute();
  await setReferences(
    trx,
    holderOf(member, record),
    fileUses(section, changes).map((use) => use.fileId),
  );
  return { ...stamp, changes, values: { ...base, ...changes } };
}

export async function discardPending(trx: Queries, member: Member, id: string): Promise<void> {
  await dropPending(trx, member, (await requireRecord(trx, member, id, 'edit')).record);
}

/** After a save, ends the caller's pending changes, but only if the save holds them or says that it replaces them. */
export async function settlePending(
  trx: Queries,
  member: Member,
  saved: RecordRow,
  replaces: string | undefined,
): Promise<void> {
  const pending = await findPending(trx, member, saved);
  if (!pending) return;
  const included = Object.entries(pending.changes).every(([key, value]) =>
    sameValue(value, valueAt(saved.values, key)),
  );
  if (included || pending.saveId === replaces) await dropPending(trx, member, saved);
}
