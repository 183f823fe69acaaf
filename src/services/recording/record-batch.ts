import type { Database } from '@/db/database';
import { readRecorderState, readSettings, updateSettings } from '@/db/documents';
import { isPlausible } from '@/lib/recording/filters';
import type { Fix } from '@/lib/recording/fix';
import type { RecorderServices } from '@/services/services';
import { writeRecords } from '@/services/write';

import { repairClock } from './clock-repair';
import { storeFix } from './store-fix';

/** Stores a batch of fixes and all that follows from them, in one transaction. */
export async function recordBatch(services: RecorderServices, batch: Fix[]): Promise<void> {
  const areas = await services.boundaries.lookup();
  await writeRecords(services, (db, now) => {
    const fixes = batch
      .filter(isPlausible)
      .sort((a, b) => a.time - b.time)
      // Satellite time can be a little ahead of the phone's, and no stay may reach into the future.
      .map((fix) => ({ ...fix, time: Math.min(fix.time, now) }));
    const repaired = repairClock(db, now, fixes);
    const touched = fixes.flatMap((fix) => storeFix(db, fix, areas));
    startUnlockClock(db, now);
    return repaired.concat(touched);
  });
}

function startUnlockClock(db: Database, now: number): void {
  const hasBegun = readSettings(db).recordingStartedAt === null && readRecorderState(db).lastFix !== null;
  if (hasBegun) updateSettings(db, { recordingStartedAt: now });
}
