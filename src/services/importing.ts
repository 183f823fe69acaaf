import min from 'lodash-es/min';

import { readAwards, saveAward } from '@/db/awards';
import type { Database } from '@/db/database';
import { readSettings, updateSettings } from '@/db/documents';
import { saveWindows } from '@/db/transit-windows';
import { unlockedAppearance } from '@/lib/appearance/locks';
import { parseBackup, type Backup } from '@/lib/files/backup';
import { parseSessionsCsv } from '@/lib/files/csv-import';
import { checkFileSize } from '@/lib/files/limits';
import type { ClosedSession, Session } from '@/lib/recording/session';
import { clocksUnder, timeUnderHighMs } from '@/lib/settings/unlocks';

import { letScreenDraw } from './pause';
import type { RecorderServices, Services } from './services';
import { writeRecords } from './write';

/** A file that has been read and found sound. A CSV holds only sessions. */
export type ImportedFile = Backup | { sessions: ClosedSession[] };

export function isBackup(file: ImportedFile): file is Backup {
  return 'createdAt' in file;
}

/** Lets the user pick a file and reads it, storing nothing. Null when they cancel. Throws a `FileProblemError`. */
export async function pickFile(services: Services, kind: 'csv' | 'backup'): Promise<ImportedFile | null> {
  const picked = await services.files.pick();
  if (!picked) return null;
  checkFileSize(picked.sizeBytes);
  const text = await picked.readText();
  return kind === 'backup' ? parseBackup(text, services.now()) : { sessions: parseSessionsCsv(text, services.now()) };
}

export async function mergeFile(services: RecorderServices, file: ImportedFile): Promise<void> {
  await letScreenDraw();
  const incoming = file.sessions.map((session) => cutOffAt(session, services.now()));
  const mergeTheRest = (db: Database, now: number): Session[] => {
    if (isBackup(file)) mergeBackupExtras(db, file, now);
    return [];
  };
  await writeRecords(services, mergeTheRest, incoming);
}

/** The phone that made a backup may be a little ahead, and a session that reached past now would close the open one. */
function cutOffAt(session: ClosedSession, now: number): ClosedSession {
  return session.end <= now ? session : { ...session, start: Math.min(session.start, now), end: now };
}

function mergeBackupExtras(db: Database, backup: Backup, now: number): void {
  saveWindows(db, backup.windows, 'IGNORE');
  for (const award of backup.awards) saveAward(db, award);

  const stored = readSettings(db);
  const clocks = {
    recordingStartedAt: min([stored.recordingStartedAt, backup.recordingStartedAt]) ?? null,
    earlierHighMs: stored.earlierHighMs + Math.max(0, backup.highMs - timeUnderHighMs(stored, now)),
    highSince: stored.highSince,
  };
  updateSettings(db, {
    ...backup.preferences,
    ...unlockedAppearance(backup.preferences, readAwards(db)),
    ...clocksUnder(backup.preferences.difficulty, clocks, now),
  });
}
