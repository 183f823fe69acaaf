import { isInsideWindow, type TransitWindow } from '@/lib/recording/transit-window';

import type { Database } from './database';
import { insertRows } from './insert-rows';

const SELECT = 'SELECT start_at AS start, end_at AS "end", stopped_at AS stoppedAt FROM transit_windows';

export function readWindows(db: Database): TransitWindow[] {
  return db.getAllSync(`${SELECT} ORDER BY start_at`, []);
}

/** The windows that had not ended before `time`. */
export function windowsSince(db: Database, time: number): TransitWindow[] {
  // Three searches of the index, so that years of commuting are never read.
  const sql = `${SELECT} WHERE stopped_at >= ?
    UNION ALL ${SELECT} WHERE stopped_at IS NULL AND end_at >= ?
    UNION ALL ${SELECT} WHERE stopped_at IS NULL AND end_at IS NULL`;
  return db.getAllSync(sql, [time, time]);
}

export function activeWindow(db: Database, now: number): TransitWindow | null {
  return windowsSince(db, now).find((window) => isInsideWindow(window, now)) ?? null;
}

/** A window is known by its start. `onConflict` says whether a new one replaces a stored one. */
export function saveWindows(db: Database, windows: TransitWindow[], onConflict: 'REPLACE' | 'IGNORE'): void {
  const rows = windows.map(({ start, end, stoppedAt }) => [start, end, stoppedAt]);
  insertRows(db, `INSERT OR ${onConflict} INTO transit_windows (start_at, end_at, stopped_at)`, rows);
}
