import { limits } from '@cms/contract/limits';
import type { Page } from '@cms/contract/paging';
import { get } from './api';

export const pageAfter = ({ page, total }: Page<unknown>): number | undefined =>
  page * limits.pageSize < total ? page + 1 : undefined;

/** The whole of a list that is known to be short. */
export async function getEveryPage<Item>(path: string, signal?: AbortSignal): Promise<Item[]> {
  const items: Item[] = [];
  for (let page: number | undefined = 1; page !== undefined;) {
    const answer: Page<Item> = await get(path, { page }, signal);
    items.push(...answer.items);
    page = pageAfter(answer);
  }
  return items;
}
