import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';

import sharp from 'sharp';

const COLUMNS = 10;
const CELL_PIXELS = 240;
const BACKGROUND = '#DDD6C8';

export async function writeContactSheet(pictures: string[], file: string): Promise<void> {
  const cells = await Promise.all(pictures.map((picture) => sharp(picture).resize(CELL_PIXELS).png().toBuffer()));
  await mkdir(dirname(file), { recursive: true });
  await sharp(cells, { join: { across: COLUMNS, shim: 8, background: BACKGROUND } })
    .flatten({ background: BACKGROUND })
    .toFile(file);
}
