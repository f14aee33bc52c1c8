/** The days on which a schedule pauses: 假日不施工, 每週一至週五. */
import type { DayClass } from './schedule.ts';

const PAUSE =
  '(?!會?施工|照常|管制|採)(?:\\([^()]{1,10}\\)|含前一晚上,)?[^,。;()]{0,18}?(?:[不無]會?(?:施工|施作|管制|實施)|停工|暫停)';

const EXCLUSIONS: [DayClass, RegExp][] = [
  ['day_off', new RegExp(`(?:(?<!連續|國定)假日|週休|週末|週?六、?日)${PAUSE}`)],
  ['day_off', /[本每]週平日|平日每[日晚天]|僅平日/],
  ['public_holiday', new RegExp(`國定假日${PAUSE}`)],
  ['long_holiday', new RegExp(`(?:連續假[日期]|連假)${PAUSE}`)],
  ['outside_long_holiday', /(?:連續假[日期]|連假)期間(?:禁止|管制|實施)/],
  [0, new RegExp(`(?<!至)(?:週|星期)日${PAUSE}`)],
];

/** The work pauses, but its barriers stay on the road. */
const BARRIERS_REMAIN = /交維不撤除|持續封閉/;

const WEEKDAY_NAMES = '日一二三四五六';
const WEEKDAY_RANGE = /(?:週|星期)([日一二三四五六])[至到~](?:週|星期)?([日一二三四五六])/;
const WEEKDAY_LIST = /每週([日一二三四五六](?:、[日一二三四五六]){1,6})(?!、|不)/;

function parseExcludedWeekdays(text: string): number[] {
  const weekdays = [0, 1, 2, 3, 4, 5, 6];
  const [, firstName, lastName] = WEEKDAY_RANGE.exec(text) ?? [];
  if (firstName !== undefined && lastName !== undefined) {
    const getOffset = (weekday: number): number =>
      (weekday - WEEKDAY_NAMES.indexOf(firstName) + 7) % 7;
    const lastOffset = getOffset(WEEKDAY_NAMES.indexOf(lastName));
    return weekdays.filter((weekday) => getOffset(weekday) > lastOffset);
  }
  const names = WEEKDAY_LIST.exec(text)?.[1] ?? WEEKDAY_NAMES;
  return weekdays.filter((weekday) => !names.includes(WEEKDAY_NAMES.charAt(weekday)));
}

export function parseExcludedDays(text: string): DayClass[] {
  if (BARRIERS_REMAIN.test(text)) return [];
  return [
    ...EXCLUSIONS.filter(([, pattern]) => pattern.test(text)).map(([dayClass]) => dayClass),
    ...parseExcludedWeekdays(text),
  ];
}
