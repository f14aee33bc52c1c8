/** Faults that users of other driving apps have reported, checked on the whole application. */
import { buildStreetIncident, getStreetPosition } from './fake-server';
import { CHIME_DURATION_MS, startDrive } from './simulated-drive';

const startApproach = (offsetM = 1300) => startDrive({ incidents: [buildStreetIncident(offsetM)] });

test('an alert does not repeat while the vehicle waits at a light near it', async () => {
  const { vehicle, listTexts } = await startApproach();
  await vehicle.driveTo(1020);
  await vehicle.standStill(100);
  await vehicle.driveTo(1400, 40);
  expect(listTexts()).toEqual([
    expect.stringContaining('1 kilometre'),
    expect.stringContaining('300 metres'),
  ]);
});

test('an alert is not spoken after the vehicle has passed it', async () => {
  const incidents = [buildStreetIncident(200), buildStreetIncident(230, { kind: 'roadworks' })];
  const { vehicle, listTexts } = await startDrive({ incidents });
  // The vehicle passes the roadworks while the accident is still being announced.
  await vehicle.driveTo(800, 120);
  expect(listTexts()).toEqual([expect.stringContaining('Accident')]);
});

test('the second of two incidents of the same kind is announced too', async () => {
  const incidents = [buildStreetIncident(1300), buildStreetIncident(1550)];
  const { vehicle, utterances } = await startDrive({ incidents });
  await vehicle.driveTo(1600);
  const expectedOffsetsM = [300, 550, 1000, 1250];
  expect(utterances.map(({ offsetM }) => offsetM)).toEqual(
    expectedOffsetsM.map((offsetM) => expect.closeTo(offsetM, -2)),
  );
});

test('the chime does not make the warning late at 130 km/h', async () => {
  const { vehicle, utterances } = await startApproach();
  await vehicle.driveTo(1300, 130);
  const [firstDistanceM, secondDistanceM] = utterances.map(({ offsetM }) => 1300 - offsetM);
  expect(utterances).toHaveLength(2);
  expect(firstDistanceM).toBeGreaterThanOrEqual(1000);
  expect(secondDistanceM).toBeGreaterThanOrEqual(300);
});

test('after a phone call, only what is still ahead is spoken, at its current distance', async () => {
  const incidents = [buildStreetIncident(600), buildStreetIncident(1560, { kind: 'roadworks' })];
  const { vehicle, adapters, listTexts } = await startDrive({ incidents });
  const playChime = adapters.audioFocus.acquire.getMockImplementation();
  adapters.audioFocus.acquire.mockRejectedValue(new Error('Session activation failed'));
  await vehicle.driveTo(900);
  expect(listTexts()).toEqual([]);

  adapters.audioFocus.acquire.mockImplementation(playChime);
  await vehicle.driveTo(1150);
  expect(listTexts()).toEqual([expect.stringMatching(/^Roadworks.*600 metres/)]);
});

test('after a resume, a batch of old fixes announces nothing that it passed', async () => {
  const { application, vehicle, listTexts } = await startApproach();
  await vehicle.driveTo(100);
  const delayedFixes = Array.from({ length: 70 }, (_, index) => ({
    ...application.location.store.getState().fix,
    ...getStreetPosition(120 + index * 20),
    timeMs: Date.now() + (index + 1) * 1000,
  }));
  jest.setSystemTime(Date.now() + 70_000);
  application.location.receiveFixes(delayedFixes.reverse());
  vehicle.offsetM = 1500;
  await vehicle.driveTo(1700);
  expect(listTexts()).toEqual([]);
});

test.each([
  ['fails', () => Promise.reject(new Error('Synthesis failed'))],
  ['never reports its end', () => new Promise(() => {})],
])('music is restored after an utterance that %s, and the next one is spoken', async (_, speak) => {
  const { vehicle, adapters, listTexts } = await startApproach();
  adapters.speech.speak.mockImplementationOnce(speak);
  await vehicle.driveTo(700);
  expect(adapters.audioFocus.acquire).toHaveBeenCalledTimes(1);
  expect(adapters.audioFocus.release).toHaveBeenCalledTimes(1);

  await vehicle.driveTo(1200);
  expect(listTexts()).toEqual([expect.stringContaining('300 metres')]);
  expect(adapters.audioFocus.release).toHaveBeenCalledTimes(2);
});

test('speech waits for the chime, so that Bluetooth does not cut off the first word', async () => {
  const { vehicle, adapters, utterances } = await startApproach();
  while (adapters.audioFocus.acquire.mock.calls.length === 0 && vehicle.offsetM < 400) {
    await vehicle.driveTo(vehicle.offsetM + 1);
  }
  const chimeStartedAt = Date.now();
  await vehicle.driveTo(500);
  expect(utterances[0].startedAt).toBe(chimeStartedAt + CHIME_DURATION_MS);
});
