import type { FileQuery, StoredFile } from '@cms/contract/files';
import type { Page } from '@cms/contract/paging';
import { fold, tidy } from '@cms/contract/text';
import { sql, type Compilable } from 'kysely';
import { countAll, listOf, timestamp, type Queries } from '../db/db.ts';
import { requireSectionOfType, type Member } from '../projects/member.ts';
import type { Services } from '../services.ts';
import { isVisible, requirePlacement, sightOf } from './access.ts';
import { describedFiles, isInUse, presentFile } from './stored.ts';

const MOST_WORDS = 10;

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
  const { page, pageSize, q, filter, trash } = query;
  const files = matching(db.read, member, query);
  const visitsEveryRow = Boolean(q) || filter.includes('unused');
  const run = async <Row>(statement: Compilable<Row>) =>
    visitsEveryRow ? db.scan(statement) : (await db.read.executeQuery(statement)).rows;

  const ordered = (trash ? files.orderBy('deletedAt', 'desc') : files).orderBy('seq', 'desc');
  const onThisPage = ordered.limit(pageSize).offset((page - 1) * pageSize);
  const [[count], found] = await Promise.all([run(files.select(countAll)), run(onThisPage.select('id'))]);
  const ids = found.map(({ id }) => id);
  const rows = await describedFiles(db.read, timestamp()).where('id', 'in', listOf(db.read, ids)).execute();
  rows.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
  return { items: rows.map((row) => presentFile(settings, member, row)), total: count?.total ?? 0, page };
}
