/** Taiwan's statutory holidays (紀念日及節日實施條例), which schedules refer to as 假日. */
import { Solar } from 'lunar-typescript';
import { getWeekday, toCalendarDate } from './calendar.ts';

const SOLAR_HOLIDAYS = ['1/1', '2/28', '4/4', '5/1', '9/28', '10/10', '10/25', '12/25'];
const LUNAR_HOLIDAYS = ['1/1', '1/2', '1/3', '5/5', '8/15'];

/** A leap month is negative. The Chinese calendar of `Intl` is one day off in 2027 and 2030. */
function getLunarDate(dayNumber: number): string {
  const { year, month, day } = toCalendarDate(dayNumber);
  const lunarDate = Solar.fromYmd(year, month, day).getLunar();
  return `${lunarDate.getMonth()}/${lunarDate.getDay()}`;
}

function isStatutoryHoliday(dayNumber: number): boolean {
  const { year, month, day } = toCalendarDate(dayNumber);
  // 清明 is 4 April in a leap year and the year after, which moves Children's Day to the 3rd.
  const aprilHoliday = year % 4 < 2 ? '4/3' : '4/5';
  if ([...SOLAR_HOLIDAYS, aprilHoliday].includes(`${month}/${day}`)) return true;
  if (LUNAR_HOLIDAYS.includes(getLunarDate(dayNumber))) return true;
  // The last two days of the lunar year.
  return month <= 2 && ['1/1', '1/2'].includes(getLunarDate(dayNumber + 2));
}

/** Includes the Friday or Monday that replaces a holiday on a weekend. */
export function isPublicHoliday(dayNumber: number): boolean {
  const weekday = getWeekday(dayNumber);
  return (
    isStatutoryHoliday(dayNumber) ||
    (weekday === 5 && isStatutoryHoliday(dayNumber + 1)) ||
    (weekday === 1 && isStatutoryHoliday(dayNumber - 1))
  );
}

export function isDayOff(dayNumber: number): boolean {
  return getWeekday(dayNumber) % 6 === 0 || isPublicHoliday(dayNumber);
}

/** 連續假期: three or more consecutive days off. */
export function isLongHoliday(dayNumber: number): boolean {
  return (
    isDayOff(dayNumber) &&
    [-2, -1, 0].some((start) => [0, 1, 2].every((offset) => isDayOff(dayNumber + start + offset)))
  );
}
