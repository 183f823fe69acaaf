import { switchDifficulty } from '@/services/preferences';

import { KAWAGUCHI, OTA, SETAGAYA } from './geography';
import { newPhone, stay, wait } from './phone';

export const DAY_MINUTES = 24 * 60;

/** Three hours in Kawaguchi from 09:00, twenty minutes in Ōta, and now five minutes into Setagaya. */
export async function afterDayTrip() {
  const phone = newPhone();
  await stay(phone, KAWAGUCHI, 180);
  await stay(phone, OTA, 20);
  await stay(phone, SETAGAYA, 5);
  return phone;
}

/** The day trip, a month at home in Setagaya, and then these days under High. */
export async function underHigh(days) {
  const phone = await afterDayTrip();
  wait(phone, 30 * DAY_MINUTES);
  await switchDifficulty(phone, 'high');
  wait(phone, days * DAY_MINUTES);
  return phone;
}
