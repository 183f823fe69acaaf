import { readFileSync } from 'node:fs';
import path from 'node:path';

import { assetsOf } from '../../scripts/boundaries/assets';
import { ensureBoundaries } from '../../scripts/boundaries/ensure';
import { ASSET_FILES, ASSETS_FOLDER, type Files, PROJECT_FOLDER } from '../../scripts/boundaries/files';
import { ensureFolder } from '../../scripts/boundaries/folder';
import { recipeOf } from '../../scripts/boundaries/recipe';
import { runCommand } from '../cli/command';
import { roughShapes } from './rough-shapes';

/** Served to the dev entry. No phone build reads it, and the rough map is written nowhere else. */
const PUBLIC_FOLDER = path.join(PROJECT_FOLDER, 'dev/public/boundaries');
const DEV_BUILD_CODE = ['dev/boundaries/*.ts', 'src/lib/areas/catalogue.json'];

runCommand(async () => {
  const rough = process.env.BOUNDARIES_ROUGH === '1' || !(await canHaveOfficial());
  console.log(rough ? 'Using a rough stand-in map. Its borders are made up.' : 'Using the official boundaries.');

  await ensureFolder(PUBLIC_FOLDER, recipeOf(rough ? 'rough' : 'official', DEV_BUILD_CODE), async () => ({
    ...(rough ? assetsOf(roughShapes()) : officialAssets()),
    'source.json': JSON.stringify({ rough }),
  }));
});

async function canHaveOfficial(): Promise<boolean> {
  try {
    await ensureBoundaries();
    return true;
  } catch (error) {
    console.warn((error as Error).message);
    return false;
  }
}

function officialAssets(): Files {
  return Object.fromEntries(
    Object.values(ASSET_FILES).map((name) => [name, readFileSync(path.join(ASSETS_FOLDER, name))]),
  );
}
