import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { TROPHIES } from '@/lib/trophies/trophies';

import { writeAppIcons } from './app-icons';
import { writeContactSheet } from './contact-sheet';
import { rasterize } from './raster';
import { STAMPS } from './scenes';
import { framed, pressed } from './stamp';

const STAMP_FOLDER = 'assets/stamps';
const STAMP_PIXELS = 768;
const CONTACT_SHEET = 'screenshots/stamps.png';

/** Taken from the id, so that a new trophy leaves the others as they are. Some large seeds give blotchy noise. */
function inkSeed(id: string): number {
  return Buffer.from(id).reduce((sum, byte) => sum + byte, 0) % 100;
}

function stampFile(id: string): string {
  return join(STAMP_FOLDER, `${id}.webp`);
}

async function writeStamp(id: string): Promise<void> {
  if (!STAMPS[id]) throw new Error(`There is no scene for ${id} in scripts/artwork/scenes.`);
  await rasterize(pressed(framed(STAMPS[id]), inkSeed(id)), STAMP_PIXELS)
    .webp({ quality: 60, alphaQuality: 60, smartSubsample: true })
    .toFile(stampFile(id));
}

/** Draws the stamps that are named, or else every stamp and the app's icons. */
async function main(namedIds: string[]): Promise<void> {
  const allIds = TROPHIES.map((trophy) => trophy.id);
  const drawsAll = namedIds.length === 0;
  await mkdir(STAMP_FOLDER, { recursive: true });
  await Promise.all((drawsAll ? allIds : namedIds).map(writeStamp));
  if (drawsAll) await writeAppIcons('assets/images');
  await writeContactSheet(allIds.map(stampFile), CONTACT_SHEET);
  console.log(`Done. All the stamps are on ${CONTACT_SHEET}.`);
}

void main(process.argv.slice(2));
