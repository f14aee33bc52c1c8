/**
 * Days in Asia/Taipei, which is UTC+8 all year, as day numbers since 1970-01-01. Nothing here reads
 * the server's time zone.
 */
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@traffic/core/time/clock';

const UTC_OFFSET_MS = 8 * HOUR_MS;
export const MINUTES_PER_DAY = 1440;

export function getDayNumber(timeMs: number): number {
  return Math.floor((timeMs + UTC_OFFSET_MS) / DAY_MS);
}

/** `minute` may exceed one day. */
export function getTimeMs(dayNumber: number, minute = 0): number {
  return dayNumber * DAY_MS + minute * MINUTE_MS - UTC_OFFSET_MS;
}

/** `month` counts from 1, and overflows into the adjacent years. */
export function toDayNumber(year: number, month: number, day: number): number {
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

export function toCalendarDate(dayNumber: number): { year: number; month: number; day: number } {
  const date = new Date(dayNumber * DAY_MS);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

/** Sunday is 0. */
export function getWeekday(dayNumber: number): number {
  return new Date(dayNumber * DAY_MS).getUTCDay();
}
