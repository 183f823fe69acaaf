import { parseClock } from './parse-clock';
import { DATE_ORDERS, parseDate, type DateOrder } from './parse-date';

/** Longer than any date and time, so that a cell of prose is refused before a pattern sees it. */
const MAX_LENGTH = 80;

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+|\([日月火水木金土]\)|[日月火水木金土]曜日/;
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
  if (text.length > MAX_LENGTH) return [];

  const plain = text.normalize('NFKC').toLowerCase().trim().replace(WEEKDAY, ' ').replace(/\s+/g, ' ').trim();
  const parts = DATE_THEN_CLOCK.exec(plain);
  if (!parts) return [];
  const clock = parseClock(parts[2]);
  if (clock === null) return [];

  const times: number[] = [];
  for (const order of orders) {
    const date = parseDate(parts[1], order);
    if (date !== null && !times.includes(date + clock)) times.push(date + clock);
  }
  return times;
}
