import type { Centroids } from '@/lib/areas/area';
import { openAreaLookup } from '@/lib/areas/lookup';
import type { Boundaries } from '@/services/interfaces/boundaries';

function urlOf(name: string): string {
  return `${window.location.origin}/boundaries/${name}`;
}

async function fetchJson<T>(name: string): Promise<T> {
  return (await fetch(urlOf(name))).json();
}

/** Fetched from dev/public as the page loads, so the rough stand-in is never part of any bundle. */
export async function browserBoundaries(): Promise<Boundaries & { rough: boolean }> {
  const packed = new Uint8Array(await (await fetch(urlOf('lookup.bin'))).arrayBuffer());
  const lookup = openAreaLookup((offset, length) => packed.subarray(offset, offset + length));
  const centroids = await fetchJson<Centroids>('centroids.json');
  const { rough } = await fetchJson<{ rough: boolean }>('source.json');
  return {
    rough,
    lookup: async () => lookup,
    shapeUrls: async () => ({
      municipality: urlOf('municipalities.geojson'),
      prefecture: urlOf('prefectures.geojson'),
    }),
    municipalityShapes: () => fetchJson('municipalities.geojson'),
    centroids: () => centroids,
  };
}
