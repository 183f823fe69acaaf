import type { Award } from '@/lib/trophies/award';

import type { Database } from './database';

export function readAwards(db: Database): Award[] {
  const sql = 'SELECT trophy_id AS trophyId, difficulty, earned_at AS earnedAt FROM awards ORDER BY earned_at, rowid';
  return db.getAllSync(sql, []);
}

/** An award that is stored already keeps the earlier of the two dates. */
export function saveAward(db: Database, { trophyId, difficulty, earnedAt }: Award): void {
  db.runSync(
    `INSERT INTO awards (trophy_id, difficulty, earned_at) VALUES (?, ?, ?)
     ON CONFLICT (trophy_id) DO UPDATE SET earned_at = MIN(earned_at, excluded.earned_at)`,
    [trophyId, difficulty, earnedAt],
  );
}
