import type { PlacedFix } from './fix';

/** How the open session began. */
export type Entry = {
  /** Faster than anything on the ground. */
  fast: boolean;
  /** As the first session of a transit window that found none open. */
  boarding: boolean;
};

/** How to take back the fix at `at`, which changed the area. */
export type Interruption = {
  at: number;
  before: Pick<RecorderState, 'stoppedAt' | 'lastClosedAt' | 'entry'> & { lastFix: PlacedFix };
  /** The session that the fix closed, if one was open. */
  closed: { areaCode: string; start: number; becameTransit: boolean } | null;
};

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
  entry: Entry;
  /** Set while `lastFix` is one that changed the area, and so may yet prove to be a stray. */
  interrupted: Interruption | null;
};

export const NEW_RECORDER_STATE: RecorderState = {
  lastFix: null,
  ignoreUntil: 0,
  stoppedAt: null,
  workingAt: 0,
  lastClosedAt: 0,
  entry: { fast: false, boarding: false },
  interrupted: null,
};
