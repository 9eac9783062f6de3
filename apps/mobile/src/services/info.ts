import type { ActivityEntry, ActivityQuery } from '@cms/contract/activity';
import type { Company, Info } from '@cms/contract/info';
import type { Page } from '@cms/contract/paging';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useSectionOfType } from '@/stores/manifest';
import { api, get } from './api';
import { pageAfter } from './paging';
import { queryClient } from './queryClient';

const infoKey = ['info'];

export type ActivityFilters = Omit<ActivityQuery, 'page'>;

export function useInfo() {
  const sectionId = useSectionOfType('info')?.id;
  return useQuery({
    queryKey: infoKey,
    queryFn: ({ signal }) => get<Info>('/info', undefined, signal),
    meta: { sectionId },
  });
}

export async function saveCompany(company: Company): Promise<void> {
  queryClient.setQueryData(infoKey, (await api.put<Info>('/info', { company })).data);
}

export function useActivity(filters: ActivityFilters) {
  return useInfiniteQuery({
    queryKey: ['activity', filters],
    queryFn: ({ pageParam: page, signal }) => get<Page<ActivityEntry>>('/activity', { ...filters, page }, signal),
    initialPageParam: 1,
    getNextPageParam: pageAfter,
    // New entries push older ones onto the next page, where they would show twice.
    select: ({ pages }) => [...new Map(pages.flatMap(({ items }) => items.map((entry) => [entry.id, entry]))).values()],
  });
}
