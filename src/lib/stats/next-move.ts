import sortBy from 'lodash-es/sortBy';

import type { Area, Centroids } from '@/lib/areas/area';
import { MUNICIPALITIES, municipalitiesOf } from '@/lib/areas/catalogue';
import { distanceMetres, type Point } from '@/lib/geo/point';
import type { Visits } from '@/lib/tiers/visits';

import { coverageByPrefecture, type Coverage } from './coverage';

const NEARLY_DONE_SHARE = 0.8;
const NEAREST_COUNT = 10;

function unvisitedAmong(towns: Area[], visits: Visits): Area[] {
  return towns.filter((town) => !visits.municipality.has(town.code));
}

/** The one with the fewest towns left comes first. */
export function nearlyDonePrefectures(visits: Visits): (Coverage & { missing: Area[] })[] {
  const nearlyDone = coverageByPrefecture(visits)
    .filter(({ visited, total }) => visited < total && visited / total >= NEARLY_DONE_SHARE)
    .map((coverage) => ({ ...coverage, missing: unvisitedAmong(municipalitiesOf(coverage.prefecture.code), visits) }));
  return sortBy(nearlyDone, ({ missing }) => missing.length);
}

export function nearestUnvisited(
  visits: Visits,
  from: Point,
  centroids: Centroids,
): { code: string; metres: number }[] {
  const towns = unvisitedAmong(MUNICIPALITIES, visits).map(({ code }) => ({
    code,
    metres: distanceMetres(from, centroids[code]),
  }));
  return towns.sort((a, b) => a.metres - b.metres).slice(0, NEAREST_COUNT);
}
