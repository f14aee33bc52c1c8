import { captureReportPosition } from '../../src/features/report/report-position';

const NOW_MS = 1_000_000_000;
const road = {
  osmWayId: 42,
  roadClass: 'motorway',
  roadName: '國道1號',
  roadNameEn: 'Freeway 1',
  direction: 'south',
  milepostKm: 45.2,
} as const;

function capturePosition({ access = {}, fix = {}, vehicle = {} }) {
  const position = { lat: 25, lon: 121.5, speedMps: 0 };
  return captureReportPosition(
    {
      access: { permission: 'foreground', isPrecise: true, areServicesEnabled: true, ...access },
      fix: { ...position, timeMs: NOW_MS, heading: null, accuracyM: 10, ...fix },
    },
    {
      vehicle: { ...position, heading: 200, isInTunnel: false, fixTimeMs: 0, ...vehicle },
      currentRoad: road,
    },
    NOW_MS,
  );
}

test.each([
  ['stopped in a traffic queue', {}],
  ['parked, with a fix from a minute ago', { fix: { timeMs: NOW_MS - 60_000 } }],
  [
    'the device clock is ahead of GPS time',
    { fix: { timeMs: NOW_MS - 300_000, speedMps: 28 }, vehicle: { fixTimeMs: NOW_MS } },
  ],
  ['in a tunnel', { fix: { timeMs: NOW_MS - 300_000 }, vehicle: { isInTunnel: true } }],
])('captures the last reliable heading and the matched road when %s', (_, overrides) => {
  const expectedPosition = { lat: 25, lon: 121.5, heading: 200, road, capturedAt: NOW_MS };
  expect(capturePosition(overrides)).toEqual(expectedPosition);
});

test.each([
  ['locationOff', { access: { permission: 'denied' } }],
  ['locationOff', { access: { areServicesEnabled: false } }],
  ['imprecise', { access: { isPrecise: false } }],
  ['locating', { fix: { accuracyM: 900 } }],
  ['locating', { fix: { timeMs: NOW_MS - 10_000, speedMps: 28 } }],
  ['locating', { fix: { timeMs: NOW_MS - 1_800_000 } }],
  ['locating', { fix: { lat: 25.01 } }],
  ['outsideTaiwan', { fix: { lon: 139.7 }, vehicle: { lon: 139.7 } }],
])('returns %s for %j', (expectedProblem, overrides) => {
  expect(capturePosition(overrides)).toBe(expectedProblem);
});
