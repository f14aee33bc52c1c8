import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  applySectionSpeedChanges,
  compareSectionSpeeds,
} from '../../src/realtime/section-speed-changes.ts';

const speedsArbitrary = fc.record({
  measuredAt: fc.nat(1),
  speedsKmh: fc.dictionary(fc.constantFrom('a', 'b', 'c'), fc.constantFrom(25, 90)),
});

test('applying the difference of two sets of speeds to the first gives the second', async () => {
  await fc.assert(
    fc.property(speedsArbitrary, speedsArbitrary, (previous, next) => {
      const changes = compareSectionSpeeds(previous, next);
      expect(changes ? applySectionSpeedChanges(previous, changes) : previous).toEqual(next);
      expect(compareSectionSpeeds(next, structuredClone(next))).toBeNull();
    }),
    { seed: 1 },
  );
});
