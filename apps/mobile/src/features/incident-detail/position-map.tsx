import type { LocatedIncident } from '@traffic/core/api/incident';
import { getDistanceM, toPosition } from '@traffic/core/geo/geometry';
import { formatRoadLine } from '@traffic/core/incidents/incident-text';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/language-context';
import { RADIUS, useTheme } from '../../ui/theme';
import { createIncidentOverlay } from '../map/incident-overlay';
import { MapAttribution } from '../map/map-attribution';
import { getFittingZoom } from '../map/map-camera';
import { Pin } from '../map/pins';
import { MapView } from '../map/view/map-view';
import type { MapCamera } from '../map/view/map-view-props';

const MAP_HEIGHT = 180;
const FITTED_LENGTH_POINTS = 80;
const MIN_FITTED_LENGTH_M = 400;

/** Shows both ends of the extent, or the whole accuracy circle. */
function getIncidentCamera(incident: LocatedIncident): MapCamera {
  const lastPoint = incident.extent?.path.at(-1);
  const end = lastPoint ? toPosition(lastPoint) : incident;
  const lengthM = Math.max(getDistanceM(incident, end), incident.accuracyM, MIN_FITTED_LENGTH_M);
  return {
    center: { lat: (incident.lat + end.lat) / 2, lon: (incident.lon + end.lon) / 2 },
    zoom: getFittingZoom(incident.lat, lengthM, FITTED_LENGTH_POINTS),
    bearing: 0,
    durationMs: 0,
  };
}

/** A small map of one incident that ignores gestures. */
export function PositionMap({ incident }: { incident: LocatedIncident }): ReactNode {
  const { colors } = useTheme();
  const language = useLanguage();
  const camera = useMemo(() => getIncidentCamera(incident), [incident]);
  const overlays = useMemo(() => [createIncidentOverlay([incident])], [incident]);
  const marker = {
    id: 'position',
    lat: incident.lat,
    lon: incident.lon,
    anchor: 'bottom' as const,
    label: formatRoadLine(incident, language),
    testID: 'position-marker',
    element: <Pin kind={incident.kind} isOfficial={incident.source === 'official'} />,
  };
  return (
    <View style={[styles.frame, { borderColor: colors.rule }]}>
      <MapView camera={camera} overlays={overlays} markers={[marker]} />
      <MapAttribution />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: StyleSheet.hairlineWidth,
    pointerEvents: 'none',
  },
});
