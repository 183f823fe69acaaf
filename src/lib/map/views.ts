import type { Point } from '@/lib/geo/point';

export type MapView = { center: Point; zoom: number };

export const ALL_OF_JAPAN: MapView = { center: { lat: 36.5, lon: 137 }, zoom: 3.7 };

/** About a prefecture across. */
export function aroundTown({ lat, lon }: Point): MapView {
  return { center: { lat, lon }, zoom: 8 };
}

/** A town and its neighbours. */
export function closeTo({ lat, lon }: Point): MapView {
  return { center: { lat, lon }, zoom: 10 };
}
