import type { Database } from '@/db/database';
import { readOpenSession, sessionsSince } from '@/db/sessions';
import { readSummaries } from '@/db/summaries';
import type { Session, StoredSession } from '@/lib/recording/session';
import type { Difficulty } from '@/lib/settings/settings';
import { withOpenSession } from '@/lib/tiers/open-session';
import type { AreaSummary } from '@/lib/tiers/summary';
import { visitsOf, type Visits } from '@/lib/tiers/visits';
import { startOfJapanDay } from '@/lib/time/japan';

/** All that a screen needs to show any moment until the next write: at most one row a town, however long the history. */
export type Totals = { summaries: AreaSummary[]; open: Session | null };

export function readTotals(db: Database): Totals {
  return { summaries: readSummaries(db), open: readOpenSession(db) };
}

export function visitsAt({ summaries, open }: Totals, difficulty: Difficulty, now: number): Visits {
  return visitsOf(withOpenSession(summaries, open, now), difficulty);
}

/** The sessions of today and the seven days before it, so that the oldest day is whole. */
export function readLastWeek(db: Database, today: number): StoredSession[] {
  return sessionsSince(db, startOfJapanDay(today - 7));
}
