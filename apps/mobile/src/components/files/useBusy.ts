import { useState } from 'react';

/** Runs one named job at a time, and tells which is running. */
export function useBusy<Job extends string>() {
  const [busy, setBusy] = useState<Job>();
  const run = (job: Job, work: () => Promise<unknown>) => {
    if (busy) return;
    setBusy(job);
    void work().finally(() => setBusy(undefined));
  };
  return [busy, run] as const;
}
