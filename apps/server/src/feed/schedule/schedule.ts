/** A stated schedule, and the times that it covers. */
import { getDayNumber, getTimeMs, getWeekday, MINUTES_PER_DAY } from './calendar.ts';
import { isDayOff, isLongHoliday, isPublicHoliday } from './holidays.ts';

/** Minutes since midnight. An overnight window has an `endMinute` above 1440. */
export interface DailyWindow {
  startMinute: number;
  endMinute: number;
}

export interface Period {
  startsAt: number;
  /** Infinity when no end is stated. */
  endsAt: number;
  /** False when only the last date is stated: that night's window then runs to its end. */
  hasEndTime: boolean;
}

/** Applies during each of `windows` within each of `periods`; with no windows, all day. */
export interface ScheduleRule {
  periods: Period[];
  windows: DailyWindow[];
}

const DAY_TESTS = {
  day_off: isDayOff,
  public_holiday: isPublicHoliday,
  long_holiday: isLongHoliday,
  outside_long_holiday: (dayNumber: number) => !isLongHoliday(dayNumber),
};
/** A number is a weekday, with Sunday as 0. */
export type DayClass = keyof typeof DAY_TESTS | number;

export interface Schedule {
  rules: ScheduleRule[];
  excludedDays: DayClass[];
}

const ALL_DAY: DailyWindow = { startMinute: 0, endMinute: MINUTES_PER_DAY };
/** Bounds the search for the end of adjoining windows. */
const MAX_ADJOINING_WINDOW_COUNT = 7;

function isDayExcluded({ excludedDays }: Schedule, dayNumber: number): boolean {
  return excludedDays.some((dayClass) =>
    typeof dayClass === 'number'
      ? getWeekday(dayNumber) === dayClass
      : DAY_TESTS[dayClass](dayNumber),
  );
}

function findWindowEnd(schedule: Schedule, timeMs: number): number | null {
  const today = getDayNumber(timeMs);
  for (const { periods, windows } of schedule.rules) {
    for (const { startsAt, endsAt, hasEndTime } of periods) {
      if (timeMs < startsAt) continue;
      if (windows.length + schedule.excludedDays.length === 0 && timeMs < endsAt) return endsAt;
      for (const window of windows.length > 0 ? windows : [ALL_DAY]) {
        const day = getTimeMs(today, window.startMinute) <= timeMs ? today : today - 1;
        const end = Math.min(getTimeMs(day, window.endMinute), hasEndTime ? endsAt : Infinity);
        const isInPeriod = day >= getDayNumber(startsAt) && getTimeMs(day) < endsAt;
        if (isInPeriod && timeMs < end && !isDayExcluded(schedule, day)) return end;
      }
    }
  }
  return null;
}

/** Returns when the schedule stops covering the time from `timeMs` on; null if it does not cover it. */
export function findActiveUntil(schedule: Schedule, timeMs: number): number | null {
  let activeUntil = findWindowEnd(schedule, timeMs);
  for (let count = 0; count < MAX_ADJOINING_WINDOW_COUNT; count++) {
    if (activeUntil === null || activeUntil === Infinity) break;
    const nextEnd = findWindowEnd(schedule, activeUntil);
    if (nextEnd === null) break;
    activeUntil = nextEnd;
  }
  return activeUntil;
}

/** Returns a time from which the schedule covers nothing; Infinity when it states no end. */
export function getScheduleEnd({ rules }: Schedule): number {
  const ends = rules.flatMap(({ periods, windows }) => {
    const lastMinute = Math.max(MINUTES_PER_DAY, ...windows.map((window) => window.endMinute));
    return periods.map(({ endsAt, hasEndTime }) =>
      hasEndTime ? endsAt : getTimeMs(getDayNumber(endsAt - 1), lastMinute),
    );
  });
  return Math.max(...ends);
}

/** Returns the part of `schedule` whose windows span midnight; null when none does. */
export function selectOvernightWindows({ rules }: Schedule): Schedule | null {
  const overnightRules = rules
    .map(({ periods, windows }) => ({
      periods,
      windows: windows.filter(({ endMinute }) => endMinute > MINUTES_PER_DAY),
    }))
    .filter(({ windows }) => windows.length > 0);
  return overnightRules.length === 0 ? null : { rules: overnightRules, excludedDays: [] };
}
