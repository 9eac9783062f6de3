import { readFile } from 'node:fs/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import heic from 'heic-decode';
import type { ResizeOptions } from 'sharp';
import { loadSharp } from './imaging.ts';

const DISPLAY_P3 = Buffer.from('colrnclx\x00\x0c', 'latin1');
const HEADER_BYTES = 64 * 1024;

// Each photo leaves 4 bytes a pixel behind, and V8 would let several photos' worth pile up.
setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc') as () => void;

/** The decoder draws the tiles that it has, so the box that holds them is measured first. */
function holdsAllItsData(bytes: Buffer): boolean {
  for (let at = 0; at + 16 <= bytes.length;) {
    const declared = bytes.readUInt32BE(at);
    const size = declared === 1 ? Number(bytes.readBigUInt64BE(at + 8)) : declared || bytes.length - at;
    if (size < 8 || at + size > bytes.length) return false;
    if (bytes.toString('latin1', at + 4, at + 8) === 'mdat') return true;
    at += size;
  }
  return false;
}

/** The photo as an uncompressed PNG, turned as its container says, in its own colours. Undefined if it is damaged. */
export async function decodeHeic(input: { path: string; pixels: number; resize: ResizeOptions }) {
  collectGarbage();
  const buffer = await readFile(input.path);
  if (!holdsAllItsData(buffer)) return undefined;
  const images = await heic.all({ buffer }).catch(() => undefined);
  // A file may hold several pictures, and only the main one's size was checked.
  const main = images?.find(({ width, height }) => width * height === input.pixels);
  const decoded = await main?.decode().catch(() => undefined);
  images?.dispose();
  if (!decoded) return undefined;

  const sharp = await loadSharp();
  const { data, width, height } = decoded;
  const png = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(input.resize)
    .png({ compressionLevel: 0 })
    .toBuffer();
  return { png: png as Uint8Array, namesDisplayP3: buffer.subarray(0, HEADER_BYTES).includes(DISPLAY_P3) };
}
