import type { Tier } from '@/lib/tiers/tier';
import type { Visit } from '@/lib/tiers/visits';

export function codesByTier(visits: Iterable<Pick<Visit, 'areaCode' | 'tier'>>): Record<Tier, string[]> {
  const codes: Record<Tier, string[]> = { 'pass-through': [], 'stop-by': [], stay: [], overnight: [], 'long-stay': [] };
  for (const visit of visits) codes[visit.tier].push(visit.areaCode);
  return codes;
}
