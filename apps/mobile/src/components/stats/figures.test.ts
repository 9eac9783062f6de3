import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AXIS_SECTIONS, axisTop, percentages } from './figures';

test('the axis holds the peak, wastes at most half its height, and has whole steps', () => {
  const holds = fc.property(fc.integer({ min: 1, max: 1e7 }), (peak) => {
    const top = axisTop(peak);
    return top >= peak && top <= 2 * peak && Number.isInteger(top / AXIS_SECTIONS);
  });
  fc.assert(holds, { seed: 1 });
});

test('device shares add up to 100, and a device that nobody used has none', () => {
  expect(percentages([1, 1, 1])).toEqual([34, 33, 33]);
  expect(percentages([0, 1, 2])).toEqual([0, 33, 67]);
  expect(percentages([0, 0, 0])).toEqual([0, 0, 0]);
});
