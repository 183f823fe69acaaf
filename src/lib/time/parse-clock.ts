import { JAPAN_OFFSET_MS } from './japan';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './units';

const MAX_OFFSET_HOURS = 14;

// Each captures hours, minutes, seconds and what follows them.
const WITH_COLONS = /^(\d\d?):(\d\d)(?::(\d\d(?:[.,]\d+)?))? ?(.*)$/;
const WITH_KANJI = /^(\d\d?)時(?:(\d\d?)分)?(?:(\d\d?)秒)? ?(.*)$/;
const DIGITS_ONLY = /^(\d\d?)(\d\d)(\d\d)? ?(.*)$/;

const HALF_OF_DAY = /([ap])\.?m\.?|午(前|後)/;
const OFFSET = /^(?:utc|gmt)?([+-])(\d\d?)(?::?([0-5]\d))?$/;

/**
 * How long after midnight in UTC the time of day in lower-case `text` falls, or null if there is no such time.
 * It is negative for a morning in Japan before 09:00.
 */
export function parseClock(text: string): number | null {
  const half = HALF_OF_DAY.exec(text);
  // "9 am" is "9:00 am".
  const digits = half
    ? text
        .replace(half[0], '')
        .trim()
        .replace(/^\d\d?$/, '$&:00')
    : text;
  const match = WITH_COLONS.exec(digits) ?? WITH_KANJI.exec(digits) ?? DIGITS_ONLY.exec(digits);
  if (!match) return null;

  const hours = half ? hoursOfDay(Number(match[1]), half[1] === 'p' || half[2] === '後') : Number(match[1]);
  const minutes = Number(match[2] ?? 0);
  const seconds = Number(match[3]?.replace(',', '.') ?? 0);
  const offset = parseOffset(match[4].trim());
  if (hours === null || hours > 23 || minutes > 59 || seconds >= 60 || offset === null) return null;

  return hours * HOUR_MS + minutes * MINUTE_MS + Math.round(seconds * SECOND_MS) - offset;
}

/** Noon is 12 pm in English and 午後0時 in Japanese. */
function hoursOfDay(hours: number, afternoon: boolean): number | null {
  if (hours > 12) return null;
  return (hours % 12) + (afternoon ? 12 : 0);
}

function parseOffset(text: string): number | null {
  if (text === '' || text === 'jst') return JAPAN_OFFSET_MS;
  if (text === 'z' || text === 'utc' || text === 'gmt') return 0;

  const match = OFFSET.exec(text);
  if (!match || Number(match[2]) > MAX_OFFSET_HOURS) return null;
  const size = Number(match[2]) * HOUR_MS + Number(match[3] ?? 0) * MINUTE_MS;
  return match[1] === '-' ? -size : size;
}
