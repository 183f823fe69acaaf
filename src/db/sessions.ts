import type { Session, StoredSession } from '@/lib/recording/session';

import type { Database, SqlValue } from './database';
import { insertRows } from './insert-rows';

const COLUMNS = 'area_code, start_at, end_at, source, transit, is_boundary_end';
export const SESSIONS_PER_PAGE = 1000;

type Row = Omit<StoredSession, 'transit' | 'isBoundaryEnd'> & { transit: number; isBoundaryEnd: number };

function valuesOf({ areaCode, start, end, source, transit, isBoundaryEnd }: Session): SqlValue[] {
  return [areaCode, start, end, source, Number(transit), Number(isBoundaryEnd)];
}

function select(db: Database, clauses: string, params: SqlValue[]): StoredSession[] {
  const sql = `SELECT id, area_code AS areaCode, start_at AS start, end_at AS "end", source, transit,
    is_boundary_end AS isBoundaryEnd FROM sessions ${clauses}`;
  return db.getAllSync<Row>(sql, params).map(({ id, areaCode, start, end, source, transit, isBoundaryEnd }) => ({
    id,
    areaCode,
    start,
    end,
    source,
    transit: transit === 1,
    isBoundaryEnd: isBoundaryEnd === 1,
  }));
}

export function insertSessions(db: Database, sessions: Session[]): void {
  insertRows(db, `INSERT INTO sessions (${COLUMNS})`, sessions.map(valuesOf));
}

export function updateSession(db: Database, session: StoredSession): void {
  db.runSync(`UPDATE sessions SET (${COLUMNS}) = (?, ?, ?, ?, ?, ?) WHERE id = ?`, [...valuesOf(session), session.id]);
}

export function deleteSession(db: Database, id: number): void {
  db.runSync('DELETE FROM sessions WHERE id = ?', [id]);
}

export function countSessions(db: Database): number {
  return db.getAllSync<{ count: number }>('SELECT COUNT(*) AS count FROM sessions', [])[0].count;
}

export function readOpenSession(db: Database): StoredSession | null {
  return select(db, 'WHERE end_at IS NULL', [])[0] ?? null;
}

export function sessionsById(db: Database, ids: number[]): StoredSession[] {
  return select(db, 'WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
}

/** One area's sessions that begin from `from` to `to` inclusive, oldest first. */
export function sessionsBeginning(db: Database, areaCode: string, from: number, to: number): StoredSession[] {
  return select(db, 'WHERE area_code = ? AND start_at BETWEEN ? AND ? ORDER BY start_at', [areaCode, from, to]);
}

/** All that could overlap the span. An area's sessions never overlap each other, so one earlier session is enough. */
export function sessionsAround(db: Database, areaCode: string, from: number, to: number): StoredSession[] {
  const sql = 'SELECT MAX(start_at) AS start FROM sessions WHERE area_code = ? AND start_at < ?';
  const [earlier] = db.getAllSync<{ start: number | null }>(sql, [areaCode, from]);
  return sessionsBeginning(db, areaCode, earlier.start ?? from, to);
}

export function latestSessionsOf(db: Database, areaCode: string, limit: number): StoredSession[] {
  return select(db, 'WHERE area_code = ? ORDER BY start_at DESC LIMIT ?', [areaCode, limit]);
}

/** The sessions that were still going at `time` or began after it, oldest first. */
export function sessionsSince(db: Database, time: number): StoredSession[] {
  // The plus keeps SQLite from walking all of history in the order of the start index.
  return select(db, 'WHERE end_at >= ? OR end_at IS NULL ORDER BY +start_at, id', [time]);
}

/** Every session, oldest first, so that an export never holds all of history at once. */
export function* sessionPages(db: Database): Iterable<StoredSession[]> {
  const order = `ORDER BY start_at, id LIMIT ${SESSIONS_PER_PAGE}`;
  let page = select(db, order, []);
  while (page.length > 0) {
    yield page;
    const last = page[page.length - 1];
    page = select(db, `WHERE (start_at, id) > (?, ?) ${order}`, [last.start, last.id]);
  }
}

/** All sessions of each area in which two may overlap. SQLite does the search, so a sound history loads no rows. */
export function sessionsOfOverlappingAreas(db: Database): StoredSession[] {
  const areas = `SELECT area_code FROM (
      SELECT area_code, start_at, end_at, LEAD(start_at) OVER (PARTITION BY area_code ORDER BY start_at) AS next_start
      FROM sessions
    ) WHERE next_start = start_at OR next_start < end_at OR (end_at IS NULL AND next_start IS NOT NULL)`;
  return select(db, `WHERE area_code IN (${areas})`, []);
}
