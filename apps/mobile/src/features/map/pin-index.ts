/** Groups incidents whose pins would overlap. */
import type { IncidentKind, LocatedIncident } from '@traffic/core/api/incident';
import { toLonLat, toPosition, type LonLat, type Position } from '@traffic/core/geo/geometry';
import Supercluster from 'supercluster';
import type { MapViewport } from './view/map-view-props';

const CLUSTER_RADIUS_POINTS = 42;
/** From this zoom on, incidents that still overlap are drawn side by side. */
const SPREAD_ZOOM = 16;
/** A cluster takes the colour of its first kind in this list. */
const KIND_PRIORITY: IncidentKind[] = [
  'accident',
  'safety',
  'congestion',
  'temporary',
  'roadworks',
  'speed_enforcement',
];

export interface IncidentPin extends Position {
  incident: LocatedIncident;
  /** The pin's horizontal offset in pin widths, when several share a position. */
  column: number;
}

export interface ClusterPin extends Position {
  clusterId: number;
  incidentCount: number;
  kind: IncidentKind;
  /** The zoom at which the cluster splits. */
  expansionZoom: number;
}

export function createPinIndex(incidents: readonly LocatedIncident[]): {
  listPins(viewport: Pick<MapViewport, 'box' | 'zoom'>): (IncidentPin | ClusterPin)[];
} {
  const index = new Supercluster<{ incident: LocatedIncident }, { kind: IncidentKind }>({
    radius: CLUSTER_RADIUS_POINTS,
    maxZoom: SPREAD_ZOOM,
    map: ({ incident }) => ({ kind: incident.kind }),
    reduce(cluster, { kind }) {
      if (KIND_PRIORITY.indexOf(kind) < KIND_PRIORITY.indexOf(cluster.kind)) cluster.kind = kind;
    },
  }).load(
    incidents.map((incident) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toLonLat(incident) },
      properties: { incident },
    })),
  );

  return {
    listPins: ({ box, zoom }) =>
      index
        .getClusters([box.west, box.south, box.east, box.north], Math.round(zoom))
        .flatMap<IncidentPin | ClusterPin>(({ geometry, properties }) => {
          const position = toPosition(geometry.coordinates as LonLat);
          if ('incident' in properties) return { ...position, ...properties, column: 0 };

          const { cluster_id: clusterId, point_count: incidentCount, kind } = properties;
          if (zoom >= SPREAD_ZOOM) {
            return index.getLeaves(clusterId, Infinity).map((leaf, leafIndex) => ({
              ...position,
              ...leaf.properties,
              column: leafIndex - (incidentCount - 1) / 2,
            }));
          }
          const expansionZoom = Math.min(index.getClusterExpansionZoom(clusterId), SPREAD_ZOOM);
          return { ...position, clusterId, incidentCount, kind, expansionZoom };
        }),
  };
}
