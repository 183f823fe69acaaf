import { areaName, areaOf } from '@/lib/areas/catalogue';
import { endAt, type Session } from '@/lib/recording/session';
import type { Language } from '@/lib/settings/settings';
import { japanIso } from '@/lib/time/iso';
import { MINUTE_MS } from '@/lib/time/units';

/** Without the byte-order mark, Excel garbles Japanese. */
export const CSV_HEADER = '\uFEFFcode,name,start,end,minutes,source,transit\r\n';

/** One line for each session. No cell holds a user's text, and none needs quoting. */
export function csvRows(sessions: Session[], now: number, language: Language): string {
  return sessions.map((session) => csvRow(session, now, language)).join('');
}

function csvRow(session: Session, now: number, language: Language): string {
  const { areaCode, source, transit } = session;
  const name = areaName(areaOf(areaCode), language);
  const start = japanIso(session.start);
  const end = session.end === null ? '' : japanIso(session.end);
  return `${areaCode},${name},${start},${end},${minutesOf(session, now)},${source},${transit}\r\n`;
}

function minutesOf(session: Session, now: number): number {
  if (session.end !== null) return Math.round((session.end - session.start) / MINUTE_MS);
  // An import ends the open session at its start plus these minutes, and refuses an end in the future.
  return Math.floor((endAt(session, now) - session.start) / MINUTE_MS);
}
