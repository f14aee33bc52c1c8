/** Where the vehicle is: location fixes pass the motion filter, map matching and dead reckoning. */
import { movePosition, type Position } from '../geo/geometry.ts';
import { SECOND_MS } from '../time/clock.ts';
import {
  advanceEstimate,
  MAX_OPEN_ROAD_RECKONING_MS,
  type PositionEstimate,
} from './dead-reckoning.ts';
import type { LocationFix } from './location-fix.ts';
import { listHypotheses, updateMapMatch, type MapMatch } from './map-matcher.ts';
import {
  getAccuracyM,
  MIN_MOVING_SPEED_MPS,
  sanitizeFix,
  updateMotion,
  type Motion,
} from './motion-filter.ts';
import { updateReceiverClock, type ReceiverClock } from './receiver-clock.ts';
import { getPose } from './road-edge.ts';
import type { RoadNetwork } from './turn-model.ts';

export interface VehicleTrack {
  motion: Motion;
  match: MapMatch | null;
  estimate: PositionEstimate;
}

export interface Tracking {
  /** Its times are on the device's clock. */
  track: VehicleTrack | null;
  receiverClock: ReceiverClock;
}

/** In a tunnel a phone reports positions from cell towers, which are worse than dead reckoning. */
const MAX_TUNNEL_FIX_ACCURACY_M = 40;
/** A receiver needs some seconds to find satellites after a tunnel. */
const MAX_CURRENT_OVERSHOOT_M = 100;
/** Even a traffic queue crosses a tunnel at this mean speed. */
const MIN_TUNNEL_SPEED_MPS = 0.5;

function matchMotion(
  network: RoadNetwork,
  previous: MapMatch | null,
  motion: Motion,
): VehicleTrack {
  const match = updateMapMatch(network, previous, motion);
  const estimate = {
    timeMs: motion.fix.timeMs,
    hypotheses: listHypotheses(match),
    speedMps: motion.speedMps,
    reckonedM: 0,
    isInTunnel: false,
    overshootM: 0,
  };
  return { motion, match, estimate };
}

function isReckoningInTunnel({ isInTunnel, overshootM }: PositionEstimate): boolean {
  return isInTunnel && overshootM <= MAX_CURRENT_OVERSHOOT_M;
}

function applyFix(
  network: RoadNetwork,
  track: VehicleTrack | null,
  fix: LocationFix,
  nowMs: number,
): VehicleTrack {
  if (track === null) return matchMotion(network, null, updateMotion(null, fix, nowMs));
  if (isReckoningInTunnel(track.estimate) && getAccuracyM(fix) > MAX_TUNNEL_FIX_ACCURACY_M) {
    return track;
  }
  const motion = updateMotion(track.motion, fix, nowMs);
  return motion.fix === fix ? matchMotion(network, track.match, motion) : { ...track, motion };
}

/** `fixes` may be in any order, and may repeat or precede earlier ones. */
export function applyFixes(
  network: RoadNetwork,
  tracking: Tracking,
  fixes: readonly LocationFix[],
  nowMs: number,
): Tracking {
  const sortedFixes = fixes
    .flatMap((fix) => sanitizeFix(fix) ?? [])
    .sort((first, second) => first.timeMs - second.timeMs);
  const newestFix = sortedFixes.at(-1);
  if (newestFix === undefined) return tracking;
  const receiverClock = updateReceiverClock(tracking.receiverClock, newestFix.timeMs, nowMs);
  const track = sortedFixes
    .map((fix) => ({ ...fix, timeMs: fix.timeMs + receiverClock.offsetMs }))
    .reduce((current, fix) => applyFix(network, current, fix, nowMs), tracking.track);
  return { track, receiverClock };
}

/** Matches the last fix again if it came before its tiles. */
export function retryMapMatch(network: RoadNetwork, track: VehicleTrack): VehicleTrack {
  return track.match === null ? matchMotion(network, null, track.motion) : track;
}

/** Returns `track` itself when dead reckoning does not advance it. */
export function advanceTrack(
  network: RoadNetwork,
  track: VehicleTrack,
  nowMs: number,
  maxTunnelSpeedMps: number,
): VehicleTrack {
  const estimate = advanceEstimate(network, track.motion, track.estimate, nowMs, maxTunnelSpeedMps);
  return estimate === track.estimate ? track : { ...track, estimate };
}

export function getEstimatedPose({
  motion: { fix, heading },
  estimate: { hypotheses, reckonedM },
}: VehicleTrack): Position & { heading: number | null } {
  if (reckonedM === 0 || heading === null) return { lat: fix.lat, lon: fix.lon, heading };
  const best = hypotheses[0];
  return best === undefined ? { ...movePosition(fix, reckonedM, heading), heading } : getPose(best);
}

/** False once the vehicle may be far from the estimate, so that a distance would be a guess. */
export function isEstimateCurrent({ motion, estimate }: VehicleTrack, nowMs: number): boolean {
  if (estimate.isInTunnel) return isReckoningInTunnel(estimate);
  // Some platforms report a standing vehicle's position only now and then.
  const maxAgeFactor = motion.speedMps < MIN_MOVING_SPEED_MPS ? 4 : 1;
  return nowMs - motion.fix.timeMs <= maxAgeFactor * MAX_OPEN_ROAD_RECKONING_MS;
}

/** Whether a tunnel explains the loss of signal. An underpass cannot explain it for an hour. */
export function isSignalBlockedByTunnel(
  { motion, estimate }: VehicleTrack,
  nowMs: number,
): boolean {
  if (!estimate.isInTunnel) return estimate.hypotheses[0]?.edge.way.isTunnel === true;
  return ((nowMs - motion.fix.timeMs) / SECOND_MS) * MIN_TUNNEL_SPEED_MPS <= estimate.reckonedM;
}
