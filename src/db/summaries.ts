import type { AreaSummary } from '@/lib/tiers/summary';

import type { Database, SqlValue } from './database';
import { insertRows } from './insert-rows';

const COLUMN_OF: Record<keyof AreaSummary, string> = {
  areaCode: 'area_code',
  totalMs: 'total_ms',
  longestMs: 'longest_ms',
  visitCount: 'visit_count',
  firstVisit: 'first_visit',
  lastArrival: 'last_arrival',
  lastVisit: 'last_visit',
  nights: 'nights',
  days: 'days',
  years: 'years',
  seasonBits: 'season_bits',
};
const FIELDS = Object.keys(COLUMN_OF) as (keyof AreaSummary)[];
const COLUMNS = Object.values(COLUMN_OF).join();
const COLUMNS_AS_FIELDS = FIELDS.map((field) => `${COLUMN_OF[field]} AS ${field}`).join();

function valuesOf(summary: AreaSummary): SqlValue[] {
  return FIELDS.map((field) => summary[field]);
}

export function readSummaries(db: Database): AreaSummary[] {
  return db.getAllSync(`SELECT ${COLUMNS_AS_FIELDS} FROM summaries`, []);
}

/** Null removes it: the area has no counted session left. */
export function replaceSummary(db: Database, areaCode: string, summary: AreaSummary | null): void {
  if (summary) insertRows(db, `INSERT OR REPLACE INTO summaries (${COLUMNS})`, [valuesOf(summary)]);
  else db.runSync('DELETE FROM summaries WHERE area_code = ?', [areaCode]);
}

/** One summary for each month in which the user arrived in the area, oldest first. */
export function readMonthSummaries(db: Database, areaCode: string): AreaSummary[] {
  const sql = `SELECT ${COLUMNS_AS_FIELDS} FROM month_summaries WHERE area_code = ? ORDER BY first_visit`;
  return db.getAllSync(sql, [areaCode]);
}

/** Replaces the area's months from `from` to `to` inclusive. */
export function replaceMonthSummaries(
  db: Database,
  areaCode: string,
  from: number,
  to: number,
  months: AreaSummary[],
): void {
  db.runSync('DELETE FROM month_summaries WHERE area_code = ? AND first_visit BETWEEN ? AND ?', [areaCode, from, to]);
  insertRows(db, `INSERT INTO month_summaries (${COLUMNS})`, months.map(valuesOf));
}
