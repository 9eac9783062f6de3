import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, rm, unlink } from 'node:fs/promises';
import { join } from 'node:path';
import { fileMessages } from '@cms/contract/files';
import { limits } from '@cms/contract/limits';
import type { Queries } from '../db/db.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import type { Settings } from '../settings.ts';
import { SIGNATURE_BYTES, type Received } from './formats/prepare.ts';
import { isReferred } from './keys.ts';

/** A file on its way in. It is named after its storage key, so it tells the sweep what a killed process left in the store. */
export interface Stage {
  key: string;
  path: string;
  /** Moves the file into storage, then runs `write`, which may refer to the key. */
  commit<Result>(sizeBytes: number, write: (trx: Queries) => Promise<Result>): Promise<Result>;
}

export const stagingFolder = (settings: Settings) => join(settings.dataDir, 'incoming');
export const tooLarge = () => new Refusal(413, 'too_large', fileMessages.tooLarge);

export async function discardUnlessReferred({ db, storage }: Services, key: string): Promise<void> {
  if (!(await isReferred(db.read, key))) await storage.remove(key);
}

/** Whatever `work` does not commit is removed. */
export async function withStage<Result>(services: Services, work: (stage: Stage) => Promise<Result>): Promise<Result> {
  const folder = stagingFolder(services.settings);
  if (!existsSync(folder)) await mkdir(folder, { recursive: true, mode: 0o700 });
  const key = randomUUID();
  const path = join(folder, key);
  let mayBeStored = false;

  const commit: Stage['commit'] = async (sizeBytes, write) => {
    mayBeStored = true;
    await services.storage.putFile(key, path, sizeBytes);
    return services.db.write(write);
  };
  async function cleanUp() {
    if (!mayBeStored) return rm(path, { force: true });
    await discardUnlessReferred(services, key);
    await unlink(path);
  }
  // If the store or the database is away, the staged file stays for the sweep.
  return work({ key, path, commit }).finally(() => cleanUp().catch(() => undefined));
}

/** Each write is a trip to another thread, so small chunks go together. */
const BATCH_BYTES = 512 * 1024;
/** A database commit waits behind whatever the disk is writing, and SQLite's waits on the event loop. */
const FLUSH_BYTES = 2 * 1024 * 1024;

/** Streams to the stage's file. */
export async function fillStage({ path }: Stage, source: Iterable<Buffer> | AsyncIterable<Buffer>): Promise<Received> {
  const hash = createHash('sha256');
  const file = await open(path, 'w', 0o600);
  const batch: Buffer[] = [];
  let head = Buffer.alloc(0);
  let [sizeBytes, written] = [0, 0];
  async function writeBatch() {
    const chunks = batch.splice(0);
    const { bytesWritten } = await file.writev(chunks);
    // A disk that fills up takes a part without an error. Writing the rest brings the error out.
    if (written + bytesWritten < sizeBytes) await file.writeFile(Buffer.concat(chunks).subarray(bytesWritten));
    if (Math.floor(sizeBytes / FLUSH_BYTES) > Math.floor(written / FLUSH_BYTES)) await file.datasync();
    written = sizeBytes;
  }
  try {
    for await (const chunk of source) {
      sizeBytes += chunk.length;
      if (sizeBytes > limits.fileBytes) throw tooLarge();
      if (head.length < SIGNATURE_BYTES) head = Buffer.concat([head, chunk.subarray(0, SIGNATURE_BYTES - head.length)]);
      hash.update(chunk);
      batch.push(chunk);
      if (sizeBytes - written >= BATCH_BYTES) await writeBatch();
    }
    if (sizeBytes > written) await writeBatch();
  } finally {
    await file.close();
  }
  return { sizeBytes, head, digest: hash.digest('base64url') };
}
