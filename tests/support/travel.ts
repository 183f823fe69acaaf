import { HOUR_MS } from '@/lib/time/units';
import { switchDifficulty } from '@/services/preferences';
import { resumeRecording } from '@/services/recorder';

import { at } from './geography';
import { arrive, fixAt, newPhone, stay, wait } from './phone';

/** In minutes, for `wait` and `stay`. */
export const HOUR = 60;
export const DAY = 24 * HOUR;
export const YEAR = 365 * DAY;

export const AT_SEA = at(5, 40);
export const PARIS = { lat: 48.86, lon: 2.35 };

export async function passThrough(phone, towns, minutesEach = 10) {
  for (const town of towns) await stay(phone, town, minutesEach);
}

/** Moves the clock through the towns and returns a fix in each, which the phone has yet to deliver. */
export function heldFixes(phone, towns, minutesEach = 10) {
  return towns.map((town) => {
    const fix = fixAt(town, phone.time);
    wait(phone, minutesEach);
    return fix;
  });
}

/** Goes from one kilometre mark of the made-up map to another, with a fix after each step. */
export async function travel(phone, { from, to, kmh, stepKm = Math.abs(to - from) }) {
  const steps = Math.round(Math.abs(to - from) / stepKm);
  for (let step = 1; step <= steps; step++) {
    phone.time += Math.round((stepKm / kmh) * HOUR_MS);
    await arrive(phone, at(from + ((to - from) * step) / steps));
  }
}

/** The user changes the phone's location settings, and opens the app. */
export function returnWith(phone, access) {
  Object.assign(phone.location.access, access);
  return resumeRecording(phone);
}

/** A phone that has recorded for 30 days at sea, so that it has no visit, and has just been switched to High. */
export async function phoneUnderHigh(options = {}) {
  const phone = newPhone(options);
  await stay(phone, AT_SEA, 30 * DAY);
  await switchDifficulty(phone, 'high');
  return phone;
}
