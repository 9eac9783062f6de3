import type { StoredFile } from '@cms/contract/files';
import { formatSize } from '@/lib/format';
import type { Upload } from '@/uploads/upload';

const TYPES: Record<string, string | undefined> = {
  'image/jpeg': 'JPEG',
  'image/png': 'PNG',
  'application/pdf': 'PDF',
};

export const typeAndSize = ({ mime, sizeBytes }: Pick<StoredFile, 'mime' | 'sizeBytes'>): string =>
  `${TYPES[mime] ?? 'File'} · ${formatSize(sizeBytes)}`;

export function uploadState({ status, progress, reason }: Upload, online: boolean): string {
  if (status === 'refused') return reason ?? 'Not uploaded';
  if (status === 'cancelled') return 'The upload was cancelled';
  if (status === 'sending') return progress < 1 ? `Uploading ${Math.round(progress * 100)}%` : 'Finishing';
  return online ? 'Waiting' : 'Waiting for a connection';
}
