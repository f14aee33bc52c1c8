/** 台61線平面車道: the road under or beside an elevated expressway, which has its kilometres. */
import type { RoadPlacement } from '@traffic/core/api/incident';
import { toLonLat, toPosition } from '@traffic/core/geo/geometry';
import type { Database } from '../database/database.ts';
import { listSurfaceWays } from './gazetteer-repository.ts';
import type { LocationMatch } from './incident-location.ts';
import { createStreetGeometry } from './street-placement.ts';

const MAX_OFFSET_M = 50;

async function movePlacement(
  database: Database,
  placement?: RoadPlacement | null,
): Promise<RoadPlacement | null> {
  if (!placement) return null;
  const { extent, heading } = placement;
  const ways = await listSurfaceWays(database, extent?.path ?? [toLonLat(placement)], MAX_OFFSET_M);
  const geometry = createStreetGeometry(ways);
  const start = geometry.placePoint(placement, heading);
  const end = extent?.path.at(-1);
  if (extent === null || end === undefined) return start;
  // Surface roads stop at rivers, so a long range keeps the expressway's line, with their ways.
  const osmWayIds = ways.filter(({ isParallel }) => isParallel).map(({ osmWayId }) => osmWayId);
  const osmWayId = start?.osmWayId ?? osmWayIds[0];
  const approximation =
    osmWayId === undefined || osmWayIds.length === 0
      ? null
      : { ...placement, osmWayId, extent: { ...extent, osmWayIds } };
  return geometry.placeExtent(placement, toPosition(end)) ?? approximation;
}

/** Where there is no such road, the expressway itself runs at ground level, and `match` stands. */
export async function moveToSurfaceRoad(
  database: Database,
  match: LocationMatch,
): Promise<LocationMatch> {
  const placement = await movePlacement(database, match.placement);
  if (placement === null) return match;
  return {
    ...match,
    placement,
    oppositePlacement: await movePlacement(database, match.oppositePlacement),
    trafficQueue: null,
  };
}
