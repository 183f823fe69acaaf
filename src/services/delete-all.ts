import { readRecorderState, readSettings, updateRecorderState, updateSettings } from '@/db/documents';
import { deleteRecords, scrubFiles } from '@/db/erase';
import { unlockedAppearance } from '@/lib/appearance/locks';
import { NEW_RECORDER_STATE } from '@/lib/recording/recorder-state';
import { NEW_UNLOCK_CLOCKS } from '@/lib/settings/settings';

import { openDatabase } from './database';
import type { Services } from './services';
import { write } from './write';

export async function deleteAll(services: Services): Promise<void> {
  write(services, (db, now) => {
    deleteRecords(db);
    const isStopped = readRecorderState(db).stoppedAt !== null;
    updateRecorderState(db, { ...NEW_RECORDER_STATE, ignoreUntil: now, stoppedAt: isStopped ? now : null });
    updateSettings(db, { ...NEW_UNLOCK_CLOCKS, ...unlockedAppearance(readSettings(db), []), difficulty: 'normal' });
  });
  // Started together, so that one failure does not leave the other traces behind.
  const scrub = async (): Promise<void> => scrubFiles(openDatabase(services));
  await Promise.all([scrub(), services.files.removeAll(), services.eraseMapTiles(), services.notifier.dismissAll()]);
}
