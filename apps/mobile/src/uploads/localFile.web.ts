import { api } from '@/services/api';
import { addressOf, blobAt, release } from './blobs.web';
import { HEAD_BYTES } from './formats';

const DOWNLOAD_TIMEOUT_MS = 300_000;

export const headOf = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await blobAt(uri).slice(0, HEAD_BYTES).arrayBuffer());

export const sizeOf = (uri: string): number => blobAt(uri).size;

export const dataUriOf = (uri: string, mime: string): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(new Blob([blobAt(uri)], { type: mime }));
  });

export const discard = release;

export function formWith(uri: string, name: string, type: string): FormData {
  const form = new FormData();
  form.append('file', new Blob([blobAt(uri)], { type }), name);
  return form;
}

export async function download(path: string, signal?: AbortSignal, accept = '*/*'): Promise<string> {
  const headers = { Accept: accept };
  const { data } = await api.get<Blob>(path, { responseType: 'blob', headers, signal, timeout: DOWNLOAD_TIMEOUT_MS });
  return addressOf(data);
}
