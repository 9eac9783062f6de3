import { randomUUID } from 'node:crypto';
import type { Values } from '@cms/contract/values';
import type { Queries } from '../db/db.ts';
import { Refusal } from '../http/refusal.ts';
import { actAsProvider, type Member } from '../projects/member.ts';
import type { StoredSection } from '../projects/sections.ts';
import { createRecord } from '../records/save.ts';
import { parseRow } from '../records/stored.ts';
import { restoreRecord } from '../records/trash.ts';
import { ProjectFaults, type Place } from './faults.ts';
import { flagSchema } from './scalars.ts';
import type { SectionEntry } from './sectionSchema.ts';

type Item = SectionEntry['items'][number];

function valuesOf(section: StoredSection, item: Item): Values {
  const flags = section.schema
    .filter(({ type, key }) => type === 'bool' && key in item)
    .map(({ key }) => [key, flagSchema.safeParse(item[key]).data ?? item[key]]);
  return { ...item, ...(Object.fromEntries(flags) as Values), state: 'published' };
}

/** Gives what it did, if anything. */
async function ensureItem(trx: Queries, provider: Member, section: StoredSection, item: Item) {
  const row = await trx
    .selectFrom('slugs')
    .innerJoin('records', 'records.id', 'recordId')
    .select(['id', 'deletedAt', 'values'])
    .where('slugs.sectionId', '=', section.id)
    .where('slug', '=', item.slug)
    .executeTakeFirst();
  if (!row || parseRow(row).values.slug !== item.slug) {
    await createRecord(trx, provider, randomUUID(), { sectionId: section.id, values: valuesOf(section, item) });
    return 'Added';
  }
  // Editors may have deleted it before the section became fixed.
  if (!row.deletedAt) return undefined;
  await restoreRecord(trx, provider, row.id);
  return 'Restored';
}

function asFaults(error: unknown, place: Place): unknown {
  if (!(error instanceof Refusal)) return error;
  const fields = Object.entries(error.extra.fields ?? { slug: error.message });
  return new ProjectFaults(fields.map(([key, message]) => ({ place: [...place, key], message: String(message) })));
}

/** An item that exists is never written to: its words are the editors'. */
export async function createMissingItems(trx: Queries, projectId: string, entries: SectionEntry[]): Promise<string[]> {
  const provider = await actAsProvider(trx, projectId);
  const report: string[] = [];
  for (const section of provider.sections) {
    const index = entries.findIndex(({ key }) => key === section.key);
    for (const [place, item] of (entries[index]?.items ?? []).entries()) {
      const done = await ensureItem(trx, provider, section, item).catch((error: unknown) => {
        throw asFaults(error, ['sections', index, 'items', place]);
      });
      if (done) report.push(`${done} the item "${item.slug}" in "${section.key}".`);
    }
  }
  return report;
}
