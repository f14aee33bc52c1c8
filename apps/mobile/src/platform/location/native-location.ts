/**
 * Location on iOS; Android has its own file. This uses CLLocationManager through `expo-location`,
 * because the live updates of `expo-location/next` have no option against pausing in a traffic queue.
 */
import type { LocationFix } from '@traffic/core/roads/location-fix';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import {
  LOCATION_TASK_NAME,
  type LocationAccess,
  type LocationProvider,
} from './location-provider';

/** Core Location reports an unknown speed, course or accuracy as a negative number. */
function toKnownValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timeMs: Math.round(timestamp),
    speedMps: toKnownValue(coords.speed),
    heading: toKnownValue(coords.heading),
    accuracyM: toKnownValue(coords.accuracy),
  };
}

async function getAccess(): Promise<LocationAccess> {
  const { status, ios } = await Location.getForegroundPermissionsAsync();
  const grantedPermission = ios?.scope === 'always' ? 'always' : 'foreground';
  return {
    permission: status === Location.PermissionStatus.GRANTED ? grantedPermission : status,
    isPrecise: ios?.accuracy !== 'reduced',
    areServicesEnabled: await Location.hasServicesEnabledAsync(),
  };
}

export function createNativeLocationProvider(): LocationProvider {
  // No distanceInterval: with a distance filter, iOS may suspend the app in the background.
  const accuracy = Location.Accuracy.BestForNavigation;
  return {
    getAccess,
    async requestPermission(scope) {
      if (scope === 'always') await Location.requestBackgroundPermissionsAsync();
      else await Location.requestForegroundPermissionsAsync();
    },
    watchFixes(onFix, onError) {
      const pendingSubscription = Location.watchPositionAsync(
        { accuracy },
        (location) => onFix(toLocationFix(location)),
        onError,
      ).catch(onError);
      return () => void pendingSubscription.then((subscription) => subscription?.remove());
    },
    backgroundUpdates: {
      mayPauseTimers: false,
      defineTask: (handleDelivery) =>
        defineTask<{ locations: Location.LocationObject[] }>(
          LOCATION_TASK_NAME,
          ({ data, error }) => handleDelivery(error ? [] : data.locations.map(toLocationFix)),
        ),
      start: () =>
        Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
          accuracy,
          activityType: Location.ActivityType.AutomotiveNavigation,
          pausesUpdatesAutomatically: false,
          showsBackgroundLocationIndicator: false,
        }),
      async stop() {
        if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
          await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
        }
      },
    },
  };
}
