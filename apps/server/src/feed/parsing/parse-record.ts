/** From a feed record to a typed description. Pure: no clock, database or road data. */
import { MINUTE_MS, DAY_MS } from '@traffic/core/time/clock';
import { parseSchedule } from '../schedule/parse-schedule.ts';
import { getScheduleEnd, selectOvernightWindows, type Schedule } from '../schedule/schedule.ts';
import type { FeedRecord, PoliceRadioRecord, StructuredRecord } from '../traffic-feed.ts';
import { compactText } from './compact-text.ts';
import { parseLocation, type LocationDescription } from './location.ts';
import { parseMeaning, type Meaning } from './meaning.ts';
import { splitComment, type CommentParts } from './notes.ts';

export interface RecordDescription extends Meaning {
  location: LocationDescription;
  schedule: Schedule | null;
  /** A mountain road that is passable by day may be closed in these hours. */
  closureSchedule: Schedule | null;
  /** The `officialRef` of a record that an operator marked as the same event: 同11501260142. */
  duplicateOfRef: string | null;
}

export interface RecordTimes {
  editedAt: Date;
  /** The publisher rewrites each record that it considers valid at a quarter past every hour. */
  rewrittenAt: Date | null;
}

/** Until the next hourly rewrite, with a margin. */
export const REWRITE_VALIDITY_MS = 75 * MINUTE_MS;

const DUPLICATE_REFERENCE = /(?:同|跟|整理至|更新至)(\p{Script=Han}{0,6})(1\d{10})(?!\d)/u;
/** In reports of unplanned events, other times say when they happened or may be cleared. */
const EXPLICIT_SCHEDULE =
  /時間:|每[日天晚]|\d月\d\d?日|日[^,。]{1,8}起|[今翌]\(\d|[於自]\d{1,3}\/\d|預警性/;
const NIGHT_CLOSURE = /(?:實施|執行|進行)夜間(?:道路)?預警性(?:道路)?封[閉路]/;
const ESTIMATED_END = /預[計定估][^.,。]*/;
const OVERRUN = /持續|延[長遲後]|仍|尚/;

const ENGLISH_TERMS: [RegExp, string][] = [
  [/(?:National )?Freeway (?:No\.? ?)?(\d+)/gi, '國道$1號'],
  [/(?:Provincial Highway|Expressway) (?:No\.? ?)?(\d+)/gi, '台$1線'],
  [/\bkm ?(\d+(?:\.\d+)?)/gi, ',$1K,'],
];

function parseRecordSchedule(
  record: PoliceRadioRecord,
  times: RecordTimes,
  parts: CommentParts,
): Schedule | null {
  const editedAt = times.editedAt.getTime();
  // A note after midnight must not move 今晚 to the next night; an older record has been reused.
  const reportedAt = editedAt - record.occurredAt < DAY_MS ? record.occurredAt : editedAt;
  const confirmedUntil = (times.rewrittenAt?.getTime() ?? 0) + REWRITE_VALIDITY_MS;
  const estimate = ESTIMATED_END.exec(parts.leadingNotes[0] ?? '')?.[0] ?? '';
  const schedule =
    parseSchedule(parts.body, { reportedAt, confirmedUntil }) ??
    parseSchedule(estimate, { reportedAt, confirmedUntil });
  const hasOverrun =
    schedule !== null &&
    getScheduleEnd(schedule) <= editedAt &&
    OVERRUN.test(parts.leadingNotes[0] ?? '');
  return hasOverrun ? null : schedule;
}

/**
 * Each station counts its records from 1 every day, and only the suffix of `officialRef` tells
 * them apart. A reference is to the same station, unless it names another: 同新竹台11501270021.
 */
function findDuplicateRef({ officialRef }: PoliceRadioRecord, comment: string): string | null {
  const [, source = '', number] = DUPLICATE_REFERENCE.exec(comment) ?? [];
  if (number === undefined || source.includes('台') || officialRef.includes('#')) return null;
  return officialRef.replace(/^\d*/, number);
}

function parsePoliceRadioRecord(record: PoliceRadioRecord, times: RecordTimes): RecordDescription {
  const comment = compactText(record.comment);
  const parts = splitComment(comment.replace(DUPLICATE_REFERENCE, ''));
  const meaning = parseMeaning(compactText(record.category), parts);
  const mayHaveSchedule =
    meaning.kind === 'roadworks' ||
    meaning.kind === 'temporary' ||
    (meaning.kind !== 'accident' && EXPLICIT_SCHEDULE.test(parts.body));
  const schedule = mayHaveSchedule ? parseRecordSchedule(record, times, parts) : null;
  return {
    ...meaning,
    location: parseLocation(record, parts),
    schedule,
    closureSchedule:
      schedule && NIGHT_CLOSURE.test(parts.body) ? selectOvernightWindows(schedule) : null,
    duplicateOfRef: findDuplicateRef(record, comment),
  };
}

/** Only the road text is parsed, for an item with no coordinates. */
function parseStructuredRecord(record: StructuredRecord): RecordDescription {
  const translateTerms = (text: string): string =>
    ENGLISH_TERMS.reduce((result, [pattern, term]) => result.replace(pattern, term), text);
  const road = translateTerms(record.road);
  const location = parseLocation(
    { areaName: road, road, direction: '', position: record.position },
    splitComment(compactText(translateTerms(record.text))),
  );
  return {
    kind: record.kind,
    summary: {},
    isCleared: false,
    trafficQueue: null,
    location: { ...location, direction: record.direction ?? location.direction },
    schedule: null,
    closureSchedule: null,
    duplicateOfRef: null,
  };
}

export function parseRecord(record: FeedRecord, times: RecordTimes): RecordDescription {
  return record.format === 'police_radio'
    ? parsePoliceRadioRecord(record, times)
    : parseStructuredRecord(record);
}
