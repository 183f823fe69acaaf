import { readFileSync } from 'node:fs';

import { range } from 'lodash-es';
import polygonClipping from 'polygon-clipping';
import { feature } from 'topojson-client';
import type { GeometryCollection, MultiPolygon, Topology } from 'topojson-specification';
import whichPolygon from 'which-polygon';

import { offsetBy, type Point } from '@/lib/geo/point';

import { areaShape, areaShapes, asPairs, type Piece } from '../../scripts/boundaries/shapes';

const JAPAN_ISO_NUMBER = '392';
const ISLET_RADIUS_METRES = 2000;
const ISLET_CORNERS = 12;

/** Natural Earth's Japan, with a round islet under each point that it leaves in the sea. */
export function roughLand(points: Point[]): Piece[] {
  const japan = naturalEarthJapan();
  const landAt = whichPolygon(areaShapes([areaShape(JAPAN_ISO_NUMBER, japan)]));
  const islets = points.filter(({ lat, lon }) => !landAt([lon, lat])).map(isletAround);
  return polygonClipping.union(asPairs([...japan, ...islets]));
}

function naturalEarthJapan(): Piece[] {
  // Read, not imported, so that the type checker does not infer a type for 4 MB of JSON.
  const text = readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8');
  const world: Topology<{ countries: GeometryCollection }> = JSON.parse(text);
  const japan = world.objects.countries.geometries.find(({ id }) => id === JAPAN_ISO_NUMBER) as MultiPolygon;
  return feature(world, japan).geometry.coordinates;
}

function isletAround(centre: Point): Piece {
  const corners = range(ISLET_CORNERS).map((corner) => {
    const angle = (2 * Math.PI * corner) / ISLET_CORNERS;
    const { lat, lon } = offsetBy(centre, ISLET_RADIUS_METRES * Math.sin(angle), ISLET_RADIUS_METRES * Math.cos(angle));
    return [lon, lat];
  });
  return [[...corners, corners[0]]];
}
