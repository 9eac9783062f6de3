import { expect, it } from 'vitest';
import { readNumber } from './numbers.ts';
import { fold, tidy } from './text.ts';

it('keeps the stacked marks of real writing', () => {
  expect([tidy('Vie\u0323\u0302t'), tidy('བསྒྲུབས'), fold('ｶﾞ')]).toEqual(['Việt', 'བསྒྲུབས', 'カ\u3099']);
});

it.each(['\u0e48\u0e38', '\u0e48\uff9e'])('cuts a pile of a million marks to 30', (marks) => {
  const piled = `x${marks.repeat(500_000)}y`;
  expect([tidy(piled).length, fold(piled).length]).toEqual([32, 32]);
});

it('refuses a number of a million digits', () => {
  expect(readNumber(`0.${'0'.repeat(1_000_000)}1`)).toEqual({ error: 'At most 15 digits' });
});
