import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { DAY_MS, HOUR_MS } from './units';

dayjs.extend(utc);

/** Japan has no daylight saving, so its calendar is UTC's, moved by a constant. */
export const JAPAN_OFFSET_MS = 9 * HOUR_MS;

/** What a wall clock in Japan shows at this time, for formatting. The phone's time zone plays no part. */
export function japanClock(time: number): Dayjs {
  return dayjs.utc(time + JAPAN_OFFSET_MS);
}

/** Days since 1 January 1970 in Japan. */
export function japanDay(time: number): number {
  return Math.floor((time + JAPAN_OFFSET_MS) / DAY_MS);
}

export function startOfJapanDay(day: number): number {
  return day * DAY_MS - JAPAN_OFFSET_MS;
}

/** The year times twelve, plus the month from 0. */
export function japanMonth(time: number): number {
  const date = new Date(time + JAPAN_OFFSET_MS);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

export function startOfJapanMonth(month: number): number {
  return Date.UTC(Math.floor(month / 12), month % 12) - JAPAN_OFFSET_MS;
}

export function japanYear(time: number): number {
  return Math.floor(japanMonth(time) / 12);
}
