import { PbfReader } from 'pbf';

import type { AreaLookup } from '@/lib/areas/area';
import { type BoxTable, openBoxTable, type ReadBytes } from '@/lib/areas/box-table';
import { encloses, openOutline, type Outline, shareOfReach, UNITS_PER_DEGREE } from '@/lib/areas/outline';
import { offsetBy, type Point } from '@/lib/geo/point';

export type { ReadBytes };

/** Piers, bridges and the seams between prefectures lie outside every polygon. */
const REACH_METRES = 200;
/** A journey stays among a few polygons at a time. */
const CACHED_POLYGONS = 32;

type PackedPolygon = { code: string; outline: Outline };

/** Opens the packed boundaries. It reads their index now, and a polygon only when a point falls near its box. */
export function openAreaLookup(read: ReadBytes): AreaLookup {
  const polygons = openBoxTable(read);
  const polygonAt = cachedPolygons(polygons);

  function containing(point: Point): string | null {
    const x = point.lon * UNITS_PER_DEGREE;
    const y = point.lat * UNITS_PER_DEGREE;
    for (const id of polygons.search(x, y, x, y)) {
      const { code, outline } = polygonAt(id);
      if (encloses(outline, x, y)) return code;
    }
    return null;
  }

  function nearestInReach(point: Point): string | null {
    const x = point.lon * UNITS_PER_DEGREE;
    const y = point.lat * UNITS_PER_DEGREE;
    const corner = offsetBy(point, REACH_METRES, REACH_METRES);
    const reachX = corner.lon * UNITS_PER_DEGREE - x;
    const reachY = corner.lat * UNITS_PER_DEGREE - y;

    let nearest: { code: string | null; share: number } = { code: null, share: 1 };
    for (const id of polygons.search(x - reachX, y - reachY, x + reachX, y + reachY)) {
      const { code, outline } = polygonAt(id);
      const share = shareOfReach(outline, x, y, reachX, reachY);
      if (share <= nearest.share) nearest = { code, share };
    }
    return nearest.code;
  }

  return { containing, locate: (point) => containing(point) ?? nearestInReach(point) };
}

function cachedPolygons(polygons: BoxTable): (id: number) => PackedPolygon {
  const cache = new Map<number, PackedPolygon>();
  return (id) => {
    const cached = cache.get(id);
    if (cached) return cached;

    if (cache.size === CACHED_POLYGONS) {
      const [oldest] = cache.keys();
      cache.delete(oldest);
    }
    const polygon = openPolygon(polygons.record(id));
    cache.set(id, polygon);
    return polygon;
  };
}

function openPolygon(record: Uint8Array): PackedPolygon {
  const reader = new PbfReader(record);
  return { code: reader.readString(), outline: openOutline(reader.readBytes()) };
}
