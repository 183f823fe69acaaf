import type { Point } from '@/lib/geo/point';

export type MapView = { center: Point; zoom: number };

/** How many points wide Japan is at zoom 0, with a margin. Each zoom level doubles it. */
const JAPAN_WIDTH_POINTS = 30;

export function allOfJapan(screenWidthPoints: number): MapView {
  return { center: { lat: 36.5, lon: 137 }, zoom: Math.log2(screenWidthPoints / JAPAN_WIDTH_POINTS) };
}

/** About a prefecture across. */
export function aroundTown({ lat, lon }: Point): MapView {
  return { center: { lat, lon }, zoom: 8 };
}

/** A town and its neighbours. */
export function closeTo({ lat, lon }: Point): MapView {
  return { center: { lat, lon }, zoom: 10 };
}
