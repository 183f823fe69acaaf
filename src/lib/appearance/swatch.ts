import { TIERS, type Tier } from '@/lib/tiers/tier';

/** Spreads the five tiers and grey over the prefectures, for pictures that show what the colours look like. */
export function swatchTier(prefCode: string): Tier | undefined {
  return TIERS[(Number(prefCode) + 1) % (TIERS.length + 1)];
}
