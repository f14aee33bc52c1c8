import { areBoxesIntersecting } from '@traffic/core/geo/geometry';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createGridIndex } from '../../src/incidents/grid-index.ts';

/** On a 0.05° grid in and around Taiwan, so that edges often lie on cell borders. */
const boxArbitrary = fc
  .tuple(fc.nat(140), fc.nat(140), fc.nat(40), fc.nat(40))
  .map(([x, y, width, height]) => ({
    west: 116 + x / 20,
    south: 20 + y / 20,
    east: 116 + (x + width) / 20,
    north: 20 + (y + height) / 20,
  }));

test('finds every item that a linear scan finds, and no removed item', async () => {
  await fc.assert(
    fc.property(fc.array(boxArbitrary, { minLength: 20 }), boxArbitrary, (boxes, query) => {
      const index = createGridIndex(16);
      for (const box of boxes) index.addItem(box, [box]);
      for (const box of boxes.slice(0, 5)) index.removeItem(box, [box]);
      const isMatch = (box) => areBoxesIntersecting(box, query);
      const matches = [...index.findCandidates([query])].filter(isMatch);
      expect(new Set(matches)).toEqual(new Set(boxes.slice(5).filter(isMatch)));
    }),
    { seed: 1 },
  );
});
