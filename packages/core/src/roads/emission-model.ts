/** How well a road position explains one location fix. Scores are natural logarithms. */
import { getHeadingDifference } from '../geo/geometry.ts';
import { getAccuracyM, MIN_COURSE_SPEED_MPS, type Motion } from './motion-filter.ts';
import { isControlledAccess, type RoadAttributes, type RoadClass } from './road-attributes.ts';
import type { Projection } from './road-edge.ts';
import type { RoadNetwork } from './turn-model.ts';

/** A lane is this far from the mapped centreline. */
const LANE_OFFSET_M = 4;
const COURSE_SIGMA_DEGREES = 5;
const HEADING_DEGREES_OF_FREEDOM = 3;
const DERIVED_HEADING_SIGMA_DEGREES = 45;
const MIN_HEADING_SCORE = -7;
const SPEEDING_SIGMA_KMH = 15;
const MIN_SPEEDING_SCORE = -4;
const FORBIDDEN_ROAD_SCORE = -6;
/** A receiver in a tunnel rarely has a fix. */
const TUNNEL_SCORE = -2;
const FREE_FLOW_KMH = 78;
const STREET_SPEED_KMH = 52;
const SLOW_FREEWAY_SCORE = -3.5;

/** Speeds that traffic seldom exceeds. */
const MAX_SPEED_KMH: Record<RoadClass, number> = {
  motorway: 140,
  trunk: 110,
  primary: 70,
  secondary: 65,
  tertiary: 60,
  unclassified: 55,
  residential: 45,
  living_street: 30,
  service: 35,
};

function scoreGaussian(deviation: number, sigma: number): number {
  return -0.5 * (deviation / sigma) ** 2;
}

/** Its heavy tails allow for a lane change, or a bend that is mapped as a corner. */
function scoreStudentT(deviation: number, sigma: number, degreesOfFreedom: number): number {
  return (-(degreesOfFreedom + 1) / 2) * Math.log(1 + (deviation / sigma) ** 2 / degreesOfFreedom);
}

/** Scores the evidence whose error persists from fix to fix: the offset and the type of road. */
export function scorePosition(
  { distanceM, edge: { way } }: Projection,
  motion: Motion,
  { vehicleType }: RoadNetwork,
): number {
  const excessKmh = Math.max(0, motion.speedMps * 3.6 - MAX_SPEED_KMH[way.roadClass]);
  return (
    scoreGaussian(distanceM, Math.hypot(getAccuracyM(motion.fix), LANE_OFFSET_M)) +
    Math.max(MIN_SPEEDING_SCORE, scoreGaussian(excessKmh, SPEEDING_SIGMA_KMH)) +
    (way.isTunnel ? TUNNEL_SCORE : 0) +
    (vehicleType === 'scooter' && !way.isScooterAllowed ? FORBIDDEN_ROAD_SCORE : 0)
  );
}

export function scoreHeading(projection: Projection, { fix, heading, speedMps }: Motion): number {
  if (heading === null) return 0;
  const isCourse = fix.heading !== null && speedMps >= MIN_COURSE_SPEED_MPS;
  const sigma = isCourse ? COURSE_SIGMA_DEGREES : DERIVED_HEADING_SIGMA_DEGREES;
  const difference = getHeadingDifference(heading, projection.heading);
  return Math.max(MIN_HEADING_SCORE, scoreStudentT(difference, sigma, HEADING_DEGREES_OF_FREEDOM));
}

/**
 * Slow traffic is unusual on a freeway, which tells a viaduct from the street below it. Only the
 * change of speed is scored, so that a long traffic queue never moves the match off the viaduct.
 */
export function scoreSpeedChange(way: RoadAttributes, fromMps: number, toMps: number): number {
  if (!isControlledAccess(way)) return 0;
  const getSlowness = (speedMps: number): number =>
    Math.min(1, Math.max(0, (FREE_FLOW_KMH - speedMps * 3.6) / (FREE_FLOW_KMH - STREET_SPEED_KMH)));
  return SLOW_FREEWAY_SCORE * (getSlowness(toMps) - getSlowness(fromMps));
}
