import type { Settings } from '../settings.ts';

export interface Storage {
  close(): Promise<void>;
}

export async function openStorage(_settings: Settings): Promise<Storage> {
  return { close: async () => undefined };
}
