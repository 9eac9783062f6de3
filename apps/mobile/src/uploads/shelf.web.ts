import { openDB, type IDBPDatabase } from 'idb';
import { addressOf, blobAt, release } from './blobs.web';
import type { Shelf, ShelfName } from './upload';

const STORE = 'files';

interface Copy {
  name: string;
  blob: Blob;
  savedAt: number;
}

let connection: Promise<IDBPDatabase> | undefined;
const forget = () => (connection = undefined);

const connect = () =>
  (connection ??= openDB('cms-files', 1, {
    upgrade: (db) => void db.createObjectStore(STORE),
    terminated: forget,
  }).catch((error: unknown) => {
    forget();
    throw error;
  }));

const addresses = new Map<string, string>();

export function openShelf(shelf: ShelfName, userId: string): Shelf {
  const prefix = `${shelf}/${userId}/`;
  const everything = () => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

  function dropAddress(key: string) {
    const uri = addresses.get(key);
    if (uri) release(uri);
    addresses.delete(key);
  }

  return {
    async put(name, uri) {
      const copy: Copy = { name, blob: blobAt(uri), savedAt: Date.now() };
      await (await connect()).put(STORE, copy, prefix + name);
      dropAddress(prefix + name);
      release(uri);
    },
    async find(name) {
      const key = prefix + name;
      const copy: Copy | undefined = addresses.has(key) ? undefined : await (await connect()).get(STORE, key);
      if (copy && !addresses.has(key)) addresses.set(key, addressOf(copy.blob));
      return addresses.get(key);
    },
    async remove(name) {
      await (await connect()).delete(STORE, prefix + name);
      dropAddress(prefix + name);
    },
    async list() {
      const copies: Copy[] = await (await connect()).getAll(STORE, everything());
      return copies.map(({ name, blob, savedAt }) => ({ name, sizeBytes: blob.size, savedAt }));
    },
    async clear() {
      await (await connect()).delete(STORE, everything());
      [...addresses.keys()].filter((key) => key.startsWith(prefix)).forEach(dropAddress);
    },
  };
}
