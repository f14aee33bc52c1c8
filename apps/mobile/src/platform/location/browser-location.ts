/** Calls the Geolocation API directly, because expo-location loses its watch id in the browser. */
import type { LocationFix } from '@traffic/core/roads/location-fix';
import type { LocationAccess, LocationProvider } from './location-provider';

/** A browser reports the heading of a stationary device as NaN. */
function toKnownValue(value: number | null): number | null {
  return Number.isFinite(value) ? value : null;
}

function toLocationFix({ coords }: GeolocationPosition): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // A watch delivers current positions, but a stationary browser repeats an old timestamp.
    timeMs: Date.now(),
    speedMps: toKnownValue(coords.speed),
    heading: toKnownValue(coords.heading),
    accuracyM: toKnownValue(coords.accuracy),
  };
}

export function createBrowserLocationProvider(): LocationProvider {
  // Safari and Firefox keep reporting `prompt` after an answer that lasts for one visit.
  let promptAnswer: LocationAccess['permission'] = 'undetermined';
  return {
    async getAccess() {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      const permissions = {
        granted: 'foreground',
        denied: 'denied',
        prompt: promptAnswer,
      } as const;
      return { permission: permissions[state], isPrecise: true, areServicesEnabled: true };
    },
    async requestPermission(scope) {
      if (scope === 'always') return;
      promptAnswer = await new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(
          () => resolve('foreground'),
          (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'foreground'),
          // The timeout starts after the prompt, so this waits for the answer and not for a fix.
          { timeout: 1, maximumAge: Infinity },
        ),
      );
    },
    watchFixes(onFix, onError) {
      const watchId = navigator.geolocation.watchPosition(
        (position) => onFix(toLocationFix(position)),
        onError,
        { enableHighAccuracy: true },
      );
      return () => navigator.geolocation.clearWatch(watchId);
    },
    backgroundUpdates: null,
  };
}
