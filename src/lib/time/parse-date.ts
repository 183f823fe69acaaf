/** The ways to read a date such as 03/05/24. */
export const DATE_ORDERS = ['year-first', 'day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const EARLIEST_YEAR = 1900;
const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const YEAR_BEFORE_ERA: Record<string, number> = { 令和: 2018, r: 2018, 平成: 1988, h: 1988, 昭和: 1925, s: 1925 };

const YEAR_FIRST = /^(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?) ?[.日]?$/;
const DIGITS_ONLY = /^(\d{4})(\d\d)(\d\d)$/;
const ERA_FIRST = /^(令和|平成|昭和|[rhs]) ?(\d\d?|元)[-/.年](\d\d?)[-/.月](\d\d?)日?$/;
const DAY_THEN_MONTH_NAME = /^(\d\d?)(?:st|nd|rd|th)?[-/ ]?([a-z]{3,})[-/., ]*(\d{4}|\d\d)$/;
const MONTH_NAME_THEN_DAY = /^([a-z]{3,})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d\d)$/;
const ANY_ORDER = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d?)$/;

/**
 * Midnight in UTC on each different date that lower-case `text` can name.
 * `orders` apply only where the spelling leaves the order open.
 */
export function possibleDates(text: string, orders: readonly DateOrder[]): number[] {
  const open = ANY_ORDER.exec(text);
  if (open) return [...new Set(orders.map((order) => dateInOrder(open, order)))].filter((date) => date !== null);

  const date = parseYearFirst(text) ?? parseWithMonthName(text) ?? parseWithEra(text);
  return date === null ? [] : [date];
}

function dateInOrder([, first, separator, second, third]: string[], order: DateOrder): number | null {
  if (order === 'year-first') return midnight(fullYear(first), Number(second), Number(third));
  if (order === 'day-first') return midnight(fullYear(third), Number(second), Number(first));
  // Where dates are written with dots, the month never comes first.
  return separator === '.' ? null : midnight(fullYear(third), Number(first), Number(second));
}

function parseYearFirst(text: string): number | null {
  const match = YEAR_FIRST.exec(text) ?? DIGITS_ONLY.exec(text);
  return match && midnight(Number(match[1]), Number(match[2]), Number(match[3]));
}

function parseWithMonthName(text: string): number | null {
  const dayFirst = DAY_THEN_MONTH_NAME.exec(text);
  if (dayFirst) return midnight(fullYear(dayFirst[3]), monthNumber(dayFirst[2]), Number(dayFirst[1]));

  const monthFirst = MONTH_NAME_THEN_DAY.exec(text);
  return monthFirst && midnight(fullYear(monthFirst[3]), monthNumber(monthFirst[1]), Number(monthFirst[2]));
}

function parseWithEra(text: string): number | null {
  const match = ERA_FIRST.exec(text);
  if (!match) return null;
  const [, era, year, month, day] = match;
  return midnight(YEAR_BEFORE_ERA[era] + (year === '元' ? 1 : Number(year)), Number(month), Number(day));
}

function fullYear(digits: string): number {
  return digits.length === 2 ? 2000 + Number(digits) : Number(digits);
}

/** From 1, or 0 for a word that is no month. */
function monthNumber(word: string): number {
  return MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1;
}

function midnight(year: number, month: number, day: number): number | null {
  if (year < EARLIEST_YEAR || month < 1 || month > 12 || day < 1) return null;
  const time = Date.UTC(year, month - 1, day);
  const nextMonth = Date.UTC(year, month, 1);
  return time < nextMonth ? time : null;
}
