import { assetsOf } from './assets';
import { ASSETS_FOLDER } from './files';
import { ensureFolder } from './folder';
import { parseN03 } from './n03';
import { recipeOf } from './recipe';
import { loadSource, officialSource, type Source } from './source';

/** Builds the boundary assets unless they are up to date. It prints nothing. */
export async function ensureBoundaries(source: Source = officialSource(), folder = ASSETS_FOLDER): Promise<void> {
  await ensureFolder(folder, recipeOf(source.sha256), async () => assetsOf(parseN03(await loadSource(source))));
}
