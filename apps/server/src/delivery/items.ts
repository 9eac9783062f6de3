import { setImmediate as nextTurn } from 'node:timers/promises';
import { contentStatus } from '@cms/contract/content';
import type { PublicImage, PublicItem } from '@cms/contract/delivery';
import type { Field } from '@cms/contract/fields';
import { isPhoto } from '@cms/contract/files';
import { fieldsOf } from '@cms/contract/sections';
import { valueAt, type Values } from '@cms/contract/values';
import { listOf, type Queries } from '../db/db.ts';
import { publicFacts, publicMediaUrl } from '../files/publicFacts.ts';
import { renderPublicHtml } from '../html/publish.ts';
import { textOfHtml } from '../html/read.ts';
import type { StoredSection } from '../projects/sections.ts';
import { fileUses } from '../records/derived.ts';
import { parseRow, type RecordRow } from '../records/stored.ts';
import type { Services } from '../services.ts';
import type { Edition } from './editions.ts';

const EXCERPT_CHARACTERS = 160;
const EXCERPT_SOURCE_CHARACTERS = 10_000;
const LONG_TEXT_CHARACTERS = 20_000;
const CENTRE = { x: 0.5, y: 0.5 };

type Source = Pick<RecordRow, 'id' | 'values' | 'updatedAt'>;
type Files = Map<string, PublicImage>;
type Links = Map<string, Pick<PublicItem, 'id' | 'section' | 'slug' | 'title'>>;

export const isLive = (record: Pick<RecordRow, 'values' | 'deletedAt'>) =>
  !record.deletedAt && contentStatus(record.values) === 'live';

const textAt = (values: Values, key: string) => {
  const value = valueAt(values, key);
  return typeof value === 'string' ? value : '';
};

function excerptOf(html: string): string {
  const prose = html.slice(0, EXCERPT_SOURCE_CHARACTERS).replace(/<(figure|table|h[1-6])\b[^]*?(<\/\1>|$)/g, '');
  const text = textOfHtml(prose).replace(/\s+/g, ' ');
  const characters = [...text.trim().slice(0, 2 * EXCERPT_CHARACTERS + 1)];
  if (characters.length <= EXCERPT_CHARACTERS) return characters.join('');
  const start = characters.slice(0, EXCERPT_CHARACTERS).join('');
  return `${start.replace(/[,.;:]? \S{0,30}$/, '')}…`;
}

/** The live content items that the records' relations point to. */
async function loadLinks(read: Queries, edition: Edition, fields: Field[], records: Source[]): Promise<Links> {
  const relations = fields.filter(({ type }) => type === 'relation');
  const ids = records.flatMap(({ values }) => relations.map(({ key }) => textAt(values, key)));
  const links: Links = new Map();
  if (ids.length === 0) return links;
  const rows = await read.selectFrom('records').selectAll().where('id', 'in', listOf(read, ids)).execute();
  for (const { id, sectionId, values } of rows.map(parseRow).filter(isLive)) {
    const section = edition.sections.find((each) => each.id === sectionId)?.key;
    if (section) links.set(id, { id, section, slug: textAt(values, 'slug'), title: textAt(values, 'title') });
  }
  return links;
}

/** A value left over from another field type comes out as null. */
function publicValue(field: Field, value: unknown, files: Files, links: Links): unknown {
  if (field.type === 'bool') return value === true;
  if (field.type === 'number') return typeof value === 'number' ? value : null;
  if (typeof value !== 'string') return null;
  switch (field.type) {
    case 'richtext':
      return renderPublicHtml(value, (id) => files.get(id));
    case 'image':
      return files.get(value)?.srcset ? files.get(value) : null;
    case 'file':
      return files.get(value)?.url ?? null;
    case 'relation':
      return links.get(value)?.section === field.relationSection ? links.get(value) : null;
    default:
      return value;
  }
}

/** Records as a site reads them. It does not judge whether they are live. `photosAt` is where a preview's photos lie. */
export async function toPublicItems(
  { db, settings }: Services,
  edition: Edition,
  section: StoredSection,
  records: Source[],
  photosAt?: string,
): Promise<PublicItem[]> {
  const { project } = edition;
  const fileIds = records.flatMap(({ values }) => fileUses(section, values).map((use) => use.fileId));
  const files: Files = new Map();
  for (const [id, file] of await publicFacts(db.read, project.id, fileIds)) {
    const { width, height, alt, focalPoint } = file;
    const previewAt =
      photosAt && (isPhoto(file) ? photosAt : `${settings.publicUrl}/public/${project.key}/preview/pdf`);
    const url = previewAt ? `${previewAt}/${id}` : publicMediaUrl(settings.publicUrl, project.key, id);
    const srcset = file.widths.map((w) => `${url}?w=${w} ${Math.min(w, width ?? w)}w`).join(', ');
    files.set(id, { url, srcset, width, height, alt, focalPoint: focalPoint ?? CENTRE });
  }

  const isPublicSection = (key?: string) => edition.sections.some((each) => each.key === key);
  const ownFields = section.schema.filter(
    (field) => field.type !== 'relation' || isPublicSection(field.relationSection),
  );
  const links = await loadLinks(db.read, edition, ownFields, records);
  const offered = new Set(fieldsOf(section).map(({ key }) => key));

  const items: PublicItem[] = [];
  for (const { id, values, updatedAt } of records) {
    // A page of long articles must not hold up other requests for all of them together.
    if (Object.values(values).some((value) => typeof value === 'string' && value.length > LONG_TEXT_CHARACTERS))
      await nextTurn();
    const builtIn = (key: string) => (offered.has(key) ? textAt(values, key) : '');
    const own = ownFields.map((field) => [field.key, publicValue(field, valueAt(values, field.key), files, links)]);
    items.push({
      id,
      section: section.key,
      slug: builtIn('slug'),
      title: builtIn('title'),
      body: renderPublicHtml(builtIn('body'), (fileId) => files.get(fileId)),
      excerpt: excerptOf(builtIn('body')),
      cover: files.get(builtIn('coverFileId')) ?? null,
      publishAt: builtIn('publishAt'),
      updatedAt,
      ...(Object.fromEntries(own) as Values),
    });
  }
  return items;
}

export async function toPublicItem(
  services: Services,
  edition: Edition,
  section: StoredSection,
  record: Source,
  photosAt?: string,
): Promise<PublicItem> {
  const [item] = await toPublicItems(services, edition, section, [record], photosAt);
  if (!item) throw new Error('A record gave no item');
  return item;
}
