import { readAwards } from '@/db/awards';
import { readSettings } from '@/db/documents';
import { sessionPages } from '@/db/sessions';
import { MINUTE_MS } from '@/lib/time/units';
import { openDatabase } from '@/services/database';
import { readTotals, visitsAt } from '@/services/reading';

import { nodeStorage } from '../../dev/stand-ins/node-storage';
import { standInPhone } from '../../dev/stand-ins/phone';
import { madeUpBoundaries } from './geography';

export function japanTime(text) {
  return Date.parse(`${text.replace(' ', 'T')}+09:00`);
}

/** A Monday morning. */
export const START = japanTime('2026-06-01 09:00');

/** A fresh install with "Always" permission and no screen, on the made-up map. */
export function newPhone({ time = START, file = undefined } = {}) {
  return standInPhone(nodeStorage(file), madeUpBoundaries, time);
}

export function wait(phone, minutes) {
  phone.time += Math.round(minutes * MINUTE_MS);
}

export function fixAt({ lat, lon }, time, accuracyMetres = 20) {
  return { lat, lon, time, accuracyMetres };
}

/** One fix at the place, now. */
export function arrive(phone, place, accuracyMetres = 20) {
  return phone.location.deliver([fixAt(place, phone.time, accuracyMetres)]);
}

/** Arrives, and then lets the minutes pass with no further fix. */
export async function stay(phone, place, minutes) {
  await arrive(phone, place);
  wait(phone, minutes);
}

export function sessionsOf(phone) {
  return [...sessionPages(openDatabase(phone))].flat();
}

export function settingsOf(phone) {
  return readSettings(openDatabase(phone));
}

export function trophiesOf(phone) {
  return readAwards(openDatabase(phone)).map((award) => award.trophyId);
}

/** What every screen shows of the town now. Undefined while it is grey. */
export function visitTo(phone, { code }) {
  return visitsAt(readTotals(openDatabase(phone)), settingsOf(phone).difficulty, phone.time).municipality.get(code);
}
