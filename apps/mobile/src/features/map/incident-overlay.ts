/** Draws each extent along its road, and a circle around each approximate position. */
import type { LocatedIncident } from '@traffic/core/api/incident';
import { movePosition, toLonLat, type LonLat } from '@traffic/core/geo/geometry';
import type { Geometry } from 'geojson';
import { KIND_COLORS } from '../../ui/theme';
import type { MapOverlay, OverlayLayer } from './view/map-view-props';

const CIRCLE_SEGMENT_COUNT = 36;
/** Below this zoom most extents and circles are smaller than their pin. */
const MIN_OVERLAY_ZOOM = 9;

const EXTENT_LAYER = {
  type: 'line',
  minzoom: MIN_OVERLAY_ZOOM,
  filter: ['==', ['get', 'shape'], 'LineString'],
  layout: { 'line-join': 'round' },
} satisfies Partial<OverlayLayer>;

const LAYERS: OverlayLayer[] = [
  {
    id: 'incident-accuracy',
    type: 'fill',
    minzoom: MIN_OVERLAY_ZOOM,
    filter: ['==', ['get', 'shape'], 'Polygon'],
    paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.18 },
  },
  {
    ...EXTENT_LAYER,
    id: 'incident-extent',
    paint: { 'line-color': ['get', 'color'], 'line-width': 8 },
  },
  // The dashes distinguish an extent from a carriageway that is coloured by its speed.
  {
    ...EXTENT_LAYER,
    id: 'incident-extent-dashes',
    paint: { 'line-color': ['get', 'dashColor'], 'line-width': 2, 'line-dasharray': [2, 2] },
  },
];

function createAccuracyRing(incident: LocatedIncident): LonLat[] {
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const heading = ((index % CIRCLE_SEGMENT_COUNT) * 360) / CIRCLE_SEGMENT_COUNT;
    return toLonLat(movePosition(incident, incident.accuracyM, heading));
  });
}

function listGeometries(incident: LocatedIncident): Geometry[] {
  if (incident.extent === null && incident.accuracyM > 0) {
    return [{ type: 'Polygon', coordinates: [createAccuracyRing(incident)] }];
  }
  return [incident.extent, incident.oppositePlacement?.extent].flatMap((extent) =>
    extent ? { type: 'LineString', coordinates: extent.path } : [],
  );
}

export function createIncidentOverlay(incidents: readonly LocatedIncident[]): MapOverlay {
  const features = incidents.flatMap((incident) => {
    const { fill, glyph } = KIND_COLORS[incident.kind];
    return listGeometries(incident).map((geometry) => ({
      type: 'Feature' as const,
      geometry,
      properties: { shape: geometry.type, color: fill, dashColor: glyph },
    }));
  });
  return { id: 'incidents', features, layers: LAYERS };
}
