import { createWriteStream } from 'node:fs';
import { copyFile, link, mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Storage } from './storage.ts';

async function flush(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** For `.catch`: a file that is not there gives undefined. */
export function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

export function diskStorage(root: string): Storage {
  const pathOf = (key: string) => join(root, key.slice(0, 2), key);
  const durableFolders = new Set<string>();

  async function prepareFolder(folder: string) {
    if (durableFolders.has(folder)) return;
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await Promise.all([flush(root), flush(dirname(root))]);
    durableFolders.add(folder);
  }

  async function create(key: string, write: (path: string) => Promise<void>) {
    const path = pathOf(key);
    await prepareFolder(dirname(path));
    await write(path);
    await Promise.all([flush(path), flush(dirname(path))]);
  }

  return {
    put: (key, source) =>
      create(key, async (path) => {
        const partial = `${path}.partial`;
        try {
          await pipeline(Buffer.isBuffer(source) ? [source] : source, createWriteStream(partial, { mode: 0o600 }));
          await rename(partial, path);
        } catch (error) {
          await rm(partial, { force: true });
          throw error;
        }
      }),
    // A link writes nothing twice, but not every file system has them.
    putFile: (key, source) => create(key, (path) => link(source, path).catch(() => copyFile(source, path))),
    async read(key, range) {
      const handle = await open(pathOf(key), 'r').catch(unlessMissing);
      return handle?.createReadStream({ ...range, highWaterMark: 256 * 1024 });
    },
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
