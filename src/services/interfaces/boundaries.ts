import type { AreaLevel, AreaLookup, AreaShapes, Centroids } from '@/lib/areas/area';

/** The bundled boundary assets. Nothing is loaded until it is asked for. */
export type Boundaries = {
  /** The same lookup on every call. */
  lookup(): Promise<AreaLookup>;
  shapeUrls(): Promise<Record<AreaLevel, string>>;
  municipalityShapes(): Promise<AreaShapes>;
  centroids(): Centroids;
};
