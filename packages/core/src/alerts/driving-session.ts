/** From Start to Stop: detects lost location or data, and a parked vehicle. */
import { getDistanceM, type Position } from '../geo/geometry.ts';
import { getAccuracyM, MIN_COURSE_SPEED_MPS } from '../roads/motion-filter.ts';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/clock.ts';
import type { AlertState, AlertTransition } from './alert-state.ts';
import { isHighwayName } from './road-description.ts';
import type { Surroundings } from './surroundings.ts';

export type OutageReason = 'location' | 'data';

export interface DrivingSession {
  startedAt: number;
  /** An outage counts from this time at the earliest: the start, a relaunch or a tunnel's exit. */
  monitoredSince: number;
  outage: { reason: OutageReason; isAnnounced: boolean } | null;
  /** Where and when the vehicle last moved. */
  restPosition: Position | null;
  restSince: number;
}

const OUTAGE_THRESHOLD_MS = 2 * MINUTE_MS;
const RECOVERY_TIMEOUT_MS = 30 * SECOND_MS;
const STATIONARY_RADIUS_M = 100;
const PARKED_TIMEOUT_MS = 30 * MINUTE_MS;
/** A closure can hold traffic for hours on a road that has no way off. */
const HIGHWAY_PARKED_TIMEOUT_MS = 3 * HOUR_MS;

export function createDrivingSession(startedAt: number, nowMs: number): DrivingSession {
  return { startedAt, monitoredSince: nowMs, outage: null, restPosition: null, restSince: nowMs };
}

function findOutage(
  { track, inputs }: AlertState,
  { outage, monitoredSince }: DrivingSession,
  nowMs: number,
): DrivingSession['outage'] {
  const lastReceivedAt: Record<OutageReason, number> = {
    location: track?.motion.fix.timeMs ?? -Infinity,
    data: (inputs.lastDataAt ?? -Infinity) - inputs.serverClockOffsetMs,
  };
  const isLost = (reason: OutageReason): boolean =>
    nowMs - lastReceivedAt[reason] >= OUTAGE_THRESHOLD_MS;
  if (outage !== null && isLost(outage.reason)) return outage;
  if (nowMs - monitoredSince < OUTAGE_THRESHOLD_MS) return null;
  const reason = (['location', 'data'] as const).find(isLost);
  return reason === undefined ? null : { reason, isAnnounced: false };
}

function getParkedTimeoutMs({ view: { vehicle, currentRoad } }: AlertState): number {
  const isOnHighway =
    currentRoad !== null &&
    (['motorway', 'trunk'].includes(currentRoad.roadClass) || isHighwayName(currentRoad.roadName));
  return isOnHighway || vehicle?.isInTunnel ? HIGHWAY_PARKED_TIMEOUT_MS : PARKED_TIMEOUT_MS;
}

function hasMoved({ track }: AlertState, { restPosition }: DrivingSession): boolean {
  if (track === null) return false;
  const { fix } = track.motion;
  return (
    restPosition === null ||
    getDistanceM(restPosition, fix) > STATIONARY_RADIUS_M + getAccuracyM(fix)
  );
}

function isDriving(surroundings: Surroundings | null): boolean {
  if (!surroundings?.isCurrent || surroundings.estimate.isInTunnel) return false;
  return surroundings.estimate.speedMps >= MIN_COURSE_SPEED_MPS;
}

/** `wasInTunnel` is true when the vehicle was in a tunnel until this event. */
export function updateDrivingSession(
  state: AlertState,
  previous: Surroundings | null,
  wasInTunnel: boolean,
  nowMs: number,
): AlertTransition {
  let { session } = state;
  if (session === null) return { state, effects: [] };
  // A time in the future means that the device's clock was set back.
  if (wasInTunnel || session.monitoredSince > nowMs)
    session = { ...session, monitoredSince: nowMs };
  if (hasMoved(state, session)) {
    session = { ...session, restPosition: state.track!.motion.fix, restSince: nowMs };
  }
  if (nowMs - session.restSince >= getParkedTimeoutMs(state)) {
    if (!isDriving(previous)) {
      return { state: { ...state, session: null }, effects: [{ type: 'stop_session' }] };
    }
    // The whole timeout passed between two events: the clock was set, or the app was suspended.
    session = { ...session, restSince: nowMs };
  }
  const outage = findOutage(state, session, nowMs);
  if (outage?.reason === 'location' && isDriving(previous)) {
    // As above. Fixes and data get a moment to show whether they were lost.
    session = { ...session, monitoredSince: nowMs - OUTAGE_THRESHOLD_MS + RECOVERY_TIMEOUT_MS };
  } else if (outage !== session.outage) session = { ...session, outage };
  return { state: session === state.session ? state : { ...state, session }, effects: [] };
}
