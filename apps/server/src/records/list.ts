import { limits } from '@cms/contract/limits';
import type { Page } from '@cms/contract/paging';
import type { RecordQuery, StoredRecord } from '@cms/contract/records';
import { fieldsOf } from '@cms/contract/sections';
import { sql, type Compilable } from 'kysely';
import { countAll, jsonRows, type Db } from '../db/db.ts';
import { onPage } from '../db/paging.ts';
import { prepared } from '../db/prepared.ts';
import type { Member } from '../projects/member.ts';
import type { StoredSection } from '../projects/sections.ts';
import { afterPrefix, wordsToFind } from '../search/words.ts';
import { filterConditions, requireSlot } from './filters.ts';
import { presentRecords } from './present.ts';
import { POSITION } from './slots.ts';
import { parseRow, requireRecordSection, type RecordRow } from './stored.ts';

/** Up to this many rows, a query is done sooner than it is handed to a worker. */
const FEW_ROWS = 3000;

const selectCount = prepared((read, { seq }: { seq: number }) =>
  read.selectFrom('sections').select('recordCount').where('seq', '=', seq),
);
const selectRecords = prepared((read, { seqs }: { seqs: string }) =>
  read
    .selectFrom('records')
    .selectAll()
    .where('seq', 'in', sql<number>`(select cast(value as integer) from ${jsonRows(read, seqs)})`),
);

function orderOf(section: StoredSection, sort: string | undefined) {
  const usual = section.content ? (section.content.ordered ? POSITION : '-publishAt') : '-createdAt';
  const chosen = sort?.trim() || usual;
  const key = chosen.replace(/^-/, '');
  const direction = chosen.startsWith('-') ? ('desc' as const) : ('asc' as const);
  return { direction, slot: key === 'createdAt' ? undefined : requireSlot(section, key, 'sort').slot };
}

/** One page of a section's records, found in the index. It checks no rights. */
export async function findRecords(
  db: Db,
  section: StoredSection,
  { page, q = '', filter, sort }: Pick<RecordQuery, 'page' | 'q' | 'filter' | 'sort'>,
  timeZone: string,
): Promise<Page<RecordRow>> {
  const { direction, slot } = orderOf(section, sort);
  const conditions = filterConditions(section, filter, timeZone);
  const words = wordsToFind(q);
  if (q.trim() && words.length === 0) return { items: [], total: 0, page };

  let matching = db.read.selectFrom('recordIndex').where('sectionSeq', '=', section.seq);
  for (const condition of conditions) matching = matching.where(condition);
  for (const word of words) {
    const holders = db.read
      .selectFrom('recordWords')
      .select('seq')
      .where('sectionSeq', '=', section.seq)
      .where('word', '>=', word)
      .where('word', '<', afterPrefix(word));
    matching = matching.where('seq', 'in', holders);
  }
  // The slot's index is partial, so the query has to say what it covers.
  const sorted = slot ? matching.where(sql.ref(slot), 'is not', null).orderBy(sql.ref(slot), direction) : matching;

  const size = (await selectCount(db.read, { seq: section.seq }))[0]?.recordCount ?? 0;
  const narrowed = conditions.length + words.length > 0;
  const wide = (narrowed ? size : page * limits.pageSize) > FEW_ROWS;
  const run = async <Row>(query: Compilable<Row>) => (wide ? db.scan(query) : (await db.read.executeQuery(query)).rows);
  const [found, counted] = await Promise.all([
    run(sorted.select('seq').orderBy('seq', direction).$call(onPage(page))),
    narrowed ? run(matching.select(countAll)) : [],
  ]);

  const seqs = found.map((row) => row.seq);
  const rows = await selectRecords(db.read, { seqs: JSON.stringify(seqs) });
  const items = rows.sort((a, b) => seqs.indexOf(a.seq) - seqs.indexOf(b.seq)).map(parseRow);
  return { items, total: counted[0]?.total ?? size, page };
}

export async function listRecords(
  db: Db,
  member: Member,
  sectionId: string,
  query: RecordQuery,
): Promise<Page<StoredRecord>> {
  const section = requireRecordSection(member, sectionId, 'read');
  const { items, total, page } = await findRecords(db, section, query, member.project.timeZone);
  const leftOut = query.brief ? fieldsOf(section).filter(({ type }) => type === 'richtext') : [];
  for (const { values } of items) for (const { key } of leftOut) values[key] = undefined;
  return { items: await presentRecords(db.read, member, section, items), total, page };
}
