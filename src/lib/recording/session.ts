import groupBy from 'lodash-es/groupBy';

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

export type Span = { start: number; end: number };

/** The session's end as it stands at `time`: an open one ends there, and never before its start. */
export function endAt(session: Session, time: number): number {
  return session.end ?? Math.max(session.start, time);
}

export function closedAt<T extends Session>(session: T, time: number): T & ClosedSession {
  return { ...session, end: endAt(session, time) };
}

export function isClosed<T extends Session>(session: T): session is T & ClosedSession {
  return session.end !== null;
}

/** From the earliest start to the latest end. */
export function spanOf(sessions: Session[], now: number): Span {
  const span = { start: Infinity, end: -Infinity };
  for (const session of sessions) {
    span.start = Math.min(span.start, session.start);
    span.end = Math.max(span.end, endAt(session, now));
  }
  return span;
}

export function byArea(sessions: Session[]): Session[][] {
  return Object.values(groupBy(sessions, (session) => session.areaCode));
}
