import { Directory, File, Paths } from 'expo-file-system';
import type { Shelf, ShelfName } from './upload';

/** Callers keep names and never addresses, because iOS moves the app's folder at each update. */
export function openShelf(shelf: ShelfName, userId: string): Shelf {
  // The system may empty the cache at any time, which only the copies of what the server holds can bear.
  const folder = () => new Directory(shelf === 'uploads' ? Paths.document : Paths.cache, shelf, userId);
  const fileAt = (name: string) => new File(folder(), name);
  const erase = async (entry: File | Directory) => (entry.exists ? entry.delete() : undefined);

  return {
    async put(name, uri) {
      folder().create({ intermediates: true, idempotent: true });
      await new File(uri).move(fileAt(name), { overwrite: true });
    },
    async find(name) {
      const file = fileAt(name);
      return file.exists ? file.uri : undefined;
    },
    remove: async (name) => erase(fileAt(name)),
    list: async () =>
      (folder().exists ? folder().list() : [])
        .filter((entry) => entry instanceof File)
        .map(({ name, size, lastModified }) => ({ name, sizeBytes: size, savedAt: lastModified ?? 0 })),
    clear: async () => erase(folder()),
  };
}
