import type { Query, QueryKey } from '@tanstack/react-query';
import { deviceTable } from '@/device/deviceTable';
import { firstPages, overBudget } from './cacheBudget';
import { queryClient } from './queryClient';

/** Raise it when a cached answer's shape changes: older rows are then dropped unread. */
const FORMAT = 1;
const WRITE_DELAY_MS = 200;

interface StoredQuery {
  format: number;
  hash: string;
  key: QueryKey;
  json: string;
  updatedAt: number;
}

const ignore = () => undefined;

/**
 * Fills the query cache from the user's disk and keeps the disk in step, one row a query, so that a new answer
 * never rewrites the whole cache. A disk that fails only costs offline reading. Returns the function that stops it.
 */
export async function keepQueriesOnDisk(userId: string): Promise<() => void> {
  const table = deviceTable<StoredQuery>('queries', userId);
  const cache = queryClient.getQueryCache();
  const sizes = new Map<string, number>();
  const changed = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function drop(hash: string) {
    if (sizes.delete(hash)) table.remove(hash).catch(ignore);
  }

  function write({ queryHash: hash, queryKey: key, state }: Query) {
    const json = JSON.stringify(firstPages(state.data));
    sizes.set(hash, json.length);
    table.put(hash, { format: FORMAT, hash, key, json, updatedAt: state.dataUpdatedAt }).catch(ignore);
  }

  function flush() {
    timer = undefined;
    changed.forEach(write);
    changed.clear();
    const entries = cache
      .findAll({ predicate: ({ gcTime, queryHash }) => gcTime === Infinity || sizes.has(queryHash) })
      .map((query) => ({
        hash: query.queryHash,
        size: sizes.get(query.queryHash) ?? 0,
        updatedAt: query.state.dataUpdatedAt,
        onScreen: query.getObserversCount() > 0 || query.state.fetchStatus !== 'idle',
      }));
    const surplus = new Set(overBudget(entries));
    queryClient.removeQueries({ predicate: (query) => surplus.has(query.queryHash) });
  }

  for (const row of (await table.list().catch(ignore)) ?? []) {
    sizes.set(row.hash, row.json.length);
    if (row.format === FORMAT) queryClient.setQueryData(row.key, JSON.parse(row.json), { updatedAt: row.updatedAt });
    else drop(row.hash);
  }

  const unsubscribe = cache.subscribe((event) => {
    const { query } = event;
    if (event.type === 'removed' || (event.type === 'updated' && query.state.data === undefined)) {
      changed.delete(query);
      drop(query.queryHash);
    } else if (event.type === 'updated' && event.action.type === 'success' && query.meta?.persist !== false) {
      changed.add(query);
      timer ??= setTimeout(flush, WRITE_DELAY_MS);
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
