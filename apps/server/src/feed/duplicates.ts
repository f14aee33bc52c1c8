/** Groups the records that describe one event. */
import type { RoadPlacement } from '@traffic/core/api/incident';
import { getBoxAround, getDistanceM, toPosition } from '@traffic/core/geo/geometry';
import { MINUTE_MS } from '@traffic/core/time/clock';
import Flatbush from 'flatbush';
import type { FeedEvent } from './feed-event.ts';

const MAX_REPORT_GAP_MS = 15 * MINUTE_MS;
/** Callers estimate kilometres while driving. */
const ROUTE_TOLERANCE_M = 500;
/** Junctions in a city, and the road authority's kilometres for its works, are exact. */
const EXACT_TOLERANCE_M = 60;
const MAX_TOLERANCE_M = 1500;
/** A link between records that are further apart has a mistyped number. */
const MAX_LINK_DISTANCE_M = 10_000;

/** Works, traffic controls and congestion last, and are reported again while they do. */
function isLasting({ description: { kind } }: FeedEvent): boolean {
  return kind !== 'accident' && kind !== 'safety';
}

function areEndsWithin(first: RoadPlacement, second: RoadPlacement, toleranceM: number): boolean {
  const getEnd = ({ lat, lon, extent }: RoadPlacement) =>
    toPosition(extent?.path.at(-1) ?? [lon, lat]);
  return (
    Math.max(getDistanceM(first, second), getDistanceM(getEnd(first), getEnd(second))) <= toleranceM
  );
}

function getToleranceM(...events: FeedEvent[]): number {
  const locations = events.map(({ location }) => location);
  if (locations.some(({ type }) => type === 'intersection' || type === 'street'))
    return EXACT_TOLERANCE_M;
  const areWorks = events.some(
    (event) => isLasting(event) && event.description.kind !== 'congestion',
  );
  const shorterLengthM = Math.min(
    ...locations.map(({ placement }) => placement?.extent?.lengthM ?? 0),
  );
  const toleranceM = areWorks
    ? Math.max(EXACT_TOLERANCE_M, shorterLengthM / 2)
    : Math.max(ROUTE_TOLERANCE_M, ...locations.map(({ accuracyM }) => accuracyM));
  return Math.min(MAX_TOLERANCE_M, toleranceM);
}

function haveSamePosition(firstEvent: FeedEvent, secondEvent: FeedEvent): boolean {
  const [first, second] = [firstEvent.location, secondEvent.location];
  if (first.placement === null || second.placement === null) return false;
  if (first.direction !== second.direction) return false;
  const areJunctions = first.placement.osmWayId === null && second.placement.osmWayId === null;
  if (first.roadName !== second.roadName && !areJunctions) return false;
  return areEndsWithin(first.placement, second.placement, getToleranceM(firstEvent, secondEvent));
}

function haveSameMeaning(firstEvent: FeedEvent, secondEvent: FeedEvent): boolean {
  const [first, second] = [firstEvent.description, secondEvent.description];
  if (isLasting(firstEvent)) {
    return (
      isLasting(secondEvent) &&
      (first.kind === 'congestion') === (second.kind === 'congestion') &&
      (['subject', 'isClosure', 'hasAlternatingTraffic'] as const).every(
        (key) => first.summary[key] === second.summary[key],
      )
    );
  }
  const { subject = second.summary.subject } = first.summary;
  return (
    first.kind === second.kind &&
    subject === (second.summary.subject ?? subject) &&
    Math.abs(firstEvent.record.occurredAt - secondEvent.record.occurredAt) <= MAX_REPORT_GAP_MS
  );
}

function isPlausibleLink(firstEvent: FeedEvent, secondEvent: FeedEvent): boolean {
  const [first, second] = [firstEvent.location, secondEvent.location];
  return first.placement === null || second.placement === null
    ? first.roadName === second.roadName || first.county === second.county
    : getDistanceM(first.placement, second.placement) <= MAX_LINK_DISTANCE_M;
}

function createNeighbourSearch(events: readonly FeedEvent[]): (event: FeedEvent) => FeedEvent[] {
  const index = new Flatbush(events.length);
  for (const { location } of events)
    index.add(location.placement?.lon ?? 0, location.placement?.lat ?? 0);
  index.finish();
  return ({ location: { placement } }) => {
    if (placement === null) return [];
    const { west, south, east, north } = getBoxAround(placement, MAX_TOLERANCE_M);
    const indexes = index.search(west, south, east, north).sort((first, second) => first - second);
    return indexes.flatMap((eventIndex) => events[eventIndex] ?? []);
  };
}

/** Lasting events merge only while both are active: yesterday's works must not end today's. */
function canMerge(event: FeedEvent): boolean {
  const { record, description, isAbsent, activeUntil } = event;
  if (record.format !== 'police_radio' || description.kind === null || isAbsent) return false;
  return !isLasting(event) || (activeUntil !== null && !description.isCleared);
}

/** Each group starts with the record that was received first, whose incident the group keeps. */
export function groupDuplicates(
  unorderedEvents: readonly FeedEvent[],
): [FeedEvent, ...FeedEvent[]][] {
  if (unorderedEvents.length === 0) return [];
  const events = unorderedEvents.toSorted(
    (first, second) =>
      first.firstReceivedAt.getTime() - second.firstReceivedAt.getTime() ||
      (first.officialRef < second.officialRef ? -1 : 1),
  );
  const findNeighbours = createNeighbourSearch(events);
  const groups = new Map<FeedEvent, [FeedEvent, ...FeedEvent[]]>();
  /** Keys are `officialRef` values, and the texts of text-only records. */
  const firstEventByKey = new Map<string, FeedEvent>();
  for (const event of events) {
    const { officialRef, description, location, text } = event;
    const keys = [officialRef, description.duplicateOfRef ?? []].flat();
    const textKey = `${location.county}/${location.roadName}/${text}`;
    const candidates = [
      ...findNeighbours(event).filter(
        (other) => groups.has(other) && haveSamePosition(other, event),
      ),
      ...(location.placement === null ? [firstEventByKey.get(textKey) ?? []].flat() : []),
    ];
    const firstEvent = !canMerge(event)
      ? undefined
      : (keys
          .flatMap((key) => firstEventByKey.get(key) ?? [])
          .find((other) => isPlausibleLink(other, event)) ??
        candidates.find((other) => canMerge(other) && haveSameMeaning(other, event)));
    if (firstEvent === undefined) groups.set(event, [event]);
    else groups.get(firstEvent)?.push(event);
    if (canMerge(event))
      for (const key of [...keys, textKey]) firstEventByKey.set(key, firstEvent ?? event);
  }
  return [...groups.values()];
}
