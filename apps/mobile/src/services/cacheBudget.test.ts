import fc from 'fast-check';
import { expect, test } from 'vitest';
import { firstPages, overBudget } from './cacheBudget';

test('What stays off screen fits the budget, and is never older than what was dropped', () => {
  const budget = { queries: 5, characters: 100, pagesOfAList: 1 };
  const entry = fc.record({ hash: fc.uuid(), size: fc.nat(60), updatedAt: fc.nat(), onScreen: fc.boolean() });
  fc.assert(
    fc.property(fc.uniqueArray(entry, { selector: ({ hash }) => hash }), (entries) => {
      const hashes = overBudget(entries, budget);
      const dropped = entries.filter(({ hash }) => hashes.includes(hash));
      const kept = entries.filter(({ hash, onScreen }) => !onScreen && !hashes.includes(hash));
      expect(dropped.some(({ onScreen }) => onScreen)).toBe(false);
      expect(kept.length).toBeLessThanOrEqual(budget.queries);
      expect(kept.reduce((sum, { size }) => sum + size, 0)).toBeLessThanOrEqual(budget.characters);
      expect(kept.every((one) => dropped.every((other) => one.updatedAt >= other.updatedAt))).toBe(true);
    }),
    { seed: 1 },
  );
});

test('A long list keeps its first pages, and any other answer is kept whole', () => {
  expect(firstPages({ pages: ['a', 'b', 'c'], pageParams: [1, 2, 3] }, 2)).toEqual({
    pages: ['a', 'b'],
    pageParams: [1, 2],
  });
  expect(firstPages({ pages: 12 })).toEqual({ pages: 12 });
});
