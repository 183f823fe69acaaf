import { readAwards } from '@/db/awards';
import type { Database } from '@/db/database';
import { readSettings } from '@/db/documents';
import { countSessions, sessionPages, SESSIONS_PER_PAGE } from '@/db/sessions';
import { readWindows } from '@/db/transit-windows';
import { backupPieces } from '@/lib/files/backup';
import { CSV_HEADER, csvRows } from '@/lib/files/csv-export';
import { geojsonPieces } from '@/lib/files/geojson-export';
import type { Language } from '@/lib/settings/settings';
import { timeUnderHighMs } from '@/lib/settings/unlocks';
import { japanClock } from '@/lib/time/japan';

import { openDatabase } from './database';
import type { FileKind } from './interfaces/file-exchange';
import { currentLanguage } from './language';
import { letScreenDraw } from './pause';
import { readTotals, visitsAt } from './reading';
import type { RecorderServices, Services } from './services';

const FILE_ENDINGS: Record<FileKind, string> = { csv: '.csv', geojson: '.geojson', backup: '-backup.json' };
/** About a thousand rows: short enough for the screen to answer a touch between two writes. */
const CHARACTERS_PER_WRITE = 50_000;

/** A file's text, made as it is read. `pieceCount` leaves out the opening and closing, so 0 means no records. */
type Content = { pieces: Iterable<string>; pieceCount: number };

export async function exportContent(services: RecorderServices, kind: FileKind): Promise<Content> {
  const db = openDatabase(services);
  const now = services.now();
  if (kind === 'geojson') {
    const visits = visitsAt(readTotals(db), 'normal', now).municipality;
    return { pieces: geojsonPieces(visits, await services.boundaries.municipalityShapes()), pieceCount: visits.size };
  }
  return {
    pieces: kind === 'csv' ? csvOf(db, now, currentLanguage(services)) : backupOf(db, now),
    pieceCount: Math.ceil(countSessions(db) / SESSIONS_PER_PAGE),
  };
}

function* csvOf(db: Database, now: number, language: Language): Iterable<string> {
  yield CSV_HEADER;
  for (const page of sessionPages(db)) yield csvRows(page, now, language);
}

function backupOf(db: Database, now: number): Iterable<string> {
  const settings = readSettings(db);
  const { theme, uiStyle, mapStyle, visitColor, difficulty, language, mapLevel, recordingStartedAt } = settings;
  const head = {
    createdAt: now,
    windows: readWindows(db),
    awards: readAwards(db),
    preferences: { theme, uiStyle, mapStyle, visitColor, difficulty, language, mapLevel },
    recordingStartedAt,
    highMs: timeUnderHighMs(settings, now),
  };
  return backupPieces(head, sessionPages(db));
}

/** Writes a dated file and opens the share sheet on it. Gives the file's name, or null if there are no records. */
export async function exportAndShare(
  services: Services,
  kind: FileKind,
  onProgress: (share: number) => void,
): Promise<string | null> {
  await letScreenDraw();
  const content = await exportContent(services, kind);
  if (content.pieceCount === 0) return null;

  const name = `machizome-${japanClock(services.now()).format('YYYY-MM-DD')}${FILE_ENDINGS[kind]}`;
  const uri = await services.files.write(name, inSteps(content, onProgress));
  onProgress(1);
  await services.files.share(uri, kind);
  return name;
}

async function* inSteps({ pieces, pieceCount }: Content, onProgress: (share: number) => void): AsyncIterable<string> {
  let waiting = '';
  let done = 0;
  for (const piece of pieces) {
    waiting += piece;
    if (waiting.length >= CHARACTERS_PER_WRITE) {
      yield waiting;
      waiting = '';
      onProgress(Math.min(1, done / pieceCount));
      await letScreenDraw();
    }
    done += 1;
  }
  yield waiting;
}
