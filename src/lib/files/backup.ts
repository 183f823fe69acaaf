import { findArea } from '@/lib/areas/catalogue';
import { endAt, type ClosedSession, type Session } from '@/lib/recording/session';
import { windowEnd, type TransitWindow } from '@/lib/recording/transit-window';
import type { Preferences } from '@/lib/settings/settings';
import { japanIso } from '@/lib/time/iso';
import { MINUTE_MS } from '@/lib/time/units';
import type { Award } from '@/lib/trophies/award';

import {
  BACKUP_FORMAT,
  FORMAT_VERSION,
  contentSchema,
  isSessionRow,
  labelSchema,
  type SessionRow,
} from './backup-format';
import { FileProblemError } from './problem';

export type Backup = {
  createdAt: number;
  sessions: ClosedSession[];
  windows: TransitWindow[];
  awards: Award[];
  preferences: Preferences;
  recordingStartedAt: number | null;
  /** All the time spent under High. */
  highMs: number;
};

/** The clocks of an old phone and a new one rarely agree exactly. */
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

/** One JSON file: its opening, a piece for each page of sessions, and its close. */
export function* backupPieces(head: Omit<Backup, 'sessions'>, sessionPages: Iterable<Session[]>): Iterable<string> {
  const { createdAt, recordingStartedAt, highMs, preferences, awards } = head;
  const windows = head.windows.map((window) => stoppedBy(window, createdAt));
  const fields = { createdAt, recordingStartedAt, highMs, preferences, windows, awards };
  const unclosed = JSON.stringify({ format: BACKUP_FORMAT, version: FORMAT_VERSION, ...fields }).slice(0, -1);

  yield `${unclosed},"sessions":[`;
  let separator = '';
  for (const page of sessionPages) {
    if (page.length === 0) continue;
    yield separator + JSON.stringify(page.map((session) => rowOf(session, createdAt))).slice(1, -1);
    separator = ',';
  }
  yield ']}\n';
}

/** Throws a `FileProblemError`. Nothing in the result is open or running. */
export function parseBackup(text: string, now: number): Backup {
  const json = parseJson(text.trim());
  const label = labelSchema.safeParse(json);
  if (!label.success) throw new FileProblemError({ kind: 'foreign' });
  if (label.data.version > FORMAT_VERSION) throw new FileProblemError({ kind: 'newer' });

  const content = contentSchema.safeParse(json);
  if (!content.success) throw new FileProblemError({ kind: 'damaged', value: content.error.issues[0].path.join('.') });
  const { createdAt, windows, sessions } = content.data;
  const latest = now + CLOCK_SLACK_MS;
  if (createdAt > latest) throw new FileProblemError({ kind: 'future-backup', value: japanIso(createdAt) });

  return {
    ...content.data,
    windows: windows.map((window) => stoppedBy(window, createdAt)),
    sessions: sessions.map((row, index) => sessionOf(row, index, latest)),
  };
}

function parseJson(text: string): unknown {
  if (text === '') throw new FileProblemError({ kind: 'empty' });
  if (!text.startsWith('{') || !text.includes(BACKUP_FORMAT)) throw new FileProblemError({ kind: 'foreign' });
  try {
    return JSON.parse(text);
  } catch {
    throw new FileProblemError({ kind: text.endsWith(']}') ? 'damaged' : 'truncated' });
  }
}

function rowOf(session: Session, createdAt: number): SessionRow {
  const end = endAt(session, createdAt);
  return [session.areaCode, session.start, end, session.source, session.transit, session.isBoundaryEnd];
}

function sessionOf(row: unknown, index: number, latest: number): ClosedSession {
  if (!isSessionRow(row)) throw new FileProblemError({ kind: 'damaged', value: `sessions.${index}` });
  const [areaCode, start, end, source, transit, isBoundaryEnd] = row;
  if (findArea(areaCode)?.level !== 'municipality')
    throw new FileProblemError({ kind: 'unknown-code', value: areaCode });
  if (end < start) throw new FileProblemError({ kind: 'backwards', value: japanIso(end) });
  if (end > latest) throw new FileProblemError({ kind: 'future', value: japanIso(end) });
  return { areaCode, start, end, source, transit, isBoundaryEnd };
}

function stoppedBy(window: TransitWindow, time: number): TransitWindow {
  const { start, end, stoppedAt } = window;
  return { start, end, stoppedAt: windowEnd(window) > time ? Math.max(start, time) : stoppedAt };
}
