import type { AreaLevel } from '@/lib/areas/area';
import type { Point } from '@/lib/geo/point';
import type { Language } from '@/lib/settings/settings';
import type { Tier } from '@/lib/tiers/tier';

export type MapPaint = {
  /** The base map. */
  styleUrl: string;
  /** Shown in place of the base map when that does not load. */
  background: string;
  tiers: Record<Tier, string>;
  unvisited: string;
  fillOpacity: number;
  outline: string;
  /** The live dot, and the outline of the selected area. */
  accent: string;
};

export type CameraTarget = { center: Point; zoom: number; durationMs: number };

export type MapSurfaceProps = {
  level: AreaLevel;
  /** Where each level's GeoJSON is. The map loads it once; recolouring sends only `codesByTier`. */
  shapeUrls: Record<AreaLevel, string>;
  codesByTier: Record<Tier, string[]>;
  paint: MapPaint;
  language: Language;
  /** The camera moves whenever this is a new object, even with the same values. */
  camera: CameraTarget;
  /** The height that the app's own controls cover. The logo and attribution sit above it, at the left. */
  bottomInset: number;
  selectedCode?: string;
  position?: Point;
  onPress?(point: Point): void;
};
