import { hash } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Files } from './files';

/** Its first line is the recipe. Each other line is the hash and name of a file. */
const STAMP_FILE = 'stamp.txt';

/**
 * Fills a folder with what `make` gives, unless it already holds that, undamaged, from the same recipe: a string that
 * changes whenever the result would.
 */
export async function ensureFolder(folder: string, recipe: string, make: () => Promise<Files>): Promise<void> {
  if (isUpToDate(folder, recipe)) return;
  const files = await make();
  const stamp = [recipe, ...Object.entries(files).map(([name, content]) => `${hash('sha256', content)} ${name}`)].join(
    '\n',
  );
  writeAll(folder, { ...files, [STAMP_FILE]: stamp });
}

function isUpToDate(folder: string, recipe: string): boolean {
  const stamp = path.join(folder, STAMP_FILE);
  if (!existsSync(stamp)) return false;
  const [builtFrom, ...lines] = readFileSync(stamp, 'utf8').split('\n');
  return builtFrom === recipe && lines.every((line) => isIntact(folder, line));
}

function isIntact(folder: string, stampLine: string): boolean {
  const [expected, name] = stampLine.split(' ');
  const file = `${folder}/${name}`;
  return existsSync(file) && hash('sha256', readFileSync(file)) === expected;
}

/** Nothing is moved into the folder until everything is written, so a full disk leaves it as it was. */
function writeAll(folder: string, files: Files): void {
  mkdirSync(path.dirname(folder), { recursive: true });
  const staging = mkdtempSync(`${folder}-`);
  try {
    for (const [name, content] of Object.entries(files)) writeFileSync(path.join(staging, name), content);
    mkdirSync(folder, { recursive: true });
    for (const name of Object.keys(files)) renameSync(path.join(staging, name), path.join(folder, name));
  } finally {
    rmSync(staging, { recursive: true });
  }
}
