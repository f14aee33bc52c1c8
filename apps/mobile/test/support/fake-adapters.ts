import type { Adapters } from '../../src/application/adapters';
import { createEventChannel } from '../../src/application/event-channel';
import type { LiveActivityView } from '../../src/platform/live-activity/live-activity-presenter';
import type { SpeechRequest } from '../../src/platform/speech/speech-engine';
import { createFakeCommunityAdapters } from '../community/fake-community-adapters';
import { createFakeLocation } from './fake-location';
import { createMemoryStorage, createMemoryTileStorage } from './memory-storage';

function createWatchedFlag() {
  const changes = createEventChannel<boolean>();
  let value = true;
  return {
    watchValue(listener: (value: boolean) => void) {
      listener(value);
      return changes.subscribe(listener);
    },
    setValue: (newValue: boolean) => changes.emit((value = newValue)),
  };
}

function createFakeSpeech() {
  return {
    speak: jest.fn<Promise<void>, [SpeechRequest]>(async () => {}),
    stop: jest.fn(async () => {}),
    hasVoice: jest.fn(async () => true),
  };
}

function createFakeLiveActivity() {
  const views: LiveActivityView[] = [];
  const recordView = async (view: LiveActivityView) => void views.push(view);
  return {
    views,
    start: jest.fn(recordView),
    update: jest.fn(recordView),
    end: jest.fn(async () => {}),
  };
}

function createUnansweredWebSocket() {
  return { readyState: 0, addEventListener() {}, send() {}, close() {} } as unknown as WebSocket;
}

/** An English phone in the foreground, online, with every permission and an unreachable server. */
export function createFakeAdapters() {
  const isOnline = createWatchedFlag();
  const isForeground = createWatchedFlag();
  // As on a phone, the offline queue and the other stores share one storage.
  const storage = createMemoryStorage();
  return {
    ...createFakeCommunityAdapters(storage),
    configuration: {
      serverUrl: 'https://server.test',
      baseMapStyleUrls: { light: 'https://map.test/light', dark: 'https://map.test/dark' },
      contactEmail: 'support@example.com',
      isDemoData: false,
    },
    // Follows jest.useFakeTimers, which replaces the global Date.
    clock: { now: () => Date.now() },
    deviceLanguage: 'en',
    storage,
    tileStorage: createMemoryTileStorage(),
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    createWebSocket: createUnansweredWebSocket,
    network: { watchConnectivity: isOnline.watchValue, setOnline: isOnline.setValue },
    appState: { watchForeground: isForeground.watchValue, setForeground: isForeground.setValue },
    location: createFakeLocation(),
    speech: createFakeSpeech(),
    audioFocus: {
      leadTimeMs: 0,
      isWithheld: jest.fn(() => false),
      acquire: jest.fn(async () => {}),
      release: jest.fn(async () => {}),
    },
    liveActivity: createFakeLiveActivity(),
    localNotifier: { requestPermission: jest.fn(async () => {}), show: jest.fn(async () => {}) },
    battery: { getStatus: jest.fn(async () => ({ level: 0.9, isCharging: false })) },
    screenWakeLock: { acquire: jest.fn(async () => {}), release: jest.fn(async () => {}) },
    openSystemSettings: jest.fn(async () => {}),
  } as const satisfies Record<keyof Adapters, unknown>;
}
