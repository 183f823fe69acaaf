import type { AreaLookup } from '@/lib/areas/area';
import { distanceMetres, offsetBy } from '@/lib/geo/point';

import type { Fix, PlacedFix } from './fix';
import type { RecorderState } from './recorder-state';

const MIN_MOVE_METRES = 300;
/** Worse than this is a guess from one distant mast, or approximate location. */
const WORST_ACCURACY_METRES = 3000;
/** Vaguer fixes wander across a border while the phone lies still. */
const SHARP_ACCURACY_METRES = 100;

/** Written as what must hold, so that NaN fails too. */
export function isPlausible({ time, lat, lon, accuracyMetres }: Fix): boolean {
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  const isAccurate = accuracyMetres === null || (accuracyMetres >= 0 && accuracyMetres <= WORST_ACCURACY_METRES);
  return Number.isFinite(time) && isOnEarth && isAccurate;
}

/** Whether the fix says anything that the stored ones do not. */
export function isNews(fix: Fix, { lastFix, ignoreUntil, stoppedAt }: RecorderState): boolean {
  if (fix.time <= ignoreUntil) return false;
  if (!lastFix) return true;
  if (fix.time <= lastFix.time) return false;
  return stoppedAt !== null || distanceMetres(lastFix, fix) >= MIN_MOVE_METRES;
}

/** The first fix after a stop can be a cached one, from before the gap. It counts from when recording resumed. */
export function countedFrom(fix: Fix, { stoppedAt, workingAt }: RecorderState): number {
  return stoppedAt !== null && fix.time < stoppedAt ? Math.max(stoppedAt, workingAt) : fix.time;
}

/** Gives the fix its area, or null when it is too vague to show that the user has left `currentArea`. */
export function placeFix(fix: Fix, currentArea: string | null, areas: AreaLookup): PlacedFix | null {
  const placed = { ...fix, accuracyMetres: fix.accuracyMetres ?? SHARP_ACCURACY_METRES, areaCode: areas.locate(fix) };
  if (placed.areaCode === currentArea || placed.accuracyMetres <= SHARP_ACCURACY_METRES) return placed;
  return isBeyondDoubt(placed, areas) ? placed : null;
}

function isBeyondDoubt(fix: PlacedFix, areas: AreaLookup): boolean {
  const reach = fix.accuracyMetres;
  const edges = [offsetBy(fix, reach, 0), offsetBy(fix, 0, reach), offsetBy(fix, -reach, 0), offsetBy(fix, 0, -reach)];
  return edges.every((edge) => [null, fix.areaCode].includes(areas.containing(edge)));
}
