import { closeSync, openSync, readSync, statSync, writeFileSync } from 'node:fs';
import { unlessUnreadable } from './jpeg/bits.ts';
import { previewOf } from './jpeg/preview.ts';
import { isPicture, segmentsOf } from './jpeg/segments.ts';
import { writeSequential } from './jpeg/sequential.ts';
import { PLACEHOLDER_EDGE, placeholderFrom } from './placeholder.ts';

// One buffer serves every file, since garbage of this size is collected late.
let room = Buffer.alloc(0);

function withFile<Result>(path: string, flags: 'r' | 'w', use: (file: number) => Result): Result {
  const file = openSync(path, flags);
  try {
    return use(file);
  } finally {
    closeSync(file);
  }
}

function readWhole(path: string): Buffer {
  const { size } = statSync(path);
  if (room.length < size) room = Buffer.allocUnsafeSlow(2 * size);
  const length = withFile(path, 'r', (file) => readSync(file, room, 0, size, 0));
  return room.subarray(0, length);
}

export const hasItsEnd = (path: string) => segmentsOf(readWhole(path)) !== undefined;

/**
 * Leaves in the file only what draws the picture. Undefined if its end is missing. With a `thumbhash` it is proved
 * whole; without, a decoder must judge it.
 */
export function strip(path: string) {
  const bytes = readWhole(path);
  const picture = segmentsOf(bytes)?.filter(isPicture);
  if (!picture) return undefined;
  const sizeBytes = picture.reduce((sum, segment) => sum + segment.length, 0);
  if (sizeBytes < bytes.length) writeFileSync(path, Buffer.concat(picture));
  return { sizeBytes, thumbhash: unlessUnreadable(() => placeholderFrom(previewOf(picture, PLACEHOLDER_EDGE))) };
}

/** Rewrites a progressive file so that it can be decoded as a stream. False if it is damaged. */
export function makeSequential(path: string): boolean {
  const segments = segmentsOf(readWhole(path));
  if (!segments) return false;
  const rewrite = (file: number) => {
    writeSequential(segments, (bytes) => writeFileSync(file, bytes));
    return true;
  };
  return unlessUnreadable(() => withFile(path, 'w', rewrite)) ?? false;
}
