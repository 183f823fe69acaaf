import { distanceMetres } from '@/lib/geo/point';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/units';

import type { PlacedFix } from './fix';
import type { Entry } from './recorder-state';
import type { StoredSession } from './session';
import { travelMs } from './speed';
import { isInsideWindow, spansWindowEdge, type TransitWindow } from './transit-window';

/** A jump this long is a flight or a ferry, whose hours would otherwise go to the airport's or the port's town. */
const UNSEEN_JOURNEY_METRES = 100_000;
const AIRLINER_KMH = 800;
/** After a longer silence, nothing tells how much of it was spent before leaving. */
const LONGEST_WAIT_MS = 6 * HOUR_MS;
/** No plane is over one town for this long, so a session whose fixes span it is a real visit. */
export const SETTLED_MS = 15 * MINUTE_MS;

/** How a session was left. */
type Departure = {
  /** The session's own last fix. */
  lastFix: PlacedFix;
  /** The first fix elsewhere. */
  fix: PlacedFix;
  entry: Entry;
  leftFast: boolean;
  /** Those that had not ended when the session began. */
  windows: TransitWindow[];
};

export function closeOnDeparture(session: StoredSession, departure: Departure): StoredSession {
  const { entry, fix, windows } = departure;
  // Worked out afresh: a fix that comes late can show that the user had left before a window began or ended.
  const isBoundaryEnd = entry.boarding || spansWindowEdge(session.start, fix.time, windows);
  const wasRiddenThrough = !isBoundaryEnd && windows.some((window) => isInsideWindow(window, session.start));
  const transit = session.transit || wasRiddenThrough || wasFlownOver(session, departure);
  return { ...session, end: departureTime(departure), transit, isBoundaryEnd };
}

function isUnseenJourney({ lastFix, fix }: Departure): boolean {
  return distanceMetres(lastFix, fix) > UNSEEN_JOURNEY_METRES;
}

function departureTime(departure: Departure): number {
  const { lastFix, fix } = departure;
  if (!isUnseenJourney(departure)) return fix.time;
  if (fix.time - lastFix.time > LONGEST_WAIT_MS) return lastFix.time;
  return Math.max(lastFix.time, Math.round(fix.time - travelMs(distanceMetres(lastFix, fix), AIRLINER_KMH)));
}

function wasFlownOver(session: StoredSession, departure: Departure): boolean {
  if (!departure.entry.fast) return false;
  if (departure.lastFix.time - session.start >= SETTLED_MS) return false;
  return departure.leftFast || isUnseenJourney(departure);
}
