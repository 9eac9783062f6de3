import { LRUCache } from 'lru-cache';
import type { Queries } from '../db/db.ts';
import type { OpenManual } from './openManual.ts';

// Keyed by the provider's additions themselves, so an entry is never stale and projects with none share one.
const opened = new LRUCache<string, Promise<OpenManual>>({
  max: 20,
  maxSize: 3_000_000,
  sizeCalculation: (_manual, additions) => additions.length + 1,
});

/** The default manual with the project's additions. The search libraries load on first use. */
export async function manualOf(queries: Queries, projectId: string): Promise<OpenManual> {
  const { manual: additions } = await queries
    .selectFrom('projectDetails')
    .select('manual')
    .where('projectId', '=', projectId)
    .executeTakeFirstOrThrow();
  const known = opened.get(additions);
  if (known) return known;

  const manual = import('./openManual.ts').then(({ openManual }) => openManual(additions));
  opened.set(additions, manual);
  manual.catch(() => opened.delete(additions));
  return manual;
}
