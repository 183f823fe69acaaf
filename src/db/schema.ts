import type { Database } from './database';

/** Entry N takes a database from version N to N + 1. A released entry is never edited: add another. */
const MIGRATIONS = [
  `
  CREATE TABLE fixes (
    id INTEGER PRIMARY KEY,
    time INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracy_metres REAL NOT NULL,
    area_code TEXT
  );
  CREATE INDEX fixes_by_time ON fixes (time);

  CREATE TABLE sessions (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    area_code TEXT NOT NULL,
    start_at INTEGER NOT NULL,
    end_at INTEGER CHECK (end_at >= start_at),
    source TEXT NOT NULL CHECK (source IN ('auto', 'manual')),
    transit INTEGER NOT NULL,
    is_boundary_end INTEGER NOT NULL
  );
  CREATE INDEX sessions_by_area ON sessions (area_code, start_at);
  CREATE INDEX sessions_by_start ON sessions (start_at);
  CREATE INDEX sessions_by_end ON sessions (end_at);

  CREATE TABLE transit_windows (start_at INTEGER PRIMARY KEY, end_at INTEGER, stopped_at INTEGER);
  CREATE INDEX transit_windows_by_end ON transit_windows (stopped_at, end_at);

  CREATE TABLE awards (trophy_id TEXT PRIMARY KEY, difficulty TEXT NOT NULL, earned_at INTEGER NOT NULL);
  CREATE TABLE documents (name TEXT PRIMARY KEY, json TEXT NOT NULL);

  -- The rest are caches of the closed sessions that are not transit.
  CREATE TABLE month_summaries (
    area_code TEXT NOT NULL,
    total_ms INTEGER NOT NULL,
    longest_ms INTEGER NOT NULL,
    visit_count INTEGER NOT NULL,
    first_visit INTEGER NOT NULL,
    last_arrival INTEGER NOT NULL,
    last_visit INTEGER NOT NULL,
    nights INTEGER NOT NULL,
    days INTEGER NOT NULL,
    years INTEGER NOT NULL,
    season_bits INTEGER NOT NULL,
    PRIMARY KEY (area_code, first_visit)
  ) WITHOUT ROWID;

  CREATE TABLE summaries (
    area_code TEXT PRIMARY KEY,
    total_ms INTEGER NOT NULL,
    longest_ms INTEGER NOT NULL,
    visit_count INTEGER NOT NULL,
    first_visit INTEGER NOT NULL,
    last_arrival INTEGER NOT NULL,
    last_visit INTEGER NOT NULL,
    nights INTEGER NOT NULL,
    days INTEGER NOT NULL,
    years INTEGER NOT NULL,
    season_bits INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE day_counts (day INTEGER PRIMARY KEY, towns INTEGER NOT NULL);
  CREATE INDEX day_counts_by_towns ON day_counts (towns);
  `,
];

export class NewerDatabaseError extends Error {}

export function migrate(db: Database): void {
  const [{ user_version: version }] = db.getAllSync<{ user_version: number }>('PRAGMA user_version', []);
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`The database is version ${version}; this app reads up to ${MIGRATIONS.length}.`);
  }
  db.withTransactionSync(() => {
    for (const migration of MIGRATIONS.slice(version)) db.execSync(migration);
    db.execSync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
