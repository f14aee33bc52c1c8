/** Which way a driver goes at a junction, when no route is known. */
import type { BilingualName } from '../api/incident.ts';
import { getHeadingDifference } from '../geo/geometry.ts';
import type { Settings } from '../settings/settings.ts';
import { ROAD_CLASSES, type RoadAttributes } from './road-attributes.ts';
import type { Edge } from './road-edge.ts';
import { listOutgoingEdges, type RoadGraph } from './road-graph.ts';

/** The roads, and the vehicle type that decides which of them may be used. */
export interface RoadNetwork {
  graph: RoadGraph;
  vehicleType: Settings['vehicleType'];
}

interface Turn {
  edge: Edge;
  /** 1 when the edge needs no manoeuvre, else `BRANCH_LIKELIHOOD`. */
  likelihood: number;
  /** The road splits here, as into an underpass and a side lane, and the driver may take either. */
  isSplit?: boolean;
}

export const BRANCH_LIKELIHOOD = 0.5;

const SAME_ROUTE_SCORE = 3;
const SAME_NAME_SCORE = 2.5;
const SAME_WAY_SCORE = 0.5;
const LINK_SCORE = -2.5;
/** Staying on a roundabout beats an exit to the side, and loses to one straight across. */
const CIRCLING_SCORE = -1.5;
const SCORE_PER_LOWER_CLASS = -0.7;
const SCORE_PER_DEGREE = -1 / 30;
/** An edge within this score of the best one is a plausible branch. */
const BRANCH_SCORE_MARGIN = 1;
const SPLIT_SCORE_MARGIN = 2;
const MAX_STRAIGHT_ON_DEGREES = 50;

export function getTurnDegrees(from: Edge, to: Edge): number {
  return getHeadingDifference(from.headings[from.headings.length - 1]!, to.headings[0]!);
}

/** 忠孝東路三段 and 忠孝東路四段 are one street. */
function isSameName(first: BilingualName | null, second: BilingualName | null): boolean {
  if (first === null || second === null || first.zh[0] !== second.zh[0]) return false;
  const removeSection = (name: string): string => (name.endsWith('段') ? name.slice(0, -2) : name);
  return removeSection(first.zh) === removeSection(second.zh);
}

export function isSameRoad(first: RoadAttributes, second: RoadAttributes): boolean {
  return (
    first.osmWayId === second.osmWayId ||
    isSameName(first.routeName, second.routeName) ||
    isSameName(first.name, second.name)
  );
}

function scoreDirection(from: Edge, to: Edge, entry: Edge): number {
  if (!from.way.isRoundabout) return SCORE_PER_DEGREE * getTurnDegrees(from, to);
  if (to.way.isRoundabout) return CIRCLING_SCORE;
  return SCORE_PER_DEGREE * getHeadingDifference(entry.headings[0]!, to.headings.at(-1)!);
}

function scoreTurn(from: Edge, to: Edge, entry: Edge): number {
  const { way } = to;
  const road = entry.way;
  const classDrop = ROAD_CLASSES.indexOf(way.roadClass) - ROAD_CLASSES.indexOf(road.roadClass);
  let score = scoreDirection(from, to, entry) + SCORE_PER_LOWER_CLASS * Math.max(0, classDrop);
  // A ramp often carries the name and number of the road that it leaves.
  if (way.isLink && !from.way.isLink) return score + LINK_SCORE;
  if (isSameName(road.routeName, way.routeName)) score += SAME_ROUTE_SCORE;
  if (isSameName(road.name, way.name)) score += SAME_NAME_SCORE;
  if (road.osmWayId === way.osmWayId) score += SAME_WAY_SCORE;
  return score;
}

/**
 * Returns the plausible turns at the end of `edge`, the most probable first; null when that tile
 * is missing. On a roundabout, `entry` is the edge that led onto it.
 */
export function listPlausibleTurns(
  { graph, vehicleType }: RoadNetwork,
  edge: Edge,
  entry: Edge = edge,
): Turn[] | null {
  let edges = listOutgoingEdges(graph, edge);
  if (edges === null) return null;
  if (vehicleType === 'scooter' && edge.way.isScooterAllowed) {
    edges = edges.filter(({ way }) => way.isScooterAllowed);
  }
  if (edges.length <= 1) return edges.map((onlyEdge) => ({ edge: onlyEdge, likelihood: 1 }));

  const scores = edges.map((next) => scoreTurn(edge, next, entry));
  const bestScore = Math.max(...scores);
  const best = edges[scores.indexOf(bestScore)]!;
  const isContinuation =
    getTurnDegrees(edge, best) <= MAX_STRAIGHT_ON_DEGREES ||
    best.way.isRoundabout ||
    isSameRoad(entry.way, best.way);
  const isSplit = edges.some(
    (next, index) =>
      next !== best &&
      scores[index]! >= bestScore - SPLIT_SCORE_MARGIN &&
      !next.way.isLink &&
      isSameRoad(entry.way, next.way),
  );
  const turns: Turn[] = [
    { edge: best, likelihood: isContinuation ? 1 : BRANCH_LIKELIHOOD, isSplit },
  ];
  edges.forEach((next, index) => {
    if (next !== best && scores[index]! >= bestScore - BRANCH_SCORE_MARGIN) {
      turns.push({ edge: next, likelihood: BRANCH_LIKELIHOOD });
    }
  });
  return turns;
}
