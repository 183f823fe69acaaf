import { distanceMetres } from '@/lib/geo/point';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/units';

import type { PlacedFix } from './fix';
import type { StoredSession } from './session';
import { travelMs } from './speed';
import { isInsideWindow, type TransitWindow } from './transit-window';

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
  enteredFast: boolean;
  leftFast: boolean;
  windows: TransitWindow[];
};

export function closeOnDeparture(session: StoredSession, departure: Departure): StoredSession {
  const transit = session.transit || wasFlownOver(session, departure) || wasRiddenThrough(session, departure);
  return { ...session, end: departureTime(departure), transit };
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
  if (!departure.enteredFast) return false;
  if (departure.lastFix.time - session.start >= SETTLED_MS) return false;
  return departure.leftFast || isUnseenJourney(departure);
}

function wasRiddenThrough(session: StoredSession, { fix, windows }: Departure): boolean {
  if (session.isBoundaryEnd) return false;
  return windows.some((window) => isInsideWindow(window, session.start) && isInsideWindow(window, fix.time));
}
