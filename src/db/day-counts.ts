import { startOfJapanDay } from '@/lib/time/japan';
import { DAY_MS } from '@/lib/time/units';

import type { Database } from './database';

/** Counts again how many different towns were arrived in on each of these days. */
export function recountDays(db: Database, firstDay: number, lastDay: number): void {
  const from = startOfJapanDay(firstDay);
  db.runSync('DELETE FROM day_counts WHERE day BETWEEN ? AND ?', [firstDay, lastDay]);
  db.runSync(
    `INSERT INTO day_counts (day, towns)
     SELECT ? + CAST((start_at - ?) / ${DAY_MS} AS INTEGER) AS day, COUNT(DISTINCT area_code) FROM sessions
     WHERE start_at >= ? AND start_at < ? AND NOT transit AND end_at IS NOT NULL GROUP BY day`,
    [firstDay, from, from, startOfJapanDay(lastDay + 1)],
  );
}

export function mostTownsInAClosedDay(db: Database): number {
  return db.getAllSync<{ towns: number | null }>('SELECT MAX(towns) AS towns FROM day_counts', [])[0].towns ?? 0;
}

/** Unlike the cached counts, this includes the open session. */
export function townsSoFarOn(db: Database, day: number): number {
  const sql = `SELECT COUNT(DISTINCT area_code) AS towns FROM sessions
    WHERE start_at >= ? AND start_at < ? AND NOT transit`;
  return db.getAllSync<{ towns: number }>(sql, [startOfJapanDay(day), startOfJapanDay(day + 1)])[0].towns;
}
