import { distanceMetres, type Point } from '@/lib/geo/point';
import type { Fix } from '@/lib/recording/fix';
import { travelMs } from '@/lib/recording/speed';
import { MINUTE_MS } from '@/lib/time/units';

const STEP_METRES = 500;

/** Reached in a straight line at `kmh`, and left after `restMinutes`. */
type Stop = Point & { name: string; kmh: number; restMinutes: number };

const STOPS: Stop[] = [
  { name: 'Home', lat: 35.65, lon: 139.65, kmh: 5, restMinutes: 30 },
  { name: 'The office', lat: 35.69, lon: 139.76, kmh: 30, restMinutes: 450 },
  { name: 'Home', lat: 35.65, lon: 139.65, kmh: 30, restMinutes: 900 },
  { name: 'Kamakura', lat: 35.32, lon: 139.55, kmh: 50, restMinutes: 180 },
  { name: 'Isehara', lat: 35.4, lon: 139.31, kmh: 50, restMinutes: 20 },
  { name: 'Hakone', lat: 35.23, lon: 139.05, kmh: 40, restMinutes: 960 },
  { name: 'Lake Kawaguchi', lat: 35.5, lon: 138.76, kmh: 40, restMinutes: 150 },
  { name: 'Kōfu', lat: 35.67, lon: 138.57, kmh: 50, restMinutes: 45 },
  { name: 'Matsumoto', lat: 36.23, lon: 137.97, kmh: 80, restMinutes: 900 },
  { name: 'Nagano', lat: 36.64, lon: 138.19, kmh: 70, restMinutes: 140 },
  { name: 'Karuizawa', lat: 36.34, lon: 138.63, kmh: 200, restMinutes: 2 },
  { name: 'Takasaki', lat: 36.32, lon: 139.01, kmh: 200, restMinutes: 2 },
  { name: 'Kawagoe', lat: 35.92, lon: 139.48, kmh: 120, restMinutes: 0 },
];

/** A day's commute, then two days around central Honshu and back by bullet train, starting after `time`. */
export function sampleTrip(time: number): Fix[] {
  const fixes: Fix[] = [];
  let from: Point = STOPS[0];
  for (const to of STOPS) {
    const metres = distanceMetres(from, to);
    const steps = Math.max(1, Math.round(metres / STEP_METRES));
    for (let step = 1; step <= steps; step++) {
      time += Math.ceil(travelMs(metres / steps, to.kmh)) + 1;
      const lat = from.lat + ((to.lat - from.lat) * step) / steps;
      const lon = from.lon + ((to.lon - from.lon) * step) / steps;
      fixes.push({ time, lat, lon, accuracyMetres: 30 });
    }
    time += to.restMinutes * MINUTE_MS;
    from = to;
  }
  return fixes;
}
