const CACHE_BUDGET = { queries: 300, characters: 4_000_000, pagesOfAList: 4 };

export interface CacheEntry {
  hash: string;
  size: number;
  updatedAt: number;
  onScreen: boolean;
}

/** The entries to drop so that the rest fit: the oldest first, and never one that is on screen. */
export function overBudget(entries: CacheEntry[], budget = CACHE_BUDGET): string[] {
  let characters = 0;
  return [...entries]
    .sort((a, b) => Number(b.onScreen) - Number(a.onScreen) || b.updatedAt - a.updatedAt)
    .filter((entry, index) => {
      characters += entry.size;
      return !entry.onScreen && (index >= budget.queries || characters > budget.characters);
    })
    .map((entry) => entry.hash);
}

/** A list that was scrolled far keeps only its start. Anything else is kept whole. */
export function firstPages(data: unknown, count = CACHE_BUDGET.pagesOfAList): unknown {
  if (typeof data !== 'object' || data === null || !('pages' in data) || !('pageParams' in data)) return data;
  const { pages, pageParams } = data;
  if (!Array.isArray(pages) || !Array.isArray(pageParams)) return data;
  return { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
}
