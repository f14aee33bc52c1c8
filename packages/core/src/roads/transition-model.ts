/** How plausible a move between two road positions is. Scores are natural logarithms. */
import TinyQueue from 'tinyqueue';
import { getHeadingDifference } from '../geo/geometry.ts';
import type { Edge, Projection } from './road-edge.ts';
import { listOutgoingEdges, type RoadGraph } from './road-graph.ts';
import { getTurnDegrees, isSameRoad } from './turn-model.ts';

/** A move along no mapped route: the earlier match was wrong, or the map is. */
export const JUMP_SCORE = -14;
/** A U-turn, or a move along one road that is too long to search, as through a tunnel. */
const SAME_ROAD_JUMP_SCORE = -7;
const ROAD_CHANGE_SCORE = -1;
const SCORE_PER_TURN_DEGREE = -1 / 90;
const MAX_ROUTE_LENGTH_M = 600;
const SEARCH_MARGIN_M = 40;
const BASE_ERROR_SCALE_M = 6;
const ERROR_SCALE_PER_METRE = 0.15;

interface Route {
  edge: Edge;
  /** From the origin to the start of `edge`. */
  startM: number;
  turnScore: number;
}

function scoreJunction(from: Edge, to: Edge): number {
  if (from.way.isLink === to.way.isLink && isSameRoad(from.way, to.way)) return 0;
  return ROAD_CHANGE_SCORE + SCORE_PER_TURN_DEGREE * getTurnDegrees(from, to);
}

/** Dijkstra's algorithm. The result is keyed by edge id. */
function findRoutes(graph: RoadGraph, origin: Projection, maxLengthM: number): Map<string, Route> {
  const routes = new Map<string, Route>();
  const frontier = new TinyQueue<Route>(
    [{ edge: origin.edge, startM: -origin.offsetM, turnScore: 0 }],
    (first, second) => first.startM - second.startM,
  );
  for (let route; (route = frontier.pop());) {
    if (routes.has(route.edge.id)) continue;
    routes.set(route.edge.id, route);
    const startM = route.startM + route.edge.lengthM;
    if (startM > maxLengthM) continue;
    const edges = listOutgoingEdges(graph, route.edge) ?? [];
    for (const edge of edges) {
      const turnScore = route.turnScore + (edges.length > 1 ? scoreJunction(route.edge, edge) : 0);
      frontier.push({ edge, startM, turnScore });
    }
  }
  return routes;
}

/** Returns a function that scores the move from `origin`, given the distance between the fixes. */
export function createTransitionScorer(
  graph: RoadGraph,
  origin: Projection,
  displacementM: number,
): (target: Projection) => number {
  const searchLengthM = 1.5 * displacementM + SEARCH_MARGIN_M;
  const routes = findRoutes(graph, origin, Math.min(searchLengthM, MAX_ROUTE_LENGTH_M));
  const errorScaleM = BASE_ERROR_SCALE_M + ERROR_SCALE_PER_METRE * displacementM;
  const originWay = origin.edge.way;
  return ({ edge, offsetM, heading }) => {
    const route = routes.get(edge.id);
    if (route !== undefined) {
      const errorM = Math.abs(route.startM + offsetM - displacementM);
      return Math.max(JUMP_SCORE, route.turnScore - errorM / errorScaleM);
    }
    const isSameRoadJump =
      originWay.roadClass === edge.way.roadClass &&
      (searchLengthM > MAX_ROUTE_LENGTH_M || getHeadingDifference(origin.heading, heading) > 135) &&
      isSameRoad(originWay, edge.way);
    return isSameRoadJump ? SAME_ROAD_JUMP_SCORE : JUMP_SCORE;
  };
}
