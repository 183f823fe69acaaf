import { groupBy, range, sortBy, uniqBy } from 'lodash-es';

import { MUNICIPALITIES, municipalitiesOf, PREFECTURES } from '@/lib/areas/catalogue';
import { joinSummaries, summaryOf } from '@/lib/tiers/summary';
import { visitsOf } from '@/lib/tiers/visits';
import { japanDay } from '@/lib/time/japan';
import { DAY_MS, MINUTE_MS } from '@/lib/time/units';

// Places. Each function gives municipality codes.

function codeOfOnly(areas, name) {
  const matches = areas.filter((area) => area.nameJa === name);
  if (matches.length !== 1) throw new Error(`${matches.length} areas are named ${name}.`);
  return matches[0].code;
}

const areasOf = (prefecture) => municipalitiesOf(codeOfOnly(PREFECTURES, prefecture));
const words = (text) => text.trim().split(/\s+/);

export const named = (names) => words(names).map((name) => codeOfOnly(MUNICIPALITIES, name));
export const oneTownOfEach = (prefectures) => words(prefectures).map((name) => areasOf(name)[0].code);
export const everyTownOf = (prefectures) =>
  words(prefectures).flatMap((name) => areasOf(name).map((area) => area.code));
export const anyTowns = (count) => MUNICIPALITIES.slice(0, count).map((area) => area.code);
export const anyPrefectures = (count) => PREFECTURES.slice(0, count).map(({ code }) => municipalitiesOf(code)[0].code);

// Histories. Each function gives the same sessions for every town.

export function stay(towns, japanTime, minutes) {
  const start = Date.parse(`${japanTime}+09:00`);
  return towns.map((areaCode) => ({ areaCode, start, end: start + minutes * MINUTE_MS }));
}

export const spend = (towns, minutes) => stay(towns, '2024-04-01T06:00', minutes);
export const pass = (towns) => spend(towns, 1);
export const sleep = (towns) => stay(towns, '2024-04-01T02:00', 180);

export function comeOnDays(towns, days) {
  return range(days).flatMap((day) =>
    spend(towns, 60).map((session) => ({
      ...session,
      start: session.start + day * DAY_MS,
      end: session.end + day * DAY_MS,
    })),
  );
}

export function comeInSeasons(towns, seasons) {
  return ['03', '06', '09', '12'].slice(0, seasons).flatMap((month) => stay(towns, `2024-${month}-01T12:00`, 60));
}

export function comeInYears(towns, years) {
  return range(years).flatMap((year) => stay(towns, `${2020 + year}-05-01T12:00`, 60));
}

export const HOME = named('世田谷区');
export const LIVING_AT_HOME = stay(HOME, '2019-01-01T12:00', 2000 * 60);

export function factsOf(sessions, difficulty) {
  const byTown = Object.values(groupBy(sortBy(sessions, 'start'), 'areaCode'));
  const summaries = byTown.map((history) => history.map(summaryOf).reduce(joinSummaries));
  const byDay = Object.values(groupBy(sessions, (session) => japanDay(session.start)));
  const mostTownsInADay = Math.max(0, ...byDay.map((day) => uniqBy(day, 'areaCode').length));
  return { visits: visitsOf(summaries, difficulty), mostTownsInADay };
}
