import { limits } from '@cms/contract/limits';
import slugify from '@sindresorhus/slugify';
import { listOf, type Queries } from '../db/db.ts';
import { invalid } from '../http/refusal.ts';

const ID_CHARACTERS = 8;

interface Item {
  sectionId: string;
  recordId: string;
}

function slugOf(text: string, length: number): string {
  return slugify(text.slice(0, 4 * length), { decamelize: false })
    .slice(0, length)
    .replace(/-$/, '');
}

function hold(trx: Queries, { sectionId, recordId }: Item, slug: string) {
  return trx
    .insertInto('slugs')
    .values({ sectionId, slug, recordId })
    .onConflict((conflict) => conflict.columns(['sectionId', 'slug']).doUpdateSet({ recordId }))
    .execute();
}

/** A slug that no other item of the section has or had. A title with nothing to transliterate gets one from its id. */
export async function claimSlugFromTitle(trx: Queries, item: Item, title: string): Promise<string> {
  const shortId = item.recordId.slice(0, ID_CHARACTERS);
  const base = slugOf(title, limits.slugCharacters - ID_CHARACTERS - 1) || shortId;
  const candidates = [base, ...[2, 3, 4, 5, 6, 7, 8, 9, shortId].map((suffix) => `${base}-${suffix}`)];
  const taken = await trx
    .selectFrom('slugs')
    .select('slug')
    .where('sectionId', '=', item.sectionId)
    .where('slug', 'in', listOf(trx, candidates))
    .where('recordId', '!=', item.recordId)
    .execute();
  const slug = candidates.find((candidate) => !taken.some((row) => row.slug === candidate)) ?? item.recordId;
  await hold(trx, item, slug);
  return slug;
}

/** A slug that someone typed. It may take over an address that another item has left. */
export async function claimSlug(trx: Queries, item: Item, typed: string): Promise<string> {
  const slug = slugOf(typed, limits.slugCharacters);
  if (!slug) throw invalid({ slug: 'Use Latin letters or digits, like summer-menu' });
  const holder = await trx
    .selectFrom('slugs')
    .innerJoin('records', 'records.id', 'slugs.recordId')
    .select(['values', 'deletedAt'])
    .where('slugs.sectionId', '=', item.sectionId)
    .where('slug', '=', slug)
    .where('recordId', '!=', item.recordId)
    .executeTakeFirst();
  if (holder && (JSON.parse(holder.values) as { slug?: string }).slug === slug) {
    throw invalid({
      slug: holder.deletedAt ? 'An item in the Trash has this address' : 'Another item has this address',
    });
  }
  await hold(trx, item, slug);
  return slug;
}
