import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';
import { addActivity, deliverToTask, nativeState } from './fake-native-modules';
import { buildStreetIncident, createFakeServer } from './fake-server';
import { createVehicle } from './simulated-drive';

jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo-task-manager', () => require('./fake-native-modules').taskManager);
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  ...require('./fake-native-modules').iosLocation,
}));
jest.mock('expo-location/next', () => require('./fake-native-modules').androidLocation);
jest.mock('expo-widgets', () => require('./fake-native-modules').widgets);
jest.mock('expo-audio', () => require('./fake-native-modules').audio);
jest.mock('expo-speech', () => require('./fake-native-modules').speech);
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));
jest.mock('expo-network', () => ({
  addNetworkStateListener() {},
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('../../src/features/community/create-community-adapters', () => ({
  createCommunityAdapters: require('../community/fake-community-adapters')
    .createFakeCommunityAdapters,
}));

const storeState = (key, state) => AsyncStorage.setItem(key, JSON.stringify({ state, version: 1 }));

function listShownTitles() {
  if (Platform.OS === 'android') {
    return nativeState.serviceNotifications.map((options) => options.notificationTitle);
  }
  return nativeState.activities.flatMap(({ propsHistory }) =>
    propsHistory.map(({ title, distance }) => `${title} · ${distance?.text}`),
  );
}

// The system launches the app for its task, in the background: no component is mounted.
beforeAll(async () => {
  jest.useFakeTimers();
  const { fetch, createWebSocket } = createFakeServer([buildStreetIncident(860)]).adapters;
  Object.assign(globalThis, { fetch, WebSocket: createWebSocket });
  AppState.currentState = 'background';
  await storeState('settings', { disclaimerAccepted: true, language: 'zh-TW' });
  await storeState('driving-session', { startedAt: Date.now(), lastActiveAt: Date.now() });
  addActivity();

  require('../../index');
  await createVehicle(deliverToTask).driveTo(460);
});

test('acceptance 5: the Live Activity shows the kind and a decreasing distance', () => {
  const distancesM = listShownTitles()
    .map((title) => Number(/^事故 · (\d+) 公尺$/.exec(title)?.[1]))
    .filter(Number.isFinite);
  expect(distancesM).toEqual([...distancesM].sort((first, second) => second - first));
  expect(distancesM[0]).toBeGreaterThan(800);
  expect(distancesM.at(-1)).toBeLessThanOrEqual(460);
  // One update for each 50 m, not for each of the 25 location fixes.
  expect(distancesM.length).toBeLessThanOrEqual(11);
});

test('the voice ducks other audio, in silent mode and in the background, and restores it', () => {
  const voiceOptions = Platform.select({
    ios: { language: 'zh-TW', voice: undefined },
    android: { language: 'zh', voice: 'cmn-tw-x-ctc-local' },
  });
  expect(nativeState.audioEvents).toEqual([
    { interruptionMode: 'duckOthers', playsInSilentMode: true, shouldPlayInBackground: true },
    { isActive: true },
    { isChimeFinished: true, isActive: true },
    { text: '前方事故，800公尺，中山路', ...voiceOptions },
    { isActive: false },
  ]);
  expect(nativeState.audioPlayerCount).toBe(0);
});

test('road tiles are stored in the cache directory', async () => {
  const { createFileTileStorage } = require('../../src/platform/tile-storage/file-tile-storage');
  const storage = createFileTileStorage();
  const entries = await storage.listEntries();
  const { key, sizeBytes } = entries.find((entry) => entry.sizeBytes > 0);
  expect(key).toMatch(/^\d+-1$/);
  expect(await storage.read(key)).toHaveLength(sizeBytes);
  await storage.remove(key);
  expect(await storage.read(key)).toBeNull();
});
