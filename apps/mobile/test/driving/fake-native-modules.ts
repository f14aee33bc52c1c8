/** Stand-ins for the Expo libraries under the real adapters, with their native sources' rules. */
import { Platform } from 'react-native';

export const nativeState = {
  taskExecutors: new Map(),
  registeredTaskName: null,
  iosTaskOptions: null,
  /** The options of each version of the Android foreground service's notification. */
  serviceNotifications: [],
  activities: [],
  layoutSource: '',
  audioEvents: [],
  audioPlayerCount: 0,
  isInPhoneCall: false,
};

export const taskManager = {
  defineTask: (taskName, executor) => nativeState.taskExecutors.set(taskName, executor),
};

export const iosLocation = {
  getForegroundPermissionsAsync: async () => ({
    status: 'granted',
    ios: { scope: 'always', accuracy: 'full' },
  }),
  hasServicesEnabledAsync: async () => true,
  async startLocationUpdatesAsync(registeredTaskName, iosTaskOptions) {
    Object.assign(nativeState, { registeredTaskName, iosTaskOptions });
  },
  hasStartedLocationUpdatesAsync: async (taskName) => nativeState.registeredTaskName === taskName,
  async stopLocationUpdatesAsync(taskName) {
    if (nativeState.registeredTaskName !== taskName) throw new Error(`Task ${taskName} not found`);
    nativeState.registeredTaskName = null;
  },
};

export const androidLocation = {
  LocationScope: { ALWAYS: 'always' },
  LocationAccuracy: { REDUCED: 'reduced' },
  LocationProfile: { AUTOMOTIVE_NAVIGATION: 'automotiveNavigation' },
  BackgroundSessionState: { PROMOTED: 'PROMOTED' },
  Location: {
    getForegroundPermissions: async () => ({
      status: 'granted',
      scope: 'always',
      accuracy: 'full',
    }),
    hasLocationServicesEnabled: () => true,
    ensureBackgroundSessionStarted: async (options) =>
      nativeState.serviceNotifications.push(options),
    stopBackgroundSession: async () => void (nativeState.serviceNotifications = []),
    getBackgroundSessionStatus: () => ({
      state: nativeState.serviceNotifications.length > 0 ? 'PROMOTED' : 'NOT_RUNNING',
      unthrottled: nativeState.serviceNotifications.length > 0,
    }),
  },
  LocationUpdatesHandle: function (taskName) {
    this.withProfile = () => this;
    this.start = async () => void (nativeState.registeredTaskName = taskName);
    this.stop = async () => void (nativeState.registeredTaskName = null);
  },
};

/** Runs the registered task with the payload of the current platform. */
export function deliverToTask({
  lat,
  lon,
  timeMs: timestamp,
  speedMps: speed,
  heading,
  accuracyM,
}) {
  const coordinates = { latitude: lat, longitude: lon };
  const data = Platform.select({
    ios: {
      locations: [{ timestamp, coords: { ...coordinates, speed, heading, accuracy: accuracyM } }],
    },
    android: { timestamp, coordinates, speed, heading, horizontalAccuracy: accuracyM },
  });
  nativeState.taskExecutors.get(nativeState.registeredTaskName)({ data, error: null });
}

export function addActivity(initialProps = {}) {
  const activity = {
    propsHistory: [initialProps],
    update: async (props) => void activity.propsHistory.push(props),
    end: async () =>
      void nativeState.activities.splice(nativeState.activities.indexOf(activity), 1),
  };
  nativeState.activities.push(activity);
  return activity;
}

export const widgets = {
  createLiveActivity(_name, layoutSource) {
    nativeState.layoutSource = layoutSource;
    return { start: addActivity, getInstances: () => [...nativeState.activities] };
  },
};

export const audio = {
  setAudioModeAsync: async (mode) => nativeState.audioEvents.push(mode),
  setIsAudioActiveAsync: async (isActive) => nativeState.audioEvents.push({ isActive }),
  createAudioPlayer(_source, { keepAudioSessionActive }) {
    let statusListener;
    function finishChime() {
      nativeState.audioEvents.push({ isChimeFinished: true, isActive: keepAudioSessionActive });
      statusListener({ didJustFinish: true });
    }
    nativeState.audioPlayerCount++;
    return {
      isLoaded: true,
      playing: false,
      addListener: (_name, listener) => (statusListener = listener),
      play() {
        this.playing = !nativeState.isInPhoneCall;
        if (this.playing) setTimeout(finishChime, 2000);
      },
      release: () => nativeState.audioPlayerCount--,
    };
  },
};

export const speech = {
  getAvailableVoicesAsync: jest.fn(async () => [
    { identifier: 'cmn-cn-x-ccc-local', language: 'zh-CN' },
    { identifier: 'cmn-tw-x-ctc-network', language: 'zh-TW' },
    { identifier: 'cmn-tw-x-ctc-local', language: 'zh-TW' },
  ]),
  speak(text, { language, voice, onDone }) {
    nativeState.audioEvents.push({ text, language, voice });
    setTimeout(onDone, 3000);
  },
};
