/** One unbroken stay in one municipality. */
export type Session = {
  areaCode: string;
  start: number;
  /** Null while the user is still there. */
  end: number | null;
  source: 'auto' | 'manual';
  transit: boolean;
  /** The user boarded or alighted here during a transit window. */
  isBoundaryEnd: boolean;
};

export type ClosedSession = Session & { end: number };
export type StoredSession = Session & { id: number };

/** The session as it stands at `time`: an open one ends there, and never before its start. */
export function closedAt<T extends Session>(session: T, time: number): T & ClosedSession {
  return { ...session, end: session.end ?? Math.max(session.start, time) };
}
