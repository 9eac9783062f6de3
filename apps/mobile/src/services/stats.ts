import type { Stats, StatsRange } from '@cms/contract/stats';
import { useQuery } from '@tanstack/react-query';
import { get } from './api';

export const useStats = (sectionId: string, days: StatsRange) =>
  useQuery({ queryKey: ['stats', sectionId, days], queryFn: ({ signal }) => get<Stats>('/stats', { days }, signal) });
