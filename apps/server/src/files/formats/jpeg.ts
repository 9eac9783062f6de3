const [START_OF_SCAN, END_OF_IMAGE, JFIF, ADOBE, LAST_APP, COMMENT] = [0xda, 0xd9, 0xe0, 0xee, 0xef, 0xfe];
const MOST_SEGMENTS = 10_000;
// Each scan of a progressive JPEG visits every pixel. Encoders write about ten.
const MOST_SCANS = 100;

function isPicture(marker: number, length: number): boolean {
  // At these lengths the two headers hold only how to read the colours, and no preview.
  if (marker === JFIF) return length === 16;
  if (marker === ADOBE) return length === 14;
  return marker !== COMMENT && (marker < JFIF || marker > LAST_APP);
}

/** Skips compressed data, padding and restart marks. */
function nextMarker(bytes: Buffer, from: number): number {
  for (let at = from; at < bytes.length - 1; at++) {
    // The native search pays off only over a distance.
    if (bytes[at] !== 0xff && bytes[++at] !== 0xff) at = bytes.indexOf(0xff, at);
    if (at < 0) break;
    const marker = bytes[at + 1] ?? 0;
    if (marker >= 0xc0 && marker !== 0xff && (marker < 0xd0 || marker > 0xd7)) return at;
  }
  return -1;
}

/**
 * The parts of a JPEG that draw it: no EXIF, XMP, profile, comment or preview, and nothing after its end, where
 * phones put second pictures and videos. Undefined if the end is missing.
 */
export function jpegPicture(bytes: Buffer): Buffer[] | undefined {
  const parts = [bytes.subarray(0, 2)];
  let scans = 0;
  let at = nextMarker(bytes, 2);
  for (let segments = 0; at >= 0 && segments < MOST_SEGMENTS && scans <= MOST_SCANS; segments++) {
    const marker = bytes.readUInt8(at + 1);
    if (marker === END_OF_IMAGE) return scans > 0 ? [...parts, bytes.subarray(at, at + 2)] : undefined;
    if (at + 4 > bytes.length) return undefined;
    const length = bytes.readUInt16BE(at + 2);
    const next = nextMarker(bytes, at + 2 + length);
    if (marker === START_OF_SCAN) scans++;
    if (isPicture(marker, length)) parts.push(bytes.subarray(at, marker === START_OF_SCAN ? next : at + 2 + length));
    at = next;
  }
  return undefined;
}
