/** A traffic queue may be known from section speeds, the police feed and reports at once. */
import type { LocatedIncident } from '../api/incident.ts';
import { isCriticalIncident } from '../incidents/severity.ts';
import type { Alert, IncidentAlert, SectionAlert } from './alert.ts';
import { isAnnounced } from './announced-log.ts';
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
      return cause?.type === 'incident' ? cause.incident : [];
    });
    const hasSections = incidents.length < members.length;
    const hasExtent = incidents.some(({ extent }) => extent !== null);
    return {
      members,
      logIds: members.flatMap((member) =>
        member.type === 'sections' ? member.sections.map(getSectionLogId) : member.id,
      ),
      causes,
      isShared: hasSections || causes.length > 0 || (hasExtent && members.length > 1),
    };
  });
}

/** A driver who is already this slow needs no warning of slow traffic. */
export function isVehicleQueueing({ speedMps }: AnnouncementContext): boolean {
  return speedMps * 3.6 < TRAFFIC_QUEUE_SPEED_KMH;
}

/** Warns once, before the tail. This is also the first announcement of the traffic queue's cause. */
export function findTrafficQueueAnnouncement(
  { members: [tail], logIds, causes: [cause] }: TrafficQueue,
  context: AnnouncementContext,
): Announcement | null {
  const distanceStepM = findReachedStepM(tail, context);
  if (distanceStepM === null || (cause === undefined && isVehicleQueueing(context))) return null;
  if (logIds.some((id) => isAnnounced(context.log, id))) return null;
  const sharedLogIds = cause === undefined ? logIds : [...logIds, cause.id];
  return { alert: tail, distanceStepM, logId: tail.id, sharedLogIds, cause };
}
