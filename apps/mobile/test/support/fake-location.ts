import type { LocationFix } from '@traffic/core/roads/location-fix';
import { createEventChannel } from '../../src/application/event-channel';
import type { LocationAccess } from '../../src/platform/location/location-provider';

/** A device whose user grants each permission that the app requests, unless it is denied. */
export function createFakeLocation(initialAccess: Partial<LocationAccess> = {}) {
  const fixes = createEventChannel<LocationFix>();
  const access: LocationAccess = {
    permission: 'always',
    isPrecise: true,
    areServicesEnabled: true,
    ...initialAccess,
  };
  const backgroundUpdates = {
    isRunning: false,
    mayPauseTimers: false,
    isThrottled: () => !backgroundUpdates.isRunning,
    defineTask: jest.fn(),
    start: jest.fn(async () => void (backgroundUpdates.isRunning = true)),
    stop: jest.fn(async () => void (backgroundUpdates.isRunning = false)),
  };
  return {
    /** Mutate this to change the system's settings. */
    access,
    backgroundUpdates,
    /** Reaches the app only while it watches, in the foreground. */
    emitFix: fixes.emit,
    getAccess: jest.fn(async () => ({ ...access })),
    requestPermission: jest.fn(async (scope: 'foreground' | 'always') => {
      if (!['always', 'denied'].includes(access.permission)) access.permission = scope;
    }),
    watchFixes: jest.fn(fixes.subscribe),
  };
}
