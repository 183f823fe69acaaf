import { municipalitiesOf } from '@/lib/areas/catalogue';
import { startOfJapanDay } from '@/lib/time/japan';
import { parseJapanTime } from '@/lib/time/parse';
import { HOUR_MS } from '@/lib/time/units';

import type { ClosedSession } from './session';

const SHORTEST_HOURS = 0.25;
const LONGEST_HOURS = 72;

/** The form's fields, as typed. */
export type ManualEntry = { prefCode: string; areaCode: string; date: string; time: string; hours: string };

type EntryProblem =
  | 'no-prefecture'
  | 'no-municipality'
  | 'bad-date'
  | 'future-date'
  | 'bad-time'
  | 'future-time'
  | 'bad-hours'
  | 'future-end';

type EntryProblems = Partial<Record<keyof ManualEntry, EntryProblem>>;

/** The visit is null when there is any problem. */
export function readManualEntry(
  entry: ManualEntry,
  now: number,
): { visit: ClosedSession | null; problems: EntryProblems } {
  const midnight = parseJapanTime(`${entry.date} 0:00`);
  const sinceMidnightMs = parseTimeOfDay(entry.time);
  const lengthMs = parseHours(entry.hours);

  const problems: EntryProblems = {};
  const towns = municipalitiesOf(entry.prefCode);
  if (towns.length === 0) problems.prefCode = 'no-prefecture';
  else if (!towns.some((town) => town.code === entry.areaCode)) problems.areaCode = 'no-municipality';
  if (midnight === null) problems.date = 'bad-date';
  else if (midnight > now) problems.date = 'future-date';
  if (sinceMidnightMs === null) problems.time = 'bad-time';
  if (lengthMs === null) problems.hours = 'bad-hours';
  if (midnight === null || midnight > now || sinceMidnightMs === null || lengthMs === null) {
    return { visit: null, problems };
  }

  const start = midnight + sinceMidnightMs;
  const end = start + lengthMs;
  if (start > now) problems.time = 'future-time';
  else if (end > now) problems.hours = 'future-end';
  if (Object.keys(problems).length > 0) return { visit: null, problems };

  const { areaCode } = entry;
  return { visit: { areaCode, start, end, source: 'manual', transit: false, isBoundaryEnd: false }, problems };
}

function parseTimeOfDay(text: string): number | null {
  const onFirstDay = parseJapanTime(`1970-01-01 ${text}`);
  return onFirstDay === null ? null : onFirstDay - startOfJapanDay(0);
}

function parseHours(text: string): number | null {
  const digits = text.normalize('NFKC').trim().replace(/[,。]/, '.');
  const hours = /^\d*\.?\d*$/.test(digits) ? Number(digits) : NaN;
  return hours >= SHORTEST_HOURS && hours <= LONGEST_HOURS ? Math.round(hours * HOUR_MS) : null;
}
