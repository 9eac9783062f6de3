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
import { describedFiles, isInUse, presentFile } from './stored.ts';

const MOST_WORDS = 10;

const selectLastSeq = prepared((read) => read.selectFrom('files').select((eb) => eb.fn.max('seq').as('seq')));
const selectFiles = prepared((read, { seqs, now }: { seqs: string; now: string }) =>
  describedFiles(read, now).where('seq', 'in', jsonNumbers(read, seqs)),
);

function matching(read: Queries, member: Member, { q = '', filter, trash, section }: FileQuery) {
  let files = read
    .selectFrom('files')
    .where('projectId', '=', member.project.id)
    .where('deletedAt', trash ? 'is not' : 'is', null)
    .where(isVisible(read, sightOf(member)));

  // Files shows the library and sheets. A picker shows what its section may hold.
  if (section === undefined) {
    requireSectionOfType(member, 'files', trash ? 'edit' : 'read');
    files = files.where((eb) => eb('sectionId', 'is', null).or('origin', '=', 'generated'));
  } else {
    requirePlacement(member, section);
    files = files.where((eb) => eb('sectionId', 'is', null).or('sectionId', '=', section));
  }

  if (filter.includes('photos')) files = files.where('kind', '=', 'photo');
  if (filter.includes('documents')) files = files.where('kind', '=', 'document');
  if (filter.includes('unused')) files = files.where((eb) => eb.not(isInUse));
  for (const word of fold(tidy(q)).match(/\S+/g)?.slice(0, MOST_WORDS) ?? [])
    files = files.where(sql<boolean>`"searchText" like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`);
  return files;
}

export async function listFiles(
  { db, settings }: Services,
  member: Member,
  query: FileQuery,
): Promise<Page<StoredFile>> {
  const { page, pageSize, trash } = query;
  const files = matching(db.read, member, query);
  const stored = (await selectLastSeq(db.read, {}))[0]?.seq ?? 0;
  const ordered = (trash ? files.orderBy('deletedAt', 'desc') : files).orderBy('seq', 'desc');
  const [[count], found] = await Promise.all([
    readRows(db, files.select(countAll), stored),
    readRows(db, ordered.select('seq').limit(pageSize).offset((page - 1) * pageSize), stored),
  ]);
  const seqs = found.map(({ seq }) => seq);
  const rows = await selectFiles(db.read, { seqs: JSON.stringify(seqs), now: timestamp() });
  return { items: inOrderOf(seqs, rows).map((row) => presentFile(settings, member, row)), total: count?.total ?? 0, page };
}
