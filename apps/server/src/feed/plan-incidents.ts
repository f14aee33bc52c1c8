/** Decides which official incidents should exist at one instant. Pure. */
import { hash } from 'node:crypto';
import type { IncidentKind } from '@traffic/core/api/incident';
import { isCriticalIncident } from '@traffic/core/incidents/severity';
import { HOUR_MS, MINUTE_MS } from '@traffic/core/time/clock';
import type { IncidentRow } from '../incidents/incident-table.ts';
import { groupDuplicates } from './duplicates.ts';
import type { FeedEvent } from './feed-event.ts';

/** The columns of an incident that come from the feed. */
type IncidentContent = Pick<
  IncidentRow,
  | 'kind'
  | 'lat'
  | 'lon'
  | 'heading'
  | 'osmWayId'
  | 'extent'
  | 'oppositePlacement'
  | 'accuracyM'
  | 'roadName'
  | 'roadNameEn'
  | 'direction'
  | 'milepostKm'
  | 'endMilepostKm'
  | 'county'
  | 'text'
  | 'summary'
  | 'causeIncidentId'
>;

type PlannedState =
  | { status: 'active'; content: IncidentContent; createdAt: number; expiresAt: number }
  /** `inactive`: outside its lifetime or schedule. */
  | { status: 'cleared' | 'inactive' | 'absent' | 'duplicate' | 'notice' };

export type IncidentPlan = PlannedState & {
  incidentId: string;
  officialRef: string;
  /** The record behind the incident; a traffic queue has that of its cause. */
  recordRef: string;
  revision: number;
};

const TRAFFIC_QUEUE_SUFFIX = '#traffic-queue';
const TRAFFIC_QUEUE_AFTER_CLEARANCE_MS = 30 * MINUTE_MS;
/** A length that was stated for day-long works says nothing about their traffic hours later. */
const MAX_TRAFFIC_QUEUE_AGE_MS = 2 * HOUR_MS;
const NO_PLACEMENT = { lat: null, lon: null, heading: null, osmWayId: null, extent: null };

/** A name-based UUID (version 8), so an incident keeps its id even after retention deleted it. */
function getIncidentId(officialRef: string): string {
  return hash('sha256', officialRef).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}

function toContent({ location, summary, text }: FeedEvent, kind: IncidentKind): IncidentContent {
  const { roadName, roadNameEn, direction, milepostKm, endMilepostKm, county } = location;
  return {
    kind,
    ...(location.placement ?? NO_PLACEMENT),
    oppositePlacement: location.oppositePlacement,
    accuracyM: location.accuracyM,
    ...{ roadName, roadNameEn, direction, milepostKm, endMilepostKm, county, text },
    summary,
    causeIncidentId: null,
  };
}

function toTrafficQueueContent(
  event: FeedEvent,
  causeIncidentId: string | null,
): IncidentContent | null {
  const { trafficQueue, milepostKm } = event.location;
  if (trafficQueue === null) return null;
  const content = toContent(event, 'congestion');
  return {
    ...content,
    ...trafficQueue.placement,
    milepostKm: trafficQueue.tailKm,
    endMilepostKm: milepostKm,
    summary: { trafficQueueLengthM: content.summary.trafficQueueLengthM },
    causeIncidentId,
  };
}

/** Orders duplicates: critical first, then the most precise, the longest works, and the latest edit. */
function compareEvents(first: FeedEvent, second: FeedEvent): number {
  const getAccuracyM = ({ location }: FeedEvent): number =>
    location.placement === null ? Number.MAX_VALUE : location.accuracyM;
  const getWorksLengthM = ({ description, location }: FeedEvent): number =>
    description.kind === 'roadworks' ? (location.placement?.extent?.lengthM ?? 0) : 0;
  return (
    Number(isCriticalIncident(second.description)) -
      Number(isCriticalIncident(first.description)) ||
    getAccuracyM(first) - getAccuracyM(second) ||
    getWorksLengthM(second) - getWorksLengthM(first) ||
    second.editedAt.getTime() - first.editedAt.getTime()
  );
}

function toActiveState(
  event: FeedEvent,
  content: IncidentContent,
  expiresAt: number,
): PlannedState {
  const createdAt = Math.min(event.record.occurredAt, event.editedAt.getTime());
  return { status: 'active', content, createdAt, expiresAt };
}

/** `events` are the reports that no clearance has ended. */
function planEvent(events: readonly FeedEvent[]): PlannedState {
  const [event] = events.filter(({ activeUntil }) => activeUntil !== null).sort(compareEvents);
  const kind = event?.description.kind;
  if (event === undefined || !kind) return { status: 'inactive' };
  const content =
    (kind === 'congestion' && toTrafficQueueContent(event, null)) || toContent(event, kind);
  return toActiveState(
    event,
    content,
    Math.max(...events.map(({ activeUntil }) => activeUntil ?? 0)),
  );
}

function planTrafficQueue(
  events: readonly FeedEvent[],
  causeIncidentId: string,
  nowMs: number,
): PlannedState {
  const event = events.findLast(({ location }) => location.trafficQueue !== null);
  const content = event && toTrafficQueueContent(event, causeIncidentId);
  if (!event || !content) return { status: 'cleared' };
  const { description, editedAt, activeUntil } = event;
  // A congestion record is its own traffic queue.
  if (description.kind === 'congestion' && !description.isCleared) return { status: 'duplicate' };
  const expiresAt = description.isCleared
    ? editedAt.getTime() + TRAFFIC_QUEUE_AFTER_CLEARANCE_MS
    : Math.min(activeUntil ?? 0, editedAt.getTime() + MAX_TRAFFIC_QUEUE_AGE_MS);
  return expiresAt > nowMs ? toActiveState(event, content, expiresAt) : { status: 'inactive' };
}

function planGroup(
  group: [FeedEvent, ...FeedEvent[]],
  nowMs: number,
): [event: PlannedState, trafficQueue: PlannedState] {
  const [first] = group;
  if (first.isAbsent) return [{ status: 'absent' }, { status: 'absent' }];
  if (first.description.kind === null) return [{ status: 'notice' }, { status: 'notice' }];
  // A clearance of one duplicate also ends those that were last edited before it.
  const events = group.toSorted(
    (earlier, later) =>
      earlier.editedAt.getTime() - later.editedAt.getTime() ||
      Number(earlier.description.isCleared) - Number(later.description.isCleared),
  );
  const openEvents = events.slice(events.findLastIndex((event) => event.description.isCleared) + 1);
  const incidentId = getIncidentId(first.officialRef);
  return openEvents.length === 0
    ? [{ status: 'cleared' }, planTrafficQueue(events.slice(-1), incidentId, nowMs)]
    : [planEvent(openEvents), planTrafficQueue(openEvents, incidentId, nowMs)];
}

/** Returns two plans for each event: one for its own incident and one for its traffic queue. */
export function planIncidents(events: readonly FeedEvent[], nowMs: number): IncidentPlan[] {
  return groupDuplicates(events).flatMap((group) => {
    const revision = Math.max(...group.map((event) => event.revision));
    const [eventState, trafficQueueState] = planGroup(group, nowMs);
    return group.flatMap(({ officialRef: recordRef }, index) => {
      const toPlan = (officialRef: string, state: PlannedState): IncidentPlan => ({
        ...(index === 0 ? state : { status: 'duplicate' }),
        incidentId: getIncidentId(officialRef),
        officialRef,
        recordRef,
        revision,
      });
      return [
        toPlan(recordRef, eventState),
        toPlan(recordRef + TRAFFIC_QUEUE_SUFFIX, trafficQueueState),
      ];
    });
  });
}
