import type { Database } from '@/db/database';
import { readRecorderState, updateRecorderState } from '@/db/documents';
import { readOpenSession, updateSession } from '@/db/sessions';
import { closedAt, type Session } from '@/lib/recording/session';

/** Ends the open session where the app last knew that recording worked, so that the gap counts for nothing. */
export function noteRecordingStopped(db: Database, now: number): Session[] {
  updateRecorderState(db, { stoppedAt: now });
  return endOpenSession(db, readRecorderState(db).workingAt);
}

/** Ends the open session for good: at its last fix, or at `notBefore` if that is later. */
export function endOpenSession(db: Database, notBefore = 0): Session[] {
  updateRecorderState(db, { interrupted: null });
  const open = readOpenSession(db);
  if (!open) return [];

  const closed = closedAt(open, Math.max(readRecorderState(db).lastFix?.time ?? 0, notBefore));
  updateSession(db, closed);
  updateRecorderState(db, { lastClosedAt: closed.end });
  return [closed];
}
