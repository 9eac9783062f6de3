import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';
import { accessToken } from '@/session/tokens';
import { serverUrl } from '@/services/address';
import { api } from '@/services/api';
import { HEAD_BYTES } from './formats';

export async function headOf(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(Math.min(HEAD_BYTES, file.size));
  } finally {
    handle.close();
  }
}

export const sizeOf = (uri: string): number => new File(uri).size;

export const dataUriOf = async (uri: string, mime: string): Promise<string> =>
  `data:${mime};base64,${await new File(uri).base64()}`;

export function discard(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** React Native streams such a part from the disk, so the bytes never enter JavaScript. */
export function formWith(uri: string, name: string, type: string): FormData {
  const form = new FormData();
  form.append('file', { uri, name, type } as unknown as Blob);
  return form;
}

/** Fetches a path of the API into a file that the caller then owns. */
export async function download(path: string, signal?: AbortSignal): Promise<string> {
  const file = new File(Paths.cache, randomUUID());
  const fetchWith = (token: string) =>
    File.downloadFileAsync(serverUrl + path, file, {
      headers: { Authorization: `Bearer ${token}` },
      idempotent: true,
      signal,
    });
  try {
    await fetchWith(await accessToken());
  } catch {
    discard(file.uri);
    // The native download names no cause. The client renews a stale token, or fails with one that screens can explain.
    await api.head(path, { signal });
    await fetchWith(await accessToken());
  }
  return file.uri;
}
