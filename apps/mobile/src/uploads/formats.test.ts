import { fileMessages, fileNameSchema } from '@cms/contract/files';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { acceptedFormat, nameOnDisk, shrunkSize, storedName } from './formats';

const bytes = (text: string) => Buffer.from(text, 'latin1');

test('a file is judged by its first bytes', () => {
  expect(acceptedFormat(bytes('\xff\xd8\xff\xe1'), 'any')).toBe('jpeg');
  expect(acceptedFormat(bytes('\x89PNG\r\n\x1a\n'), 'photos')).toBe('png');
  expect(acceptedFormat(bytes('\0\0\0\x18ftypmif1\0\0\0\0mif1heic'), 'any')).toBe('heic');
  expect(acceptedFormat(bytes('\xef\xbb\xbf%PDF-1.7'), 'pdf')).toBe('pdf');
  expect(() => acceptedFormat(bytes('\0\0\0\x18ftypavif\0\0\0\0mif1'), 'any')).toThrow(fileMessages.wrongType);
  expect(() => acceptedFormat(bytes(''), 'any')).toThrow(fileMessages.empty);
  expect(() => acceptedFormat(bytes('%PDF-1.7'), 'photos')).toThrow('photo');
});

test('a photo is never enlarged, and a shrunk one keeps its shape at 2,560 px', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const size = shrunkSize({ width, height });
      const scale = 2560 / Math.max(width, height);
      if (scale >= 1) return size === undefined;
      const { width: w, height: h } = size!;
      return Math.max(w, h) === 2560 && Math.abs(w - width * scale) < 1 && Math.abs(h - height * scale) < 1;
    }),
    { seed: 1 },
  );
});

test('a name keeps its letters and gets the ending of what is stored', () => {
  expect(storedName('IMG_7.HEIC', 'heic')).toBe('IMG_7.jpg');
  expect(storedName('Citta\u0300 (1) 🌅.JPEG', 'jpeg')).toBe('Città (1) 🌅.JPEG');
  expect(storedName('Prices v1.2', 'pdf')).toBe('Prices v1.2.pdf');
  expect(storedName('.png', 'png')).toBe('Photo.png');
});

test('any name becomes one that the server takes and a disk can hold', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (given) => {
      const name = storedName(given, 'pdf');
      expect(fileNameSchema.safeParse(name).success).toBe(true);
      expect(Buffer.byteLength(nameOnDisk(name))).toBeLessThan(256);
      expect(nameOnDisk(name)).toMatch(/^[^/]+\.pdf$/i);
    }),
    { seed: 1 },
  );
});
