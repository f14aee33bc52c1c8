/** Advances the road position by speed and time: briefly on an open road, and through a tunnel. */
import { SECOND_MS } from '../time/clock.ts';
import { normalizeHypotheses, type Hypothesis } from './map-matcher.ts';
import type { Motion } from './motion-filter.ts';
import { listPlausibleTurns, type RoadNetwork } from './turn-model.ts';

export interface PositionEstimate {
  timeMs: number;
  /** The best first; none without a confident match. */
  hypotheses: Hypothesis[];
  speedMps: number;
  /** The distance advanced since the last fix. */
  reckonedM: number;
  /** Fixes stopped at a tunnel and have not resumed. */
  isInTunnel: boolean;
  /** How far the estimate has run beyond the tunnel's exit. */
  overshootM: number;
}

export const MAX_OPEN_ROAD_RECKONING_MS = 15 * SECOND_MS;
/** Fixes come every second, so a shorter gap is not a missing fix. */
const MIN_FIX_GAP_MS = 1500;
const MIN_TUNNEL_PROBABILITY = 0.1;
/** Bridges the open stretch between two tunnels, which may be too short for a fix. */
const MAX_OVERSHOOT_M = 300;
/** A vehicle that enters below this share of its cruise speed is in a traffic queue or has just set off. */
const SLOW_ENTRY_RATIO = 0.7;
const MIN_FREEWAY_CRUISE_MPS = 80 / 3.6;
const SPEED_RECOVERY_MS = 90 * SECOND_MS;

function advanceHypothesis(
  network: RoadNetwork,
  hypothesis: Hypothesis,
  distanceM: number,
): Hypothesis {
  let { edge } = hypothesis;
  let offsetM = hypothesis.offsetM + distanceM;
  while (offsetM > edge.lengthM) {
    const next = listPlausibleTurns(network, edge)?.[0];
    if (next === undefined) break;
    offsetM -= edge.lengthM;
    edge = next.edge;
  }
  return { edge, offsetM: Math.min(offsetM, edge.lengthM), probability: hypothesis.probability };
}

function getTunnelSpeedMps(motion: Motion, { edge }: Hypothesis, gapMs: number): number {
  const { smoothedSpeedMps } = motion;
  const cruiseSpeedMps = Math.max(
    motion.cruiseSpeedMps,
    edge.way.roadClass === 'motorway' ? MIN_FREEWAY_CRUISE_MPS : 0,
  );
  if (smoothedSpeedMps >= SLOW_ENTRY_RATIO * cruiseSpeedMps) return smoothedSpeedMps;
  const deficitMps = cruiseSpeedMps - smoothedSpeedMps;
  return cruiseSpeedMps - deficitMps * Math.exp(-gapMs / SPEED_RECOVERY_MS);
}

function stepEstimate(
  network: RoadNetwork,
  motion: Motion,
  estimate: PositionEstimate,
  timeMs: number,
  maxTunnelSpeedMps: number,
): PositionEstimate {
  let { isInTunnel } = estimate;
  const gapMs = timeMs - motion.fix.timeMs;
  const speedMps = isInTunnel
    ? Math.min(maxTunnelSpeedMps, getTunnelSpeedMps(motion, estimate.hypotheses[0]!, gapMs))
    : motion.speedMps;
  const distanceM = (speedMps * (timeMs - estimate.timeMs)) / SECOND_MS;
  let hypotheses = estimate.hypotheses.map((item) => advanceHypothesis(network, item, distanceM));
  if (!isInTunnel) {
    // The missing fix is itself evidence for the tunnel over the road beside it.
    const tunnelHypotheses = hypotheses.filter(({ edge }) => edge.way.isTunnel);
    isInTunnel = tunnelHypotheses.some(({ probability }) => probability >= MIN_TUNNEL_PROBABILITY);
    if (isInTunnel) hypotheses = normalizeHypotheses(tunnelHypotheses);
  }
  const hasLeftTunnel = isInTunnel && !hypotheses[0]!.edge.way.isTunnel;
  return {
    timeMs,
    hypotheses,
    speedMps,
    reckonedM: estimate.reckonedM + distanceM,
    isInTunnel,
    overshootM: hasLeftTunnel ? estimate.overshootM + distanceM : 0,
  };
}

/** Returns `estimate` itself when it does not advance. */
export function advanceEstimate(
  network: RoadNetwork,
  motion: Motion,
  estimate: PositionEstimate,
  nowMs: number,
  maxTunnelSpeedMps: number,
): PositionEstimate {
  if (nowMs - motion.fix.timeMs < MIN_FIX_GAP_MS) return estimate;
  const canAdvance = ({ timeMs, isInTunnel, overshootM, speedMps }: PositionEstimate): boolean =>
    timeMs - motion.fix.timeMs < MAX_OPEN_ROAD_RECKONING_MS ||
    (isInTunnel && overshootM < MAX_OVERSHOOT_M && speedMps > 0);
  let current = estimate;
  while (current.timeMs < nowMs && canAdvance(current)) {
    // In a tunnel, a long interval takes a bounded number of steps.
    const stepMs = Math.max(SECOND_MS, current.isInTunnel ? (nowMs - estimate.timeMs) / 500 : 0);
    const timeMs = Math.min(nowMs, current.timeMs + stepMs);
    current = stepEstimate(network, motion, current, timeMs, maxTunnelSpeedMps);
  }
  return current;
}
