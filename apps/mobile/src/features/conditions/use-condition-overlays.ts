import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';
import type { MapOverlay } from '../map/view/map-view-props';
import { useSettings } from '../settings/use-settings';
import { createCameraOverlay, createSpeedOverlay } from './condition-overlays';
import { useKnownSpeeds } from './use-known-speeds';

/** An overlay that the user has turned off is empty. */
export function useConditionOverlays(): { speedOverlay: MapOverlay; cameraOverlay: MapOverlay } {
  const { cameras, sections } = useStore(useApplication().conditions.store);
  const { speedLayerOn, speedCamerasOn } = useSettings();
  const speedsKmh = useKnownSpeeds();
  return {
    speedOverlay: useMemo(
      () => createSpeedOverlay(speedLayerOn ? sections : [], speedsKmh),
      [speedLayerOn, sections, speedsKmh],
    ),
    cameraOverlay: useMemo(
      () => createCameraOverlay(speedCamerasOn ? cameras : []),
      [speedCamerasOn, cameras],
    ),
  };
}
