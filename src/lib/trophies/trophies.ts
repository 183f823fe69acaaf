import type { AppearanceOption } from '@/lib/appearance/options';

import { COLLECTIONS } from './definitions/collections';
import { HIDDEN_PLACES } from './definitions/hidden-places';
import { HIDDEN_STAYS } from './definitions/hidden-stays';
import { HOURS } from './definitions/hours';
import { MILESTONES } from './definitions/milestones';
import { NIGHTS } from './definitions/nights';
import { REGION_TOURS } from './definitions/region-tours';
import { RETURNS } from './definitions/returns';
import type { Trophy } from './trophy';

/** In shelf order: Normal, then High. */
export const TROPHIES: Trophy[] = [
  ...MILESTONES,
  ...REGION_TOURS,
  ...COLLECTIONS,
  ...HIDDEN_PLACES,
  ...HOURS,
  ...RETURNS,
  ...NIGHTS,
  ...HIDDEN_STAYS,
];

export function findTrophy(id: string): Trophy | undefined {
  return TROPHIES.find((trophy) => trophy.id === id);
}

/** Undefined for an option that is free from the start. */
export function trophyUnlocking(option: AppearanceOption): Trophy | undefined {
  return TROPHIES.find((trophy) => trophy.unlocks === option);
}
