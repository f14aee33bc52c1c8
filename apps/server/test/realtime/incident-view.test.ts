import { getIncidentFootprint } from '@traffic/core/realtime/incident-footprint';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createGridIndex } from '../../src/incidents/grid-index.ts';
import { compareViews, listChangedAreas } from '../../src/realtime/incident-view.ts';

// Few distinct values, so that incidents often lie exactly on an edge of a box.
const offset = fc.integer({ min: 0, max: 8 }).map((step) => step / 20);
const point = fc.tuple(offset, offset).map(([x, y]) => [121 + x, 24 + y]);
const box = fc.tuple(point, offset, offset).map(([[west, south], width, height]) => ({
  west,
  south,
  east: west + width,
  north: south + height,
}));
const blockedUserIds = [];
const view = fc
  .array(box, { maxLength: 2 })
  .map((boxes) => ({ boxes, topics: [], blockedUserIds }));

test('the changed areas give the same difference as a comparison of every incident', async () => {
  await fc.assert(
    fc.property(
      view,
      view,
      fc.array(point, { minLength: 1, maxLength: 3 }),
      (previous, next, path) => {
        const footprint = getIncidentFootprint({ extent: { path }, oppositePlacement: null });
        const incident = { id: 'incident', authorId: null, footprint };
        const index = createGridIndex(16);
        index.addItem(incident, [footprint]);
        const candidates = index.findCandidates(listChangedAreas(previous, next));
        expect(compareViews(candidates, previous, next)).toEqual(
          compareViews([incident], previous, next),
        );
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
