/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles an asset that is required. */
import type { Centroids } from '@/lib/areas/area';

/** The files that `npm run boundaries` builds. Each number is Metro's id for an asset. */
export const boundaryAssets = {
  lookup: (): number => require('@/assets/boundaries/lookup.bin'),
  municipalities: (): number => require('@/assets/boundaries/municipalities.geojson'),
  prefectures: (): number => require('@/assets/boundaries/prefectures.geojson'),
  centroids: (): Centroids => require('@/assets/boundaries/centroids.json'),
};
