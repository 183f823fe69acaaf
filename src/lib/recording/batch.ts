import sortBy from 'lodash-es/sortBy';

import { HOUR_MS } from '@/lib/time/units';

import { isPlausible } from './filters';
import type { Fix } from './fix';

/** A fix that is further ahead than this, beside others that are not, was stamped before the clock was put right. */
const LONGEST_LEAD_MS = HOUR_MS;

/** The plausible fixes of a delivery, oldest first, in whole milliseconds and none later than now. */
export function orderBatch(batch: Fix[], now: number): Fix[] {
  const plausible = sortBy(batch.filter(isPlausible), ['time', 'accuracyMetres', 'lat', 'lon']);
  const hasSoundTime = plausible.some((fix) => fix.time <= now);
  const fixes = hasSoundTime ? plausible.filter((fix) => fix.time <= now + LONGEST_LEAD_MS) : plausible;

  // Satellite time can be ahead of the phone's. Moving the fixes together keeps the speeds between them true.
  const leadMs = Math.max(0, (fixes.at(-1)?.time ?? now) - now);
  return fixes.map((fix) => ({ ...fix, time: Math.floor(fix.time - leadMs) }));
}
