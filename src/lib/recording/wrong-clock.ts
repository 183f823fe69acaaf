import { DAY_MS } from '@/lib/time/units';

import type { RecorderState } from './recorder-state';

/** With no sound fix to measure against, a longer run is taken for real history under a clock that is now behind. */
const LONGEST_UNANCHORED_RUN_MS = 30 * DAY_MS;
/** A clock that is set by hand can be moved more than once. */
const SLACK_MS = DAY_MS;
/** A flat battery can reset a clock to 1970 or 2000. A date before this is never the right one. */
const EARLIEST_SOUND_TIME = Date.UTC(2020, 0, 1);

/** The first and last of the stored times that are later than now. */
export type FutureRun = { first: number; last: number };

/** Moves each time later than now back by `byMs`, keeping it between `earliest` and `latest`. */
export type PullBack = { byMs: number; earliest: number; latest: number };

/**
 * The clock has gone back if the fix stored last lies in the future. It has come forward again if that fix was stored
 * behind newer ones, and now is past them all. No session may span either jump.
 */
export function hasClockJumped(lastStoredAt: number | null, newestFixAt: number | null, now: number): boolean {
  if (lastStoredAt === null || newestFixAt === null) return false;
  return lastStoredAt > now || (lastStoredAt < newestFixAt && newestFixAt <= now);
}

/**
 * Records made under a clock that ran ahead really happened between the last sound fix and `resumesAt`, so they are
 * moved there. A run too long to fit is real history under a clock that has gone back, and must be left alone.
 */
export function pullBackFor(run: FutureRun, lastSoundFixAt: number | null, resumesAt: number): PullBack | null {
  if (resumesAt < EARLIEST_SOUND_TIME) return null;
  const roomMs = lastSoundFixAt === null ? LONGEST_UNANCHORED_RUN_MS : resumesAt - lastSoundFixAt + SLACK_MS;
  if (run.last - run.first > roomMs) return null;
  const earliest = lastSoundFixAt ?? 0;
  const latest = Math.max(earliest, resumesAt - 1);
  return { byMs: run.last - latest, earliest, latest };
}

/** A remembered time that is later than now came from a wrong clock, and must block nothing. */
export function forgetFuture(state: RecorderState, now: number): RecorderState {
  const sound = (time: number): number => (time > now ? 0 : time);
  return {
    ...state,
    ignoreUntil: sound(state.ignoreUntil),
    workingAt: sound(state.workingAt),
    lastClosedAt: sound(state.lastClosedAt),
    stoppedAt: state.stoppedAt === null ? null : sound(state.stoppedAt),
  };
}
