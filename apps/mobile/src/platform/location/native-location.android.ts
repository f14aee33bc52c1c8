/**
 * Location on Android. `expo-location/next` delivers directly under a foreground service, whereas
 * the older API goes through JobScheduler, which Android 16 limits.
 */
import type { LocationFix } from '@traffic/core/roads/location-fix';
import { PermissionStatus } from 'expo';
import {
  Location,
  LocationAccuracy,
  LocationProfile,
  LocationScope,
  LocationUpdatesHandle,
  type Position,
} from 'expo-location/next';
import { defineTask } from 'expo-task-manager';
import {
  LOCATION_TASK_NAME,
  type LocationAccess,
  type LocationProvider,
} from './location-provider';
import { createTaskKeepalive } from './task-keepalive';

function toLocationFix(position: Position): LocationFix {
  return {
    lat: position.coordinates.latitude,
    lon: position.coordinates.longitude,
    timeMs: position.timestamp,
    // A task's payload omits unknown values, although the type declares them as null.
    speedMps: position.speed ?? null,
    heading: position.heading ?? null,
    accuracyM: position.horizontalAccuracy ?? null,
  };
}

async function getAccess(): Promise<LocationAccess> {
  const { status, scope, accuracy } = await Location.getForegroundPermissions();
  const grantedPermission = scope === LocationScope.ALWAYS ? 'always' : 'foreground';
  return {
    permission: status === PermissionStatus.GRANTED ? grantedPermission : status,
    isPrecise: accuracy !== LocationAccuracy.REDUCED,
    areServicesEnabled: Location.hasLocationServicesEnabled(),
  };
}

export function createNativeLocationProvider(): LocationProvider {
  const profile = LocationProfile.AUTOMOTIVE_NAVIGATION;
  const keepalive = createTaskKeepalive(Date);
  return {
    getAccess,
    async requestPermission(scope) {
      if (scope === 'always') await Location.requestBackgroundPermissions();
      else await Location.requestForegroundPermissions();
    },
    watchFixes(onFix, onError) {
      const onPosition = (position: Position) => onFix(toLocationFix(position));
      const watchHandle = Location.watchPosition({ profile, onPosition, onError });
      return () => watchHandle.dispose();
    },
    backgroundUpdates: {
      mayPauseTimers: true,
      // The library's defineLocationTask would finish each event at once.
      defineTask: (handleDelivery) =>
        defineTask<Position>(LOCATION_TASK_NAME, ({ data, error }) =>
          Promise.all([keepalive.holdEvent(), handleDelivery(error ? [] : [toLocationFix(data)])]),
        ),
      async start({ title, body }) {
        await Location.ensureBackgroundSessionStarted({
          notificationTitle: title,
          notificationBody: body,
          // expo-speech shuts down with the activity, so the service would run on with no voice.
          stopOnTaskRemoved: true,
        });
        await new LocationUpdatesHandle(LOCATION_TASK_NAME).withProfile(profile).start();
      },
      isThrottled: () => !Location.getBackgroundSessionStatus().unthrottled,
      async stop() {
        await new LocationUpdatesHandle(LOCATION_TASK_NAME).stop();
        await Location.stopBackgroundSession();
        keepalive.releaseEvent();
      },
    },
  };
}
