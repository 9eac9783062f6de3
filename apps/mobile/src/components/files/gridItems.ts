import type { StoredFile } from '@cms/contract/files';
import type { Page } from '@cms/contract/paging';

export interface GridItem {
  id: string;
  /** Undefined while it is in the upload queue. */
  file?: StoredFile;
}

/** Newest first and each file once, although an upload shifts the pages and is briefly both queued and stored. */
export function gridItems(queuedIds: readonly string[], pages: readonly Page<StoredFile>[] = []): GridItem[] {
  const stored = new Map(pages.flatMap(({ items }) => items).map((file) => [file.id, { id: file.id, file }]));
  const queued = queuedIds.filter((id) => !stored.has(id)).map((id) => ({ id }));
  return [...queued.reverse(), ...stored.values()];
}

export const toggled = (ids: readonly string[], id: string): string[] =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
