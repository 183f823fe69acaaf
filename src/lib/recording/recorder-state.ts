import type { PlacedFix } from './fix';
import type { StoredSession } from './session';

/** How things stood before the fix at `at` closed `session`. */
export type Interruption = { at: number; session: StoredSession; lastFix: PlacedFix; enteredFast: boolean };

/** What the recorder carries from one fix to the next. It is stored, since Android may restart between any two. */
export type RecorderState = {
  lastFix: PlacedFix | null;
  /** Fixes up to this time were thrown away for good, by delete-all or as a stray. */
  ignoreUntil: number;
  /** When the app last found recording stopped. Null once a fix has come since. */
  stoppedAt: number | null;
  /** When the app last found recording working. */
  workingAt: number;
  /** When a session was last closed, to tell whether one was open as a transit window began. */
  lastClosedAt: number;
  /** The open session was entered faster than anything on the ground. */
  enteredFast: boolean;
  /** Set while `lastFix` is one that closed a session, and so may yet prove to be a stray. */
  interrupted: Interruption | null;
};

export const NEW_RECORDER_STATE: RecorderState = {
  lastFix: null,
  ignoreUntil: 0,
  stoppedAt: null,
  workingAt: 0,
  lastClosedAt: 0,
  enteredFast: false,
  interrupted: null,
};
