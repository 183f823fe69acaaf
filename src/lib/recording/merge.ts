import isEqual from 'lodash-es/isEqual';

import { endAt, spanOf, type Session, type Span, type StoredSession } from './session';

/** Sessions that only touch do not overlap. Two that begin together do, even with no length. */
export function overlaps(a: Span, b: Span): boolean {
  return a.start === b.start || (a.start < b.end && b.start < a.end);
}

type MergePlan = {
  added: Session[];
  updated: { before: StoredSession; after: StoredSession }[];
  removed: StoredSession[];
};

/** What to write so that one area's stored and incoming sessions no longer overlap. */
export function planMerge(stored: StoredSession[], incoming: Session[], now: number): MergePlan {
  const plan: MergePlan = { added: [], updated: [], removed: [] };
  for (const run of overlappingRuns([...stored, ...incoming], now)) {
    const storedOfRun = run.filter((session): session is StoredSession => 'id' in session);
    if (storedOfRun.length === 0) {
      plan.added.push(run.length === 1 ? run[0] : unionOf(run, now));
    } else if (run.length > 1) {
      const [before, ...absorbed] = storedOfRun;
      // Only stored flags count, so that an older file undoes no tidy-up.
      const after = { ...unionOf(run, now), id: before.id, transit: storedOfRun.every((session) => session.transit) };
      if (!isEqual(before, after)) plan.updated.push({ before, after });
      plan.removed.push(...absorbed);
    }
  }
  return plan;
}

function overlappingRuns(sessions: Session[], now: number): Session[][] {
  const spans = sessions.map((session) => ({ start: session.start, end: endAt(session, now), members: [session] }));
  const runs: typeof spans = [];
  for (const span of spans.sort((a, b) => a.start - b.start || a.end - b.end)) {
    const run = runs.at(-1);
    if (run && overlaps(run, span)) {
      run.members.push(...span.members);
      run.end = Math.max(run.end, span.end);
    } else {
      runs.push(span);
    }
  }
  return runs.map((run) => run.members);
}

function unionOf(run: Session[], now: number): Session {
  const { start, end } = spanOf(run, now);
  const isOpen = end <= now && run.some((session) => session.end === null);
  return {
    areaCode: run[0].areaCode,
    start,
    end: isOpen ? null : end,
    source: run.every((session) => session.source === 'manual') ? 'manual' : 'auto',
    transit: run.every((session) => session.transit),
    isBoundaryEnd: run.some((session) => session.isBoundaryEnd),
  };
}
