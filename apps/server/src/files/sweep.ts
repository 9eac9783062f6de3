import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Services } from '../services.ts';
import { unlessMissing } from '../storage/disk.ts';
import { isStorageKey } from '../storage/storage.ts';
import { discardUnlessReferred, stagingFolder } from './staging.ts';

/**
 * Removes what a killed process left half done. It touches only keys that were staged in this data folder, so a
 * store that other servers or databases use loses nothing. The age spares uploads that are still running.
 */
export async function sweepLeftovers(services: Services, { minimumAgeMs }: { minimumAgeMs: number }): Promise<void> {
  const folder = stagingFolder(services.settings);
  for (const name of (await readdir(folder).catch(unlessMissing)) ?? []) {
    const path = join(folder, name);
    const staged = await stat(path).catch(unlessMissing);
    if (!staged || Math.max(0, Date.now() - staged.mtimeMs) < minimumAgeMs) continue;
    if (isStorageKey(name)) await discardUnlessReferred(services, name);
    await rm(path, { force: true });
  }
}
