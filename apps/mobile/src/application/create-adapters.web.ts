import { createCommunityAdapters } from '../features/community/create-community-adapters';
import { readBuildConfiguration } from '../platform/configuration/build-configuration';
import { createBrowserLocationProvider } from '../platform/location/browser-location';
import { createBrowserSpeechEngine } from '../platform/speech/browser-speech';
import { createIndexedDbTileStorage } from '../platform/tile-storage/indexed-db-tile-storage';
import type { Adapters } from './adapters';
import { createPortableAdapters } from './portable-adapters';

export function createAdapters(): Adapters {
  return {
    ...createPortableAdapters(),
    ...createCommunityAdapters(),
    configuration: readBuildConfiguration(window.location.origin),
    tileStorage: createIndexedDbTileStorage(),
    location: createBrowserLocationProvider(),
    speech: createBrowserSpeechEngine(),
    audioFocus: null,
    liveActivity: null,
    localNotifier: null,
    openSystemSettings: null,
  };
}
