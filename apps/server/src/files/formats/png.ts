import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE_BYTES = 8;
const FRAME_BYTES = 12;
const MOST_CHUNKS = 100_000;
const PICTURE_CHUNKS = new Set('IHDR PLTE IDAT IEND tRNS sRGB gAMA cHRM cICP sBIT bKGD pHYs'.split(' '));

/** The parts of a PNG that draw it: no EXIF, text or profile, and nothing after its end. Undefined if that is missing. */
export function pngPicture(bytes: Buffer): Buffer[] | undefined {
  const parts = [bytes.subarray(0, SIGNATURE_BYTES)];
  let at = SIGNATURE_BYTES;
  for (let chunks = 0; at + FRAME_BYTES <= bytes.length && chunks < MOST_CHUNKS; chunks++) {
    const end = at + FRAME_BYTES + bytes.readUInt32BE(at);
    const type = bytes.toString('latin1', at + 4, at + 8);
    if (PICTURE_CHUNKS.has(type)) parts.push(bytes.subarray(at, end));
    if (type === 'IEND') return parts;
    at = end;
  }
  return undefined;
}

/** The same PNG with one more chunk, straight after its header. */
export function withChunk(png: Uint8Array, type: string, data: Uint8Array): Buffer {
  const chunk = Buffer.alloc(FRAME_BYTES + data.length);
  chunk.writeUInt32BE(data.length);
  chunk.write(type, 4, 'latin1');
  chunk.set(data, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  const afterHeader = SIGNATURE_BYTES + FRAME_BYTES + 13;
  return Buffer.concat([png.subarray(0, afterHeader), chunk, png.subarray(afterHeader)]);
}

/** Says which colours the pixels stand for, without changing them. */
export function withProfile(png: Uint8Array, profile: Uint8Array): Buffer {
  return withChunk(png, 'iCCP', Buffer.concat([Buffer.from('icc\0\0', 'latin1'), deflateSync(profile)]));
}
