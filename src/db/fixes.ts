import type { PlacedFix } from '@/lib/recording/fix';

import type { Database } from './database';

const PAGE_SIZE = 32;

export function insertFix(db: Database, { time, lat, lon, accuracyMetres, areaCode }: PlacedFix): void {
  const sql = 'INSERT INTO fixes (time, lat, lon, accuracy_metres, area_code) VALUES (?, ?, ?, ?, ?)';
  db.runSync(sql, [time, lat, lon, accuracyMetres, areaCode]);
}

export function deleteFixAt(db: Database, time: number): void {
  db.runSync('DELETE FROM fixes WHERE time = ?', [time]);
}

export function latestFixTime(db: Database, notAfter = Number.MAX_SAFE_INTEGER): number | null {
  const sql = 'SELECT MAX(time) AS time FROM fixes WHERE time <= ?';
  return db.getAllSync<{ time: number | null }>(sql, [notAfter])[0].time;
}

/** From the newest back, a page at a time. */
export function* fixesBefore(db: Database, time: number): Iterable<PlacedFix> {
  const sql = `SELECT time, lat, lon, accuracy_metres AS accuracyMetres, area_code AS areaCode
    FROM fixes WHERE time < ? ORDER BY time DESC LIMIT ${PAGE_SIZE}`;
  let page = db.getAllSync<PlacedFix>(sql, [time]);
  while (page.length > 0) {
    yield* page;
    page = db.getAllSync<PlacedFix>(sql, [page[page.length - 1].time]);
  }
}
