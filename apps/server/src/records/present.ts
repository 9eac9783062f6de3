import type { StoredRecord } from '@cms/contract/records';
import { recordName } from '@cms/contract/sections';
import { valueAt } from '@cms/contract/values';
import { listOf, type Queries } from '../db/db.ts';
import { prepared } from '../db/prepared.ts';
import { readableSections, type Member } from '../projects/member.ts';
import type { StoredSection } from '../projects/sections.ts';
import { parseRow, toRecord, type RecordRow } from './stored.ts';

async function nameRelations(queries: Queries, member: Member, section: StoredSection, records: StoredRecord[]) {
  for (const { key, relationSection } of section.schema.filter(({ type }) => type === 'relation')) {
    const target = readableSections(member).find((each) => each.key === relationSection);
    const ids = records.map(({ values }) => valueAt(values, key)).filter((id) => typeof id === 'string');
    if (!target || ids.length === 0) continue;
    const rows = await queries
      .selectFrom('records')
      .select(['id', 'values'])
      .where('id', 'in', listOf(queries, ids))
      .where('sectionId', '=', target.id)
      .where('deletedAt', 'is', null)
      .execute();
    const names = new Map<unknown, string>(rows.map((row) => [row.id, recordName(target, parseRow(row).values)]));
    for (const record of records) {
      const name = names.get(record.values[key]);
      if (name !== undefined) record.related = { ...record.related, [key]: name };
    }
  }
}

const selectPendingIds = prepared((queries, { userId }: { userId: string }) =>
  queries.selectFrom('pending').select('recordId').where('userId', '=', userId),
);

/** Records as this member sees them. */
export async function presentRecords(
  queries: Queries,
  member: Member,
  section: StoredSection,
  rows: RecordRow[],
): Promise<StoredRecord[]> {
  const records = rows.map(toRecord);
  await nameRelations(queries, member, section, records);
  if (section.content) {
    const pending = new Set((await selectPendingIds(queries, { userId: member.user.id })).map((row) => row.recordId));
    for (const record of records) record.hasPending = pending.has(record.id);
  }
  return records;
}

export async function presentRecord(
  queries: Queries,
  member: Member,
  section: StoredSection,
  row: RecordRow,
): Promise<StoredRecord> {
  const [record = toRecord(row)] = await presentRecords(queries, member, section, [row]);
  return record;
}
