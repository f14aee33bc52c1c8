/** Finds the dates and times of day in a compact text, without resolving them. */
import { compileTerms } from '../parsing/compact-text.ts';

export type DateReference =
  | { year?: number; month?: number; day: number }
  /** Days after the report: 今晚, 明日. */
  | { dayOffset: number };

/** A date, a time of day, or both. */
export interface TimePoint {
  date?: DateReference;
  minute?: number;
  /** 隔日, 翌日: the day after the preceding point. */
  isNextDay?: boolean;
  /** The text since the preceding point, and up to the following one. */
  textBefore: string;
  textAfter: string;
}

const ROC_YEAR_OFFSET = 1911;
/** Real comments have fewer than 50. */
const MAX_POINT_COUNT = 100;

/** Numbers that are neither dates nor times. */
const OTHER_NUMBERS = compileTerms(
  [
    '(?<![\\d.])[\\d.]{1,8}K(?:\\+\\d{1,4})?',
    '(?:[台國臨P]|[國縣市]道)\\d{1,3}',
    '(?<!\\d)\\d{1,5}(?:公[里尺分噸]|分鐘|小時|[噸號巷弄段次輛]|車道)',
    '(?<![\\d/])\\d{5,}',
  ],
  'g',
);
/** `114.12.23`, `114-12-23`. */
const PUNCTUATED_DATE = /(?<![\d.+])(1[0-3]\d|20\d\d)([.~])(1[0-2]|0?[1-9])\2(\d\d?)(?![\dK])/g;
/** `今晚22-06`. */
const BARE_HOURS = /(?<=[今本明每][晚日天]|晚上|夜間)(\d\d?)[~至](\d\d?)(?![\d:/時點日月K])/g;
const RAIN_DATES = /雨[^,。\d]{0,6}延期?[至到][\d/月日及、~至]+/g;
const WEEKDAY_LABEL = /\((?:週|星期)?[一二三四五六日]\)/g;

const DAY_PART = '上午|早上|清晨|凌晨|中午|下午|傍晚|晚上|晚間|夜間|深夜|[早晚]';
const AFTERNOON_DAY_PART = /下午|晚|夜/;

const TOKEN = compileTerms(
  [
    '(?<!\\d)(?:(?<year>1\\d\\d|20\\d\\d)[年/])?(?<month>1[0-2]|0?[1-9])[月/](?<day>3[01]|[12]\\d|0?[1-9])日?',
    '[今明翌隔本]?\\((?<labelledDay>\\d\\d?)日?\\)[日天]?',
    '(?<bothDays>今明兩?)',
    '(?<today>[今本][日天]|即日|今(?=[早晚夜]))',
    '(?<tomorrow>明[日天]|明(?=[早晚]))',
    '(?<nextDay>[隔翌次][日天])',
    `(?<dayPart>${DAY_PART})?(?:(?<hour>2[0-4]|[01]?\\d)(?::(?<minute>[0-5]\\d)時?|[時點](?:(?<spokenMinute>[0-5]?\\d)分|(?<half>半|30(?![\\d日]))|分|整(?!點))?)|(?<clock>(?:[01]\\d|2[0-4])[0-5]\\d)(?![\\d年])時?|(?<!\\d)(?<number>\\d\\d?)(?!\\d)(?<dayUnit>日)?)`,
  ],
  'g',
);

/** What may stand between a date and its time of day. */
const DATE_TIME_GAP = /^[ .)]?(?:當[日天])?$/;
/** `23~06時`, `21~隔日6時`, `13~12/31.21時`: the unit follows only the second hour. */
const HOUR_RANGE_REST = /^[~至到](?:[隔翌][日天]|[\d/]{3,9}\.)?\d\d?[時點]/;
/** `3、4、7日`, `5~8日`. */
const DAY_LIST_REST = /^(?:[、~至及]\d\d?){1,31}日/;

type Token = Pick<TimePoint, 'date' | 'minute' | 'isNextDay'>;

