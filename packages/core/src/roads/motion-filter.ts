/** Rejects implausible location fixes, and derives the speed and heading that a fix lacks. */
import { getBearing, getDistanceM, movePosition } from '../geo/geometry.ts';
import { MINUTE_MS, SECOND_MS } from '../time/clock.ts';
import type { LocationFix } from './location-fix.ts';

export interface Motion {
  /** The last accepted fix. */
  fix: LocationFix;
  speedMps: number;
  /** The last reliable heading. */
  heading: number | null;
  /** `speedMps` without its noise, while it is steady. */
  smoothedSpeedMps: number;
  /** The mean speed over the last kilometres, which a stop does not lower. */
  cruiseSpeedMps: number;
  /** The fix from which displacement is measured. */
  origin: LocationFix;
  consistentFixCount: number;
  rejectedFixCount: number;
}

/** 10 km/h. Below it, a GPS course is unreliable. */
export const MIN_COURSE_SPEED_MPS = 10 / 3.6;
export const MIN_MOVING_SPEED_MPS = 0.7;
/** A less accurate fix comes from cell towers or from the "approximate location" permission. */
const MAX_PRECISE_ACCURACY_M = 100;

const DEFAULT_ACCURACY_M = 10;
const MIN_ACCURACY_M = 5;
const MAX_SPEED_MPS = 70;
const MIN_DISPLACEMENT_M = 25;
const MAX_ORIGIN_AGE_MS = 2 * MINUTE_MS;
const BASE_TOLERANCE_M = 25;
const MAX_ACCELERATION_MPS2 = 6;
const MIN_CONSISTENT_FIX_COUNT = 2;
/** After this many rejections in a row, the track is wrong rather than the fixes. */
const MAX_REJECTED_FIX_COUNT = 2;
const STEADY_SPEED_TOLERANCE_MPS = 1.5;
const SPEED_SMOOTHING_FACTOR = 0.2;
const CRUISE_WINDOW_M = 2000;

export function getAccuracyM(fix: LocationFix): number {
  return Math.max(MIN_ACCURACY_M, fix.accuracyM ?? DEFAULT_ACCURACY_M);
}

export function isPreciseFix(fix: LocationFix): boolean {
  return getAccuracyM(fix) <= MAX_PRECISE_ACCURACY_M;
}

/** Returns null for an impossible position or time, and replaces other impossible values by null. */
export function sanitizeFix(fix: LocationFix): LocationFix | null {
  const { lat, lon, timeMs } = fix;
  if (!(Math.abs(lat) <= 85 && Math.abs(lon) <= 180 && Number.isFinite(timeMs))) return null;
  const keepInRange = (value: number | null, max: number): number | null =>
    value !== null && value >= 0 && value <= max ? value : null;
  return {
    lat,
    lon,
    timeMs,
    speedMps: keepInRange(fix.speedMps, 2 * MAX_SPEED_MPS),
    heading: keepInRange(fix.heading, 360),
    accuracyM: keepInRange(fix.accuracyM, Number.MAX_VALUE),
  };
}

function isConsistent(motion: Motion, fix: LocationFix, elapsedS: number): boolean {
  const baseToleranceM = BASE_TOLERANCE_M + getAccuracyM(motion.fix);
  const displacementM = getDistanceM(motion.fix, fix);
  if (displacementM > baseToleranceM + MAX_SPEED_MPS * elapsedS) return false;
  if (fix.speedMps === null) return true;
  const expectedM = ((motion.speedMps + fix.speedMps) / 2) * elapsedS;
  const errorM =
    motion.fix.heading === null
      ? displacementM - expectedM
      : getDistanceM(movePosition(motion.fix, expectedM, motion.fix.heading), fix);
  return errorM <= baseToleranceM + (MAX_ACCELERATION_MPS2 * elapsedS ** 2) / 2;
}

function getCourse({ heading }: LocationFix, speedMps: number): number | null {
  return speedMps >= MIN_COURSE_SPEED_MPS ? heading : null;
}

