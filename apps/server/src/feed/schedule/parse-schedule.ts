/** Assembles the periods and daily windows of a text into a schedule. */
import { DAY_MS } from '@traffic/core/time/clock';
import { getDayNumber, getTimeMs } from './calendar.ts';
import { parseExcludedDays } from './excluded-days.ts';
import {
  getScheduleEnd,
  type DailyWindow,
  type Period,
  type Schedule,
  type ScheduleRule,
} from './schedule.ts';
import { findTimeSpans, type TimeSpan } from './time-spans.ts';

interface ScheduleContext {
  /** The time that 今晚 and dates with no year are relative to. */
  reportedAt: number;
  /** The last time at which the publisher still listed the record as valid. */
  confirmedUntil: number;
}

/** A window in which traffic is let through, rather than one in which the road is affected. */
const RELEASE_SUFFIX = /^[止()]?(?:放行|開放|不管制|不施工|除外|休息|暫停)/;
const RELEASE_PREFIX =
  /(?:(?:放行|開放)(?:通行)?(?:時[段間])?|[,。]通行時[段間])(?:為|如下)?[:(「]{0,2}$/;
const LIST_GAP = /^止?[、及和與,;]$/;
const STATED_YEAR = /(?<!\d)1\d\d(?:年|\/(?=\d\d?\/))/g;
/** A new report of works that ended about a year ago has last year's number by mistake. */
const MISTYPED_YEAR_AGE_MS = 330 * DAY_MS;

interface SpanGroup {
  dateSpans: Exclude<TimeSpan, { type: 'window' }>[];
  windows: DailyWindow[];
}

/** A date starts a new group after a complete one, and after the end of a sentence. */
function groupSpans(spans: readonly TimeSpan[]): SpanGroup[] {
  let group: SpanGroup = { dateSpans: [], windows: [] };
  const groups = [group];
  let isInReleaseList = false;
  for (const span of spans) {
    if (span.type === 'window') {
      isInReleaseList =
        RELEASE_PREFIX.test(span.textBefore) || (isInReleaseList && LIST_GAP.test(span.textBefore));
      if (!isInReleaseList && !RELEASE_SUFFIX.test(span.textAfter)) group.windows.push(span.window);
      continue;
    }
    const previous = group.dateSpans.at(-1);
    if (span.type === 'end' && previous?.type === 'start') {
      if (span.period.endsAt <= previous.period.startsAt) continue;
      previous.type = 'range';
      previous.period = { ...span.period, startsAt: previous.period.startsAt };
      continue;
    }
    if (previous !== undefined && (group.windows.length > 0 || /[。\n]/.test(span.textBefore))) {
      group = { dateSpans: [], windows: [] };
      groups.push(group);
    }
    group.dateSpans.push(span);
  }
  return groups;
}

/** Windows with no date apply once, and again on each day that the publisher confirms. */
function getUndatedPeriod(windows: DailyWindow[], context: ScheduleContext): Period {
  const reportDay = getDayNumber(context.reportedAt);
  const startMinute = Math.min(...windows.map((window) => window.startMinute));
  const endMinute = Math.max(...windows.map((window) => window.endMinute));
  const firstDay =
    [reportDay - 1, reportDay].find((day) => getTimeMs(day, endMinute) > context.reportedAt) ??
    reportDay + 1;
  const confirmedDay = getDayNumber(context.confirmedUntil);
  const lastDay =
    getTimeMs(confirmedDay, startMinute) < context.confirmedUntil ? confirmedDay : confirmedDay - 1;
  const endsAt = getTimeMs(Math.max(firstDay, lastDay) + 1);
  return { startsAt: getTimeMs(firstDay), endsAt, hasEndTime: false };
}

function toRule(group: SpanGroup, isFirst: boolean, context: ScheduleContext): ScheduleRule {
  const { dateSpans, windows } = group;
  if (dateSpans.length === 0 && windows.length > 0) {
    return { periods: [getUndatedPeriod(windows, context)], windows };
  }
  const hasRange = dateSpans.some((span) => span.type === 'range');
  // A date alone is often only mentioned (the day of a landslide, 今日), and is then no schedule.
  const periods = dateSpans
    .filter(({ type, textBefore }) => {
      if (type === 'range') return true;
      if (type === 'date') return windows.length > 0 || /(?:時間|日期):?$|^、$/.test(textBefore);
      return !hasRange && (isFirst || windows.length > 0);
    })
    .map((span) => span.period);
  return { periods, windows };
}

function readSchedule(compactBody: string, context: ScheduleContext): Schedule | null {
  const rules: ScheduleRule[] = [];
  for (const group of groupSpans(findTimeSpans(compactBody, context.reportedAt))) {
    const { periods, windows } = toRule(group, rules.length === 0, context);
    // Later dates are the stages of the same works, within the hours stated first.
    if (periods.length > 0)
      rules.push({ periods, windows: windows.length > 0 ? windows : (rules[0]?.windows ?? []) });
  }
  return rules.length === 0 ? null : { rules, excludedDays: parseExcludedDays(compactBody) };
}

/** Returns null when the text states no schedule. */
export function parseSchedule(compactBody: string, context: ScheduleContext): Schedule | null {
  const schedule = readSchedule(compactBody, context);
  return schedule !== null && context.reportedAt - getScheduleEnd(schedule) > MISTYPED_YEAR_AGE_MS
    ? readSchedule(compactBody.replace(STATED_YEAR, ''), context)
    : schedule;
}
