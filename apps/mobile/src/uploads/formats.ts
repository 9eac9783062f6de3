import { fileLimits, fileMessages } from '@cms/contract/files';
import { limits } from '@cms/contract/limits';
import { tidy } from '@cms/contract/text';
import { FileRefusal, type FileKind } from './upload';

export const formats = {
  jpeg: { mime: 'image/jpeg', ending: 'jpg', kind: 'photo' },
  png: { mime: 'image/png', ending: 'png', kind: 'photo' },
  heic: { mime: 'image/heic', ending: 'heic', kind: 'photo' },
  pdf: { mime: 'application/pdf', ending: 'pdf', kind: 'pdf' },
} as const satisfies Record<string, { mime: string; ending: string; kind: FileKind }>;

export type Format = keyof typeof formats;
export type WantedKind = 'photos' | 'pdf' | 'any';

/** A PDF's signature may come anywhere in its first kilobyte. */
export const HEAD_BYTES = 1024;

export function formatOf(head: Uint8Array): Format | undefined {
  const text = String.fromCharCode(...head);
  if (text.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (text.startsWith('\x89PNG\r\n')) return 'png';
  if (text.startsWith('ftyp', 4) && /he[iv][cxms]/.test(text.slice(8, 64))) return 'heic';
  return text.includes('%PDF-') ? 'pdf' : undefined;
}

/** Judges a file by its first bytes, whatever its name says. */
export function acceptedFormat(head: Uint8Array, wanted: WantedKind): Format {
  if (head.length === 0) throw new FileRefusal(fileMessages.empty);
  const format = formatOf(head);
  if (!format) throw new FileRefusal(fileMessages.wrongType);
  if (wanted === 'photos' && format === 'pdf') throw new FileRefusal('Choose a JPEG, PNG or HEIC photo here');
  if (wanted === 'pdf' && format !== 'pdf') throw new FileRefusal('Choose a PDF document here');
  return format;
}

export function requireSendable(sizeBytes: number): void {
  if (sizeBytes > limits.fileBytes) throw new FileRefusal(fileMessages.tooLarge);
}

export const formatOfCopy = (name: string): Format =>
  (Object.keys(formats) as Format[]).find((format) => name.endsWith(`.${formats[format].ending}`)) ?? 'jpeg';

export const formatOfMime = (mime: string): Format =>
  (Object.keys(formats) as Format[]).find((format) => formats[format].mime === mime) ?? 'jpeg';

export interface Size {
  width: number;
  height: number;
}

/** Undefined for a photo that is small enough already: none is ever enlarged. */
export function shrunkSize({ width, height }: Size, longEdge: number = limits.photoLongEdge): Size | undefined {
  const scale = longEdge / Math.max(width, height);
  if (scale >= 1) return undefined;
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export const withoutEnding = (name: string) => name.replace(/\.(jpe?g|png|hei[cf]|pdf|webp|gif|avif)$/i, '');

/** The name that the file will have once stored, where every HEIC is a JPEG. */
export function storedName(name: string, format: Format): string {
  const { ending } = formats[format === 'heic' ? 'jpeg' : format];
  const plain = tidy(name.replace(/[/\\\r\n]/g, ' '));
  const stem = withoutEnding(plain);
  const given = plain.slice(stem.length + 1);
  const kept = given.toLowerCase().replace('jpeg', 'jpg') === ending ? given : ending;
  const room = fileLimits.nameCharacters - kept.length - 1;
  return `${[...stem].slice(0, room).join('') || (format === 'pdf' ? 'Document' : 'Photo')}.${kept}`;
}

/** File systems allow 255 bytes, and a character may take four. */
const STEM_ON_DISK = 60;

export function nameOnDisk(name: string): string {
  const stem = withoutEnding(name);
  return [...stem.replace(/[/\\:*?"<>|%#]|^\./g, '_')].slice(0, STEM_ON_DISK).join('') + name.slice(stem.length);
}
