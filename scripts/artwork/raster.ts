import sharp, { type Sharp } from 'sharp';

import { markup, type Art } from './pen';

/** A square picture that shows the art out to 100 on each side. */
export function rasterize(art: Art, pixels: number): Sharp {
  const size = `width="${pixels}" height="${pixels}" viewBox="-100 -100 200 200"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${markup(art)}</svg>`));
}
