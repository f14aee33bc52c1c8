import { Linking } from 'react-native';
import { createCommunityAdapters } from '../features/community/create-community-adapters';
import { createNativeAudioFocus } from '../platform/audio-focus/native-audio-focus';
import { readBuildConfiguration } from '../platform/configuration/build-configuration';
import { createNativeLiveActivity } from '../platform/live-activity/native-live-activity';
import { createNativeLocationProvider } from '../platform/location/native-location';
import { createNativeNotifier } from '../platform/notifications/native-notifier';
import { createNativeSpeechEngine } from '../platform/speech/native-speech';
import { createFileTileStorage } from '../platform/tile-storage/file-tile-storage';
import type { Adapters } from './adapters';
import { createPortableAdapters } from './portable-adapters';

/** Reachable from a simulator only. app.config.ts refuses a release build that relies on it. */
const LOCAL_SERVER_URL = 'http://localhost:3000';

export function createAdapters(): Adapters {
  return {
    ...createPortableAdapters(),
    ...createCommunityAdapters(),
    configuration: readBuildConfiguration(LOCAL_SERVER_URL),
    tileStorage: createFileTileStorage(),
    location: createNativeLocationProvider(),
    speech: createNativeSpeechEngine(),
    audioFocus: createNativeAudioFocus(),
    liveActivity: createNativeLiveActivity(),
    localNotifier: createNativeNotifier(),
    openSystemSettings: () => Linking.openSettings(),
  };
}
