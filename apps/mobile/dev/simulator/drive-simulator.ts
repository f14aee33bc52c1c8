/** A vehicle that follows a carriageway and reports a location fix each second, except in tunnels. */
import {
  getBearing,
  getDistanceM,
  movePosition,
  normalizeHeading,
} from '@traffic/core/geo/geometry';
import type { LocationFix } from '@traffic/core/roads/location-fix';
import { HOUR_MS, SECOND_MS } from '@traffic/core/time/clock';
import { createStore, type StoreApi } from 'zustand';
import { createEventChannel } from '../../src/application/event-channel';
import type { LocationProvider } from '../../src/platform/location/location-provider';
import type { SimulatedCarriageway } from './simulator-api';

interface DriveState {
  carriageway: SimulatedCarriageway | null;
  km: number;
  speedKmh: number;
  isPlaying: boolean;
}

export interface DriveSimulator {
  store: StoreApi<DriveState>;
  location: LocationProvider;
  /** Limits `km` to the carriageway. */
  moveVehicle: (carriageway: SimulatedCarriageway, km: number) => void;
}

declare global {
  interface Window {
    driveSimulator?: DriveSimulator;
  }
}

function computeFix({ carriageway, km, speedKmh, isPlaying }: DriveState): LocationFix | null {
  if (carriageway === null) return null;
  const { vertices, isIncreasing } = carriageway;
  const endIndex = Math.max(
    1,
    vertices.findIndex((vertex) => vertex.km >= km),
  );
  const [start, end] = [vertices[endIndex - 1]!, vertices[endIndex]!];
  if (start.isTunnel) return null;
  const bearing = getBearing(start, end);
  const fraction = (km - start.km) / (end.km - start.km) || 0;
  return {
    ...movePosition(start, fraction * getDistanceM(start, end), bearing),
    timeMs: Date.now(),
    speedMps: isPlaying ? speedKmh / 3.6 : 0,
    heading: normalizeHeading(isIncreasing ? bearing : bearing + 180),
    accuracyM: 5,
  };
}

export function createDriveSimulator(): DriveSimulator {
  const store = createStore<DriveState>(() => ({
    carriageway: null,
    km: 0,
    speedKmh: 100,
    isPlaying: false,
  }));
  const fixes = createEventChannel<LocationFix>();

  function moveVehicle(carriageway: SimulatedCarriageway, km: number): void {
    const { vertices } = carriageway;
    const limitedKm = Math.max(vertices[0]!.km, Math.min(vertices.at(-1)!.km, km));
    store.setState({ carriageway, km: limitedKm, ...(limitedKm !== km && { isPlaying: false }) });
  }

  let previousTimeMs = Date.now();
  setInterval(() => {
    const elapsedMs = Date.now() - previousTimeMs;
    previousTimeMs += elapsedMs;
    const { carriageway, km, speedKmh, isPlaying } = store.getState();
    if (carriageway !== null && isPlaying) {
      const distanceKm = (speedKmh * elapsedMs) / HOUR_MS;
      moveVehicle(carriageway, km + (carriageway.isIncreasing ? distanceKm : -distanceKm));
    }
    const fix = computeFix(store.getState());
    if (fix !== null) fixes.emit(fix);
  }, SECOND_MS);

  const location: LocationProvider = {
    getAccess: () =>
      Promise.resolve({ permission: 'foreground', isPrecise: true, areServicesEnabled: true }),
    requestPermission: () => Promise.resolve(),
    watchFixes: (onFix) => fixes.subscribe(onFix),
    backgroundUpdates: null,
  };
  return { store, location, moveVehicle };
}
