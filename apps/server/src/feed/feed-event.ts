import type { IncidentSummary } from '@traffic/core/api/incident';
import type { IncidentLocation } from '../geocoding/incident-location.ts';
import type { RecordDescription } from './parsing/parse-record.ts';
import type { TrackedRecord } from './record-history.ts';
import { findRecordActiveUntil } from './record-lifetime.ts';
import { findActiveUntil } from './schedule/schedule.ts';

/** A parsed and geocoded record, at one instant. */
export interface FeedEvent extends TrackedRecord {
  description: RecordDescription;
  location: IncidentLocation;
  summary: IncidentSummary;
  /** As Incident Detail shows it. */
  text: string;
  /** By its lifetime and schedule alone; null when those do not cover the instant. */
  activeUntil: number | null;
  isAbsent: boolean;
}

/** Consecutive successful polls without a record, after which its incident expires. */
export const MAX_ABSENCE_COUNT = 3;
const MAX_TEXT_LENGTH = 500;

function truncateText(text: string): string {
  if (text.length <= MAX_TEXT_LENGTH) return text;
  return `${text.slice(0, MAX_TEXT_LENGTH - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

function createSummary(
  { summary, trafficQueue, closureSchedule }: RecordDescription,
  location: IncidentLocation,
  nowMs: number,
): IncidentSummary {
  const statedLengthM =
    trafficQueue !== null && 'lengthM' in trafficQueue ? trafficQueue.lengthM : undefined;
  const isClosure =
    closureSchedule === null ? summary.isClosure : findActiveUntil(closureSchedule, nowMs) !== null;
  return {
    ...(isClosure ? { subject: summary.subject, isClosure } : { ...summary, isClosure: undefined }),
    trafficQueueLengthM: statedLengthM ?? location.trafficQueue?.placement.extent?.lengthM,
    landmark: location.landmark,
    endLandmark: location.endLandmark,
  };
}

export function createFeedEvent(
  tracked: TrackedRecord & { absenceCount?: number },
  description: RecordDescription,
  location: IncidentLocation,
  nowMs: number,
): FeedEvent {
  const { record, absenceCount = 0 } = tracked;
  return {
    ...tracked,
    description,
    location,
    summary: createSummary(description, location, nowMs),
    text: truncateText(record.format === 'police_radio' ? record.comment : record.text),
    activeUntil: findRecordActiveUntil(tracked, description, nowMs),
    isAbsent: absenceCount >= MAX_ABSENCE_COUNT,
  };
}
