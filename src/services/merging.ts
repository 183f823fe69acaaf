import type { Database } from '@/db/database';
import { deleteSession, insertSessions, sessionsAround, updateSession } from '@/db/sessions';
import { planMerge } from '@/lib/recording/merge';
import { byArea, spanOf, type Session } from '@/lib/recording/session';

/** Merges the stored sessions that overlap at or around these ones. Returns the sessions that changed. */
export function mergeAround(db: Database, sessions: Session[], now: number): Session[] {
  return byArea(sessions).flatMap((ofArea) => mergeArea(db, ofArea, [], now));
}

/** Stores sessions from a file, merged with what is there. Returns the sessions that changed. */
export function mergeIncoming(db: Database, incoming: Session[], now: number): Session[] {
  return byArea(incoming).flatMap((ofArea) => mergeArea(db, ofArea, ofArea, now));
}

function mergeArea(db: Database, around: Session[], incoming: Session[], now: number): Session[] {
  const { start, end } = spanOf(around, now);
  const stored = sessionsAround(db, around[0].areaCode, start, end);
  const { added, updated, removed } = planMerge(stored, incoming, now);
  for (const session of removed) deleteSession(db, session.id);
  for (const { after } of updated) updateSession(db, after);
  insertSessions(db, added);
  return added.concat(
    removed,
    updated.flatMap(({ before, after }) => [before, after]),
  );
}
