import { mkdir, rm } from 'node:fs/promises';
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

/** Taken from the id, so that adding a trophy leaves the other pictures as they are. */
function inkSeed(id: string): number {
  return Buffer.from(id).reduce((sum, byte) => sum + byte, 0);
}

async function writeStamp(id: string): Promise<string> {
  if (!STAMPS[id]) throw new Error(`The trophy ${id} has no scene in scripts/artwork/scenes.`);
  const file = join(STAMP_FOLDER, `${id}.webp`);
  await rasterize(pressed(framed(STAMPS[id]), inkSeed(id)), STAMP_PIXELS)
    .webp({ quality: 60, alphaQuality: 60, smartSubsample: true })
    .toFile(file);
  return file;
}

async function main(): Promise<void> {
  await rm(STAMP_FOLDER, { recursive: true, force: true });
  await mkdir(STAMP_FOLDER, { recursive: true });
  const files = await Promise.all(TROPHIES.map((trophy) => writeStamp(trophy.id)));
  await writeContactSheet(files, CONTACT_SHEET);
  await writeAppIcons('assets/images');
  console.log(`Drew ${files.length} stamps and the app's icons. See ${CONTACT_SHEET}.`);
}

void main();
