import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';

import type { Point } from '@/lib/geo/point';

export const AREA_LEVELS = ['municipality', 'prefecture'] as const;
export type AreaLevel = (typeof AREA_LEVELS)[number];

/** From north to south. Mie is in Kinki, and Okinawa in Kyushu. */
export const REGIONS = ['hokkaido', 'tohoku', 'kanto', 'chubu', 'kinki', 'chugoku', 'shikoku', 'kyushu'] as const;
export type Region = (typeof REGIONS)[number];

export type Area = {
  /** Five digits for a municipality, two for a prefecture. */
  code: string;
  prefCode: string;
  level: AreaLevel;
  region: Region;
  nameJa: string;
  /** In hiragana. */
  nameKana: string;
  nameEn: string;
};

export function prefCodeOf(code: string): string {
  return code.slice(0, 2);
}

/** Finds the municipality at a point. Both give its code, or null. */
export type AreaLookup = {
  /** The one whose polygon holds the point. */
  containing(point: Point): string | null;
  /** The one that holds the point, or else the nearest within 200 m. */
  locate(point: Point): string | null;
};

/** The light polygons of one level, for drawing and export. */
export type AreaShapes = FeatureCollection<Polygon | MultiPolygon, { code: string }>;

/** A point on the land of each municipality and prefecture, by code. */
export type Centroids = Record<string, Point>;
