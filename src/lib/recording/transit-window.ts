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
