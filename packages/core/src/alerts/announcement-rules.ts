/**
 * The utterance queue. It is derived from the current alerts and the log each time, never stored,
 * so it holds nothing obsolete and every distance is the current one.
 */
import type { LocatedIncident } from '../api/incident.ts';
import { isCriticalIncident } from '../incidents/severity.ts';
import { findNextTunnel } from '../roads/road-ahead.ts';
import { MINUTE_MS, SECOND_MS } from '../time/clock.ts';
import type { Alert, CameraAlert, IncidentAlert } from './alert.ts';
import type { AlertState } from './alert-state.ts';
import { isAnnounced } from './announced-log.ts';
import {
  findDueStepM,
  findReachedStepM,
  getLastStepM,
  UTTERANCE_DURATION_S,
  type Announcement,
  type AnnouncementContext,
} from './announcement.ts';
import { listLastExitAnnouncements } from './last-exit.ts';
import {
  findTrafficQueueAnnouncement,
  isTrafficQueueAnnounced,
  isVehicleQueueing,
  listTrafficQueues,
  type TrafficQueue,
} from './traffic-queues.ts';

const LONG_ROADWORKS_LOG_ID = 'long-roadworks';
const MIN_LONG_ROADWORKS_M = 3000;
const LONG_ROADWORKS_INTERVAL_MS = 15 * MINUTE_MS;
const SHARED_CAMERA_DISTANCE_M = 2000;
/** Nearer cameras share the reminder too. The list has a row for each lane or offence of a site. */
const CAMERA_SITE_LENGTH_M = 200;
/** A vehicle in a traffic queue cannot reach this limit. */
const MIN_EXPRESSWAY_LIMIT_KMH = 80;
/** The next event may come one fix interval later. */
const FIX_INTERVAL_S = 1;
/** With this lead, the distance still rounds to the distance step. */
const MAX_FIX_LEAD_M = 40;
/** Keeps GPS noise from withdrawing an announcement after its chime. */
const ACQUIRED_AUDIO_MARGIN_M = 8;
const TUNNEL_APPROACH_S = 12;

function isLongRoadworks({ kind, extent, summary }: LocatedIncident): boolean {
  return (
    kind === 'roadworks' &&
    (extent?.lengthM ?? 0) > MIN_LONG_ROADWORKS_M &&
    !summary.isClosure &&
    !summary.hasAlternatingTraffic
  );
}

/** An incident that becomes critical is announced again, even at the same distance step. */
function findCriticalAnnouncement(
  alert: IncidentAlert,
  context: AnnouncementContext,
): Announcement | null {
  const criticalLogId = `critical:${alert.id}`;
  const isNews = alert.relation !== 'nearby' && !isAnnounced(context.log, criticalLogId);
  const distanceStepM = (isNews ? findReachedStepM : findDueStepM)(alert, context);
  if (distanceStepM === null) return null;
  return { alert, distanceStepM, logIds: [alert.id], sharedLogIds: [criticalLogId] };
}

function findIncidentAnnouncement(
  alert: IncidentAlert,
  trafficQueues: readonly TrafficQueue[],
  context: AnnouncementContext,
): Announcement | null {
  const distanceStepM = findDueStepM(alert, context);
  if (distanceStepM === null) return null;
  const { incident } = alert;
  const { log, nowMs } = context;
  const isNamedWithTrafficQueue = trafficQueues.some(
    (trafficQueue) =>
      trafficQueue.causes[0] === incident && !isTrafficQueueAnnounced(trafficQueue, log),
  );
  if (isNamedWithTrafficQueue && distanceStepM > getLastStepM(context)) return null;
  if (!isLongRoadworks(incident))
    return { alert, distanceStepM, logIds: [alert.id], sharedLogIds: [] };

  const isRecentlyAnnounced = log.some(
    ({ incidentId, announcedAt }) =>
      incidentId === LONG_ROADWORKS_LOG_ID &&
      Math.abs(nowMs - announcedAt) < LONG_ROADWORKS_INTERVAL_MS,
  );
  if (isRecentlyAnnounced || isAnnounced(log, alert.id)) return null;
  return { alert, distanceStepM, logIds: [alert.id], sharedLogIds: [LONG_ROADWORKS_LOG_ID] };
}

/** Its limit would be no use in a traffic queue, and would mislead before a camera with a lower one. */
function isCameraPremature(
  { camera, distanceM }: CameraAlert,
  context: AnnouncementContext,
): boolean {
  const limitKmh = camera.speedLimitKmh ?? 0;
  if (limitKmh >= MIN_EXPRESSWAY_LIMIT_KMH && isVehicleQueueing(context)) return true;
  return context.alerts.some(
    (other) =>
      other.type === 'camera' &&
      (other.camera.speedLimitKmh ?? Infinity) < limitKmh &&
      other.endDistanceM < distanceM - CAMERA_SITE_LENGTH_M,
  );
}

