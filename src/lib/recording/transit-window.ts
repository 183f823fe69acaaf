/** A stretch of time in which towns that are only passed through do not count. */
export type TransitWindow = {
  start: number;
  /** Null when the user chose no end. */
  end: number | null;
  stoppedAt: number | null;
};

export function windowEnd(window: TransitWindow): number {
  return Math.min(window.end ?? Infinity, window.stoppedAt ?? Infinity);
}

export function isInsideWindow(window: TransitWindow, time: number): boolean {
  return window.start <= time && time < windowEnd(window);
}

/** Whether a session that has been open from `start` to `time` saw a window begin or end: a boarding or an alighting. */
export function spansWindowEdge(start: number, time: number, windows: TransitWindow[]): boolean {
  return windows.some((window) => [window.start, windowEnd(window)].some((edge) => start <= edge && edge <= time));
}

/** Whether a session that opens at `time` is the boarding one, because none has been open since the window began. */
export function isFirstInWindow(time: number, lastClosedAt: number, windows: TransitWindow[]): boolean {
  return windows.some((window) => isInsideWindow(window, time) && lastClosedAt < window.start);
}
