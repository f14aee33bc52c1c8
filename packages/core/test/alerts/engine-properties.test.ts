import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { reduceAlertState } from '../../src/alerts/alert-reducer.ts';
import { INCIDENT_KINDS } from '../../src/api/incident.ts';
import { buildIncidentOnWay, buildWay, FREEWAY, parsePosition } from '../support/road-map.ts';
import { createDriftingReceiver, startDrive } from '../support/test-drive.ts';

test('on any winding road, each distance step is announced once and on time', async () => {
  const scenario = fc.record({
    eastOffsetsM: fc.array(fc.integer({ min: -300, max: 300 }), { minLength: 16, maxLength: 16 }),
    speedKmh: fc.integer({ min: 30, max: 130 }),
    offsetM: fc.integer({ min: 1300, max: 2800 }),
    errorM: fc.integer({ min: 0, max: 12 }),
    kind: fc.constantFrom(...INCIDENT_KINDS),
  });
  const property = fc.asyncProperty(
    scenario,
    async ({ eastOffsetsM, speedKmh, offsetM, errorM, kind }) => {
      const points = eastOffsetsM.map((eastM, index) => `${eastM},${200 * index}`).join(' ');
      const road = buildWay(1, points);
      const own = buildIncidentOnWay('own', road, offsetM, { kind });
      const oncoming = { ...own, id: 'oncoming', heading: (own.heading! + 180) % 360 };
      const drive = await startDrive([road], { incidents: [own, oncoming] });
      await drive.followLine(points, speedKmh, createDriftingReceiver(errorM));
      expect(drive.listAnnouncements()).toEqual(['own@1000', 'own@300']);
      for (const { announcement } of drive.listUtterances()) {
        expect(Math.abs(announcement!.distanceM - announcement!.distanceStepM)).toBeLessThan(50);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('any sequence of fixes and times gives finite output, balanced audio and a repeatable result', async () => {
  const ways = [
    buildWay(1, '0,0 0,1500', FREEWAY),
    buildWay(2, '0,1500 0,3000', { ...FREEWAY, isTunnel: true }),
  ];
  const incidents = [
    buildIncidentOnWay('point', ways[0]!, 1200),
    buildIncidentOnWay('extent', ways[1]!, [200, 900]),
  ];
  const createReading = (max: number) =>
    fc.oneof({ arbitrary: fc.nat(max), weight: 6 }, fc.constant(null), fc.double());
  const step = fc.record({
    elapsedMs: fc.oneof(fc.constant(1000), fc.integer({ min: -5000, max: 200_000 })),
    ageMs: fc.oneof(fc.constant(0), fc.integer({ min: -60_000, max: 60_000 })),
    position: fc.oneof(
      { arbitrary: fc.nat(3000).map((northM) => parsePosition(`0,${northM}`)), weight: 6 },
      fc.record({ lat: fc.double(), lon: fc.double() }),
    ),
    readings: fc.record({
      speedMps: createReading(40),
      heading: createReading(30),
      accuracyM: createReading(50),
    }),
  });
  let utteranceCount = 0;
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 30 }),
    async (steps) => {
      const { runner, effects, listTexts, startSession } = await startDrive(ways, { incidents });
      await startSession();
      for (const { elapsedMs, ageMs, position, readings } of steps) {
        runner.nowMs += elapsedMs;
        const fixes = [{ ...position, ...readings, timeMs: runner.nowMs - ageMs }];
        const event = { type: 'fixes_received', fixes, nowMs: runner.nowMs } as const;
        const { state, effects: expectedEffects } = reduceAlertState(runner.state, event);
        expect(reduceAlertState(runner.state, event).effects).toEqual(expectedEffects);
        expect(Object.values(state.view.vehicle ?? {}).join()).not.toMatch(/NaN|Infinity/);
        await runner.dispatch(event);
      }
      expect(listTexts().join()).not.toMatch(/NaN|Infinity|undefined/);
      const audioEffects = effects.flatMap(
        ({ type }) => /^(acquire|speak|release)/.exec(type)?.[0] ?? [],
      );
      expect(audioEffects.join('')).toMatch(/^(acquire(speak)*(release|$))*$/);
      utteranceCount += listTexts().length;
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
  expect(utteranceCount).toBeGreaterThan(0);
});
