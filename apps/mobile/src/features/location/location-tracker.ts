/** The app's source of location fixes. It makes no call to the device before the disclaimer. */
import type { LocationFix } from '@traffic/core/roads/location-fix';
import { MINUTE_MS, SECOND_MS } from '@traffic/core/time/clock';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { BaseServices } from '../../application/base-services';
import { createEventChannel, type EventSource } from '../../application/event-channel';
import { logFailure } from '../../application/log-failure';
import type { LocationAccess, LocationProvider } from '../../platform/location/location-provider';
import type { Unsubscribe } from '../../platform/subscription';

export interface LocationState {
  access: LocationAccess;
  /** The newest location fix, however old it is. */
  fix: LocationFix | null;
}

export interface LocationTracker {
  store: StoreApi<LocationState>;
  /** False in a browser. */
  supportsBackground: boolean;
  /** Emits each delivery that holds a new fix, before `store` changes. */
  fixBatches: EventSource<LocationFix[]>;
  /** Accepts a delivery of the background task, in any order and with duplicates. */
  receiveFixes: (fixes: LocationFix[]) => void;
  /** Asks for the foreground permission, then for "Always" where the platform has it. */
  requestPermissions: () => Promise<void>;
  refreshAccess: () => Promise<void>;
}

/** A fix that predates the newest by more than this follows a change of the device's clock. */
const MAX_REORDERING_MS = MINUTE_MS;
/** No platform reliably reports a revoked permission, disabled services or an ended watch. */
const FIX_TIMEOUT_MS = 15 * SECOND_MS;

export function isLocationAvailable({ permission, areServicesEnabled }: LocationAccess): boolean {
  return areServicesEnabled && (permission === 'foreground' || permission === 'always');
}

export async function createLocationTracker(
  provider: LocationProvider,
  services: Pick<BaseServices, 'clock' | 'settings' | 'device' | 'ticks' | 'addDisposer'>,
): Promise<LocationTracker> {
  const { clock, settings, device } = services;
  const store = createStore<LocationState>(() => ({
    access: { permission: 'undetermined', isPrecise: true, areServicesEnabled: true },
    fix: null,
  }));
  const supportsBackground = provider.backgroundUpdates !== null;
  const fixBatches = createEventChannel<LocationFix[]>();
  let unsubscribeWatch: Unsubscribe | null = null;
  let timeoutStartedAt = clock.now();

  function receiveFixes(fixes: LocationFix[]): void {
    const newestFix = [...fixes].sort((first, second) => second.timeMs - first.timeMs)[0];
    if (!newestFix) return;
    // In the foreground, the watch and the background task both deliver each fix.
    const delayMs = (store.getState().fix?.timeMs ?? -Infinity) - newestFix.timeMs;
    if (delayMs >= 0 && delayMs <= MAX_REORDERING_MS) return;
    timeoutStartedAt = clock.now();
    // In the background, a fix is the only sign that location services are on again.
    if (!isLocationAvailable(store.getState().access)) void refreshAccess();
    fixBatches.emit(fixes);
    store.setState({ fix: newestFix });
  }

  function stopWatch(): void {
    unsubscribeWatch?.();
    unsubscribeWatch = null;
  }

  async function synchronizeAccess(): Promise<void> {
    const access = await provider.getAccess();
    if (!shallow(access, store.getState().access)) store.setState({ access });
    if (!device.getState().isForeground || !isLocationAvailable(access)) return stopWatch();
    unsubscribeWatch ??= provider.watchFixes(
      (fix) => receiveFixes([fix]),
      () => void refreshAccess(),
    );
  }

  async function refreshAccess(): Promise<void> {
    if (!settings.getState().disclaimerAccepted) return;
    await synchronizeAccess().catch(logFailure('watch the location'));
  }

  async function requestPermission(scope: 'foreground' | 'always'): Promise<void> {
    await provider.requestPermission(scope).catch(logFailure(`request the ${scope} permission`));
    await refreshAccess();
  }

  async function requestPermissions(): Promise<void> {
    if (!settings.getState().disclaimerAccepted) return;
    await requestPermission('foreground');
    const canUpgrade = store.getState().access.permission === 'foreground';
    if (canUpgrade && supportsBackground) await requestPermission('always');
  }

  device.subscribe(({ isForeground }, previous) => {
    if (!isForeground) stopWatch();
    else if (!previous.isForeground) void refreshAccess();
  });
  services.ticks.subscribe((nowMs) => {
    if (Math.abs(nowMs - timeoutStartedAt) < FIX_TIMEOUT_MS) return;
    timeoutStartedAt = nowMs;
    stopWatch();
    void refreshAccess();
  });
  services.addDisposer(stopWatch);
  await refreshAccess();

  return { store, supportsBackground, fixBatches, receiveFixes, requestPermissions, refreshAccess };
}
