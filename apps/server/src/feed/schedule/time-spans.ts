/** Pairs time points into periods and daily windows, and resolves partial dates. */
import {
  getDayNumber,
  getTimeMs,
  MINUTES_PER_DAY,
  toCalendarDate,
  toDayNumber,
} from './calendar.ts';
import type { DailyWindow, Period } from './schedule.ts';
import { findTimePoints, type DateReference, type TimePoint } from './time-points.ts';

export type TimeSpan = { textBefore: string; textAfter: string } & (
  | { type: 'window'; window: DailyWindow }
  /** `date` is one whole day; `start` and `end` state only that bound. */
  | { type: 'range' | 'date' | 'start' | 'end'; period: Period }
);

const RANGE_GAP = /^\)?(?:起|開始)?[.,]?[至到~](?:當[日天])?$/;
const END_PREFIX = /[至到~]$/;
const ESTIMATE_PREFIX = /預[計定估](?:結束時間|完成時間)?:?$/;
/** Other estimates are of a start: 預計2145交維佈設, 預計1330再出發. */
const ESTIMATED_END_SUFFIX =
  /^(?:\P{Script=Han}|$|左右|.{0,3}(?:排除|結束|撤|完|恢復|開放|解除|搶通))/u;
const START_SUFFIX = /^(?:起|開始)/;
const CLOSING_SUFFIX = /^(?:實施|進行|道路){0,2}(?:預警|封)/;
const END_SUFFIX = /^前?(?:止|結束|撤除|撤收|完工|完成|搶通|恢復|開放|解除|視)/;
/** A date with no year lies at most this far before the report. */
const MAX_PAST_DAY_COUNT = 150;
const MAX_PAST_DAY_COUNT_WITHIN_MONTH = 10;

/** Returns the first day that matches `date` on or after `earliestDay`, where `date` is partial. */
function resolveDate(date: DateReference, reportDay: number, earliestDay?: number): number {
  if ('dayOffset' in date) return reportDay + date.dayOffset;
  const { year, month, day } = date;
  if (year !== undefined && month !== undefined) return toDayNumber(year, month, day);
  const minimumDay =
    earliestDay ??
    reportDay - (month === undefined ? MAX_PAST_DAY_COUNT_WITHIN_MONTH : MAX_PAST_DAY_COUNT);
  const base = toCalendarDate(minimumDay);
  const dayNumber = toDayNumber(base.year, month ?? base.month, day);
  if (dayNumber >= minimumDay) return dayNumber;
  return toDayNumber(base.year, month === undefined ? base.month + 1 : month + 12, day);
}

function createWindow(startMinute: number, endMinute: number, isNextDay = false): DailyWindow {
  const isOvernight = endMinute <= startMinute || (isNextDay && endMinute < MINUTES_PER_DAY);
  return { startMinute, endMinute: endMinute + (isOvernight ? MINUTES_PER_DAY : 0) };
}

function createPeriod(startsAt: number, endDay: number, endMinute?: number): Period {
  const endsAt = getTimeMs(endDay, endMinute ?? MINUTES_PER_DAY);
  return { startsAt, endsAt, hasEndTime: endMinute !== undefined };
}

/** In `12/8~12/24.21時~06時` and `11/25.9時~17時`, a time starts a window: splits it from its date. */
function separateWindowStarts(points: readonly TimePoint[]): TimePoint[] {
  return points.flatMap((point, index) => {
    const next = points[index + 1];
    const startsWindow =
      point.minute !== undefined &&
      next?.minute !== undefined &&
      next.date === undefined &&
      RANGE_GAP.test(next.textBefore);
    if (point.date === undefined || !startsWindow) return [point];
    return [
      { date: point.date, textBefore: point.textBefore, textAfter: '' },
      { minute: point.minute, textBefore: '', textAfter: point.textAfter },
    ];
  });
}

export function findTimeSpans(compactBody: string, reportedAt: number): TimeSpan[] {
  const reportDay = getDayNumber(reportedAt);
  let previousDay: number | undefined;

  /** A day with no month continues the preceding date: `11月3、4、7日`. */
  function resolveDay({ date, isNextDay }: TimePoint): number {
    if (date === undefined) return (previousDay ?? reportDay) + (isNextDay ? 1 : 0);
    previousDay = resolveDate(date, reportDay, 'month' in date ? undefined : previousDay);
    return previousDay;
  }

  function readRange(start: TimePoint, end: TimePoint): TimeSpan {
    const context = { textBefore: start.textBefore, textAfter: end.textAfter };
    if (start.minute !== undefined && end.minute !== undefined && end.date === undefined) {
      const window = createWindow(start.minute, end.minute, end.isNextDay);
      return { ...context, type: 'window', window };
    }
    let startDay = resolveDay(start);
    const endDay =
      end.date === undefined ? resolveDay(end) : resolveDate(end.date, reportDay, startDay);
    if (startDay > endDay && start.date !== undefined) {
      startDay = resolveDate(start.date, reportDay, endDay - 365);
    }
    previousDay = endDay;
    const period = createPeriod(getTimeMs(startDay, start.minute), endDay, end.minute);
    return { ...context, type: 'range', period };
  }

  function readSinglePoint(point: TimePoint): TimeSpan | null {
    const { date, minute, textBefore, textAfter } = point;
    if (date === undefined && minute === undefined) return null;
    const context = { textBefore, textAfter };
    let day = resolveDay(point);
    const isStart = START_SUFFIX.test(textAfter);
    const hasEndPrefix =
      END_PREFIX.test(textBefore) ||
      (minute !== undefined &&
        ESTIMATE_PREFIX.test(textBefore) &&
        ESTIMATED_END_SUFFIX.test(textAfter));
    if (!isStart && (hasEndPrefix || END_SUFFIX.test(textAfter))) {
      if (hasEndPrefix && date === undefined && previousDay === undefined) {
        day = getTimeMs(reportDay, minute) > reportedAt ? reportDay : reportDay + 1;
      }
      const period = createPeriod(reportedAt, day, minute);
      // 已於7時開放 tells what preceded the conditions that the record reports.
      return hasEndPrefix || period.endsAt > reportedAt
        ? { ...context, type: 'end', period }
        : null;
    }
    const isInstant = minute !== undefined && /[於自]$/.test(textBefore);
    if (isStart || (isInstant && (date !== undefined || CLOSING_SUFFIX.test(textAfter)))) {
      return { ...context, type: 'start', period: createPeriod(getTimeMs(day, minute), Infinity) };
    }
    if (minute !== undefined) return null;
    return { ...context, type: 'date', period: createPeriod(getTimeMs(day), day) };
  }

  const spans: TimeSpan[] = [];
  const points = separateWindowStarts(findTimePoints(compactBody));
  for (let point = points.shift(); point !== undefined; point = points.shift()) {
    const end = RANGE_GAP.test(point.textAfter) ? points.shift() : undefined;
    const span = end === undefined ? readSinglePoint(point) : readRange(point, end);
    if (span !== null) spans.push(span);
  }
  return spans;
}
