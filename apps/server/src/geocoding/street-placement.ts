/** Points and extents on the ways of one street. Pure. */
import type { RoadPlacement } from '@traffic/core/api/incident';
import {
  getDistanceM,
  getHeadingDifference,
  toLonLat,
  toPosition,
  type Position,
} from '@traffic/core/geo/geometry';
import {
  createRouteGraph,
  type GraphPath,
  type GraphSegment,
} from '../reference-data/calibration/route-graph.ts';
import type { SegmentProjection } from '../reference-data/calibration/segment-index.ts';
import { roundHeading, placePath } from '../roads/path-geometry.ts';
import type { StreetWay } from './gazetteer-repository.ts';

export interface StreetGeometry {
  /** With no `heading`, takes the nearest way, in either of its directions. */
  placePoint(position: Position, heading: number | null, radiusM?: number): RoadPlacement | null;
  /** Returns null when traffic cannot follow the street from `start` to `end`. */
  placeExtent(start: Position, end: Position): RoadPlacement | null;
}

type StreetProjection = SegmentProjection<GraphSegment>;

const SNAP_RADIUS_M = 80;
/** One carriageway of a bridge or a viaduct may begin this far from the other's end. */
const END_RADIUS_M = 600;
const MAX_END_CANDIDATE_COUNT = 10;
/** 往北 on a street that runs nearly east to west could mean either direction. */
const MAX_HEADING_DIFFERENCE = 70;
const MAX_DETOUR_FACTOR = 2.5;
/** Above 1, so that a path follows the street right up to its ends. */
const OFFSET_COST_FACTOR = 3;
const LINK_COST_FACTOR = 1.5;

function listSegments(path: GraphPath | null | undefined): GraphSegment[] {
  const segments: GraphSegment[] = [];
  for (let step = path; step; step = step.previous) segments.push(step.segment);
  return segments.reverse();
}

function toPlacement(
  start: StreetProjection,
  end: StreetProjection,
  path: GraphPath | undefined,
): RoadPlacement {
  const segments = listSegments(path);
  const vertices = [toLonLat(start), ...segments.map((segment) => segment.start), toLonLat(end)];
  return placePath(vertices, [
    ...new Set([start.segment, ...segments].map(({ way }) => way.osmWayId)),
  ]);
}

export function createStreetGeometry(ways: readonly StreetWay[]): StreetGeometry {
  const weightedWays = ways.map((way) => ({
    way,
    costFactor: way.isLink || way.roadClass === 'service' ? LINK_COST_FACTOR : 1,
  }));
  const graph = createRouteGraph(weightedWays, true);

  /** Returns the nearest projection on each direction of each way. */
  function listEnds(position: Position, radiusM: number): StreetProjection[] {
    const groups = Map.groupBy(
      graph.listProjections(position, radiusM),
      ({ segment }) => `${segment.way.osmWayId}/${segment.isForward}`,
    );
    return [...groups.values()]
      .flatMap((group) => group.slice(0, 1))
      .slice(0, MAX_END_CANDIDATE_COUNT);
  }

  return {
    placePoint(position, heading, radiusM = SNAP_RADIUS_M) {
      const projection = graph
        .listProjections(position, radiusM)
        .find(
          ({ bearing }) =>
            getHeadingDifference(bearing, heading ?? bearing) <= MAX_HEADING_DIFFERENCE,
        );
      if (projection === undefined) return null;
      const { lat, lon, bearing, segment } = projection;
      return {
        lat,
        lon,
        heading: roundHeading(bearing),
        osmWayId: segment.way.osmWayId,
        extent: null,
      };
    },
    placeExtent(startPosition, endPosition) {
      const distanceM = getDistanceM(startPosition, endPosition);
      const radiusM = Math.min(END_RADIUS_M, distanceM / 3);
      const ends = listEnds(endPosition, radiusM);
      const candidates = listEnds(startPosition, radiusM).flatMap((start) => {
        const paths = graph.findPaths(start.segment, MAX_DETOUR_FACTOR * distanceM);
        return ends.flatMap((end) => {
          const isDirect = start.segment === end.segment && start.fraction < end.fraction;
          const path = isDirect ? undefined : paths.get(end.segment);
          if (!isDirect && path === undefined) return [];
          const lengthCost =
            (path === undefined ? 0 : start.segment.lengthM + path.cost) +
            end.fraction * end.segment.lengthM -
            start.fraction * start.segment.lengthM;
          return {
            start,
            end,
            path,
            cost: lengthCost + OFFSET_COST_FACTOR * (start.distanceM + end.distanceM),
          };
        });
      });
      const [best] = candidates.sort((first, second) => first.cost - second.cost);
      return best === undefined ? null : toPlacement(best.start, best.end, best.path);
    },
  };
}

/** Returns two vertices that are about the furthest apart. */
export function findStreetEnds(ways: readonly StreetWay[]): [Position, Position] | null {
  const vertices = ways.flatMap(({ path }) => path.map(toPosition));
  if (vertices[0] === undefined) return null;
  const findFurthest = (origin: Position): Position =>
    vertices.reduce((furthest, vertex) =>
      getDistanceM(origin, vertex) > getDistanceM(origin, furthest) ? vertex : furthest,
    );
  const start = findFurthest(vertices[0]);
  return [start, findFurthest(start)];
}
