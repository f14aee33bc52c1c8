import { buildIncident } from '../../../../packages/core/test/support/incident-factory';
import {
  getTravelMinutes,
  listSegments,
  partitionIncidents,
} from '../../src/features/overview/carriageway-profile';
import { buildSection, ROUTE, SECTIONS } from '../conditions/conditions-fixture';

const [SOUTHBOUND, NORTHBOUND] = ROUTE.carriageways;

function listSpeeds(speedsKmh, carriageway = SOUTHBOUND, sections = SECTIONS) {
  return listSegments(carriageway, sections, new Map(Object.entries(speedsKmh)))
    .slice(0, -1)
    .map(({ speedKmh }) => speedKmh);
}

test('ignores a neighbouring section whose published limit overlaps the segment', () => {
  expect(listSpeeds({ s1: 100, s2: 25, s3: 90 })).toEqual([100, 25, 90]);
});

test('averages the sections of one segment by travel time', () => {
  const sections = [buildSection('s1', 0, 5), buildSection('s2', 5, 10)];
  expect(listSpeeds({ s1: 100, s2: 25 }, SOUTHBOUND, sections)).toEqual([40, null, null]);
});

test('gives a segment no speed when one of its sections has none', () => {
  const sections = [buildSection('s1', 0, 7), buildSection('s2', 7, 10)];
  expect(listSpeeds({ s1: 100 }, SOUTHBOUND, sections)[0]).toBeNull();
});

test('lists segments in the order of travel when kilometres decrease', () => {
  expect(listSpeeds({ n1: 60, s3: 90 }, NORTHBOUND)).toEqual([60, null, null]);
});

test('adds an end of the route that has no facility', () => {
  const segments = listSegments({ ...SOUTHBOUND, endKm: 34 }, SECTIONS, new Map());
  expect(segments.map(({ startKm }) => startKm)).toEqual([0, 10, 20, 30, 34]);
  expect(segments.at(-1).startFacility).toBeNull();
});

test('gives a travel time only where every speed is known', () => {
  const segments = listSegments(SOUTHBOUND, SECTIONS, new Map(Object.entries({ s1: 100, s2: 20 })));
  expect(getTravelMinutes(segments, { startOffsetKm: 5, endOffsetKm: 20 })).toBeCloseTo(33);
  expect(getTravelMinutes(segments, { startOffsetKm: 5, endOffsetKm: 21 })).toBeNull();
});

test('places the incidents of a carriageway at the end that traffic reaches first', () => {
  const buildRouteIncident = (id, direction, milepostKm, endMilepostKm = null) =>
    buildIncident({ id, roadName: '國道1號', direction, milepostKm, endMilepostKm });
  const { milepostIncidents, incidentsWithoutMilepost } = partitionIncidents(
    [
      buildRouteIncident('point', 'north', 15),
      buildRouteIncident('two-way-range', 'both', 12, 22),
      buildRouteIncident('opposite', 'south', 18),
      buildRouteIncident('no-kilometre', null, null),
      { ...buildRouteIncident('viaduct', 'north', 15), roadName: '國道1號高架' },
    ],
    '國道1號',
    NORTHBOUND,
  );
  expect(
    milepostIncidents.map(({ incident, startOffsetKm }) => [incident.id, startOffsetKm]),
  ).toEqual([
    ['two-way-range', 8],
    ['point', 15],
  ]);
  expect(incidentsWithoutMilepost.map(({ id }) => id)).toEqual(['no-kilometre']);
});
