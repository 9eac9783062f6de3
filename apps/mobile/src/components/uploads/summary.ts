import { formatCount } from '@/lib/format';
import type { Upload } from '@/uploads/upload';

export interface QueueSummary {
  left: number;
  refused: number;
  /** Of all that was queued since the queue was last empty. */
  progress: number;
  text: string;
}

export function summarise(uploads: Upload[], arrived: number, online: boolean): QueueSummary {
  const moving = uploads.filter(({ status }) => status === 'waiting' || status === 'sending');
  const refused = uploads.filter(({ status }) => status === 'refused').length;
  const left = moving.length;
  const total = arrived + left;
  const progress = total && moving.reduce((sum, upload) => sum + upload.progress, arrived) / total;
  const going = total > 1 ? `Uploading ${arrived + 1} of ${total}` : 'Uploading 1 file';
  const parts = [
    left > 0 && (online ? going : `${formatCount(left, 'file')} waiting for a connection`),
    refused > 0 && `${formatCount(refused, 'file')} not uploaded`,
  ];
  return { left, refused, progress, text: parts.filter(Boolean).join(' · ') };
}
