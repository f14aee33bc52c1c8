/** Online map matching with a hidden Markov model (Newson and Krumm, 2009): one Viterbi step per fix. */
import { getDistanceM, getHeadingDifference } from '../geo/geometry.ts';
import { SECOND_MS } from '../time/clock.ts';
import { scoreHeading, scorePosition, scoreSpeedChange } from './emission-model.ts';
import type { LocationFix } from './location-fix.ts';
import {
  getAccuracyM,
  isPreciseFix,
  MIN_COURSE_SPEED_MPS,
  MIN_MOVING_SPEED_MPS,
  type Motion,
} from './motion-filter.ts';
import type { Projection, RoadPosition } from './road-edge.ts';
import { listProjections, listTileKeysAround } from './road-graph.ts';
import { createTransitionScorer, JUMP_SCORE } from './transition-model.ts';
import type { RoadNetwork } from './turn-model.ts';

interface Candidate {
  projection: Projection;
  /** The log probability, relative to the best candidate's. */
  score: number;
}

export interface MapMatch {
  fix: LocationFix;
  speedMps: number;
  /** Not empty, and in descending order of score. */
  candidates: Candidate[];
  /** The recent share of fixes that fitted no road, as on a road that the map lacks. */
  misfitRate: number;
}

export interface Hypothesis extends RoadPosition {
  probability: number;
}

const MAX_CANDIDATE_COUNT = 16;
const MIN_HYPOTHESIS_PROBABILITY = 0.05;
const MIN_SEARCH_RADIUS_M = 45;
export const MAX_SEARCH_RADIUS_M = 120;
/** GPS error is correlated: a position is new evidence only after this time and distance. */
const INDEPENDENT_POSITION_S = 6;
const INDEPENDENT_POSITION_M = 50;
const INDEPENDENT_HEADING_M = 12;
const MAX_FIT_DISTANCE_M = 30;
const MAX_FIT_DEGREES = 60;
const MISFIT_SMOOTHING_FACTOR = 0.15;
const MAX_MISFIT_RATE = 0.5;

function isMisfit({ distanceM, heading }: Projection, motion: Motion): boolean {
  return (
    distanceM > Math.max(MAX_FIT_DISTANCE_M, 3 * getAccuracyM(motion.fix)) ||
    // In a crawl round a bend, the heading lags far behind the road's.
    (motion.heading !== null &&
      motion.speedMps >= MIN_COURSE_SPEED_MPS &&
      getHeadingDifference(heading, motion.heading) > MAX_FIT_DEGREES)
  );
}

/** Returns a function that gives the score of the best sequence of positions that ends at one. */
function createHistoryScorer(
  { graph }: RoadNetwork,
  previous: MapMatch,
  fix: LocationFix,
): (target: Projection) => number {
  const displacementM = getDistanceM(previous.fix, fix);
  const scorers: ((target: Projection) => number)[] = [];
  return (target) => {
    let bestScore = JUMP_SCORE;
    for (let index = 0; index < previous.candidates.length; index++) {
      const { projection, score } = previous.candidates[index]!;
      if (score <= bestScore) break;
      const scoreTransition = (scorers[index] ??= createTransitionScorer(
        graph,
        projection,
        displacementM,
      ));
      bestScore = Math.max(bestScore, score + scoreTransition(target));
    }
    return bestScore;
  };
}

/** How much of the fix's position and heading is new evidence, from 0 to 1. */
function getWeights(
  previous: MapMatch | null,
  { fix, speedMps }: Motion,
): { position: number; heading: number } {
  if (previous === null) return { position: 1, heading: 1 };
  const elapsedS = Math.abs(fix.timeMs - previous.fix.timeMs) / SECOND_MS;
  const travelledM = speedMps * elapsedS;
  return {
    position: Math.min(1, elapsedS / INDEPENDENT_POSITION_S, travelledM / INDEPENDENT_POSITION_M),
    heading: Math.min(1, travelledM / INDEPENDENT_HEADING_M),
  };
}

/** Returns null when no loaded road is near the fix. */
export function updateMapMatch(
  network: RoadNetwork,
  previous: MapMatch | null,
  motion: Motion,
): MapMatch | null {
  const { fix, speedMps } = motion;
  const { graph } = network;
  if (!isPreciseFix(fix)) return null;
  const radiusM = Math.min(
    MAX_SEARCH_RADIUS_M,
    Math.max(MIN_SEARCH_RADIUS_M, 4 * getAccuracyM(fix)),
  );
  if (previous === null) {
    // Starting from a part of the nearby roads would commit the match to a wrong one.
    if (!listTileKeysAround(fix, radiusM).every((key) => graph.has(key))) return null;
  } else if (speedMps < MIN_MOVING_SPEED_MPS && getDistanceM(previous.fix, fix) < radiusM) {
    // The position of a standing vehicle drifts, often into a side street.
    return { ...previous, fix: { ...previous.fix, timeMs: fix.timeMs } };
  }

  const projections = listProjections(graph, fix, radiusM);
  if (projections.length === 0) return null;
  const historyScores = previous && projections.map(createHistoryScorer(network, previous, fix));
  // When no route leads here from any earlier candidate, the history says nothing.
  if (historyScores?.every((score) => score <= JUMP_SCORE))
    return updateMapMatch(network, null, motion);

  const weights = getWeights(previous, motion);
  const candidates = projections
    .map((projection, index) => ({
      projection,
      score:
        (historyScores?.[index] ?? 0) +
        weights.position * scorePosition(projection, motion, network) +
        weights.heading * scoreHeading(projection, motion) +
        scoreSpeedChange(projection.edge.way, previous?.speedMps ?? Infinity, speedMps),
    }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT);
  const best = candidates[0]!;
  const misfit = isMisfit(best.projection, motion) ? 1 : 0;
  const previousRate = previous?.misfitRate ?? misfit;
  return {
    fix,
    speedMps,
    candidates: candidates.map(({ projection, score }) => ({
      projection,
      score: score - best.score,
    })),
    misfitRate: previousRate + MISFIT_SMOOTHING_FACTOR * weights.heading * (misfit - previousRate),
  };
}

export function normalizeHypotheses(hypotheses: readonly Hypothesis[]): Hypothesis[] {
  const total = hypotheses.reduce((sum, { probability }) => sum + probability, 0);
  return hypotheses.map(({ edge, offsetM, probability }) => ({
    edge,
    offsetM,
    probability: probability / total,
  }));
}

/** Returns the likely road positions, the best first; none when the match is not confident. */
export function listHypotheses(match: MapMatch | null): Hypothesis[] {
  if (match === null || match.misfitRate > MAX_MISFIT_RATE) return [];
  return normalizeHypotheses(
    match.candidates
      .filter(({ score }) => score >= Math.log(MIN_HYPOTHESIS_PROBABILITY))
      .map(({ projection: { edge, offsetM }, score }) => ({
        edge,
        offsetM,
        probability: Math.exp(score),
      })),
  );
}
