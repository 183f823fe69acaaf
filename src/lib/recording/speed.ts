import { distanceMetres } from '@/lib/geo/point';
import { HOUR_MS } from '@/lib/time/units';

import type { PlacedFix } from './fix';

/** Above the 320 km/h of the fastest train, and well below an airliner. */
const GROUND_LIMIT_KMH = 400;
/** Over a shorter stretch, position noise can push a bullet train past the limit. */
const BASELINE_METRES = 3000;
const HALF_THE_EARTH_METRES = 20_016_000;

export function travelMs(metres: number, kmh: number): number {
  return (metres / 1000 / kmh) * HOUR_MS;
}

/** `earlierFixes` runs from the newest back, and is read only as far as needed. */
export function isFasterThanGround(fix: PlacedFix, earlierFixes: Iterable<PlacedFix>): boolean {
  for (const earlier of earlierFixes) {
    const elapsedMs = fix.time - earlier.time;
    if (elapsedMs > travelMs(HALF_THE_EARTH_METRES, GROUND_LIMIT_KMH)) return false;
    const metres = distanceMetres(earlier, fix);
    if (metres >= BASELINE_METRES) return elapsedMs < travelMs(metres, GROUND_LIMIT_KMH);
  }
  return false;
}
