import type { Database } from '@/db/database';
import { readRecorderState, updateRecorderState } from '@/db/documents';
import { readOpenSession, updateSession } from '@/db/sessions';
import { closedAt, type Session } from '@/lib/recording/session';

/** Ends the open session where the app last knew that recording worked, so that the gap counts for nothing. */
export function noteRecordingStopped(db: Database, stoppedAt: number): Session[] {
  const { lastFix, workingAt } = readRecorderState(db);
  updateRecorderState(db, { stoppedAt, interrupted: null });

  const open = readOpenSession(db);
  if (!open) return [];
  const closed = closedAt(open, Math.max(lastFix?.time ?? 0, workingAt));
  updateSession(db, closed);
  updateRecorderState(db, { lastClosedAt: closed.end });
  return [closed];
}
