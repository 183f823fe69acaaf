import { MUNICIPALITIES } from '@/lib/areas/catalogue';
import { openAreaLookup } from '@/lib/areas/lookup';
import { offsetBy } from '@/lib/geo/point';

import { packLookup } from '../../scripts/boundaries/pack';
import { areaShape, areaShapes } from '../../scripts/boundaries/shapes';

const ORIGIN = { lat: 30, lon: 138 };
const WIDTH_KM = 20;

/** A point on the made-up map. Its land is a strip 20 km wide that runs north; all around is sea. */
export function at(northKm, eastKm = 0) {
  return offsetBy(offsetBy(ORIGIN, northKm * 1000, 0), 0, eastKm * 1000);
}

function town(code, southKm, northKm) {
  return { code, southKm, northKm, ...at((southKm + northKm) / 2) };
}

// Real codes on made-up rectangles. Each town is also the point at its own centre.
export const SETAGAYA = town('13112', 0, 10);
export const OTA = town('13111', 10, 20);
export const KAWAGUCHI = town('11203', 20, 30);
export const MACHIDA = town('13209', 30, 40);
export const SAGAMIHARA = town('14150', 40, 50);
export const ODAWARA = town('14206', 50, 60);
export const NARITA = town('12211', 60, 70);
export const OARAI = town('08309', 70, 80);
export const TOMAKOMAI = town('01213', 780, 790);
export const FUKUOKA = town('40130', 900, 910);
export const NAHA = town('47201', 1560, 1570);

export const TOWNS = [SETAGAYA, OTA, KAWAGUCHI, MACHIDA, SAGAMIHARA, ODAWARA, NARITA, OARAI, TOMAKOMAI, FUKUOKA, NAHA];

function outline({ southKm, northKm }) {
  const side = WIDTH_KM / 2;
  const corners = [at(southKm, -side), at(southKm, side), at(northKm, side), at(northKm, -side), at(southKm, -side)];
  return corners.map(({ lat, lon }) => [lon, lat]);
}

const shapes = areaShapes(TOWNS.map((each) => areaShape(each.code, [[outline(each)]])));
const packed = packLookup(shapes);
const lookup = openAreaLookup((offset, length) => packed.subarray(offset, offset + length));

/** Every other municipality has a centroid far out at sea, in code order. */
const centroids = Object.fromEntries([
  ...MUNICIPALITIES.map(({ code }, index) => [code, at(2000 + index)]),
  ...TOWNS.flatMap(({ code, lat, lon }) => [code, code.slice(0, 2)].map((area) => [area, { lat, lon }])),
]);

export const madeUpBoundaries = {
  lookup: async () => lookup,
  shapeUrls: async () => ({ municipality: 'municipalities.geojson', prefecture: 'prefectures.geojson' }),
  municipalityShapes: async () => shapes,
  centroids: () => centroids,
};
