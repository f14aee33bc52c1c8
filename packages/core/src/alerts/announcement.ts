/** An announcement that is due, and the distance steps that make it so. */
import type { BilingualName, LocatedIncident } from '../api/incident.ts';
import type { Alert } from './alert.ts';
import { isAnnounced, type AnnouncedLog } from './announced-log.ts';

export interface Announcement {
  alert: Alert;
  distanceStepM: number;
  /** Logged at `distanceStepM`. */
  logIds: string[];
  /** What shares this announcement. Logged at the first distance step. */
  sharedLogIds: string[];
  /** For a traffic queue. */
  cause?: LocatedIncident | undefined;
  lastExit?: { name: BilingualName; distanceM: number };
}

export interface AnnouncementContext {
  /** In the order of priority. */
  alerts: readonly Alert[];
  log: AnnouncedLog;
  nowMs: number;
  /** Not empty, and in descending order. */
  distanceStepsM: readonly number[];
  speedMps: number;
  /** How far before a distance step its announcement becomes due. */
  leadM: number;
  /** Alerts on the path up to this distance are due now, because no later event will come. */
  tunnelRangeM: number;
}

/** An utterance takes about this long. */
export const UTTERANCE_DURATION_S = 5;
/** The vehicle would pass a nearer position before the kind is spoken. */
const MIN_WARNING_S = 1;
const MIN_WARNING_DISTANCE_M = 10;
/** Within this of a distance step, the spoken distance is the step's. */
const SPOKEN_ROUNDING_M = 50;

export function getLastStepM({ distanceStepsM }: AnnouncementContext): number {
  return distanceStepsM.at(-1)!;
}

/** Returns the nearest distance step that the vehicle has reached; 0 inside an extent. */
export function findReachedStepM(alert: Alert, context: AnnouncementContext): number | null {
  const { distanceM } = alert;
  const { distanceStepsM, speedMps, leadM } = context;
  if (alert.endDistanceM < Math.max(MIN_WARNING_DISTANCE_M, speedMps * MIN_WARNING_S)) return null;
  if (alert.isEntered) return 0;
  if (alert.isDeferred) return null;
  if (alert.isLastStepOnly && distanceM > getLastStepM(context) + leadM) return null;
  if (!alert.isInRadius || distanceM > distanceStepsM[0]! + leadM) {
    return alert.relation === 'path' && distanceM <= context.tunnelRangeM
      ? distanceStepsM[0]!
      : null;
  }
  // A first announcement that would run into the next step counts as that step.
  const marginM = isAnnounced(context.log, alert.id)
    ? leadM
    : Math.max(leadM, SPOKEN_ROUNDING_M, speedMps * UTTERANCE_DURATION_S);
  return distanceStepsM.filter((stepM) => distanceM <= stepM + marginM).at(-1)!;
}

/** Like `findReachedStepM`, but null once announced. Entering an announced extent adds nothing. */
export function findDueStepM(alert: Alert, context: AnnouncementContext): number | null {
  const stepM = findReachedStepM(alert, context);
  if (stepM === null) return null;
  return isAnnounced(context.log, alert.id, alert.isEntered ? Infinity : stepM) ? null : stepM;
}
