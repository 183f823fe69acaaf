import type { Database } from '@/db/database';
import { readRecorderState, updateRecorderState } from '@/db/documents';
import { deleteFixAt, fixesBefore, insertFix } from '@/db/fixes';
import { deleteSession, insertSessions, readOpenSession, updateSession } from '@/db/sessions';
import { windowsSince } from '@/db/transit-windows';
import type { AreaLookup } from '@/lib/areas/area';
import { closeOnDeparture } from '@/lib/recording/departure';
import { isNews, placeFix } from '@/lib/recording/filters';
import type { Fix, PlacedFix } from '@/lib/recording/fix';
import type { Interruption, RecorderState } from '@/lib/recording/recorder-state';
import { closedAt, type Session } from '@/lib/recording/session';
import { isFasterThanGround } from '@/lib/recording/speed';
import { isFirstInWindow } from '@/lib/recording/transit-window';

import { noteWindowEdges } from './window-edges';

/** Takes one plausible fix through the rules. Returns the sessions that it touched. */
export function storeFix(db: Database, reported: Fix, areas: AreaLookup): Session[] {
  const state = readRecorderState(db);
  if (!isNews(reported, state)) return [];

  // The first fix after a stop can be a cached one, from a time that has to count for nothing.
  const time = Math.max(reported.time, state.stoppedAt ?? 0);
  const currentArea = readOpenSession(db)?.areaCode ?? null;
  const fix = placeFix({ ...reported, time }, currentArea, areas);
  if (!fix) return [];

  const hasLeft = fix.areaCode !== currentArea;
  const isFast = hasLeft && isFasterThanGround(fix, fixesBefore(db, fix.time));
  if (isFast && state.interrupted?.session.areaCode === fix.areaCode) {
    return [undoStray(db, state.interrupted), ...storeFix(db, reported, areas)];
  }

  insertFix(db, fix);
  updateRecorderState(db, { lastFix: fix, stoppedAt: null, interrupted: null });
  noteWindowEdges(db, fix.time);
  return hasLeft ? [...leave(db, state, fix, isFast), ...enter(db, fix, isFast)] : [];
}

function leave(db: Database, { lastFix, enteredFast }: RecorderState, fix: PlacedFix, leftFast: boolean): Session[] {
  const session = readOpenSession(db);
  if (!session || !lastFix) return [];
  const windows = windowsSince(db, fix.time);
  const closed = closeOnDeparture(session, { lastFix, fix, enteredFast, leftFast, windows });
  updateSession(db, closed);
  updateRecorderState(db, { lastClosedAt: fix.time, interrupted: { at: fix.time, session, lastFix, enteredFast } });
  return [closed];
}

function enter(db: Database, { areaCode, time }: PlacedFix, enteredFast: boolean): Session[] {
  if (areaCode === null) return [];
  const isBoundaryEnd = isFirstInWindow(time, readRecorderState(db).lastClosedAt, windowsSince(db, time));
  const session: Session = { areaCode, start: time, end: null, source: 'auto', transit: false, isBoundaryEnd };
  insertSessions(db, [session]);
  updateRecorderState(db, { enteredFast });
  return [session];
}

/** Puts everything back as it was before the stray fix. Returns the session that the summaries must let go of. */
function undoStray(db: Database, { at, session, lastFix, enteredFast }: Interruption): Session {
  const straySession = readOpenSession(db);
  if (straySession) deleteSession(db, straySession.id);
  deleteFixAt(db, at);
  updateSession(db, session);
  updateRecorderState(db, { lastFix, enteredFast, interrupted: null, ignoreUntil: at });
  return closedAt(session, at);
}
