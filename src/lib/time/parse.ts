import { JAPAN_OFFSET_MS } from './japan';
import { parseClock } from './parse-clock';
import { DATE_ORDERS, possibleDates, type DateOrder } from './parse-date';
import { DAY_MS, SECOND_MS } from './units';

/** Longer than any date and time, so that a cell of prose is refused before a pattern sees it. */
const MAX_LENGTH = 80;

/** What the app exports, on the days that every month has: `Date.parse` is fast, but lets 30 February through. */
const SAFE_ISO =
  /^20\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d{3})?\+09:00$/;

/** A spreadsheet's own count of days, which shows when a cell loses its date format: 46298.375. */
const SERIAL_DATE = /^\d{5}[.,]\d+$/;
const SERIAL_DAY_ZERO = Date.UTC(1899, 11, 30) - JAPAN_OFFSET_MS;

const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+|\([日月火水木金土]\)|[日月火水木金土]曜日/;
/** The date is the shortest start that can be one and has something like a time of day after it. */
const DATE_THEN_CLOCK =
  /^(.{6,}?)(?:t|日 ?|,? (?:at )?)((?:午. ?)?\d\d?(?:[:時]| ?[ap]\.?m).*|\d{3,6}(?:z|[+-][\d:]+)?)$/;

/**
 * Reads a date with a time of day, as people and spreadsheets write them. With no offset it is Japan time.
 * Null if the text names no such moment, or could name two, as 03/05/2024 9:00 does.
 */
export function parseJapanTime(text: string): number | null {
  const times = possibleTimes(text, DATE_ORDERS);
  return times.length === 1 ? times[0] : null;
}

/** Each different moment that the text names when its date is read in one of these orders. */
export function possibleTimes(text: string, orders: readonly DateOrder[]): number[] {
  if (SAFE_ISO.test(text)) return [Date.parse(text)];
  if (SERIAL_DATE.test(text)) return [parseSerialDate(text)];
  if (text.length > MAX_LENGTH) return [];

  const plain = text.normalize('NFKC').toLowerCase().replace(WEEKDAY, ' ').replace(/\s+/g, ' ').trim();
  const parts = DATE_THEN_CLOCK.exec(plain);
  if (!parts) return [];
  const clock = parseClock(parts[2]);
  return clock === null ? [] : possibleDates(parts[1], orders).map((date) => date + clock);
}

/** To the second, which is as far as its decimals usually reach. */
function parseSerialDate(text: string): number {
  const days = Number(text.replace(',', '.'));
  return SERIAL_DAY_ZERO + Math.round((days * DAY_MS) / SECOND_MS) * SECOND_MS;
}
