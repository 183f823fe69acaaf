import type { Stamp } from '../stamp';
import { CITIES } from './cities';
import { FAR_PLACES } from './far-places';
import { JOURNEYS } from './journeys';
import { NIGHTS } from './nights';
import { REGIONS } from './regions';
import { RETURNS } from './returns';
import { SCENERY } from './scenery';
import { SEAFARING } from './seafaring';
import { SLOW_DAYS } from './slow-days';
import { TOWN_LADDER } from './town-ladder';

/** By trophy id. */
export const STAMPS: Record<string, Stamp> = {
  ...TOWN_LADDER,
  ...JOURNEYS,
  ...REGIONS,
  ...CITIES,
  ...SCENERY,
  ...SEAFARING,
  ...FAR_PLACES,
  ...SLOW_DAYS,
  ...RETURNS,
  ...NIGHTS,
};
