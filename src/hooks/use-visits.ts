import { sortVisits, type VisitSort } from '@/lib/stats/visit-list';
import { stayProgress, type StayProgress } from '@/lib/tiers/open-session';
import type { Visit, Visits } from '@/lib/tiers/visits';
import { readTotals, visitsAt, type Totals } from '@/services/reading';
import { useStored } from '@/store/use-stored';

import { useNow, useQuery } from './use-query';
import { useWords } from './use-words';

export type LiveVisits = { visits: Visits; progress: StayProgress | null; totals: Totals; now: number };

/** What is visited at the current difficulty, with the open session counted up to now. */
export function useVisits(): LiveVisits {
  const totals = useQuery(readTotals);
  const difficulty = useStored((stored) => stored.settings.difficulty);
  const now = useNow();
  return {
    visits: visitsAt(totals, difficulty, now),
    progress: stayProgress(totals.summaries, totals.open, difficulty, now),
    totals,
    now,
  };
}

export function useSortedVisits(sort: VisitSort): Visit[] {
  const { visits } = useVisits();
  const { language } = useWords();
  return sortVisits([...visits.municipality.values()], sort, language);
}