/** Moves the origin by a standing vehicle's drift, so that stop-and-go traffic still gives a heading. */
function shiftOrigin({ origin, fix: lastFix }: Motion, fix: LocationFix): LocationFix {
  if (fix.timeMs - origin.timeMs > MAX_ORIGIN_AGE_MS) return fix;
  return {
    ...origin,
    lat: origin.lat + fix.lat - lastFix.lat,
    lon: origin.lon + fix.lon - lastFix.lon,
  };
}

function measureVelocity(
  motion: Motion,
  fix: LocationFix,
): Pick<Motion, 'speedMps' | 'heading' | 'origin'> {
  if (fix.speedMps !== null && fix.speedMps < MIN_MOVING_SPEED_MPS) {
    return { speedMps: fix.speedMps, heading: motion.heading, origin: shiftOrigin(motion, fix) };
  }
  const displacementM = getDistanceM(motion.origin, fix);
  const elapsedS = (fix.timeMs - motion.origin.timeMs) / SECOND_MS;
  const accuracyM = Math.max(getAccuracyM(fix), getAccuracyM(motion.origin));
  const thresholdM = Math.max(MIN_DISPLACEMENT_M, 2 * accuracyM);
  const hasMoved = displacementM >= thresholdM;
  const isMeasurable = hasMoved && displacementM / elapsedS <= MAX_SPEED_MPS;
  const speedMps =
    fix.speedMps ??
    (isMeasurable ? displacementM / elapsedS : Math.min(motion.speedMps, thresholdM / elapsedS));
  const isMoving = speedMps >= MIN_MOVING_SPEED_MPS;
  const course = getCourse(fix, speedMps);
  return {
    speedMps,
    heading: course ?? (isMeasurable && isMoving ? getBearing(motion.origin, fix) : motion.heading),
    origin: hasMoved || (course !== null && fix.speedMps !== null) ? fix : motion.origin,
  };
}

function startMotion(fix: LocationFix): Motion {
  const speedMps = fix.speedMps ?? 0;
  return {
    fix,
    speedMps,
    heading: getCourse(fix, speedMps),
    smoothedSpeedMps: speedMps,
    cruiseSpeedMps: speedMps,
    origin: fix,
    consistentFixCount: 0,
    rejectedFixCount: 0,
  };
}

/** The result's `fix` is the given one if, and only if, it was accepted. */
export function updateMotion(motion: Motion | null, fix: LocationFix, nowMs: number): Motion {
  // A last fix in the future means that the device's clock was set back.
  if (
    motion === null ||
    (fix.timeMs < motion.fix.timeMs && motion.fix.timeMs > nowMs + SECOND_MS)
  ) {
    return startMotion(fix);
  }
  const elapsedMs = fix.timeMs - motion.fix.timeMs;
  if (elapsedMs <= 0) return motion;
  if (!isPreciseFix(fix) && isPreciseFix(motion.fix) && elapsedMs < MINUTE_MS) return motion;

  const isFixConsistent = isConsistent(motion, fix, elapsedMs / SECOND_MS);
  if (
    !isFixConsistent &&
    motion.consistentFixCount >= MIN_CONSISTENT_FIX_COUNT &&
    motion.rejectedFixCount < MAX_REJECTED_FIX_COUNT
  ) {
    return { ...motion, rejectedFixCount: motion.rejectedFixCount + 1 };
  }

  const { speedMps, heading, origin } = measureVelocity(motion, fix);
  const deviationMps = speedMps - motion.smoothedSpeedMps;
  const isSteady = Math.abs(deviationMps) <= STEADY_SPEED_TOLERANCE_MPS;
  const cruiseFactor = Math.min(1, (speedMps * elapsedMs) / SECOND_MS / CRUISE_WINDOW_M);
  return {
    fix,
    speedMps,
    heading,
    smoothedSpeedMps: isSteady
      ? motion.smoothedSpeedMps + SPEED_SMOOTHING_FACTOR * deviationMps
      : speedMps,
    cruiseSpeedMps: motion.cruiseSpeedMps + cruiseFactor * (speedMps - motion.cruiseSpeedMps),
    origin,
    consistentFixCount: isFixConsistent ? motion.consistentFixCount + 1 : 0,
    rejectedFixCount: 0,
  };
}
