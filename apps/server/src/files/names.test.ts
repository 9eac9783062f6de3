import { fileLimits } from '@cms/contract/files';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { storedName, withEnding } from './names.ts';

const ENDINGS = { 'image/jpeg': /\.(jpe?g|jpe|jfif)$/i, 'image/png': /\.png$/i, 'application/pdf': /\.pdf$/i };
const mimes = fc.constantFrom(...(Object.keys(ENDINGS) as (keyof typeof ENDINGS)[]));
const awkward = fc.constantFrom('.jpg', '.PDF', '.heic', '.jpe', '/', '\\', '\n', '\0', ' ', '\u202e', 'e\u0301', '..');
const long = fc.integer({ min: 180, max: 210 }).map((length) => 'x'.repeat(length));
const names = fc.array(fc.oneof(awkward, long, fc.string({ unit: 'binary' }))).map((parts) => parts.join(''));
const quick = { seed: 1, numRuns: 500 };

test('whatever is sent, the name is one bounded line, and saving it again changes nothing', () => {
  fc.assert(
    fc.property(names, mimes, (given, mime) => {
      const name = storedName(given, mime);
      expect(name).toMatch(/^[^\p{Cc}\p{Cs}/\\\u202a-\u202e\u2066-\u2069]+$/u);
      expect([...name].length).toBeLessThanOrEqual(fileLimits.nameCharacters);
      expect(storedName(name, mime)).toBe(name);
    }),
    quick,
  );
});

test('a download always ends as its bytes are', () => {
  fc.assert(
    fc.property(names, mimes, (given, mime) => {
      expect(withEnding(storedName(given, mime), mime)).toMatch(ENDINGS[mime]);
    }),
    quick,
  );
});

test('accents, emoji and brackets are kept, however they are encoded', () => {
  const unit = fc.constantFrom('a', 'É', 'ł', 'ñ', '王', 'ب', '🌞', '👩‍🍳', '[', ']', '(', ')', '&', '%', '"');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), fc.constantFrom('NFC', 'NFD'), (stem, form) => {
      expect(storedName(` ${stem}.jpg `.normalize(form), 'image/jpeg')).toBe(`${stem}.jpg`);
    }),
    quick,
  );
});
