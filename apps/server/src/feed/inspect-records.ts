/** Interprets records as a first poll would, without writing anything. */
import type { Incident, IncidentKind } from '@traffic/core/api/incident';
import type { Geocoder } from '../geocoding/geocoder.ts';
import type { LocationType } from '../geocoding/incident-location.ts';
import { createFeedEvent, type FeedEvent } from './feed-event.ts';
import { splitListRecord } from './parsing/list-record.ts';
import { parseRecord } from './parsing/parse-record.ts';
import { planIncidents, type IncidentPlan } from './plan-incidents.ts';
import { trackRecord } from './record-history.ts';
import { findActiveUntil } from './schedule/schedule.ts';
import type { FeedRecord } from './traffic-feed.ts';

export interface InspectedRecord extends Pick<
  Incident,
  'roadName' | 'direction' | 'milepostKm' | 'endMilepostKm' | 'county' | 'summary' | 'text'
> {
  officialRef: string;
  kind: IncidentKind | null;
  status: IncidentPlan['status'];
  isCleared: boolean;
  isScheduleActive: boolean | null;
  hasActiveTrafficQueue: boolean;
  locationType: LocationType;
  lat: number | null;
  lon: number | null;
  endLat: number | null;
  endLon: number | null;
  heading: number | null;
  isTwoWay: boolean;
  accuracyM: number;
  /** For a list of congested roads, the lines after the first. */
  otherLines?: InspectedRecord[];
}

function toInspectedRecord(
  event: FeedEvent,
  [plan, trafficQueuePlan]: IncidentPlan[],
  nowMs: number,
): InspectedRecord {
  const { officialRef, description, location, text } = event;
  const { placement, roadName, direction, milepostKm, endMilepostKm, county, accuracyM } = location;
  const [endLon = null, endLat = null] = placement?.extent?.path.at(-1) ?? [];
  return {
    officialRef,
    kind: description.kind,
    status: plan?.status ?? 'inactive',
    isCleared: description.isCleared,
    isScheduleActive: description.schedule && findActiveUntil(description.schedule, nowMs) !== null,
    hasActiveTrafficQueue: trafficQueuePlan?.status === 'active',
    locationType: location.type,
    lat: placement?.lat ?? null,
    lon: placement?.lon ?? null,
    endLat,
    endLon,
    heading: placement?.heading ?? null,
    isTwoWay: location.oppositePlacement !== null,
    ...{ accuracyM, roadName, direction, milepostKm, endMilepostKm, county },
    summary: event.summary,
    text,
  };
}

/** Returns one result for each record, in order. Cleared and expired records are geocoded too. */
export async function inspectRecords(
  geocoder: Geocoder,
  records: readonly FeedRecord[],
  nowMs: number,
): Promise<InspectedRecord[]> {
  const eventLists: FeedEvent[][] = [];
  for (const record of records) {
    const events: FeedEvent[] = [];
    const lines = splitListRecord(record).flatMap(
      (line) => trackRecord(line, undefined, { pollCount: 1, nowMs }) ?? [],
    );
    for (const tracked of lines) {
      const description = parseRecord(tracked.record, tracked);
      const location = await geocoder.geocodeRecord(tracked.record, description);
      events.push(createFeedEvent(tracked, description, location, nowMs));
    }
    eventLists.push(events);
  }
  const plans = Map.groupBy(planIncidents(eventLists.flat(), nowMs), (plan) => plan.recordRef);
  return eventLists.flatMap((events) => {
    const [firstLine, ...otherLines] = events.map((event) =>
      toInspectedRecord(event, plans.get(event.officialRef) ?? [], nowMs),
    );
    if (firstLine === undefined) return [];
    return otherLines.length === 0 ? firstLine : { ...firstLine, otherLines };
  });
}
