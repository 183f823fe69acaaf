import polygonClipping from 'polygon-clipping';
import { feature } from 'topojson-client';
import { presimplify } from 'topojson-simplify';

import type { AreaShapes } from '@/lib/areas/area';

import { type Borders, bordersOf } from './borders';
import { type AreaShape, areaShape, areaShapes, asPairs, landArea, signedArea } from './shapes';

// A corner is dropped when the triangle that it makes with its neighbours is small by all three measures below.
/** In square degrees: about 15 hectares. */
const LARGEST_DROPPED_TRIANGLE = 1.5e-5;
/** A small town is looked at closely, so it keeps finer corners. */
const SHARE_OF_SHAPE = 1 / 3000;
/** An islet or an enclave keeps its form. */
const SHARE_OF_RING = 1 / 200;

/** About 10 m, which is under a pixel until zoom 12. */
const DECIMALS = 4;

/** Makes shapes light enough to draw. A shared border is simplified once, so that neighbours still meet. */
export function drawingOf(shapes: AreaShape[]): AreaShapes {
  const borders = presimplify(bordersOf(shapes));
  const smallestKept = smallestKeptTriangles(borders);
  const arcs = borders.arcs.map((arc, id) =>
    arc.filter(([, , triangle]) => triangle >= smallestKept[id]).map(([lon, lat]) => [rounded(lon), rounded(lat)]),
  );
  return areaShapes(
    shapes.map(({ properties: { code } }) => {
      const pieces = feature({ ...borders, arcs }, borders.objects[code]).geometry.coordinates;
      // A union with nothing undoes any crossing that simplifying made, and winds the rings as RFC 7946 asks.
      return areaShape(code, polygonClipping.union(asPairs(pieces)));
    }),
  );
}

export function rounded(degrees: number): number {
  return Number(degrees.toFixed(DECIMALS));
}

/** For each arc, the finest detail that any ring along it asks for. */
function smallestKeptTriangles(borders: Borders): number[] {
  const smallest = borders.arcs.map(() => LARGEST_DROPPED_TRIANGLE);
  for (const shape of Object.values(borders.objects)) {
    const pieces = feature(borders, shape).geometry.coordinates;
    const shapeArea = pieces.reduce((sum, piece) => sum + landArea(piece), 0);
    const ringAreas = pieces.flat().map((ring) => Math.abs(signedArea(ring)));
    shape.arcs.flat().forEach((references, ring) => {
      for (const reference of references) {
        // TopoJSON refers to an arc that is followed backwards by its ones' complement.
        const id = reference < 0 ? ~reference : reference;
        smallest[id] = Math.min(smallest[id], shapeArea * SHARE_OF_SHAPE, ringAreas[ring] * SHARE_OF_RING);
      }
    });
  }
  return smallest;
}
