/** Online map matching with a hidden Markov model (Newson and Krumm, 2009): one Viterbi step per fix. */
import { getDistanceM, getHeadingDifference } from '../geo/geometry.ts';
import { SECOND_MS } from '../time/clock.ts';
import { scoreHeading, scorePosition, scoreStart } from './emission-model.ts';
import type { LocationFix } from './location-fix.ts';
import { getAccuracyM, isPreciseFix, type Motion } from './motion-filter.ts';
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
const MAX_SEARCH_RADIUS_M = 120;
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
    (motion.heading !== null && getHeadingDifference(heading, motion.heading) > MAX_FIT_DEGREES)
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

/** Returns null when no loaded road is near the fix. */
export function updateMapMatch(
  network: RoadNetwork,
  previous: MapMatch | null,
  motion: Motion,
): MapMatch | null {
  const { fix } = motion;
  const { graph } = network;
  if (!isPreciseFix(fix)) return null;
  const radiusM = Math.min(
    MAX_SEARCH_RADIUS_M,
    Math.max(MIN_SEARCH_RADIUS_M, 4 * getAccuracyM(fix)),
  );
  // Starting from a part of the nearby roads would commit the match to a wrong one.
  if (previous === null && !listTileKeysAround(fix, radiusM).every((key) => graph.has(key))) {
    return null;
  }

  let positionWeight = 1;
  let headingWeight = 1;
  let scoreHistory = ({ edge }: Projection): number => scoreStart(edge.way, motion);
  if (previous !== null) {
    const elapsedS = Math.abs(fix.timeMs - previous.fix.timeMs) / SECOND_MS;
    const travelledM = motion.speedMps * elapsedS;
    positionWeight = Math.min(
      1,
      elapsedS / INDEPENDENT_POSITION_S,
      travelledM / INDEPENDENT_POSITION_M,
    );
    headingWeight = Math.min(1, travelledM / INDEPENDENT_HEADING_M);
    scoreHistory = createHistoryScorer(network, previous, fix);
  }

  const candidates = listProjections(graph, fix, radiusM)
    .map((projection) => ({
      projection,
      score:
        scoreHistory(projection) +
        positionWeight * scorePosition(projection, motion, network) +
        headingWeight * scoreHeading(projection, motion),
    }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT);
  const best = candidates[0];
  if (best === undefined) return null;
  // No route leads here from any earlier candidate, so the history says nothing.
  if (
    previous !== null &&
    candidates.every(({ projection }) => scoreHistory(projection) <= JUMP_SCORE)
  ) {
    return updateMapMatch(network, null, motion);
  }

  const misfit = isMisfit(best.projection, motion) ? 1 : 0;
  const previousRate = previous?.misfitRate ?? misfit;
  return {
    fix,
    candidates: candidates.map(({ projection, score }) => ({
      projection,
      score: score - best.score,
    })),
    misfitRate: previousRate + MISFIT_SMOOTHING_FACTOR * headingWeight * (misfit - previousRate),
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
