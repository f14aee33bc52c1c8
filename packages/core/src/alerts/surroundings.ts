/** Derives the road ahead, the tiles to load, the alerts and the view from the vehicle's track. */
import { getBoxAround, type BoundingBox } from '../geo/geometry.ts';
import type { PositionEstimate } from '../roads/dead-reckoning.ts';
import { MAX_SEARCH_RADIUS_M } from '../roads/map-matcher.ts';
import { MIN_COURSE_SPEED_MPS } from '../roads/motion-filter.ts';
import { listPathGaps, listRequiredTileKeys, updateRoadAhead } from '../roads/road-ahead.ts';
import { getEndPoint } from '../roads/road-edge.ts';
import { listTileKeysAround } from '../roads/road-graph.ts';
import { isTileLoading, requireTiles, type TileCache } from '../roads/tile-cache.ts';
import { getEstimatedPose, isEstimateCurrent, type VehicleTrack } from '../roads/vehicle-track.ts';
import { sortByPriority, type Alert } from './alert.ts';
import { buildAlertContent } from './alert-content.ts';
import { getRoadNetwork, type AlertState, type AlertTransition } from './alert-state.ts';
import type { AlertView, Vehicle } from './alert-view.ts';
import type { Viewpoint } from './approach.ts';
import { listCameraAlerts, listSectionAlerts } from './condition-alerts.ts';
import { filterIncidents } from './incident-filter.ts';
import { describeRoadPosition } from './road-description.ts';
import { createSector } from './sector-rule.ts';
import { reuseEqualList, updateWatchedItems, type WatchedItems } from './watched-items.ts';

export interface Surroundings {
  /** What the other fields were derived from. */
  estimate: PositionEstimate;
  tiles: TileCache;
  viewpoint: Viewpoint;
  /** In the order of priority. */
  alerts: Alert[];
  /** False when the position is too old for a distance to be spoken or shown. */
  isCurrent: boolean;
}

/** The path reaches this far beyond the first distance step. */
const PATH_MARGIN_M = 500;

function getVehicle(track: VehicleTrack): Vehicle {
  const { speedMps, isInTunnel, hypotheses } = track.estimate;
  return {
    ...getEstimatedPose(track),
    speedMps,
    isInTunnel: isInTunnel || hypotheses[0]?.edge.way.isTunnel === true,
    fixTimeMs: track.motion.fix.timeMs,
  };
}

function getVehicleBox({ vehicle, radiusM, roadAhead }: Viewpoint): BoundingBox {
  const box = getBoxAround(vehicle, radiusM);
  for (const { edge } of roadAhead.hypotheses[0]?.path.mainSteps ?? []) {
    const point = getEndPoint(edge);
    if (point[0] < box.west) box.west = point[0];
    if (point[0] > box.east) box.east = point[0];
    if (point[1] < box.south) box.south = point[1];
    if (point[1] > box.north) box.north = point[1];
  }
  return box;
}

function findAlerts(
  { inputs: { settings }, view, track }: AlertState,
  watched: WatchedItems,
  viewpoint: Viewpoint,
  isCurrent: boolean,
): { alerts: Alert[]; view: AlertView } {
  const { vehicle } = viewpoint;
  const { myRoadOnly } = settings;
  const isSlow = vehicle.speedMps < MIN_COURSE_SPEED_MPS || vehicle.heading === null;
  const isAround = settings.mode === 'around' || isSlow;
  const filtered = filterIncidents(viewpoint, watched.incidents, { isAround, myRoadOnly });
  const alerts = sortByPriority(
    [
      ...filtered.alerts,
      ...listSectionAlerts(viewpoint, watched.slowSections),
      ...listCameraAlerts(viewpoint, watched.cameras),
    ],
    myRoadOnly,
  );
  const nextAlert = alerts.find(({ isInRadius }) => isInRadius);
  const content = nextAlert === undefined ? null : buildAlertContent(nextAlert, settings);
  const roadPosition = track?.estimate.hypotheses[0];
  return {
    alerts,
    view: {
      vehicle,
      currentRoad: roadPosition === undefined ? null : describeRoadPosition(roadPosition),
      isSlowFallback: settings.mode === 'ahead' && isSlow,
      activeIncidents: watched.activeIncidents,
      visibleIncidents: reuseEqualList(view.visibleIncidents, filtered.visibleIncidents),
      nearestIncidents: filtered.nearestIncidents,
      nextAlert: content && (isCurrent ? content : { ...content, distance: null }),
      vehicleBox: getVehicleBox(viewpoint),
    },
  };
}

export function updateSurroundings(state: AlertState, nowMs: number): AlertTransition {
  const { track, inputs, surroundings: previous } = state;
  const vehicle = track && getVehicle(track);
  const watched = updateWatchedItems(state.watched, inputs, vehicle, nowMs);
  if (track === null || vehicle === null) {
    if (watched === state.watched) return { state, effects: [] };
    const { activeIncidents } = watched;
    const view = { ...state.view, activeIncidents, visibleIncidents: activeIncidents };
    return { state: { ...state, watched, view }, effects: [] };
  }

  const { estimate } = track;
  const isCurrent = isEstimateCurrent(track, nowMs);
  const isUnchanged =
    previous?.estimate === estimate &&
    previous.isCurrent === isCurrent &&
    previous.tiles === state.tiles &&
    watched === state.watched;
  // A pending tile request has a timeout and a retry, which depend on the time alone.
  if (isUnchanged && state.tiles.requests.size === 0) return { state, effects: [] };

  const roadAhead = updateRoadAhead(
    previous?.viewpoint.roadAhead,
    getRoadNetwork(state),
    // Until the vehicle has moved, neither direction of its road is ahead.
    vehicle.heading === null ? [] : estimate.hypotheses,
    Math.max(...inputs.settings.alertDistancesM) + PATH_MARGIN_M,
  );
  const requiredKeys = listRequiredTileKeys(roadAhead, vehicle);
  const { cache: tiles, requestedTileIds: tileIds } = requireTiles(
    state.tiles,
    requiredKeys,
    nowMs,
  );
  const isLoading = (tileKey: number): boolean => isTileLoading(tiles, tileKey, nowMs);
  const viewpoint: Viewpoint = {
    vehicle,
    sector: createSector(vehicle),
    radiusM: inputs.settings.radiusKm * 1000,
    roadAhead,
    gaps: listPathGaps(roadAhead).filter(({ tileKey }) => !isLoading(tileKey)),
    isAwaitingTiles: listTileKeysAround(vehicle, MAX_SEARCH_RADIUS_M).some(isLoading),
  };
  const { alerts, view } = findAlerts(state, watched, viewpoint, isCurrent);
  const surroundings = { estimate, tiles, viewpoint, alerts, isCurrent };
  return {
    state: { ...state, tiles, watched, surroundings, view },
    effects: tileIds.length > 0 ? [{ type: 'load_road_tiles', tileIds }] : [],
  };
}
