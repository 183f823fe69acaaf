import type { Database } from '@/db/database';
import { readRecorderState, readSettings, updateRecorderState, updateSettings } from '@/db/documents';
import { latestFixTime } from '@/db/fixes';
import { pullBackFutureTimes, readFutureRun } from '@/db/future-times';
import { sessionsSince } from '@/db/sessions';
import type { Fix } from '@/lib/recording/fix';
import type { Session } from '@/lib/recording/session';
import { forgetFuture, hasClockJumped, pullBackFor, type PullBack } from '@/lib/recording/wrong-clock';

import { endOpenSession } from './stop';

/**
 * Lets recording go on after the phone's clock has been changed, and does nothing otherwise.
 * `waiting` are the fixes about to be stored, oldest first. Returns the sessions that it touched.
 */
export function repairClock(db: Database, now: number, waiting: Fix[]): Session[] {
  const state = forgetFuture(readRecorderState(db), now);
  updateRecorderState(db, state);
  const hasJumped = hasClockJumped(state.lastFix?.time ?? null, latestFixTime(db), now);

  const touched = [...(hasJumped ? endOpenSession(db) : []), ...pullBackFuture(db, now, waiting)];
  if (hasJumped) updateRecorderState(db, { lastFix: null, ignoreUntil: latestFixTime(db, now - 1) ?? 0 });
  return touched;
}

function pullBackFuture(db: Database, now: number, waiting: Fix[]): Session[] {
  const run = readFutureRun(db, now);
  if (!run) {
    pullBackUnlockClocks(db, now, 0);
    return [];
  }
  const lastSoundFixAt = latestFixTime(db, now);
  const resumesAt = waiting.find((fix) => fix.time > (lastSoundFixAt ?? 0))?.time ?? now;
  const pullBack = pullBackFor(run, lastSoundFixAt, resumesAt);
  return pullBack ? pullBackRecords(db, now, pullBack) : [];
}

function pullBackRecords(db: Database, now: number, pullBack: PullBack): Session[] {
  const before = sessionsSince(db, now);
  pullBackFutureTimes(db, now, pullBack);
  pullBackUnlockClocks(db, now, pullBack.byMs);
  return [...before, ...sessionsSince(db, pullBack.earliest)];
}

function pullBackUnlockClocks(db: Database, now: number, byMs: number): void {
  const settings = readSettings(db);
  for (const clock of ['recordingStartedAt', 'highSince'] as const) {
    const time = settings[clock];
    if (time !== null && time > now) updateSettings(db, { [clock]: Math.min(now, time - byMs) });
  }
}
