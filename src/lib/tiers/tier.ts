import { HOUR_MS, MINUTE_MS } from '@/lib/time/units';

import type { AreaSummary } from './summary';

/** From the lightest to the deepest. */
export const TIERS = ['pass-through', 'stop-by', 'stay', 'overnight', 'long-stay'] as const;
export type Tier = (typeof TIERS)[number];

export const STOP_BY_MS = 15 * MINUTE_MS;
export const STAY_MS = 2 * HOUR_MS;
export const OVERNIGHT_MS = 8 * HOUR_MS;
export const LONG_STAY_MS = 72 * HOUR_MS;

export function tierOf(summary: AreaSummary): Tier {
  if (summary.totalMs >= LONG_STAY_MS) return 'long-stay';
  if (summary.longestMs >= OVERNIGHT_MS || summary.nights > 0) return 'overnight';
  if (summary.totalMs >= STAY_MS) return 'stay';
  if (summary.totalMs >= STOP_BY_MS) return 'stop-by';
  return 'pass-through';
}

export function isAtLeast(tier: Tier, floor: Tier): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(floor);
}
