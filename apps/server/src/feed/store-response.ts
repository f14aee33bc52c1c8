/** Stores the records of one response, and counts the absences of the others. */
import { setImmediate } from 'node:timers/promises';
import { HOUR_MS } from '@traffic/core/time/clock';
import type { Database } from '../database/database.ts';
import { MAX_ABSENCE_COUNT } from './feed-event.ts';
import { saveFeedState, type FeedState } from './feed-state-repository.ts';
import { splitListRecord } from './parsing/list-record.ts';
import { parseRecord } from './parsing/parse-record.ts';
import { trackRecord } from './record-history.ts';
import { getRecordEnd } from './record-lifetime.ts';
import { findRecordHistories, updateAbsences, upsertRecords } from './record-repository.ts';
import type { FeedRecord, FeedResponse } from './traffic-feed.ts';

/** After this long with only short responses, the publisher has changed their size. */
const SHORT_RESPONSE_TIMEOUT_MS = HOUR_MS;

export function isResponseTruncated(
  response: FeedResponse,
  state: FeedState,
  nowMs: number,
): boolean {
  if (!response.hasConstantSize) return false;
  const isRecent = nowMs - (state.polledAt?.getTime() ?? 0) < SHORT_RESPONSE_TIMEOUT_MS;
  return response.records.length <= (isRecent ? state.recordCount / 2 : 0);
}

function getUpdatedAt(records: readonly FeedRecord[], nowMs: number): Date {
  const pastTimes = records.flatMap((record) =>
    record.format === 'police_radio' && record.modifiedAt <= nowMs ? record.modifiedAt : [],
  );
  return new Date(pastTimes.length === 0 ? nowMs : Math.max(...pastTimes));
}

interface StoredResponse {
  /** Those that are new or edited. */
  editedRecords: FeedRecord[];
  /** Also true for an hourly rewrite or an absence. */
  hasChanges: boolean;
}

export function storeResponse(
  database: Database,
  response: FeedResponse,
  state: FeedState,
  nowMs: number,
): Promise<StoredResponse> {
  const pollCount = state.pollCount + 1;
  // Responses list the newest record first, so the first of two with one `officialRef` wins.
  const records = new Map(
    response.records
      .flatMap(splitListRecord)
      .reverse()
      .map((record) => [record.officialRef, record]),
  );
  const malformedRefs = response.malformedRecords.flatMap(({ officialRef }) => officialRef ?? []);
  return database.transaction().execute(async (transaction) => {
    const histories = await findRecordHistories(transaction, [...records.keys()]);
    const changedRecords = [];
    for (const record of records.values()) {
      const tracked = trackRecord(record, histories.get(record.officialRef), { pollCount, nowMs });
      if (tracked === null) continue;
      changedRecords.push({
        ...tracked,
        endsAt: new Date(getRecordEnd(tracked, parseRecord(record, tracked))),
      });
      // This process also serves the WebSocket connections.
      await setImmediate();
    }
    await upsertRecords(transaction, changedRecords);
    const polledAt = new Date(nowMs);
    const hasAbsenceChanges = await updateAbsences(
      transaction,
      [...records.keys(), ...malformedRefs],
      MAX_ABSENCE_COUNT,
      polledAt,
    );
    await saveFeedState(transaction, {
      pollCount,
      recordCount: response.records.length,
      polledAt,
      updatedAt: getUpdatedAt(response.records, nowMs),
    });
    const editedRecords = changedRecords
      .filter(({ revision }) => revision === pollCount)
      .map(({ record }) => record);
    return { editedRecords, hasChanges: changedRecords.length > 0 || hasAbsenceChanges };
  });
}
