import type { PublicItem } from '@cms/contract/delivery';
import type { Page } from '@cms/contract/paging';
import { notFound } from '../http/refusal.ts';
import { findRecords } from '../records/list.ts';
import { parseRow } from '../records/stored.ts';
import type { Services } from '../services.ts';
import { requirePublicSection, type Edition } from './editions.ts';
import { isLive, toPublicItem, toPublicItems } from './items.ts';

/** The item that was asked for is live under another slug. */
export class Moved extends Error {
  constructor(readonly slug: string) {
    super(`Moved to ${slug}`);
  }
}

export async function listLiveItems(
  services: Services,
  edition: Edition,
  sectionKey: string,
  page: number,
): Promise<Page<PublicItem>> {
  const section = requirePublicSection(edition, sectionKey);
  const query = { page, filter: ['state:live'] };
  const { items, total } = await findRecords(services.db, section, query, edition.project.timeZone);
  // An item may have been taken offline between reading the index and reading the records.
  return { items: await toPublicItems(services, edition, section, items.filter(isLive)), total, page };
}

export async function findLiveItem(services: Services, edition: Edition, sectionKey: string, slug: string) {
  const section = requirePublicSection(edition, sectionKey);
  const row = await services.db.read
    .selectFrom('slugs')
    .innerJoin('records', 'records.id', 'recordId')
    .selectAll('records')
    .where('slugs.sectionId', '=', section.id)
    .where('slug', '=', slug.toLowerCase())
    .executeTakeFirst();
  const record = row && parseRow(row);
  if (!record || !isLive(record)) throw notFound('item');
  if (record.values.slug !== slug) throw new Moved(String(record.values.slug));
  return toPublicItem(services, edition, section, record);
}
