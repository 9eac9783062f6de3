import type { Page } from '@cms/contract/paging';
import type { Revision } from '@cms/contract/records';
import type { Queries } from '../db/db.ts';
import { onPage } from '../db/paging.ts';
import type { Member } from '../projects/member.ts';
import { parseRow, requireRecord } from './stored.ts';

export async function listRevisions(read: Queries, member: Member, id: string, page: number): Promise<Page<Revision>> {
  const { record } = await requireRecord(read, member, id, 'read');
  const rows = await read
    .selectFrom('revisions')
    .leftJoin('users', 'users.id', 'savedBy')
    .select(['version', 'values', 'savedBy', 'users.name as savedByName', 'savedAt'])
    .where('recordSeq', '=', record.seq)
    .orderBy('version', 'desc')
    .$call(onPage(page))
    .execute();
  return { items: rows.map(parseRow), total: record.version, page };
}
