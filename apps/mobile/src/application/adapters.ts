import type { Language } from '@traffic/core/settings/settings';
import type { Clock } from '@traffic/core/time/clock';
import type { CommunityAdapters } from '../features/community/community-adapters';
import type { AppStateMonitor } from '../platform/app-state/app-state-monitor';
import type { AudioFocus } from '../platform/audio-focus/audio-focus';
import type { BatteryMonitor } from '../platform/battery/battery-monitor';
import type { BuildConfiguration } from '../platform/configuration/build-configuration';
import type { ScreenWakeLock } from '../platform/keep-awake/screen-wake-lock';
import type { LiveActivityPresenter } from '../platform/live-activity/live-activity-presenter';
import type { LocationProvider } from '../platform/location/location-provider';
import type { NetworkMonitor } from '../platform/network/network-monitor';
import type { LocalNotifier } from '../platform/notifications/local-notifier';
import type { SpeechEngine } from '../platform/speech/speech-engine';
import type { KeyValueStorage } from '../platform/storage/key-value-storage';
import type { TileStorage } from '../platform/tile-storage/tile-storage';

/** The adapters that have one implementation for iOS, Android and the browser. */
export interface PortableAdapters {
  clock: Clock;
  /** The language before the user chooses one. */
  deviceLanguage: Language;
  storage: KeyValueStorage;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  createWebSocket: (url: string) => WebSocket;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  battery: BatteryMonitor;
  screenWakeLock: ScreenWakeLock;
}

/**
 * Everything that the application needs from its device and build. An entry point supplies it.
 * The nullable adapters are null in the browser.
 */
export interface Adapters extends PortableAdapters, CommunityAdapters {
  configuration: BuildConfiguration;
  tileStorage: TileStorage;
  location: LocationProvider;
  speech: SpeechEngine;
  audioFocus: AudioFocus | null;
  liveActivity: LiveActivityPresenter | null;
  localNotifier: LocalNotifier | null;
  /** Opens this app's page in the system's settings. */
  openSystemSettings: (() => Promise<void>) | null;
}
