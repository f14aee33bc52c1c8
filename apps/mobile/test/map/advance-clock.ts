import type { LocationFix } from '@traffic/core/roads/location-fix';
import { act } from 'expo-router/testing-library';

/**
 * Moves the clock and emits a tick. `renderRouter` reinstalls the fake timers, which discards the
 * application's tick interval, so the tick comes from a location fix.
 */
export async function advanceClock(adapters, durationMs: number, fix: Partial<LocationFix> = {}) {
  jest.setSystemTime(Date.now() + durationMs);
  const defaults = { lat: 25, lon: 121.5, speedMps: 0, heading: null, accuracyM: 5 };
  await act(() => adapters.location.emitFix({ ...defaults, timeMs: Date.now(), ...fix }));
}
