import type { Database } from '@/db/database';
import { readRecorderState, readSettings, updateRecorderState, updateSettings } from '@/db/documents';
import { latestFixTime } from '@/db/fixes';
import { pullBackFutureTimes, readFutureRun } from '@/db/future-times';
import { sessionsSince } from '@/db/sessions';
import type { Fix } from '@/lib/recording/fix';
import type { Session } from '@/lib/recording/session';
import { forgetFuture, pullBackFor, type PullBack } from '@/lib/recording/wrong-clock';

import { noteRecordingStopped } from './stop';

/**
 * Lets recording go on after the phone's clock has been changed, and does nothing otherwise.
 * `waiting` are the fixes about to be stored, oldest first. Returns the sessions that it touched.
 */
export function repairClock(db: Database, now: number, waiting: Fix[]): Session[] {
  const lastSoundFixAt = latestFixTime(db, now);
  const ended = endBrokenChain(db, lastSoundFixAt);

  const run = readFutureRun(db, now);
  const resumesAt = waiting.find((fix) => fix.time > (lastSoundFixAt ?? 0))?.time ?? now;
  const pullBack = run && pullBackFor(run, lastSoundFixAt, resumesAt);
  const moved = pullBack ? pullBackRecords(db, now, pullBack) : [];

  updateRecorderState(db, forgetFuture(readRecorderState(db), now));
  return ended.concat(moved);
}

/** When the last fix stored is not the latest one up to now, the clock has jumped, and no session may span the jump. */
function endBrokenChain(db: Database, lastSoundFixAt: number | null): Session[] {
  const { lastFix } = readRecorderState(db);
  if (!lastFix || lastFix.time === lastSoundFixAt) return [];
  updateRecorderState(db, { workingAt: 0 });
  const ended = noteRecordingStopped(db, 0);
  updateRecorderState(db, { lastFix: null, ignoreUntil: lastSoundFixAt ?? 0 });
  return ended;
}

function pullBackRecords(db: Database, now: number, pullBack: PullBack): Session[] {
  const before = sessionsSince(db, now);
  pullBackFutureTimes(db, now, pullBack);
  updateRecorderState(db, { ignoreUntil: pullBack.latest });

  const { recordingStartedAt, highSince } = readSettings(db);
  const pulled = (time: number | null): number | null =>
    time !== null && time > now ? Math.min(now, time - pullBack.byMs) : time;
  updateSettings(db, { recordingStartedAt: pulled(recordingStartedAt), highSince: pulled(highSince) });
  return [...before, ...sessionsSince(db, pullBack.earliest)];
}
