/** Names the last exit before a closure or a long traffic queue, in time to take it. */
import { isReportedCleared } from '../incidents/severity.ts';
import { locateOnPath } from '../roads/path-locator.ts';
import { doesEdgeLeadTo, type RoadAhead } from '../roads/road-ahead.ts';
import type { Alert } from './alert.ts';
import { isAnnounced } from './announced-log.ts';
import type { Announcement, AnnouncementContext } from './announcement.ts';
import { isVehicleQueueing, type TrafficQueue } from './traffic-queues.ts';
import type { Exit } from './watched-items.ts';

type ExitAhead = NonNullable<Announcement['lastExit']>;

const LAST_EXIT_STEP_M = 2000;
/** A driver needs this long to hear the advice and to change lanes. */
const MIN_DECISION_S = 12;
const MIN_LONG_TRAFFIC_QUEUE_M = 3000;
/** A section starts at an interchange, whose exit may lie this far inside the section. */
const INTERCHANGE_LENGTH_M = 600;
/** A tail that is further beyond the exit needs a warning of its own, minutes later. */
const MAX_SHARED_TAIL_DISTANCE_M = 3000;

function isClosure(alert: Alert): boolean {
  return (
    alert.type === 'incident' &&
    alert.incident.summary.isClosure === true &&
    !isReportedCleared(alert.incident)
  );
}

function isLongTrafficQueue({ members }: TrafficQueue): boolean {
  return members.some(
    ({ endDistanceM }) => endDistanceM - members[0].distanceM >= MIN_LONG_TRAFFIC_QUEUE_M,
  );
}

function findLastExit(
  roadAhead: RoadAhead,
  exits: readonly Exit[],
  alert: Alert,
): ExitAhead | null {
  const { edge } = alert;
  if (edge === null || alert.isEntered) return null;
  const maxDistanceM = alert.distanceM + (alert.type === 'sections' ? INTERCHANGE_LENGTH_M : 0);
  let lastExit: ExitAhead | null = null;
  for (const exit of exits) {
    const location = locateOnPath(roadAhead, exit);
    if (location === null || location.startM > maxDistanceM) continue;
    const isOnSameBranch =
      doesEdgeLeadTo(roadAhead, location.edge, edge) ||
      doesEdgeLeadTo(roadAhead, edge, location.edge);
    if (isOnSameBranch && location.startM > (lastExit?.distanceM ?? 0)) {
      lastExit = { name: exit.name, distanceM: location.startM };
    }
  }
  return lastExit;
}

export function listLastExitAnnouncements(
  roadAhead: RoadAhead,
  exits: readonly Exit[],
  trafficQueues: readonly TrafficQueue[],
  context: AnnouncementContext,
): Announcement[] {
  const announceLastExit = (alert: Alert, trafficQueueLogIds: string[]): Announcement[] => {
    const lastExit = findLastExit(roadAhead, exits, alert);
    if (lastExit === null) return [];
    // An exit named for a traffic queue is named again for a closure, but not the reverse.
    const exitLogId = `exit:${lastExit.name.zh}`;
    const logId = isClosure(alert) ? `${exitLogId}:closure` : exitLogId;
    const isTailNear = alert.distanceM - lastExit.distanceM <= MAX_SHARED_TAIL_DISTANCE_M;
    const sharedLogIds = [exitLogId, ...(isTailNear ? trafficQueueLogIds : [])];
    const isDue =
      lastExit.distanceM <= LAST_EXIT_STEP_M + context.leadM &&
      lastExit.distanceM >= context.speedMps * MIN_DECISION_S &&
      !isAnnounced(context.log, logId);
    return isDue
      ? [{ alert, distanceStepM: LAST_EXIT_STEP_M, logIds: [logId], sharedLogIds, lastExit }]
      : [];
  };
  const longTrafficQueues = isVehicleQueueing(context)
    ? []
    : trafficQueues.filter(isLongTrafficQueue);
  return [
    ...context.alerts.filter(isClosure).flatMap((alert) => announceLastExit(alert, [])),
    // Section speeds locate no tail, so a second announcement would add nothing.
    ...longTrafficQueues.flatMap(({ members: [tail], logIds }) =>
      announceLastExit(tail, tail.type === 'sections' ? logIds : []),
    ),
  ];
}
