import type { Position } from '@traffic/core/geo/geometry';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';
import { useAlertView } from '../driving/use-alert-view';
import { isLocationAvailable } from '../location/location-tracker';
import { useSettings } from '../settings/use-settings';
import {
  aimCamera,
  estimateViewport,
  getFollowCamera,
  getNationalCamera,
  getNorthUpCamera,
  type MapLayout,
} from './map-camera';
import type { MapCamera, MapViewport } from './view/map-view-props';

/** Ahead mode zooms in to this range while an incident on the vehicle's road is within it. */
const APPROACH_RANGE_M = 1500;
const ZOOM_DURATION_MS = 300;
/** Most launches get a location fix within this time, and then need no national subscription. */
const FIRST_FIX_TIMEOUT_MS = 1500;

interface MapCameraControl {
  camera: MapCamera | null;
  viewport: MapViewport;
  /** Where the followed vehicle stays on the screen. Null when the camera does not follow it. */
  vehiclePoint: { x: number; y: number } | null;
  isBrowsing: boolean;
  startBrowsing: () => void;
  stopBrowsing: () => void;
  updateViewport: (viewport: MapViewport) => void;
  zoomTo: (target: Position, zoom: number) => void;
}

/** Follows the vehicle until the user moves the map, and then subscribes to the browsed area. */
export function useMapCamera(layout: MapLayout): MapCameraControl {
  const { incidentSync, location } = useApplication();
  const isFocused = useIsFocused();
  const hasLocationAccess = useStore(location.store, ({ access }) => isLocationAvailable(access));
  const { mode, radiusKm } = useSettings();
  const lat = useAlertView((view) => view.vehicle?.lat);
  const lon = useAlertView((view) => view.vehicle?.lon);
  const heading = useAlertView((view) => view.vehicle?.heading ?? null);
  const isApproaching = useAlertView(({ nearestIncidents }) =>
    nearestIncidents.some(
      ({ isOnPath, distanceM }) => isOnPath && distanceM > 0 && distanceM <= APPROACH_RANGE_M,
    ),
  );
  const [browsing, setBrowsing] = useState<Pick<MapCameraControl, 'camera' | 'viewport'> | null>(
    null,
  );

  const automatic = useMemo(() => {
    const maxRangeM = isApproaching && mode === 'ahead' ? APPROACH_RANGE_M : Infinity;
    const rangeM = Math.min(radiusKm * 1000, maxRangeM);
    const { camera, vehiclePoint } =
      lat === undefined || lon === undefined
        ? { camera: getNationalCamera(layout), vehiclePoint: null }
        : getFollowCamera({ lat, lon, heading }, mode, rangeM, layout);
    return { camera, vehiclePoint, viewport: estimateViewport(camera, layout) };
  }, [lat, lon, heading, mode, radiusKm, isApproaching, layout]);

  const { camera, viewport } = browsing ?? automatic;
  const isBrowsing = browsing !== null;
  const vehiclePoint = isBrowsing ? null : automatic.vehiclePoint;
  const browsedBox = vehiclePoint ? null : viewport.box;
  const isAwaitingFix = hasLocationAccess && !isBrowsing && vehiclePoint === null;

  useFocusEffect(
    useCallback(() => {
      if (!isAwaitingFix) return incidentSync.setBrowsedBox(browsedBox);
      const timer = setTimeout(() => incidentSync.setBrowsedBox(browsedBox), FIRST_FIX_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }, [incidentSync, browsedBox, isAwaitingFix]),
  );

  return {
    // A map that another screen covers would still draw every frame of a camera move.
    camera: isFocused ? camera : null,
    viewport,
    vehiclePoint,
    isBrowsing,
    startBrowsing: () => setBrowsing((current) => current ?? { camera: null, viewport }),
    stopBrowsing: () => setBrowsing(null),
    updateViewport: (nextViewport) =>
      setBrowsing(
        (current) => current && { camera: getNorthUpCamera(nextViewport), viewport: nextViewport },
      ),
    zoomTo(target, zoom) {
      const view = { zoom, bearing: viewport.bearing, durationMs: ZOOM_DURATION_MS };
      setBrowsing({ viewport, camera: aimCamera(target, view, layout) });
    },
  };
}
