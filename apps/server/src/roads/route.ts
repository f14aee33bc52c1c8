/** A numbered route whose carriageways are calibrated against its mileposts. */
import type { RouteDirection } from '@traffic/core/api/incident';

/** `osmWayId` is that of the segment to the next vertex; null where OpenStreetMap lacks the road. */
export type RouteVertex = [lon: number, lat: number, km: number, osmWayId: number | null];

export interface Carriageway {
  direction: RouteDirection;
  /** Whether traffic moves towards higher kilometres. */
  isIncreasing: boolean;
  /** Continuous parts with gaps between them. Parts and vertices are in ascending kilometres. */
  parts: RouteVertex[][];
}

export interface Route {
  name: string;
  increasingDirection: RouteDirection;
  startKm: number;
  endKm: number;
  /** An undivided road has the same geometry in both. */
  carriageways: [increasing: Carriageway, decreasing: Carriageway];
}

export const COMPASS_HEADING: Record<RouteDirection, number> = {
  north: 0,
  east: 90,
  south: 180,
  west: 270,
};
