import { readAwards, saveAward } from '@/db/awards';
import type { Database } from '@/db/database';
import { mostTownsInAClosedDay, townsSoFarOn } from '@/db/day-counts';
import { readRecorderState, readSettings } from '@/db/documents';
import { readOpenSession } from '@/db/sessions';
import { readSummaries } from '@/db/summaries';
import { activeWindow } from '@/db/transit-windows';
import { SETTLED_MS } from '@/lib/recording/departure';
import { closedAt, type ClosedSession, type Session } from '@/lib/recording/session';
import { japanDay } from '@/lib/time/japan';
import { progressOf } from '@/lib/trophies/rules';
import { TROPHIES } from '@/lib/trophies/trophies';
import type { Trophy } from '@/lib/trophies/trophy';

import { visitsAt } from './reading';

/** Awards each trophy of the current difficulty whose rule is now met, and returns those. */
export function awardTrophies(db: Database, now: number): Trophy[] {
  const { difficulty } = readSettings(db);
  const settled = settledPartOfOpenSession(db, now);
  const facts = {
    visits: visitsAt({ summaries: readSummaries(db), open: settled }, difficulty, now),
    mostTownsInADay: mostTownsInADay(db, settled),
  };
  const held = new Set(readAwards(db).map((award) => award.trophyId));

  const earned = TROPHIES.filter((trophy) => {
    if (trophy.difficulty !== difficulty || held.has(trophy.id)) return false;
    const { have, need } = progressOf(trophy.rule, facts);
    return have >= need;
  });
  for (const trophy of earned) saveAward(db, { trophyId: trophy.id, difficulty, earnedAt: now });
  return earned;
}

export function mostTownsInADay(db: Database, open: Session | null): number {
  return Math.max(mostTownsInAClosedDay(db), open ? townsSoFarOn(db, japanDay(open.start)) : 0);
}

/** An award is permanent, so the open session counts only once it cannot turn out to be a stray or transit. */
function settledPartOfOpenSession(db: Database, now: number): ClosedSession | null {
  const open = readOpenSession(db);
  const { lastFix } = readRecorderState(db);
  if (!open || !lastFix || lastFix.time - open.start < SETTLED_MS || activeWindow(db, now)) return null;
  return closedAt(open, lastFix.time);
}