/** A camera is announced once, and again at the last distance step to a driver above its limit. */
function findCameraAnnouncement(
  alert: CameraAlert,
  context: AnnouncementContext,
): Announcement | null {
  const distanceStepM = findDueStepM(alert, context);
  if (distanceStepM === null || isCameraPremature(alert, context)) return null;
  const { speedLimitKmh, isAverageSpeedZone } = alert.camera;
  const isSpeeding = speedLimitKmh !== null && Math.round(context.speedMps * 3.6) > speedLimitKmh;
  const isReminderDue = isSpeeding && distanceStepM <= getLastStepM(context);
  if (isAnnounced(context.log, alert.id) && !isReminderDue) return null;
  const listSimilarIds = (rangeM: number): string[] =>
    context.alerts
      .filter(
        (other) =>
          other.type === 'camera' &&
          other.camera.speedLimitKmh === speedLimitKmh &&
          (isAverageSpeedZone || !other.camera.isAverageSpeedZone) &&
          other.distanceM - alert.distanceM <= rangeM,
      )
      .map(({ id }) => id);
  return {
    alert,
    distanceStepM,
    logIds: listSimilarIds(CAMERA_SITE_LENGTH_M),
    sharedLogIds: listSimilarIds(SHARED_CAMERA_DISTANCE_M),
  };
}

function findAnnouncement(
  alert: Alert,
  trafficQueues: readonly TrafficQueue[],
  context: AnnouncementContext,
): Announcement | null {
  if (alert.type === 'camera') return findCameraAnnouncement(alert, context);
  const sharedTrafficQueue = trafficQueues.find(
    (item) => item.isShared && item.members.includes(alert),
  );
  if (sharedTrafficQueue !== undefined)
    return findTrafficQueueAnnouncement(sharedTrafficQueue, context);
  if (alert.type !== 'incident') return null;
  return isCriticalIncident(alert.incident)
    ? findCriticalAnnouncement(alert, context)
    : findIncidentAnnouncement(alert, trafficQueues, context);
}

/** Returns the head of the utterance queue. */
export function findNextAnnouncement(state: AlertState, nowMs: number): Announcement | null {
  const { surroundings, inputs, announcedLog: log } = state;
  if (!surroundings?.isCurrent || surroundings.alerts.length === 0) return null;
  const { alerts } = surroundings;
  const { roadAhead, vehicle } = surroundings.viewpoint;
  const { speedMps } = vehicle;
  const distanceStepsM = [...inputs.settings.alertDistancesM].sort(
    (first, second) => second - first,
  );
  const tunnel = inputs.areTimersRunning ? null : findNextTunnel(roadAhead);
  const isAtTunnelEntrance = tunnel !== null && tunnel.startM <= speedMps * TUNNEL_APPROACH_S;
  const context: AnnouncementContext = {
    alerts,
    log,
    nowMs,
    distanceStepsM,
    speedMps,
    leadM:
      Math.min(MAX_FIX_LEAD_M, speedMps * FIX_INTERVAL_S) +
      (speedMps * inputs.audioLeadMs) / SECOND_MS +
      (state.speech.status === 'idle' ? 0 : ACQUIRED_AUDIO_MARGIN_M),
    tunnelRangeM: isAtTunnelEntrance ? tunnel.endM + distanceStepsM.at(-1)! : 0,
  };

  const trafficQueues = listTrafficQueues(alerts);
  const findFirstAnnouncement = (ruleContext: AnnouncementContext): Announcement | null => {
    for (const alert of alerts) {
      const announcement = findAnnouncement(alert, trafficQueues, ruleContext);
      if (announcement !== null) return announcement;
    }
    return null;
  };
  const first = findFirstAnnouncement(context);
  if (first?.alert.type === 'incident') return first;
  const [lastExit] = listLastExitAnnouncements(
    roadAhead,
    state.watched.exits,
    trafficQueues,
    context,
  );
  if (lastExit !== undefined) return lastExit;
  if (first?.alert.type !== 'camera') return first;
  // A camera waits if an incident would become due while it is spoken.
  const upcoming = findFirstAnnouncement({
    ...context,
    leadM: context.leadM + speedMps * UTTERANCE_DURATION_S,
  });
  return upcoming?.alert.type === 'camera' ? first : null;
}
