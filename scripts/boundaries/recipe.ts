import { createHash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_FOLDER } from './files';

const BUILD_CODE = [
  'scripts/boundaries/*.ts',
  'src/lib/areas/{box-table,outline}.ts',
  // Its index is stored as it is, in a format that can change between versions.
  'node_modules/flatbush/package.json',
];

/** A hash of what the assets are made from, and of the code that makes them. */
export function recipeOf(input: string, moreCode: string[] = []): string {
  const recipe = createHash('sha256').update(input);
  for (const file of globSync([...BUILD_CODE, ...moreCode], { cwd: PROJECT_FOLDER }).sort()) {
    recipe.update(readFileSync(path.join(PROJECT_FOLDER, file)));
  }
  return recipe.digest('hex');
}
