import type { RouteDirection } from '@traffic/core/api/incident';
import type { Position } from '@traffic/core/geo/geometry';

export interface RoadQuery extends Position {
  heading: number | null;
  /** The way that the phone matched. Used only when it agrees with the position and heading. */
  osmWayId?: number | null;
}

/** With no road nearby: the queried position, `UNKNOWN_ROAD_NAME` and a null `osmWayId`. */
export interface NamedRoadPosition extends Position {
  /** The carriageway's heading as an integer; null when the query has no heading. */
  heading: number | null;
  osmWayId: number | null;
  /** Present when the road is in doubt: the ways that the position fits about equally well. */
  candidateOsmWayIds?: number[];
  roadName: string;
  roadNameEn: string;
  direction: RouteDirection | null;
  milepostKm: number | null;
  county: string | null;
}

export interface RoadNamer {
  /** Snaps a position to the nearest road that agrees with its heading. */
  nameRoad(query: RoadQuery): Promise<NamedRoadPosition>;
}
