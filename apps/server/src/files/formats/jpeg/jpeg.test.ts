import fc from 'fast-check';
import sharp, { type JpegOptions } from 'sharp';
import { expect, test } from 'vitest';
import { quarters, QUARTERS } from '../../../../test/fileFixtures.ts';
import { unlessUnreadable } from './bits.ts';
import { previewOf } from './preview.ts';
import { segmentsOf } from './segments.ts';
import { writeSequential } from './sequential.ts';

/** Smooth and busy parts, the same each time. */
function textured(width: number, height: number, space: string, options: JpegOptions) {
  const pixels = Buffer.alloc(width * height * 3).map((_, at) => (at % 700 < 350 ? at / 9 : at * at * 31 + (at >> 3)));
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .toColourspace(space)
    .jpeg(options)
    .toBuffer();
}
const pixelsOf = (jpeg: Buffer) => sharp(jpeg, { failOn: 'warning' }).raw().toBuffer();
const preview = (jpeg: Buffer, edge = 4) => {
  const segments = segmentsOf(jpeg);
  return segments && unlessUnreadable(() => previewOf(segments, edge));
};
function sequential(jpeg: Buffer) {
  const parts: Buffer[] = [];
  writeSequential(segmentsOf(jpeg)!, (bytes) => parts.push(Buffer.from(bytes)));
  return Buffer.concat(parts);
}

const edge = fc.integer({ min: 1, max: 90 });
const encodings = fc.record({
  quality: fc.integer({ min: 5, max: 100 }),
  chromaSubsampling: fc.constantFrom('4:2:0', '4:4:4'),
  optimiseCoding: fc.boolean(),
});

test('a progressive JPEG keeps every pixel when it is made sequential', async () => {
  const space = fc.constantFrom('srgb', 'b-w', 'cmyk');
  await fc.assert(
    fc.asyncProperty(edge, edge, space, encodings, fc.boolean(), async (width, height, space, how, optimiseScans) => {
      const jpeg = await textured(width, height, space, { ...how, progressive: true, optimiseScans });
      const rewritten = sequential(jpeg);
      expect((await sharp(rewritten).metadata()).isProgressive).toBe(false);
      expect((await pixelsOf(rewritten)).equals(await pixelsOf(jpeg))).toBe(true);
    }),
    { seed: 1, numRuns: 80 },
  );
});

test('a progressive JPEG that ends inside a scan is unreadable', async () => {
  const jpeg = await textured(200, 200, 'srgb', { progressive: true });
  const cut = Buffer.concat([jpeg.subarray(0, -200), Buffer.from([0xff, 0xd9])]);
  expect(unlessUnreadable(() => sequential(cut))).toBeUndefined();
});

test('the preview has the colours of the photo', async () => {
  const { width, height, rgba } = preview(await quarters().jpeg().toBuffer(), 32)!;
  const corners = [0, width - 1, width * (height - 1), width * height - 1];
  expect([width, height]).toEqual([32, 24]);
  expect(corners.map((pixel) => [...rgba.subarray(pixel * 4, pixel * 4 + 3)])).toEqual(
    QUARTERS.map((colour) => colour.map((level) => expect.closeTo(level, -0.8))),
  );
});

test('the preview reads every ordinary JPEG, and none in which the decoder finds a fault', async () => {
  const harm = fc.record({ at: fc.nat(), lost: fc.nat(3), added: fc.uint8Array({ maxLength: 3 }) });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('srgb', 'b-w'), encodings, fc.array(harm), async (space, how, harms) => {
      const jpeg = await textured(90, 70, space, how);
      expect(preview(jpeg)).toBeDefined();
      const scanStart = jpeg.indexOf(Buffer.from([0xff, 0xda]));
      for (const { at, lost, added } of harms) {
        const place = scanStart + (at % (jpeg.length - scanStart));
        const harmed = Buffer.concat([jpeg.subarray(0, place), added, jpeg.subarray(place + lost)]);
        if (preview(harmed)) await pixelsOf(Buffer.concat(segmentsOf(harmed)!));
      }
    }),
    { seed: 1, numRuns: 80 },
  );
});
