import type { Database } from '@/db/database';
import { readRecorderState, updateRecorderState } from '@/db/documents';
import { fixesBefore, insertFix } from '@/db/fixes';
import { insertSessions, readOpenSession, updateSession } from '@/db/sessions';
import { windowsSince } from '@/db/transit-windows';
import type { AreaLookup } from '@/lib/areas/area';
import { closeOnDeparture } from '@/lib/recording/departure';
import { countedFrom, isNews, placeFix } from '@/lib/recording/filters';
import type { Fix, PlacedFix } from '@/lib/recording/fix';
import type { RecorderState } from '@/lib/recording/recorder-state';
import type { Session } from '@/lib/recording/session';
import { isFasterThanGround } from '@/lib/recording/speed';
import { isFirstInWindow } from '@/lib/recording/transit-window';

import { isBack, undoStray } from './stray';
import { noteWindowEdges } from './window-edges';

/** Takes one plausible fix through the rules. Returns the sessions that it touched. */
export function storeFix(db: Database, reported: Fix, areas: AreaLookup): Session[] {
  const state = readRecorderState(db);
  if (!isNews(reported, state)) return [];

  const { lastFix, interrupted } = state;
  const fix = placeFix({ ...reported, time: countedFrom(reported, state) }, lastFix?.areaCode ?? null, areas);
  if (!fix) return [];

  const hasLeft = fix.areaCode !== (readOpenSession(db)?.areaCode ?? null);
  // A change of the clock clears `lastFix`, and no speed can be measured across one.
  const isFast = hasLeft && lastFix !== null && isFasterThanGround(fix, fixesBefore(db, fix.time));
  if (isFast && interrupted && isBack(interrupted.before.lastFix, lastFix, fix)) {
    return [...undoStray(db, interrupted, fix.time), ...storeFix(db, reported, areas)];
  }

  insertFix(db, fix);
  updateRecorderState(db, { lastFix: fix, stoppedAt: null, interrupted: null });
  if (hasLeft) return [...leave(db, state, fix, isFast), ...enter(db, fix, isFast)];
  noteWindowEdges(db, fix.time);
  return [];
}

/** Closes the open session, if there is one, and remembers how to take that back. */
function leave(db: Database, state: RecorderState, fix: PlacedFix, leftFast: boolean): Session[] {
  const { lastFix, stoppedAt, lastClosedAt, entry } = state;
  if (!lastFix) return [];
  const before = { lastFix, stoppedAt, lastClosedAt, entry };

  const open = readOpenSession(db);
  if (!open) {
    updateRecorderState(db, { interrupted: { at: fix.time, before, closed: null } });
    return [];
  }
  const session = closeOnDeparture(open, { lastFix, fix, entry, leftFast, windows: windowsSince(db, open.start) });
  updateSession(db, session);
  const closed = { areaCode: open.areaCode, start: open.start, becameTransit: session.transit && !open.transit };
  updateRecorderState(db, { lastClosedAt: fix.time, interrupted: { at: fix.time, before, closed } });
  return [session];
}

function enter(db: Database, { areaCode, time }: PlacedFix, fast: boolean): Session[] {
  if (areaCode === null) return [];
  const boarding = isFirstInWindow(time, readRecorderState(db).lastClosedAt, windowsSince(db, time));
  const session: Session = {
    areaCode,
    start: time,
    end: null,
    source: 'auto',
    transit: false,
    isBoundaryEnd: boarding,
  };
  insertSessions(db, [session]);
  updateRecorderState(db, { entry: { fast, boarding } });
  return [session];
}
