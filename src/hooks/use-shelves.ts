import type { Difficulty } from '@/lib/settings/settings';
import { shelfOf, type Slot } from '@/lib/trophies/shelf';
import { mostTownsInADay } from '@/services/awards';
import { visitsAt } from '@/services/reading';
import { useStored } from '@/store/use-stored';

import { useQuery } from './use-query';
import type { LiveVisits } from './use-visits';

export function useShelves({ totals, now }: LiveVisits): Record<Difficulty, Slot[]> {
  const awards = useStored((stored) => stored.awards);
  const biggestDay = useQuery(mostTownsInADay, totals.open);
  const shelf = (difficulty: Difficulty): Slot[] =>
    shelfOf(difficulty, awards, { visits: visitsAt(totals, difficulty, now), mostTownsInADay: biggestDay });
  return { normal: shelf('normal'), high: shelf('high') };
}