function toMinute(hour: number, minute: number, dayPart = ''): number {
  if (hour === 12 && /晚|夜|凌晨/.test(dayPart)) return 24 * 60 + minute;
  const isAfternoon =
    (AFTERNOON_DAY_PART.test(dayPart) && hour < 12 && (hour > 4 || dayPart === '下午')) ||
    (dayPart === '中午' && hour < 3);
  return (isAfternoon ? hour + 12 : hour) * 60 + minute;
}

function readTokens(
  groups: Partial<Record<string, string>>,
  rest: string,
  continuesDate: boolean,
): Token[] {
  const { year, month, day, labelledDay, hour, clock, number, dayPart } = groups;
  if (month !== undefined) {
    const date = { month: Number(month), day: Number(day) };
    if (year === undefined) return [{ date }];
    return [{ date: { ...date, year: Number(year) + (year.length === 3 ? ROC_YEAR_OFFSET : 0) } }];
  }
  if (labelledDay !== undefined) return [{ date: { day: Number(labelledDay) } }];
  if (groups.bothDays) return [{ date: { dayOffset: 0 } }, { date: { dayOffset: 1 } }];
  if (groups.today) return [{ date: { dayOffset: 0 } }];
  if (groups.tomorrow) return [{ date: { dayOffset: 1 } }];
  if (groups.nextDay) return [{ isNextDay: true }];
  if (hour !== undefined) {
    const minute = groups.half ? 30 : Number(groups.minute ?? groups.spokenMinute ?? 0);
    return [{ minute: toMinute(Number(hour), minute, dayPart) }];
  }
  if (clock !== undefined) {
    return [{ minute: toMinute(Number(clock.slice(0, 2)), Number(clock.slice(2)), dayPart) }];
  }
  const value = Number(number);
  if (!groups.dayUnit && value <= 24 && HOUR_RANGE_REST.test(rest)) {
    return [{ minute: toMinute(value, 0, dayPart) }];
  }
  const isDay = groups.dayUnit !== undefined || continuesDate || DAY_LIST_REST.test(rest);
  return isDay && value >= 1 && value <= 31 ? [{ date: { day: value } }] : [];
}

export function findTimePoints(compactBody: string): TimePoint[] {
  const text = compactBody
    .replace(PUNCTUATED_DATE, '$1/$3/$4')
    .replace(BARE_HOURS, '$1~$2時')
    .replace(OTHER_NUMBERS, '#')
    .replace(WEEKDAY_LABEL, '')
    .replace(RAIN_DATES, '#')
    .replace(/(?<![今明翌隔本])\(\d\d?\)(?!日)/g, '#');
  const points: TimePoint[] = [];
  let endIndex = 0;
  for (const match of text.matchAll(TOKEN)) {
    if (points.length >= MAX_POINT_COUNT) break;
    const gap = text.slice(endIndex, match.index);
    const matchEnd = match.index + match[0].length;
    const previous = points.at(-1);
    const awaitsTime = previous !== undefined && previous.minute === undefined;
    const rest = text.slice(matchEnd, matchEnd + 100);
    for (const token of readTokens(match.groups ?? {}, rest, awaitsTime && /^[、~至]$/.test(gap))) {
      endIndex = matchEnd;
      if (awaitsTime && token.minute !== undefined && DATE_TIME_GAP.test(gap)) {
        previous.minute = token.minute;
      } else if (
        awaitsTime &&
        token.date !== undefined &&
        (gap === '(' || (gap === '' && previous.isNextDay))
      ) {
        // 明晚(1/8): the explicit date replaces the relative one.
        previous.date = token.date;
      } else {
        if (previous !== undefined) previous.textAfter = gap;
        points.push({ ...token, textBefore: gap, textAfter: '' });
      }
    }
  }
  const lastPoint = points.at(-1);
  if (lastPoint !== undefined) lastPoint.textAfter = text.slice(endIndex);
  return points;
}
