import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readNumber } from './numbers.ts';

test.each([
  ['12,50', 12.5],
  ['12.50', 12.5],
  [' 7 ', 7],
  [',5', 0.5],
  ['0,125', 0.125],
  ['1234,567', 1234.567],
  ['−3', -3],
  ['-0', 0],
  ['+4', 4],
  ['1 250', 1250],
  ['1\u202f250,5', 1250.5],
  ["1'250.50", 1250.5],
  ['1.250,50', 1250.5],
  ['1,250.50', 1250.5],
  ['1,250,000', 1_250_000],
  ['１２', 12],
  ['1,2550', 1.255],
])('"%s" is %d', (typed, value) => expect(readNumber(typed)).toEqual({ value }));

test.each([
  '',
  '-',
  '.',
  'ten',
  '1,2,3',
  '1.250.50',
  '1e3',
  '0x10',
  '12 €',
  '1 25',
  'Infinity',
  '2²',
  '1½',
  '12345678901234567',
])('"%s" is refused', (typed) => expect(readNumber(typed)).toHaveProperty('error'));

test.each([
  ['1,250', 1250, 1.25],
  ['12.345', 12345, 12.345],
])('"%s" gets a message that gives a way to write each reading', (typed, whole, decimal) => {
  const [, first, second] = /Write (\S+), or (\S+) for/.exec(readNumber(typed).error);
  expect([readNumber(first), readNumber(second)]).toEqual([{ value: whole }, { value: decimal }]);
});

test('a number in any of these locales is read rightly or refused, never misread', () => {
  const locales = fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'it-IT', 'de-CH', 'sv-SE', 'pl-PL');
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom(1, 10, 100, 1000), locales, (units, scale, locale) => {
      const reading = readNumber((units / scale).toLocaleString(locale));
      if ('error' in reading) expect(reading.error).toContain('two ways');
      else expect(reading.value).toBe(units / scale);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
