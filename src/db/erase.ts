import type { Database } from './database';

export function deleteRecords(db: Database): void {
  db.execSync(`
    DELETE FROM fixes;
    DELETE FROM sessions;
    DELETE FROM sqlite_sequence;
    DELETE FROM transit_windows;
    DELETE FROM awards;
    DELETE FROM month_summaries;
    DELETE FROM summaries;
    DELETE FROM day_counts;
  `);
}

/** Deleted rows stay readable in the write-ahead log until it is truncated. Cannot run in a transaction. */
export function scrubFiles(db: Database): void {
  db.execSync('VACUUM');
  const [{ busy }] = db.getAllSync<{ busy: number }>('PRAGMA wal_checkpoint(TRUNCATE)', []);
  if (busy) throw new Error('The database is locked, so its log could not be emptied.');
}
