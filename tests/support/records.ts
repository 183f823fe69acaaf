import { fixesBefore } from '@/db/fixes';
import { MINUTE_MS } from '@/lib/time/units';
import { openDatabase } from '@/services/database';
import { exportContent } from '@/services/exporting';
import { mergeFile, pickFile } from '@/services/importing';
import { readTotals, visitsAt } from '@/services/reading';

import { japanTime, sessionsOf, settingsOf } from './phone';

/** A closed automatic session. `start` is a time, or a date and time in Japan. */
export function sessionIn({ code }, start, minutes, changes = {}) {
  const from = typeof start === 'string' ? japanTime(start) : start;
  const end = from + Math.round(minutes * MINUTE_MS);
  return { areaCode: code, start: from, end, source: 'auto', transit: false, isBoundaryEnd: false, ...changes };
}

/** Each session as its town's code and its minutes, or 'open', with 'transit' after them where that applies. */
export function staysOf(phone) {
  return sessionsOf(phone).map(({ areaCode, start, end, transit }) => [
    areaCode,
    end === null ? 'open' : (end - start) / MINUTE_MS,
    ...(transit ? ['transit'] : []),
  ]);
}

export function codesOf(...towns) {
  return towns.map((town) => town.code);
}

export function countedTowns(phone) {
  return sessionsOf(phone).flatMap((session) => (session.transit ? [] : session.areaCode));
}

export function transitTowns(phone) {
  return sessionsOf(phone).flatMap((session) => (session.transit ? session.areaCode : []));
}

export function fixesOf(phone) {
  return [...fixesBefore(openDatabase(phone), Number.MAX_SAFE_INTEGER)].reverse();
}

export function allVisits(phone) {
  return visitsAt(readTotals(openDatabase(phone)), settingsOf(phone).difficulty, phone.time);
}

/** Every row of every table. */
export function tablesOf(phone) {
  const db = openDatabase(phone);
  const tables = db.getAllSync("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  return Object.fromEntries(tables.map(({ name }) => [name, db.getAllSync(`SELECT * FROM ${name}`, [])]));
}

export async function exported(phone, kind) {
  return [...(await exportContent(phone, kind)).pieces].join('');
}

export async function importText(phone, kind, text) {
  phone.files.offer(text);
  await mergeFile(phone, await pickFile(phone, kind));
}
