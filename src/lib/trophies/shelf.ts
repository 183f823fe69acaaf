import type { Difficulty } from '@/lib/settings/settings';

import type { Award } from './award';
import { progressOf, type Progress, type TrophyFacts } from './rules';
import { TROPHIES } from './trophies';
import type { Trophy } from './trophy';

/** What may be shown of a trophy. A hidden one carries only its hint, so that no screen can give it away. */
export type Slot =
  | { state: 'earned'; id: string; trophy: Trophy; earnedAt: number }
  | { state: 'open'; id: string; trophy: Trophy; progress: Progress }
  | { state: 'hidden'; id: string; hint: NonNullable<Trophy['hint']> };

export function shelfOf(difficulty: Difficulty, awards: Award[], facts: TrophyFacts): Slot[] {
  return TROPHIES.filter((trophy) => trophy.difficulty === difficulty).map((trophy) => {
    const { id, hint } = trophy;
    const award = awards.find(({ trophyId }) => trophyId === id);
    if (award) return { state: 'earned', id, trophy, earnedAt: award.earnedAt };
    if (hint) return { state: 'hidden', id, hint };
    return { state: 'open', id, trophy, progress: progressOf(trophy.rule, facts) };
  });
}
