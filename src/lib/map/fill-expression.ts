import { TIERS, type Tier } from '@/lib/tiers/tier';

/** Pairs of codes and their colour, then the colour of every other area. */
type MatchByCode = ['match', ['get', 'code'], string[], string, ...(string[] | string)[], string];

/** The fill colour of every area, as one style expression. A code must be in one tier at most. */
export function fillExpression(
  codesByTier: Record<Tier, string[]>,
  tierColors: Record<Tier, string>,
  unvisited: string,
): MatchByCode | string {
  // The map rejects a match with an empty list of codes, or with no branch at all.
  const [first, ...others] = TIERS.filter((tier) => codesByTier[tier].length > 0);
  if (!first) return unvisited;

  const branch = (tier: Tier): [string[], string] => [codesByTier[tier], tierColors[tier]];
  return ['match', ['get', 'code'], ...branch(first), ...others.flatMap(branch), unvisited];
}
