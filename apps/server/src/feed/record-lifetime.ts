/** How long a record's event lasts, unless it is cleared. */
import { DEFAULT_OFFICIAL_LIFETIME_MS } from '@traffic/core/incidents/lifetime';
import { HOUR_MS } from '@traffic/core/time/clock';
import { REWRITE_VALIDITY_MS, type RecordDescription } from './parsing/parse-record.ts';
import type { TrackedRecord } from './record-history.ts';
import { findActiveUntil, getScheduleEnd } from './schedule/schedule.ts';

const SEVERE_ACCIDENT_LIFETIME_MS = 2 * HOUR_MS;
const LASTING_LIFETIME_MS = 12 * HOUR_MS;

function getLifetimeMs({ kind, summary: { subject, isClosure } }: RecordDescription): number {
  if (subject === 'overturned_vehicle' || subject === 'vehicle_fire')
    return SEVERE_ACCIDENT_LIFETIME_MS;
  if (isClosure) return kind === 'accident' ? SEVERE_ACCIDENT_LIFETIME_MS : LASTING_LIFETIME_MS;
  const isFixedRoadworks = kind === 'roadworks' && subject !== 'mobile_roadworks';
  return isFixedRoadworks || subject === 'landslide'
    ? LASTING_LIFETIME_MS
    : DEFAULT_OFFICIAL_LIFETIME_MS;
}

/** Returns the time from which the record, as it stands, is never active again. */
export function getRecordEnd(tracked: TrackedRecord, description: RecordDescription): number {
  const { record, firstReceivedAt, editedAt, rewrittenAt } = tracked;
  if (record.format === 'structured') {
    return record.endsAt ?? firstReceivedAt.getTime() + DEFAULT_OFFICIAL_LIFETIME_MS;
  }
  const { schedule } = description;
  const scheduleEnd = schedule === null ? Infinity : getScheduleEnd(schedule);
  if (scheduleEnd !== Infinity) return scheduleEnd;
  const statedStarts = schedule?.rules.flatMap((rule) =>
    rule.periods.map(({ startsAt }) => startsAt),
  );
  return Math.max(
    Math.max(editedAt.getTime(), ...(statedStarts ?? [])) + getLifetimeMs(description),
    (rewrittenAt?.getTime() ?? 0) + REWRITE_VALIDITY_MS,
  );
}

/** Returns when the record stops being active, or null if it is not active at `nowMs`. */
export function findRecordActiveUntil(
  tracked: TrackedRecord,
  description: RecordDescription,
  nowMs: number,
): number | null {
  const { kind, schedule } = description;
  const scheduledUntil = schedule === null ? Infinity : findActiveUntil(schedule, nowMs);
  if (kind === null || scheduledUntil === null) return null;
  const activeUntil = Math.min(scheduledUntil, getRecordEnd(tracked, description));
  return activeUntil > nowMs ? activeUntil : null;
}
