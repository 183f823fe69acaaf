import { deleteSession, insertSessions, sessionsAround, sessionsById, updateSession } from '@/db/sessions';
import { overlaps } from '@/lib/recording/merge';
import { closedAt, type ClosedSession } from '@/lib/recording/session';

import { openDatabase } from './database';
import type { RecorderServices } from './services';
import { writeRecords } from './write';

export function setTransit(services: RecorderServices, sessionIds: number[], transit: boolean): Promise<void> {
  return writeRecords(services, (db) => {
    const sessions = sessionsById(db, sessionIds).filter((session) => session.transit !== transit);
    for (const session of sessions) updateSession(db, { ...session, transit });
    return sessions;
  });
}

/** Saves the visit, unless it overlaps a stored session of the same town: then it returns that session. */
export async function addManualVisit(services: RecorderServices, visit: ClosedSession): Promise<ClosedSession | null> {
  const clash = sessionsAround(openDatabase(services), visit.areaCode, visit.start, visit.end)
    .map((session) => closedAt(session, services.now()))
    .find((session) => overlaps(session, visit));
  if (clash) return clash;

  await writeRecords(services, (db) => {
    insertSessions(db, [visit]);
    return [visit];
  });
  return null;
}

export function deleteManualVisit(services: RecorderServices, sessionId: number): Promise<void> {
  return writeRecords(services, (db) => {
    const manual = sessionsById(db, [sessionId]).filter((session) => session.source === 'manual');
    for (const session of manual) deleteSession(db, session.id);
    return manual;
  });
}
