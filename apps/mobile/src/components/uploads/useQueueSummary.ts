import { useShallow } from 'zustand/react/shallow';
import { summarise } from '@/components/uploads/summary';
import { useOnline } from '@/stores/connection';
import { useUploads } from '@/uploads/uploads';

export function useQueueSummary() {
  const online = useOnline();
  return useUploads(useShallow(({ all, arrived }) => summarise(all, arrived, online)));
}
