import type { Database } from '@/db/database';
import { readRecorderState, readSettings, updateRecorderState, updateSettings } from '@/db/documents';
import type { AreaLookup } from '@/lib/areas/area';
import { orderBatch } from '@/lib/recording/batch';
import type { Fix } from '@/lib/recording/fix';
import type { Session } from '@/lib/recording/session';
import type { RecorderServices } from '@/services/services';
import { writeRecords } from '@/services/write';

import { repairClock } from './clock-repair';
import { endOpenSession } from './stop';
import { storeFix } from './store-fix';

/** Stores a batch of fixes and all that follows from them, in one transaction. */
export async function recordBatch(services: RecorderServices, batch: Fix[]): Promise<void> {
  const areas = await services.boundaries.lookup();
  await writeRecords(services, (db, now) => {
    const fixes = orderBatch(batch, now);
    const touched = [
      ...repairClock(db, now, fixes),
      // The newest fix is left to say where recording resumes.
      ...storeFixesFromBeforeStop(db, fixes.slice(0, -1), areas),
      ...fixes.flatMap((fix) => storeFix(db, fix, areas)),
    ];
    startUnlockClock(db, now);
    return touched;
  });
}

/** Fixes that were held up until after a stop still show where the user went, but no session may span the gap. */
function storeFixesFromBeforeStop(db: Database, fixes: Fix[], areas: AreaLookup): Session[] {
  const { stoppedAt, ignoreUntil } = readRecorderState(db);
  const late = fixes.filter((fix) => stoppedAt !== null && fix.time < stoppedAt);
  if (late.length === 0) return [];

  updateRecorderState(db, { stoppedAt: null });
  const touched = [...late.flatMap((fix) => storeFix(db, fix, areas)), ...endOpenSession(db)];
  updateRecorderState(db, { stoppedAt, ignoreUntil: Math.max(ignoreUntil, late[late.length - 1].time) });
  return touched;
}

function startUnlockClock(db: Database, now: number): void {
  const hasBegun = readSettings(db).recordingStartedAt === null && readRecorderState(db).lastFix !== null;
  if (hasBegun) updateSettings(db, { recordingStartedAt: now });
}
