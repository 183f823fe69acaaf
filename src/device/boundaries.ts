import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';

import type { AreaLookup } from '@/lib/areas/area';
import { openAreaLookup } from '@/lib/areas/lookup';
import type { Boundaries } from '@/services/interfaces/boundaries';

import { boundaryAssets } from './boundary-assets';

export function createBoundaries(): Boundaries {
  let lookup: Promise<AreaLookup> | null = null;

  return {
    lookup() {
      lookup ??= openLookup().catch((error: unknown) => {
        lookup = null;
        throw error;
      });
      return lookup;
    },

    async shapeUrls() {
      const [municipality, prefecture] = await Promise.all([
        fileUrlOf(boundaryAssets.municipalities()),
        fileUrlOf(boundaryAssets.prefectures()),
      ]);
      return { municipality, prefecture };
    },

    async municipalityShapes() {
      return new File(await fileUrlOf(boundaryAssets.municipalities())).json();
    },

    centroids: boundaryAssets.centroids,
  };
}

async function openLookup(): Promise<AreaLookup> {
  // The file stays open for the life of the process, and each lookup reads only the polygons that it needs.
  const handle = new File(await fileUrlOf(boundaryAssets.lookup())).open(FileMode.ReadOnly);
  try {
    return openAreaLookup((offset, length) => {
      handle.offset = offset;
      return handle.readBytesSync(length);
    });
  } catch (error) {
    handle.close();
    throw error;
  }
}

/** In a release build this uses no network: iOS gives the bundled file, and Android a copy in the cache. */
async function fileUrlOf(assetId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`The boundary asset "${name}" has no local file.`);
  return localUri;
}
