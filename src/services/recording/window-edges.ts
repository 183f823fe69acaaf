import type { Database } from '@/db/database';
import { readOpenSession, updateSession } from '@/db/sessions';
import { windowsSince } from '@/db/transit-windows';
import { spansWindowEdge } from '@/lib/recording/transit-window';

/** Marks the open session as a boarding or alighting one, if a transit window has begun or ended in it by `time`. */
export function noteWindowEdges(db: Database, time: number): void {
  const open = readOpenSession(db);
  if (!open || open.isBoundaryEnd) return;
  if (spansWindowEdge(open.start, time, windowsSince(db, open.start))) {
    updateSession(db, { ...open, isBoundaryEnd: true });
  }
}
