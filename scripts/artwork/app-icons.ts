import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { INDIGO, RED } from './inks';
import { circle, fill, inside, line, markup, put, rect, type Art } from './pen';
import { rasterize } from './raster';
import { pressed } from './stamp';

const APP_PAPER = '#F6F1E7';
const ICON_PIXELS = 1024;
const NOTIFICATION_PIXELS = 96;
/** Android may crop an adaptive icon to the middle 66 of its 108 points. */
const SAFE_ZONE_SCALE = 66 / 108;

type EmblemInks = { paper: string; sun: string; far: string; middle: string; near: string };

const DYED: EmblemInks = { paper: APP_PAPER, sun: RED, far: '#A3BBD9', middle: '#5A7FB4', near: INDIGO };
const MASK: EmblemInks = { paper: 'black', sun: 'white', far: 'white', middle: 'white', near: 'white' };

/** Three rows of roofs under the sun, each dyed deeper than the one behind. */
function emblem({ paper, sun, far, middle, near }: EmblemInks, gap: number): Art {
  const row = (ink: string, skyline: string): Art => [line(paper, gap, skyline), fill(ink, `${skyline} V90 H-90Z`)];
  return [
    inside(
      circle(0, 0, 79),
      fill(sun, circle(31, -42, 19)),
      row(far, 'M-90 -8 L-68 -26 L-54 -15 V-30 H-60 L-30 -54 L0 -30 H-6 V-8 H36 L60 -26 L90 -4'),
      row(middle, 'M-90 26 L-50 -4 L-20 20 H10 L44 -6 L90 28'),
      row(near, 'M-90 56 L-56 32 L-30 50 V26 H-42 L0 -10 L42 26 H30 V50 L56 32 L90 56'),
      fill(paper, rect(-36, -32, 12, 12, 1.5), rect(-58, 11, 10, 10, 1.5), rect(46, 10, 10, 10, 1.5)),
      put(fill(paper, rect(0, 0, 11, 11, 1.5)), [-13, 24], [2, 24], [-13, 39], [2, 39]),
    ),
    line(near, 9, circle(0, 0, 89)),
  ];
}

/** White on transparent, for Android to tint. */
function silhouette(gap: number): Art {
  return [
    `<mask id="emblem">${markup(emblem(MASK, gap))}</mask>`,
    `<g mask="url(#emblem)">${markup(fill('white', circle(0, 0, 100)))}</g>`,
  ];
}

export async function writeAppIcons(folder: string): Promise<void> {
  const stamp = pressed(emblem(DYED, 6), 1, APP_PAPER);
  const inSafeZone = (art: Art): Art => put(art, [0, 0, SAFE_ZONE_SCALE]);
  const pictures = {
    'icon.png': rasterize(put(stamp, [0, 0, 0.88]), ICON_PIXELS).flatten({ background: APP_PAPER }),
    'adaptive-icon.png': rasterize(inSafeZone(stamp), ICON_PIXELS),
    'adaptive-icon-monochrome.png': rasterize(inSafeZone(silhouette(9)), ICON_PIXELS),
    'splash-icon.png': rasterize(stamp, ICON_PIXELS),
    'notification-icon.png': rasterize(silhouette(13), NOTIFICATION_PIXELS),
  };
  await mkdir(folder, { recursive: true });
  for (const [name, picture] of Object.entries(pictures)) {
    await picture.png({ compressionLevel: 9 }).toFile(join(folder, name));
  }
}
