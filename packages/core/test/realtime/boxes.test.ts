import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { incidentsInBoxQuerySchema, toIncidentsInBoxQuery } from '../../src/api/realtime.ts';
import { getBoxAround, isPositionInBox } from '../../src/geo/geometry.ts';
import { getIncidentFootprint, isFootprintInBox } from '../../src/realtime/incident-footprint.ts';
import { areBoxesCovered, snapBoxToGrid } from '../../src/realtime/subscription-box.ts';
import { buildIncident } from '../support/incident-factory.ts';

const BOX = { west: 121, south: 24, east: 121.1, north: 24.1 };
const createDegreesArbitrary = (min, max) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
const positionArbitrary = fc.record({
  lat: createDegreesArbitrary(23.75, 24.25),
  lon: createDegreesArbitrary(120.75, 121.25),
});

const toExtent = (...path) => ({ extent: { path, lengthM: 0, osmWayIds: [] } });
const isInBox = (overrides) =>
  isFootprintInBox(getIncidentFootprint(buildIncident(overrides)), BOX);

test.each([
  ['a position on the edge', { lat: 24.1, lon: 121 }, true],
  ['a position outside', { lat: 24.1001, lon: 121 }, false],
  ['an extent with both ends outside', toExtent([120.9, 24.05], [121.2, 24.06]), true],
  ['an extent that passes a corner', toExtent([120.9, 24.05], [121.05, 24.2]), false],
  ['the opposite carriageway', { oppositePlacement: { lat: 24, lon: 121, extent: null } }, true],
])('%s: in the box is %s', (_name, overrides, expected) => {
  expect(isInBox(overrides)).toBe(expected);
});

test('an extent is in a box exactly when a point sampled along it is', async () => {
  const paddedBox = { west: 120.999, south: 23.999, east: 121.101, north: 24.101 };
  await fc.assert(
    fc.property(positionArbitrary, positionArbitrary, (start, end) => {
      const samples = Array.from({ length: 501 }, (_value, index) => ({
        lat: start.lat + ((end.lat - start.lat) * index) / 500,
        lon: start.lon + ((end.lon - start.lon) * index) / 500,
      }));
      const isInside = isInBox(toExtent([start.lon, start.lat], [end.lon, end.lat]));
      const sampledBox = isInside ? paddedBox : BOX;
      expect(samples.some((sample) => isPositionInBox(sample, sampledBox))).toBe(isInside);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a snapped box covers the original, lies on the grid and survives the query string', async () => {
  await fc.assert(
    fc.property(positionArbitrary, fc.integer({ min: 1, max: 25_000 }), (center, radiusM) => {
      const box = getBoxAround(center, radiusM);
      const snappedBox = snapBoxToGrid(box);
      expect(areBoxesCovered([box], [snappedBox])).toBe(true);
      expect(snapBoxToGrid(snappedBox)).toEqual(snappedBox);
      const query = toIncidentsInBoxQuery({ boxes: [snappedBox], topics: [] });
      expect(query.bbox).toMatch(/^(\d+(\.\d5?)?(,|$)){4}$/);
      expect(incidentsInBoxQuerySchema.parse(query).bbox).toEqual([snappedBox]);
    }),
    { seed: 1 },
  );
});

test.each([
  { west: 139, south: 35, east: 140, north: 36 },
  { ...BOX, west: NaN },
  { ...BOX, west: 121.5 },
])('has no snapped box for %o', (box) => {
  expect(snapBoxToGrid(box)).toBeNull();
});
