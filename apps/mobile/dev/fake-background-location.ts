import type { LocationFix } from '@traffic/core/roads/location-fix';
import type { LocationProvider } from '../src/platform/location/location-provider';
import type { Unsubscribe } from '../src/platform/subscription';

/** Gives a foreground-only provider a phone's "Always" permission and background task. */
export function addBackgroundUpdates(provider: LocationProvider): LocationProvider {
  let handleDelivery: ((fixes: LocationFix[]) => Promise<void>) | undefined;
  let stopWatching: Unsubscribe | undefined;
  return {
    ...provider,
    async getAccess() {
      const access = await provider.getAccess();
      return access.permission === 'foreground' ? { ...access, permission: 'always' } : access;
    },
    backgroundUpdates: {
      mayPauseTimers: false,
      defineTask(handler) {
        handleDelivery = handler;
      },
      start() {
        stopWatching ??= provider.watchFixes(
          (fix) => void handleDelivery?.([fix]),
          () => void handleDelivery?.([]),
        );
        return Promise.resolve();
      },
      stop() {
        stopWatching?.();
        stopWatching = undefined;
        return Promise.resolve();
      },
    },
  };
}
