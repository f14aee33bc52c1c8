import type { Settings } from '@traffic/core/settings/settings';
import { SECOND_MS } from '@traffic/core/time/clock';
import { createStore, type StoreApi } from 'zustand';
import { createHttpClient, type HttpClient } from '../api/http-client';
import { createLocationTracker, type LocationTracker } from '../features/location/location-tracker';
import { createSettingsStore } from '../features/settings/settings-store';
import { createToastStore, type ToastStore } from '../ui/toast-store';
import type { Adapters } from './adapters';
import { createEventChannel, type EventSource } from './event-channel';
import type { PersistedStore } from './persisted-store';

export interface DeviceState {
  /** The device has a network. The server may still be unreachable. */
  isOnline: boolean;
  isForeground: boolean;
}

/** What the features' factories build on. Each takes a `Pick` of it. */
export interface BaseServices extends Pick<
  Adapters,
  'configuration' | 'clock' | 'storage' | 'createWebSocket' | 'openSystemSettings'
> {
  httpClient: HttpClient;
  settings: PersistedStore<Settings>;
  device: StoreApi<DeviceState>;
  location: LocationTracker;
  toasts: ToastStore;
  /**
   * Emits `clock.now()` every second and after each location fix. Android pauses timers in the
   * background, so store a deadline as a timestamp and check it here.
   */
  ticks: EventSource<number>;
  /** Registers work for `Application.dispose`. */
  addDisposer: (disposer: () => void) => void;
}

export async function createBaseServices(
  adapters: Adapters,
  addDisposer: BaseServices['addDisposer'],
): Promise<BaseServices> {
  const { configuration, clock, storage, createWebSocket, openSystemSettings } = adapters;
  const settings = await createSettingsStore(storage, adapters.deviceLanguage);

  const device = createStore<DeviceState>(() => ({ isOnline: true, isForeground: false }));
  addDisposer(adapters.network.watchConnectivity((isOnline) => device.setState({ isOnline })));
  addDisposer(
    adapters.appState.watchForeground((isForeground) => device.setState({ isForeground })),
  );

  const ticks = createEventChannel<number>();
  const emitTick = () => ticks.emit(clock.now());
  const tickInterval = setInterval(emitTick, SECOND_MS);
  addDisposer(() => clearInterval(tickInterval));

  const location = await createLocationTracker(adapters.location, {
    clock,
    settings,
    device,
    ticks,
    addDisposer,
  });
  location.store.subscribe((state, previous) => {
    if (state.fix !== previous.fix) emitTick();
  });

  return {
    configuration,
    clock,
    storage,
    createWebSocket,
    openSystemSettings,
    httpClient: createHttpClient({ serverUrl: configuration.serverUrl, fetch: adapters.fetch }),
    settings,
    device,
    location,
    toasts: createToastStore(),
    ticks,
    addDisposer,
  };
}
