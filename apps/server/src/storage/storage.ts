import { join } from 'node:path';
import type { Readable } from 'node:stream';
import type { Settings } from '../settings.ts';
import { diskStorage } from './disk.ts';
import { s3Storage } from './s3.ts';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Keys are UUIDs, and a key is written once. Writes resolve when the bytes would survive a power cut. */
export interface Storage {
  put(key: string, source: Buffer | Readable, sizeBytes: number): Promise<void>;
  /** The file at `path` stays there, and must not be written to afterwards. */
  putFile(key: string, path: string, sizeBytes: number): Promise<void>;
  /** Undefined if there is no such key. */
  read(key: string, range?: ByteRange): Promise<Readable | undefined>;
  remove(key: string): Promise<void>;
}

export const isStorageKey = (text: string) => /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(text);

export async function openStorage({ s3, dataDir }: Settings): Promise<Storage> {
  return s3 ? s3Storage(s3) : diskStorage(join(dataDir, 'media'));
}

/** For a key that the database refers to. */
export async function readStored(storage: Storage, key: string, range?: ByteRange): Promise<Readable> {
  const stream = await storage.read(key, range);
  if (!stream) throw new Error(`The storage has lost the key ${key}`);
  return stream;
}

export async function storedBytes(storage: Storage, key: string): Promise<Buffer> {
  return Buffer.concat(await (await readStored(storage, key)).toArray());
}
