/** Which way a driver goes at a junction, when no route is known. */
import type { BilingualName } from '../api/incident.ts';
import { getHeadingDifference } from '../geo/geometry.ts';
import type { Settings } from '../settings/settings.ts';
import { isControlledAccess, ROAD_CLASSES, type RoadAttributes } from './road-attributes.ts';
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
  /** The driver may well go another way: at a turn, or where a road divides into an underpass and a side lane. */
  isSplit: boolean;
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
const SIMILAR_TURN_DEGREES = 15;
const MIN_U_TURN_DEGREES = 110;
/** A road straight on that is more classes lower, such as a lane at a hairpin, draws no traffic. */
const MAX_ALTERNATIVE_CLASS_DROP = 2;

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

function getClassDrop(from: RoadAttributes, to: RoadAttributes): number {
  return Math.max(0, ROAD_CLASSES.indexOf(to.roadClass) - ROAD_CLASSES.indexOf(from.roadClass));
}

function isUTurn(from: Edge, to: Edge): boolean {
  return getTurnDegrees(from, to) >= MIN_U_TURN_DEGREES;
}

function isContinuation(from: Edge, to: Edge, entry: Edge): boolean {
  return (
    getTurnDegrees(from, to) <= MAX_STRAIGHT_ON_DEGREES ||
    to.way.isRoundabout ||
    isSameRoad(entry.way, to.way)
  );
}

function scoreDirection(from: Edge, to: Edge, entry: Edge): number {
  if (!from.way.isRoundabout) return SCORE_PER_DEGREE * getTurnDegrees(from, to);
  if (to.way.isRoundabout) return CIRCLING_SCORE;
  return SCORE_PER_DEGREE * getHeadingDifference(entry.headings[0]!, to.headings.at(-1)!);
}

function scoreTurn(from: Edge, to: Edge, entry: Edge, doesRoadContinue: boolean): number {
  const { way } = to;
  const road = entry.way;
  let score = scoreDirection(from, to, entry) + SCORE_PER_LOWER_CLASS * getClassDrop(road, way);
  // A ramp often carries the name and number of the road that it leaves.
  if (way.isLink && !from.way.isLink) return score + (doesRoadContinue ? LINK_SCORE : 0);
  const isSameRoute = isSameName(road.routeName, way.routeName);
  if (isSameRoute) score += SAME_ROUTE_SCORE;
  // A freeway's name changes with each viaduct and tunnel.
  if (
    isSameName(road.name, way.name) ||
    (isSameRoute && isControlledAccess(road) && isControlledAccess(way))
  )
    score += SAME_NAME_SCORE;
  if (road.osmWayId === way.osmWayId) score += SAME_WAY_SCORE;
  return score;
}

/** The road ends at a junction, or it turns off while a similar road goes on as straight. */
function isManoeuvre(from: Edge, to: Edge, entry: Edge, edges: readonly Edge[]): boolean {
  if (!isContinuation(from, to, entry)) return true;
  const degrees = getTurnDegrees(from, to);
  if (degrees <= MAX_STRAIGHT_ON_DEGREES || from.way.isRoundabout || to.way.isRoundabout)
    return false;
  return edges.some(
    (other) =>
      other !== to &&
      getTurnDegrees(from, other) < degrees + SIMILAR_TURN_DEGREES &&
      getClassDrop(entry.way, other.way) <= MAX_ALTERNATIVE_CLASS_DROP,
  );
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
  if (edges.length <= 1)
    return edges.map((onlyEdge) => ({ edge: onlyEdge, likelihood: 1, isSplit: false }));

  const doesRoadContinue = edges.some(
    (next) => !next.way.isLink && isContinuation(edge, next, entry),
  );
  const scores = edges.map((next) => scoreTurn(edge, next, entry, doesRoadContinue));
  const bestScore = Math.max(...scores);
  const best = edges[scores.indexOf(bestScore)]!;
  const listRivals = (margin: number): Edge[] =>
    edges.filter((next, index) => next !== best && scores[index]! >= bestScore - margin);
  const doesRoadSplit = listRivals(SPLIT_SCORE_MARGIN).some(
    (next) => !next.way.isLink && isSameRoad(entry.way, next.way) && !isUTurn(edge, next),
  );
  // Where the road goes on, a driver neither turns off it nor doubles back on its other carriageway.
  const branches = listRivals(BRANCH_SCORE_MARGIN).filter(
    (next) =>
      isManoeuvre(edge, best, entry, edges) ||
      (isContinuation(edge, next, entry) && !isUTurn(edge, next)),
  );
  return [best, ...branches].map((next) => ({
    edge: next,
    likelihood: next === best && isContinuation(edge, next, entry) ? 1 : BRANCH_LIKELIHOOD,
    isSplit: doesRoadSplit || isManoeuvre(edge, next, entry, edges),
  }));
}
