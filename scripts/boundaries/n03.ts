import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { AreaShapes } from '@/lib/areas/area';

import { type AreaShape, areaShape, areaShapes, piecesOf } from './shapes';

type N03Properties = { N03_007: string };
type N03File = Topology<Record<string, GeometryCollection<N03Properties>>>;
type N03Features = FeatureCollection<Polygon | MultiPolygon | null, N03Properties>;

const NORTHERN_TERRITORIES = ['01695', '01696', '01697', '01698', '01699', '01700'];
const UNASSIGNED_LAND = ['13000', '23000', '47000'];
/** Land with no working local government. It is drawn, but never counted or recorded. */
export const NON_AREA_CODES = [...NORTHERN_TERRITORIES, ...UNASSIGNED_LAND];

export function isArea(shape: AreaShape): boolean {
  return !NON_AREA_CODES.includes(shape.properties.code);
}

/** The full-detail shapes in the source's TopoJSON files, non-areas included. */
export function parseN03(files: Buffer[]): AreaShapes {
  return areaShapes(files.flatMap((file) => shapesIn(JSON.parse(file.toString()))));
}

function shapesIn(file: N03File): AreaShape[] {
  const [prefecture] = Object.values(file.objects);
  const { features } = feature(file, prefecture) as N03Features;
  // Some unassigned rocks are listed with no geometry.
  return features.flatMap(({ properties, geometry }) =>
    geometry ? [areaShape(properties.N03_007, piecesOf(geometry))] : [],
  );
}
