/** A traffic queue may be known from section speeds, the police feed and reports at once. */
import type { LocatedIncident } from '../api/incident.ts';
import { isCriticalIncident } from '../incidents/severity.ts';
import type { VehicleTrack } from '../roads/vehicle-track.ts';
import type { Alert, IncidentAlert, SectionAlert } from './alert.ts';
import type { AlertState } from './alert-state.ts';
import { appendToAnnouncedLog, isAnnounced, type AnnouncedLog } from './announced-log.ts';
import { findReachedStepM, type Announcement, type AnnouncementContext } from './announcement.ts';
import { getSectionLogId, groupAdjacent } from './condition-alerts.ts';
import { TRAFFIC_QUEUE_SPEED_KMH } from './watched-items.ts';

type CongestionAlert = IncidentAlert | SectionAlert;

export interface TrafficQueue {
  /** The first one is the tail. */
  members: [CongestionAlert, ...CongestionAlert[]];
  logIds: string[];
  causes: LocatedIncident[];
  /** Whether the members share one announcement, or each has its own at every distance step. */
  isShared: boolean;
}

function isCongestionAhead(alert: Alert): alert is CongestionAlert {
  if (alert.type !== 'incident') return alert.type === 'sections';
  const { incident, relation } = alert;
  return incident.kind === 'congestion' && relation !== 'nearby' && !isCriticalIncident(incident);
}

export function listTrafficQueues(alerts: readonly Alert[]): TrafficQueue[] {
  return groupAdjacent(alerts.filter(isCongestionAhead)).map((members) => {
    const incidents = members.flatMap((member) =>
      member.type === 'incident' ? member.incident : [],
    );
    const causes = incidents.flatMap(({ causeIncidentId }) => {
      const cause =
        causeIncidentId === null ? undefined : alerts.find(({ id }) => id === causeIncidentId);
      // A critical incident keeps announcements of its own.
      return cause?.type === 'incident' && !isCriticalIncident(cause.incident)
        ? cause.incident
        : [];
    });
    const hasSections = incidents.length < members.length;
    const hasCause = incidents.some(({ causeIncidentId }) => causeIncidentId !== null);
    const hasExtent = incidents.some(({ extent }) => extent !== null);
    return {
      members,
      logIds: members.flatMap((member) =>
        member.type === 'sections' ? member.sections.map(getSectionLogId) : member.id,
      ),
      causes,
      isShared: hasSections || hasCause || (hasExtent && members.length > 1),
    };
  });
}

/** A driver who is already this slow needs no warning of slow traffic. */
export function isVehicleQueueing({ speedMps }: { speedMps: number }): boolean {
  return speedMps * 3.6 < TRAFFIC_QUEUE_SPEED_KMH;
}

/** False too when the last location fix showed free flow inside that traffic queue. */
function isInStatedTrafficQueue(alert: Alert, { motion, estimate }: VehicleTrack): boolean {
  if (alert.type !== 'incident' || alert.relation !== 'path' || !alert.isEntered) return false;
  const { kind, summary } = alert.incident;
  if (kind !== 'congestion' || summary.trafficQueueLengthM === undefined) return false;
  const beyondTailM = summary.trafficQueueLengthM - alert.endDistanceM;
  return beyondTailM <= estimate.reckonedM || isVehicleQueueing(motion);
}

/**
 * Limits dead reckoning inside a traffic queue of stated length. A slow section alone sets no
 * limit: its mean speed does not say where the delay is, and an estimate that lags would announce
 * an incident after the vehicle has reached it.
 */
export function getMaxTunnelSpeedMps({ track, surroundings }: AlertState): number {
  if (!track?.estimate.isInTunnel || surroundings === null) return Infinity;
  const { alerts } = surroundings;
  if (!alerts.some((alert) => isInStatedTrafficQueue(alert, track))) return Infinity;
  const sectionAlert = alerts
    .filter((alert) => alert.type === 'sections')
    .find(({ isEntered }) => isEntered);
  return (sectionAlert?.speedKmh ?? TRAFFIC_QUEUE_SPEED_KMH) / 3.6;
}

export function isTrafficQueueAnnounced({ logIds }: TrafficQueue, log: AnnouncedLog): boolean {
  return logIds.some((id) => isAnnounced(log, id));
}

/**
 * Logs every part of a traffic queue that the driver has heard of or is caught in, so that it stays
 * silent when it grows, and when traffic briefly speeds up.
 */
export function recordKnownTrafficQueues(state: AlertState, nowMs: number): AlertState {
  const { surroundings, announcedLog: log } = state;
  if (surroundings === null) return state;
  const isKnown = (trafficQueue: TrafficQueue): boolean =>
    isTrafficQueueAnnounced(trafficQueue, log) ||
    (trafficQueue.members[0].isEntered &&
      trafficQueue.causes.length === 0 &&
      isVehicleQueueing(surroundings.estimate));
  const ids = listTrafficQueues(surroundings.alerts)
    .filter((trafficQueue) => trafficQueue.isShared && isKnown(trafficQueue))
    .flatMap(({ logIds }) => logIds.filter((id) => !isAnnounced(log, id)));
  if (ids.length === 0) return state;
  const firstStepM = Math.max(...state.inputs.settings.alertDistancesM);
  return { ...state, announcedLog: appendToAnnouncedLog(log, ids, firstStepM, nowMs) };
}

/** Warns once, before the tail. This is also the first announcement of the traffic queue's cause. */
export function findTrafficQueueAnnouncement(
  trafficQueue: TrafficQueue,
  context: AnnouncementContext,
): Announcement | null {
  const {
    members: [tail],
    logIds,
    causes: [cause],
  } = trafficQueue;
  const distanceStepM = findReachedStepM(tail, context);
  if (distanceStepM === null || (cause === undefined && isVehicleQueueing(context))) return null;
  if (isTrafficQueueAnnounced(trafficQueue, context.log)) return null;
  const sharedLogIds = cause === undefined ? logIds : [...logIds, cause.id];
  return { alert: tail, distanceStepM, logIds: [tail.id], sharedLogIds, cause };
}
