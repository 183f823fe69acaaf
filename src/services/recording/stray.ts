import type { Database } from '@/db/database';
import { updateRecorderState } from '@/db/documents';
import { deleteFixAt } from '@/db/fixes';
import { deleteSession, readOpenSession, sessionsAround, updateSession } from '@/db/sessions';
import { distanceMetres } from '@/lib/geo/point';
import type { PlacedFix } from '@/lib/recording/fix';
import type { Interruption } from '@/lib/recording/recorder-state';
import { closedAt, type Session } from '@/lib/recording/session';

/** Whether `fix` is back where `before` was, after the one fix `between`. */
export function isBack(before: PlacedFix, between: PlacedFix, fix: PlacedFix): boolean {
  if (fix.areaCode !== before.areaCode) return false;
  // A plane that crosses an island is over the sea again too, but further on.
  return fix.areaCode !== null || distanceMetres(before, fix) < distanceMetres(between, fix);
}

/** Takes back all that the stray fix did, and keeps what the user has edited since. Returns the sessions it touched. */
export function undoStray(db: Database, { at, before, closed }: Interruption, backAt: number): Session[] {
  deleteFixAt(db, at);
  updateRecorderState(db, { ...before, interrupted: null, ignoreUntil: backAt - 1 });
  return [...dropStraySession(db, at), ...reopen(db, closed)];
}

function dropStraySession(db: Database, at: number): Session[] {
  const open = readOpenSession(db);
  if (!open) return [];
  // Any part from before the stray fix was merged in from a file.
  const imported = closedAt(open, at);
  if (open.start < at) updateSession(db, imported);
  else deleteSession(db, open.id);
  return [imported];
}

function reopen(db: Database, closed: Interruption['closed']): Session[] {
  const session = closed && sessionsAround(db, closed.areaCode, closed.start, closed.start).at(-1);
  if (!session) return [];
  const reopened = { ...session, end: null, transit: session.transit && !closed.becameTransit };
  updateSession(db, reopened);
  return [session, reopened];
}
