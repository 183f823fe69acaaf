import { existsSync, openSync, readFileSync, readSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { AreaLookup, Centroids } from '@/lib/areas/area';
import { openAreaLookup, type ReadBytes } from '@/lib/areas/lookup';
import type { Boundaries } from '@/services/interfaces/boundaries';

import { ASSET_FILES, ASSETS_FOLDER } from './files';

/** The built boundaries, for Node. Like the phone, it reads the lookup through a file handle. */
export function boundariesOnDisk(folder: string = ASSETS_FOLDER): Boundaries {
  let lookup: AreaLookup | undefined;
  let centroids: Centroids | undefined;

  function built(name: string): string {
    const file = path.join(folder, name);
    if (!existsSync(file)) throw new Error(`${file} is missing. Build it with \`npm run boundaries\`.`);
    return file;
  }

  return {
    lookup: async () => (lookup ??= openAreaLookup(fileReader(built(ASSET_FILES.lookup)))),
    shapeUrls: async () => ({
      municipality: pathToFileURL(built(ASSET_FILES.municipality)).href,
      prefecture: pathToFileURL(built(ASSET_FILES.prefecture)).href,
    }),
    municipalityShapes: async () => JSON.parse(readFileSync(built(ASSET_FILES.municipality), 'utf8')),
    centroids: () => (centroids ??= JSON.parse(readFileSync(built(ASSET_FILES.centroids), 'utf8')) as Centroids),
  };
}

function fileReader(file: string): ReadBytes {
  const handle = openSync(file, 'r');
  return (offset, length) => {
    const bytes = new Uint8Array(length);
    if (readSync(handle, bytes, 0, length, offset) < length) {
      throw new Error(`${file} is cut short. Build it again with \`npm run boundaries\`.`);
    }
    return bytes;
  };
}
