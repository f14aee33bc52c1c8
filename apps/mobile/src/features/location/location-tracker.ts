/** The app's only access to location. It makes no call to the device before the disclaimer. */
import type { LocationFix } from '@traffic/core/roads/location-fix';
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
  /** Emits each delivery's new fixes, oldest first, before `store` changes. */
  fixBatches: EventSource<LocationFix[]>;
  /** Accepts a delivery of the background task, in any order and with duplicates. */
  receiveFixes: (fixes: LocationFix[]) => void;
  requestPermission: (scope: 'foreground' | 'always') => Promise<void>;
  refreshAccess: () => Promise<void>;
}

export function isLocationAvailable({ permission, areServicesEnabled }: LocationAccess): boolean {
  return areServicesEnabled && (permission === 'foreground' || permission === 'always');
}

/** A fix that predates the newest by more than this follows a change of the device's clock. */
const MAX_REORDERING_MS = 60_000;

export async function createLocationTracker(
  provider: LocationProvider,
  { settings, device, addDisposer }: Pick<BaseServices, 'settings' | 'device' | 'addDisposer'>,
): Promise<LocationTracker> {
  const store = createStore<LocationState>(() => ({
    access: { permission: 'undetermined', isPrecise: true, areServicesEnabled: true },
    fix: null,
  }));
  const fixBatches = createEventChannel<LocationFix[]>();
  let stopWatch: Unsubscribe | null = null;

  function receiveFixes(fixes: LocationFix[]): void {
    const sortedFixes = [...fixes].sort((first, second) => first.timeMs - second.timeMs);
    const newestFix = sortedFixes.at(-1);
    if (!newestFix) return;
    const knownTimeMs = store.getState().fix?.timeMs ?? -Infinity;
    const newFixes =
      newestFix.timeMs < knownTimeMs - MAX_REORDERING_MS
        ? [newestFix]
        : sortedFixes.filter(
            (fix, index) =>
              fix.timeMs > knownTimeMs && fix.timeMs !== sortedFixes[index + 1]?.timeMs,
          );
    if (newFixes.length === 0) return;
    fixBatches.emit(newFixes);
    store.setState({ fix: newestFix });
  }

  async function refreshAccess(): Promise<void> {
    if (!settings.getState().disclaimerAccepted) return;
    const access = await provider.getAccess().catch(logFailure('read the location permission'));
    if (access && !shallow(access, store.getState().access)) store.setState({ access });
    updateWatch();
  }

  function updateWatch(): void {
    if (device.getState().isForeground && isLocationAvailable(store.getState().access)) {
      stopWatch ??= provider.watchFixes(
        (fix) => receiveFixes([fix]),
        () => void refreshAccess(),
      );
    } else {
      stopWatch?.();
      stopWatch = null;
    }
  }

  device.subscribe(({ isForeground }, previous) => {
    if (isForeground === previous.isForeground) return;
    // The user may have changed the permission in the system's settings.
    if (isForeground) void refreshAccess();
    else updateWatch();
  });
  addDisposer(() => stopWatch?.());
  await refreshAccess();

  return {
    store,
    fixBatches,
    receiveFixes,
    refreshAccess,
    async requestPermission(scope) {
      if (!settings.getState().disclaimerAccepted) return;
      await provider.requestPermission(scope).catch(logFailure(`request ${scope} location`));
      await refreshAccess();
    },
  };
}
