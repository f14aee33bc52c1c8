/** Tracks a record across polls, to tell an edit from the publisher's hourly rewrite. */
import { hash } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@traffic/core/time/clock';
import type { RecordTimes } from './parsing/parse-record.ts';
import type { FeedRecord } from './traffic-feed.ts';

export interface RecordHistory extends RecordTimes {
  officialRef: string;
  /** Covers everything but the modification time. */
  contentHash: string;
  /** As published, so it may lie in the future. Null for a structured record. */
  modifiedAt: Date | null;
  /** The number of the poll that last changed the content. */
  revision: number;
  firstReceivedAt: Date;
}

export interface TrackedRecord extends RecordHistory {
  record: FeedRecord;
}

export function hashContent(content: unknown): string {
  return hash('sha256', JSON.stringify(content), 'base64url');
}

function getRecordTimes(
  record: FeedRecord,
  previous: RecordTimes | undefined,
  isEdited: boolean,
  nowMs: number,
): RecordTimes {
  if (record.format === 'structured') return { editedAt: new Date(nowMs), rewrittenAt: null };
  const modifiedAt = new Date(Math.min(record.modifiedAt, nowMs));
  if (record.modifiedAt % HOUR_MS !== 15 * MINUTE_MS) {
    return { editedAt: modifiedAt, rewrittenAt: previous?.rewrittenAt ?? null };
  }
  // The rewrite has replaced the time of any edit before the first receipt.
  const knownEditedAt =
    previous?.editedAt ?? new Date(Math.min(record.occurredAt, modifiedAt.getTime()));
  return { editedAt: isEdited ? modifiedAt : knownEditedAt, rewrittenAt: modifiedAt };
}

/** Returns null when `record` is exactly as it was at the previous poll. */
export function trackRecord(
  record: FeedRecord,
  previous: RecordHistory | undefined,
  poll: { pollCount: number; nowMs: number },
): TrackedRecord | null {
  const contentHash = hashContent({ ...record, modifiedAt: undefined });
  const modifiedAt = record.format === 'police_radio' ? new Date(record.modifiedAt) : null;
  const hasSameContent = contentHash === previous?.contentHash;
  if (hasSameContent && modifiedAt?.getTime() === previous.modifiedAt?.getTime()) return null;
  return {
    officialRef: record.officialRef,
    record,
    contentHash,
    modifiedAt,
    revision: hasSameContent ? previous.revision : poll.pollCount,
    firstReceivedAt: previous?.firstReceivedAt ?? new Date(poll.nowMs),
    ...getRecordTimes(record, previous, previous !== undefined && !hasSameContent, poll.nowMs),
  };
}
