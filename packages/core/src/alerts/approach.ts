/** Relates a placement to the vehicle: along the path where that is known, else by the sector rule. */
import type { RoadPlacement } from '../api/incident.ts';
import { getDistanceM } from '../geo/geometry.ts';
import { locateOnPath, snapPlacement, type PathLocation } from '../roads/path-locator.ts';
import type { PathGap } from '../roads/probable-path.ts';
import type { RoadAhead } from '../roads/road-ahead.ts';
import type { Edge } from '../roads/road-edge.ts';
import type { Vehicle } from './alert-view.ts';
import type { Sector } from './sector-rule.ts';

export interface Viewpoint {
  vehicle: Vehicle;
  sector: Sector;
  radiusM: number;
  roadAhead: RoadAhead;
  /** Where the path stops at a tile that did not load in time, or at an unmapped road. */
  gaps: PathGap[];
  /** The tiles around the vehicle are still expected, so the sector rule would be premature. */
  isAwaitingTiles: boolean;
}

export interface Approach {
  relation: 'path' | 'sector' | 'nearby';
  /** To the end that the vehicle reaches first: along the path, or else in a straight line. */
  distanceM: number;
  /** To the far end of an extent. */
  endDistanceM: number;
  isEntered: boolean;
  isInRadius: boolean;
  /** The road is in doubt, or the vehicle joins an extent midway. */
  isLastStepOnly: boolean;
  /** There is time to see first whether the vehicle goes that way. */
  isDeferred: boolean;
  isJoinedMidway: boolean;
  /** Null unless `relation` is `path`. */
  edge: Edge | null;
}

const MIN_WARNING_AFTER_SPLIT_S = 8;
const MIN_WARNING_AFTER_SPLIT_M = 100;
/** A crawling vehicle is minutes from the last distance step's alerts, and often beside a junction. */
const MIN_WARNING_IN_DOUBT_S = 60;
const MIN_WARNING_IN_DOUBT_M = 150;

function canDefer(
  { beyondSplitM, isUncertain, startM }: PathLocation,
  { speedMps }: Vehicle,
): boolean {
  return (
    beyondSplitM >= Math.max(MIN_WARNING_AFTER_SPLIT_M, speedMps * MIN_WARNING_AFTER_SPLIT_S) ||
    (isUncertain && startM > Math.max(MIN_WARNING_IN_DOUBT_M, speedMps * MIN_WARNING_IN_DOUBT_S))
  );
}

/** A cheap test that rules out most of a city's incidents before anything is measured. */
export function canBeAhead(
  { sector, roadAhead: { hypotheses } }: Viewpoint,
  placement: RoadPlacement,
): boolean {
  const { osmWayId } = placement;
  if (osmWayId === null || placement.extent !== null) return true;
  for (let index = 0; index < hypotheses.length; index++) {
    if (hypotheses[index]!.path.stepsByWayId.has(osmWayId)) return true;
  }
  return sector.isAhead(placement, placement.heading);
}

export function getApproach(
  { vehicle, sector, radiusM, roadAhead }: Viewpoint,
  placement: RoadPlacement,
  accuracyM: number,
): Approach {
  const { distanceM, isAhead, isEntered } = sector.locatePlacement(placement);
  const isInRadius = distanceM <= radiusM;
  const location = locateOnPath(roadAhead, placement, accuracyM);
  if (location === null) {
    const endDistanceM = distanceM + (placement.extent?.lengthM ?? 0);
    const relation = isAhead ? 'sector' : 'nearby';
    return {
      relation,
      distanceM,
      endDistanceM,
      isEntered,
      isInRadius,
      isLastStepOnly: false,
      isDeferred: false,
      isJoinedMidway: false,
      edge: null,
    };
  }
  return {
    relation: 'path',
    distanceM: Math.max(0, location.startM),
    endDistanceM: location.endM,
    isEntered: location.startM < 0,
    isInRadius,
    isLastStepOnly: location.isUncertain || location.isJoinedMidway,
    isDeferred: canDefer(location, vehicle),
    isJoinedMidway: location.isJoinedMidway,
    edge: location.edge,
  };
}

/**
 * Whether the placement is on the driver's own road. The sector rule decides wherever the map
 * cannot, so that missing map data never causes silence.
 */
export function isOnOwnRoad(
  { roadAhead, gaps, isAwaitingTiles }: Viewpoint,
  placement: RoadPlacement,
  accuracyM: number,
  { relation, distanceM, isInRadius }: Approach,
): boolean {
  if (relation !== 'sector' || !isInRadius) return relation === 'path';
  if (roadAhead.hypotheses.length === 0) return !isAwaitingTiles;
  const roadPositions = snapPlacement(roadAhead, placement, accuracyM);
  if (roadPositions?.length === 0 && !placement.extent?.osmWayIds.length) return true;
  return gaps.some(
    (gap) =>
      (roadPositions === null || gap.distanceM < distanceM) &&
      getDistanceM(gap.position, placement) < distanceM,
  );
}
