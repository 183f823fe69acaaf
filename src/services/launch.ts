import { readSettings, updateSettings } from '@/db/documents';
import { sessionsOfOverlappingAreas } from '@/db/sessions';

import { openDatabase } from './database';
import type { Services } from './services';
import { writeRecords } from './write';

/** At the first launch after an update, merges any overlapping sessions that the version before left behind. */
export async function mergeAfterUpdate(services: Services): Promise<void> {
  if (readSettings(openDatabase(services)).launchedVersion === services.appVersion) return;
  await writeRecords(services, (db) => {
    updateSettings(db, { launchedVersion: services.appVersion });
    return sessionsOfOverlappingAreas(db);
  });
}
