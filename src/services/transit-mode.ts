import type { Database } from '@/db/database';
import { activeWindow, saveWindows } from '@/db/transit-windows';
import { HOUR_MS } from '@/lib/time/units';

import { noteWindowEdges } from './recording/window-edges';
import type { RecorderServices } from './services';
import { write, writeRecords } from './write';

/** Null hours means no end. */
export function startTransitMode(services: RecorderServices, hours: number | null): void {
  write(services, (db, now) => {
    stopActiveWindow(db, now);
    saveWindows(db, [{ start: now, end: hours === null ? null : now + hours * HOUR_MS, stoppedAt: null }], 'REPLACE');
    noteWindowEdges(db, now);
  });
}

export function stopTransitMode(services: RecorderServices): Promise<void> {
  return writeRecords(services, (db, now) => {
    stopActiveWindow(db, now);
    noteWindowEdges(db, now);
    return [];
  });
}

function stopActiveWindow(db: Database, now: number): void {
  const window = activeWindow(db, now);
  if (window) saveWindows(db, [{ ...window, stoppedAt: now }], 'REPLACE');
}
