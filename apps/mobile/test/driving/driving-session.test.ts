import { HOUR_MS, MINUTE_MS } from '@traffic/core/time/clock';
import { createFakeLocation } from '../support/fake-location';
import { createMemoryStorage } from '../support/memory-storage';
import { buildStreetIncident } from './fake-server';
import { startDrive } from './simulated-drive';

const incidents = [buildStreetIncident(1300)];
const getState = ({ application }) => application.driving.store.getState();

beforeEach(() => jest.useFakeTimers());

test('Stop ends the location task, the Live Activity and the wake lock', async () => {
  const { application, adapters, vehicle } = await startDrive();
  await vehicle.driveTo(100);
  expect(adapters.location.backgroundUpdates.isRunning).toBe(true);
  expect(adapters.liveActivity.views.at(-1)).toMatchObject({ status: 'clear' });

  adapters.liveActivity.end.mockClear();
  await application.driving.stopSession();
  await jest.advanceTimersByTimeAsync(0);
  expect(adapters.location.backgroundUpdates.isRunning).toBe(false);
  expect(adapters.liveActivity.end).toHaveBeenCalledTimes(1);
  expect(adapters.screenWakeLock.release).toHaveBeenCalledTimes(1);
});

test('the open map speaks, matches the road and offers "Still there?" with no driving session', async () => {
  const drive = await startDrive({ incidents });
  const offerPrompt = jest.spyOn(drive.application.community.stillThere, 'offerPrompt');
  await drive.application.driving.stopSession();
  await drive.vehicle.driveTo(1500);
  expect(drive.utterances).toHaveLength(2);
  expect(getState(drive).view.currentRoad).toMatchObject({ osmWayId: 7, roadName: '中山路' });
  expect(offerPrompt.mock.calls).toEqual([[incidents[0]]]);
});

test('a relaunch resumes the driving session and repeats no announcement', async () => {
  const drive = await startDrive({ incidents });
  await drive.vehicle.driveTo(500);
  await drive.relaunch();
  await drive.vehicle.driveTo(1200);
  expect(getState(drive).isSessionActive).toBe(true);
  expect(drive.listTexts()).toEqual([
    expect.stringContaining('1 kilometre'),
    expect.stringContaining('300 metres'),
  ]);
});

test('a launch long after a crash removes the location task and the Live Activity', async () => {
  const drive = await startDrive();
  await drive.vehicle.driveTo(100);
  drive.adapters.liveActivity.end.mockClear();
  await drive.relaunch(HOUR_MS);
  expect(getState(drive).isSessionActive).toBe(false);
  expect(drive.adapters.location.backgroundUpdates.isRunning).toBe(false);
  expect(drive.adapters.liveActivity.end).toHaveBeenCalledTimes(1);
});

test('the Live Activity ends after 8 hours, and the driving session continues', async () => {
  const state = { startedAt: Date.now() - 8 * HOUR_MS + MINUTE_MS, lastActiveAt: Date.now() };
  const storage = createMemoryStorage({ 'driving-session': JSON.stringify({ state, version: 1 }) });
  const { adapters, vehicle } = await startDrive({ overrides: { storage } });
  await vehicle.driveTo(100);
  expect(adapters.liveActivity.end).not.toHaveBeenCalled();
  await vehicle.standStill(60, 5);
  expect(adapters.liveActivity.end).toHaveBeenCalledTimes(1);
  expect(adapters.location.backgroundUpdates.isRunning).toBe(true);
});

test('a Live Activity that cannot start in the background starts in the foreground', async () => {
  const drive = await startDrive();
  const { appState, liveActivity } = drive.adapters;
  await drive.vehicle.driveTo(100);
  appState.setForeground(false);
  liveActivity.start.mockClear().mockRejectedValueOnce(new Error('Target is not foreground'));
  await drive.relaunch();
  await drive.vehicle.driveTo(300);
  expect(liveActivity.start).toHaveBeenCalledTimes(1);

  appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(liveActivity.start).toHaveBeenCalledTimes(2);
});

test('without "Always", the screen stays awake and leaving the app sends a warning', async () => {
  const location = createFakeLocation({ permission: 'foreground' });
  const drive = await startDrive({ overrides: { location } });
  const { appState, screenWakeLock, localNotifier, liveActivity } = drive.adapters;
  expect(getState(drive)).toMatchObject({ isSessionActive: true, isForegroundOnly: true });
  expect(location.backgroundUpdates.start).not.toHaveBeenCalled();
  expect(screenWakeLock.acquire).toHaveBeenCalledTimes(1);

  appState.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(localNotifier.show.mock.calls).toMatchObject([[{ title: 'Alerts are paused' }]]);
  expect(liveActivity.views.at(-1)).toMatchObject({ status: 'stale', title: 'Not updating' });

  location.access.permission = 'always';
  appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(getState(drive).isForegroundOnly).toBe(false);
  expect(location.backgroundUpdates.isRunning).toBe(true);
});

