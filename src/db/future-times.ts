import type { FutureRun, PullBack } from '@/lib/recording/wrong-clock';

import type { Database } from './database';

/** The dates of manual visits are the user's word, not the clock's, and are left out here and below. */
export function readFutureRun(db: Database, now: number): FutureRun | null {
  const sql = `SELECT MIN(time) AS first, MAX(time) AS last FROM (
      SELECT time FROM fixes WHERE time > ?1
      UNION ALL SELECT end_at FROM sessions WHERE end_at > ?1 AND source = 'auto'
      UNION ALL SELECT start_at FROM transit_windows WHERE start_at > ?1
      UNION ALL SELECT stopped_at FROM transit_windows WHERE stopped_at > ?1
      UNION ALL SELECT earned_at FROM awards WHERE earned_at > ?1
    ) HAVING COUNT(*) > 0`;
  return db.getAllSync<FutureRun>(sql, [now])[0] ?? null;
}

export function pullBackFutureTimes(db: Database, now: number, { byMs, earliest, latest }: PullBack): void {
  const params = [now, byMs, earliest, latest];
  const pulled = (column: string): string =>
    `${column} = IIF(${column} > ?1, MIN(MAX(${column} - ?2, ?3), ?4), ${column})`;

  db.runSync(`UPDATE fixes SET ${pulled('time')} WHERE time > ?1`, params);
  db.runSync(`UPDATE awards SET ${pulled('earned_at')} WHERE earned_at > ?1`, params);
  db.runSync(
    `UPDATE sessions SET ${pulled('start_at')}, end_at = MAX(MIN(end_at - ?2, ?4), IIF(start_at > ?1, ?3, MAX(start_at, ?3)))
     WHERE end_at > ?1 AND source = 'auto'`,
    params,
  );
  db.runSync(
    `UPDATE OR REPLACE transit_windows SET ${pulled('start_at')}, ${pulled('stopped_at')},
       end_at = IIF(start_at > ?1, end_at - ?2, end_at)
     WHERE start_at > ?1 OR stopped_at > ?1`,
    params,
  );
}
