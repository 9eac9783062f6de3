import { cropSchema, type Crop } from '@cms/contract/files';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { grown, isSameCrop, moved, resized, shaped, turned, WHOLE } from './cropArea';
import { indexAfterSwipe, withinStage, zoomedAbout } from './zoom';

const shift = fc.double({ min: -2, max: 2, noNaN: true });
const corner = fc.record({ x: fc.constantFrom('left', 'right'), y: fc.constantFrom('top', 'bottom') });
const drags = fc.array(fc.record({ corner: fc.option(corner), dx: shift, dy: shift, turn: fc.boolean() }));

test('no dragging or turning makes a crop that the server would refuse', () => {
  fc.assert(
    fc.property(drags, (steps) => {
      let crop: Crop = { rotate: 0, area: WHOLE };
      for (const { corner, dx, dy, turn } of steps) {
        crop = { ...crop, area: corner ? resized(crop.area, corner, dx, dy) : moved(crop.area, dx, dy) };
        if (turn) crop = turned(crop);
        expect(cropSchema.safeParse(crop).error).toBeUndefined();
      }
      expect(isSameCrop(turned(turned(turned(turned(crop)))), crop)).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a chosen shape holds through every drag', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.2, max: 5, noNaN: true }), drags, (ratio, steps) => {
      let area = shaped(WHOLE, ratio);
      for (const { corner, dx, dy } of steps) {
        area = corner ? resized(area, corner, dx, dy, ratio) : moved(area, dx, dy);
        expect(area.width / area.height).toBeCloseTo(ratio);
        expect(cropSchema.safeParse({ area }).error).toBeUndefined();
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('steps keep a crop valid and its shape, and can always win the whole photo back', () => {
  const step = fc.constantFrom([0.05, 0], [-0.05, 0], [0, 0.05], [0, -0.05]);
  const shape = fc.option(fc.double({ min: 0.2, max: 5, noNaN: true }), { nil: undefined });
  fc.assert(
    fc.property(shape, fc.array(fc.tuple(step, fc.boolean()), { size: 'medium' }), (ratio, steps) => {
      const largest = ratio ? shaped(WHOLE, ratio) : WHOLE;
      let area = largest;
      for (const [[dx, dy], moves] of steps) {
        area = moves ? moved(area, dx, dy) : grown(area, dx, dy, ratio);
        expect(cropSchema.safeParse({ area }).error).toBeUndefined();
        if (ratio) expect(area.width / area.height).toBeCloseTo(ratio);
      }
      for (let press = 0; press < 20; press++) area = grown(grown(area, 0.05, 0, ratio), 0, 0.05, ratio);
      expect(area).toMatchObject({ width: expect.closeTo(largest.width), height: expect.closeTo(largest.height) });
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a quarter turn carries the top left of the photo to the top right', () => {
  const { area } = turned({ rotate: 0, area: { x: 0, y: 0, width: 0.5, height: 0.25 } });
  expect(area).toEqual({ x: 0.75, y: 0, width: 0.25, height: 0.5 });
});

test('zooming keeps the touched point in place, and the photo on the stage', () => {
  expect(zoomedAbout(100, 0, 2) + 100 * 2).toBe(100);
  expect(withinStage(500, 400, 2, 400)).toBe(200);
  expect(withinStage(50, 100, 2, 400)).toBe(0);
});

test('a long drag or a quick flick changes the photo, but not past either end', () => {
  expect(indexAfterSwipe(1, 3, -30, 0, 390)).toBe(1);
  expect(indexAfterSwipe(1, 3, -200, 0, 390)).toBe(2);
  expect(indexAfterSwipe(1, 3, 30, 900, 390)).toBe(0);
  expect(indexAfterSwipe(2, 3, -200, 0, 390)).toBe(2);
});