test('Start is refused with a reason when location is denied', async () => {
  const drive = await startDrive({
    overrides: { location: createFakeLocation({ permission: 'denied' }) },
  });
  expect(getState(drive).isSessionActive).toBe(false);
  expect(drive.application.toasts.getState().toasts).toMatchObject([{ tone: 'error' }]);
});

test.each([{ permission: 'denied' }, { areServicesEnabled: false }])(
  'losing location midway (%j) is notified, shown and spoken once',
  async (accessChange) => {
    const { adapters, vehicle, listTexts } = await startDrive();
    adapters.appState.setForeground(false);
    await vehicle.driveTo(200);
    Object.assign(adapters.location.access, accessChange);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    expect(adapters.localNotifier.show).toHaveBeenCalledTimes(1);
    expect(adapters.liveActivity.views.at(-1)).toMatchObject({ status: 'stale', distance: null });
    expect(listTexts()).toEqual([expect.stringMatching(/location|GPS/i)]);
  },
);

test('two minutes without incident data are shown and spoken once, until data returns', async () => {
  const { adapters, server, vehicle, listTexts } = await startDrive();
  await vehicle.driveTo(100);
  server.isReachable = false;
  await vehicle.standStill(100, 5);
  expect(adapters.liveActivity.views.at(-1).status).toBe('clear');
  await vehicle.standStill(200, 5);
  expect(adapters.liveActivity.views.at(-1).status).toBe('stale');
  expect(listTexts()).toEqual([expect.stringMatching(/^Traffic data is not updating/)]);

  server.isReachable = true;
  await vehicle.standStill(90, 5);
  expect(adapters.liveActivity.views.at(-1).status).toBe('clear');
});

test('the driving session ends with a notification after 30 minutes stationary', async () => {
  const drive = await startDrive();
  const { liveActivity, location, localNotifier } = drive.adapters;
  await drive.vehicle.driveTo(200);
  await drive.vehicle.standStill(29 * 60, 10);
  expect(getState(drive).isSessionActive).toBe(true);
  const [, staleAt] = liveActivity.update.mock.lastCall;
  expect(staleAt).toBeGreaterThan(Date.now());

  await drive.vehicle.standStill(2 * 60, 10);
  expect(getState(drive).isSessionActive).toBe(false);
  expect(location.backgroundUpdates.isRunning).toBe(false);
  expect(localNotifier.show.mock.calls).toMatchObject([
    [{ title: 'Driving stopped automatically' }],
  ]);
});

test('the Live Activity recovers when location services return in the background', async () => {
  const { adapters, vehicle } = await startDrive();
  adapters.appState.setForeground(false);
  await vehicle.driveTo(200);
  adapters.location.access.areServicesEnabled = false;
  await jest.advanceTimersByTimeAsync(20_000);
  expect(adapters.liveActivity.views.at(-1).status).toBe('stale');

  adapters.location.access.areServicesEnabled = true;
  await vehicle.driveTo(400);
  expect(adapters.liveActivity.views.at(-1).status).toBe('clear');
});

test('swiping the Android app away sends a warning and removes the task, until it is reopened', async () => {
  const { adapters, vehicle } = await startDrive();
  const { backgroundUpdates } = adapters.location;
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  adapters.appState.setForeground(false);
  await vehicle.driveTo(200);
  backgroundUpdates.isRunning = false;
  backgroundUpdates.start.mockRejectedValueOnce(new Error('The session requires the foreground'));
  backgroundUpdates.stop.mockClear();
  await jest.advanceTimersByTimeAsync(5000);
  warn.mockRestore();
  expect(adapters.localNotifier.show.mock.calls).toMatchObject([[{ title: 'Alerts are paused' }]]);
  expect(backgroundUpdates.stop).toHaveBeenCalledTimes(1);

  adapters.appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(backgroundUpdates.isRunning).toBe(true);
});

test('Start prompts again after a one-time permission has expired', async () => {
  const location = createFakeLocation({ permission: 'denied' });
  location.requestPermission.mockImplementation(
    async () => (location.access.permission = 'foreground'),
  );
  expect(getState(await startDrive({ overrides: { location } })).isSessionActive).toBe(true);
});
