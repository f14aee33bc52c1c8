/** The inverse of linear referencing: from a position to a route's kilometre. */
import type { LonLat, Position } from '@traffic/core/geo/geometry';
import { interpolateNumber, roundKm } from '../../roads/path-geometry.ts';
import type { Carriageway, Route } from '../../roads/route.ts';
import { createSegmentIndex } from './segment-index.ts';

export interface IndexedRoute extends Route {
  osmWayIds: Set<number | null>;
  /** Returns the kilometre of the nearest point within `radiusM`, on `carriageway` if given. */
  findKm(position: Position, radiusM: number, carriageway?: Carriageway): number | null;
}

/** Most queries are for a vertex of the route itself, which a small search finds sooner. */
const FIRST_SEARCH_RADIUS_M = 2;

export function indexRoute(route: Route): IndexedRoute {
  const index = createSegmentIndex(
    route.carriageways.flatMap((carriageway) =>
      carriageway.parts.flatMap((part) =>
        part.slice(1).map(([endLon, endLat, endKm], vertexIndex) => {
          const [startLon, startLat, startKm] = part[vertexIndex]!;
          const start: LonLat = [startLon, startLat];
          const end: LonLat = [endLon, endLat];
          return { start, end, startKm, endKm, carriageway };
        }),
      ),
    ),
  );
  return {
    ...route,
    osmWayIds: new Set(
      route.carriageways.flatMap(({ parts }) => parts.flat().map((vertex) => vertex[3])),
    ),
    findKm(position, radiusM, carriageway) {
      for (const searchRadiusM of [Math.min(radiusM, FIRST_SEARCH_RADIUS_M), radiusM]) {
        const nearest = index
          .listProjections(position, searchRadiusM)
          .find(({ segment }) => carriageway === undefined || segment.carriageway === carriageway);
        if (nearest === undefined) continue;
        const { startKm, endKm } = nearest.segment;
        return roundKm(interpolateNumber(startKm, endKm, nearest.fraction));
      }
      return null;
    },
  };
}
