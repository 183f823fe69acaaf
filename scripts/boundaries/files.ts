import path from 'node:path';

export const PROJECT_FOLDER = path.resolve(__dirname, '../..');
/** What the phone build bundles. Only the official boundaries are ever written here. */
export const ASSETS_FOLDER = path.join(PROJECT_FOLDER, 'assets/boundaries');

export const ASSET_FILES = {
  lookup: 'lookup.bin',
  municipality: 'municipalities.geojson',
  prefecture: 'prefectures.geojson',
  centroids: 'centroids.json',
} as const;

/** The contents of a folder, by file name. */
export type Files = Record<string, Uint8Array | string>;
