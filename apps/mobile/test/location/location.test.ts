import { createNativeLocationProvider } from '../../src/platform/location/native-location';
import { createTaskKeepalive } from '../../src/platform/location/task-keepalive';
import { deliverToTask, nativeState } from '../driving/fake-native-modules';
import { createFakeLocation } from '../support/fake-location';
import { createTestApplication } from '../support/test-application';

jest.mock('expo-task-manager', () => require('../driving/fake-native-modules').taskManager);
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  ...require('../driving/fake-native-modules').iosLocation,
}));

const buildFix = (timeMs) => ({
  lat: 25,
  lon: 121.5,
  timeMs,
  speedMps: null,
  heading: null,
  accuracyM: 5,
});

beforeEach(() => jest.useFakeTimers());

test('the newest fix wins over duplicates and late fixes, but not over a clock change', async () => {
  const { location } = (await createTestApplication()).application;
  const nowMs = Date.now();
  const offsetsMs = [];
  location.store.subscribe(({ fix }) => offsetsMs.push(fix.timeMs - nowMs));
  for (const batch of [[-1000, 0, -2000], [0], [-500], [-3_600_000]]) {
    location.receiveFixes(batch.map((offsetMs) => buildFix(nowMs + offsetMs)));
  }
  expect(offsetsMs).toEqual([0, -3_600_000]);
});

test('a fix that arrives while the application starts reaches the map', async () => {
  const location = createFakeLocation();
  location.watchFixes.mockImplementation((onFix) => {
    onFix(buildFix(Date.now()));
    return () => {};
  });
  const { application } = await createTestApplication({ location });
  expect(application.driving.store.getState().view.vehicle).toMatchObject({ lat: 25, lon: 121.5 });
});

test('the watch restarts when it is silent, and stops in the background', async () => {
  const { application, adapters } = await createTestApplication();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(adapters.location.watchFixes).toHaveBeenCalledTimes(2);

  adapters.appState.setForeground(false);
  await jest.advanceTimersByTimeAsync(15_000);
  adapters.location.emitFix(buildFix(Date.now()));
  expect(application.location.store.getState().fix).toBeNull();
});

test('the iOS task has no distance filter, never pauses, and maps -1 to null', async () => {
  const { backgroundUpdates } = createNativeLocationProvider();
  const handleDelivery = jest.fn();
  backgroundUpdates.defineTask(handleDelivery);
  await backgroundUpdates.start();
  deliverToTask({ ...buildFix(1000), speedMps: -1, heading: -1 });
  expect(handleDelivery).toHaveBeenCalledWith([buildFix(1000)]);
  expect(nativeState.iosTaskOptions.pausesUpdatesAutomatically).toBe(false);
  expect(nativeState.iosTaskOptions).not.toHaveProperty('distanceInterval');
});

test('one Android task event stays open between fixes, and all finish once a minute', async () => {
  const keepalive = createTaskKeepalive({ now: () => Date.now() });
  let openEventCount = 0;
  const openEventCounts = [];
  for (let index = 0; index < 5; index++) {
    openEventCount++;
    keepalive.holdEvent().then(() => openEventCount--);
    await jest.advanceTimersByTimeAsync(20_000);
    openEventCounts.push(openEventCount);
  }
  expect(openEventCounts).toEqual([1, 1, 1, 0, 1]);
});
