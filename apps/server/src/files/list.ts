import type { FileQuery, StoredFile } from '@cms/contract/files';
import type { Page } from '@cms/contract/paging';
import { fold, tidy } from '@cms/contract/text';
import { sql } from 'kysely';
import { countAll, jsonNumbers, readRows, timestamp, type Queries } from '../db/db.ts';
import { inOrderOf } from '../db/paging.ts';
import { prepared } from '../db/prepared.ts';
import { requireSectionOfType, type Member } from '../projects/member.ts';
import type { Services } from '../services.ts';
import { isVisible, requirePlacement, sightOf } from './access.ts';
import { isInUse, presentFile, shownFiles } from './stored.ts';

const MOST_WORDS = 10;

const selectLastSeq = prepared((read) => read.selectFrom('files').select((eb) => eb.fn.max('seq').as('seq')));
const selectFiles = prepared((read, { seqs, now }: { seqs: string; now: string }) =>
  shownFiles(read, now).select('seq').where('seq', 'in', jsonNumbers(read, seqs)),
);

// Worded as the two partial indexes are.
const IS_LIBRARY_UPLOAD = sql<boolean>`"sectionId" is null and origin = 'upload'`;
const IS_OTHER = sql<boolean>`("sectionId" is not null or origin = 'generated')`;

/** Queries whose rows, taken together, are the files that match. */
function matching(read: Queries, member: Member, { q = '', filter, trash, section }: FileQuery) {
  if (section === undefined) requireSectionOfType(member, 'files', trash ? 'edit' : 'read');
  else requirePlacement(member, section);

  let files = read
    .selectFrom('files')
    .select(trash ? ['seq', 'deletedAt'] : ['seq'])
    .where('projectId', '=', member.project.id)
    .where('deletedAt', trash ? 'is not' : 'is', null);
  if (filter.includes('photos')) files = files.where('kind', '=', 'photo');
  if (filter.includes('documents')) files = files.where('kind', '=', 'document');
  if (filter.includes('unused')) files = files.where((eb) => eb.not(isInUse));
  for (const word of fold(tidy(q)).match(/\S+/g)?.slice(0, MOST_WORDS) ?? [])
    files = files.where(sql<boolean>`"searchText" like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`);

  // Files shows the library and sheets. A picker shows what its section may hold.
  const sight = sightOf(member);
  const offered = files
    .where((eb) =>
      eb('sectionId', 'is', null).or(
        section === undefined ? eb('origin', '=', 'generated') : eb('sectionId', '=', section),
      ),
    )
    .where(isVisible(read, sight));
  // Whoever sees the library sees all its uploads, so only the other files are judged one by one.
  return sight.library === 'seen' ? [files.where(IS_LIBRARY_UPLOAD), offered.where(IS_OTHER)] : [offered];
}

export async function listFiles(
  { db, settings }: Services,
  member: Member,
  query: FileQuery,
): Promise<Page<StoredFile>> {
  const { page, pageSize, trash } = query;
  const parts = matching(db.read, member, query);
  const files = parts.reduce((all, part) => all.unionAll(part));
  const sum = sql.join(
    parts.map((part) => part.clearSelect().select(countAll)),
    sql` + `,
  );
  const stored = (await selectLastSeq(db.read, {}))[0]?.seq ?? 0;
  const ordered = (trash ? files.orderBy('deletedAt', 'desc') : files).orderBy('seq', 'desc');
  const [[count], found] = await Promise.all([
    readRows(db, db.read.selectNoFrom(sql<number>`${sum}`.as('total')), stored),
    readRows(db, ordered.limit(pageSize).offset((page - 1) * pageSize), stored),
  ]);
  const seqs = found.map(({ seq }) => seq);
  const rows = await selectFiles(db.read, { seqs: JSON.stringify(seqs), now: timestamp() });
  return {
    items: inOrderOf(seqs, rows).map((row) => presentFile(settings, member, row)),
    total: count?.total ?? 0,
    page,
  };
}
