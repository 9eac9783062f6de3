import { fileMessages } from '@cms/contract/files';
import { Refusal } from '../../http/refusal.ts';
import { prepareHeic } from './heic.ts';
import { preparePdf } from './pdf.ts';
import { preparePhoto, type Content } from './photo.ts';

export const SIGNATURE_BYTES = 64;

/** A file on disk, as it was sent. */
export interface Received {
  sizeBytes: number;
  /** Its first `SIGNATURE_BYTES`. */
  head: Buffer;
  digest: string;
}

/** Judges the file at `path` by its bytes, and leaves there what is fit to store. */
export async function prepareContent(path: string, { head, sizeBytes }: Received): Promise<Content> {
  if (sizeBytes === 0) throw new Refusal(422, 'empty_file', fileMessages.empty);
  const signature = head.toString('latin1');
  if (signature.startsWith('\xff\xd8\xff')) return preparePhoto(path, 'image/jpeg');
  if (signature.startsWith('\x89PNG\r\n\x1a\n')) return preparePhoto(path, 'image/png');
  // Some programs write a byte order mark or a blank line first.
  if (/^(\xef\xbb\xbf)?\s*%PDF-/.test(signature)) return preparePdf(path, sizeBytes);
  // AVIF shares HEIC's container, so HEIC must be among the brands.
  if (/^.{4}ftyp(.{4})*?he[iv][cx]/s.test(signature)) return prepareHeic(path);
  throw new Refusal(415, 'wrong_type', fileMessages.wrongType);
}
