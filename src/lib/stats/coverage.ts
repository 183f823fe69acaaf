import countBy from 'lodash-es/countBy';

import type { Area } from '@/lib/areas/area';
import { areaOf, MUNICIPALITIES, PREFECTURES } from '@/lib/areas/catalogue';
import type { Visits } from '@/lib/tiers/visits';

/** How many of a prefecture's towns are visited. */
export type Coverage = { prefecture: Area; visited: number; total: number };

const TOWNS_BY_PREFECTURE = countBy(MUNICIPALITIES, (town) => town.prefCode);

export function coverageByPrefecture(visits: Visits): Coverage[] {
  const visited = countBy([...visits.municipality.keys()], (code) => areaOf(code).prefCode);
  return PREFECTURES.map((prefecture) => ({
    prefecture,
    visited: visited[prefecture.code] ?? 0,
    total: TOWNS_BY_PREFECTURE[prefecture.code],
  }));
}
