import sortBy from 'lodash-es/sortBy';
import sum from 'lodash-es/sum';

import { MUNICIPALITIES } from '@/lib/areas/catalogue';
import type { Backup } from '@/lib/files/backup';
import type { ClosedSession } from '@/lib/recording/session';
import type { Preferences } from '@/lib/settings/settings';
import { DAY_MS } from '@/lib/time/units';

import { seededRandom } from './random';

export const HOME_TOWN = '13112';
const TEN_YEARS_MS = 3652 * DAY_MS;

export type HistorySize = { sessions: number; towns: number };

/**
 * Ten made-up years up to `now`, as a backup: the same every time. A third of the sessions are in the home town, most
 * of the rest are short, and the traveller reaches further from home as the years pass.
 */
export function sampleHistory(size: HistorySize, preferences: Preferences, now: number): Backup {
  const random = seededRandom(1741);
  const homeIndex = MUNICIPALITIES.findIndex((town) => town.code === HOME_TOWN);
  const byReach = MUNICIPALITIES.map(({ code }, index) => ({ code, reach: Math.abs(index - homeIndex) * random() }));
  const away = sortBy(byReach, 'reach').slice(1, size.towns);

  let reached = 0;
  const stops = Array.from({ length: size.sessions }, (_, index) => {
    if (index % 3 === 0) return { areaCode: HOME_TOWN, weight: 4 * random() };
    const isNew = reached < Math.min(away.length, ((index + 3) / size.sessions) * away.length);
    const town = isNew ? away[reached++] : away[Math.floor(random() ** 3 * reached)];
    return { areaCode: town.code, weight: 0.004 + random() ** 8 };
  });

  const began = now - TEN_YEARS_MS;
  const msPerWeight = TEN_YEARS_MS / sum(stops.map((stop) => stop.weight));
  let end = began;
  const sessions = stops.map(({ areaCode, weight }): ClosedSession => {
    const start = end;
    end += Math.floor(weight * msPerWeight);
    return { areaCode, start, end, source: 'auto', transit: false, isBoundaryEnd: false };
  });
  return {
    createdAt: now,
    sessions,
    windows: [],
    awards: [],
    preferences,
    recordingStartedAt: began,
    highMs: 60 * DAY_MS,
  };
}
