import { Delaunay } from 'd3-delaunay';
import polygonClipping from 'polygon-clipping';

import type { AreaShapes } from '@/lib/areas/area';

import { areaShape, areaShapes, asPairs } from '../../scripts/boundaries/shapes';
import { roughLand } from './rough-land';
import { townPoints } from './town-points';

const AROUND_JAPAN: Delaunay.Bounds = [120, 20, 156, 47];

/** Gives each municipality the land that is nearer to its point than to any other's. */
export function roughShapes(): AreaShapes {
  const towns = townPoints();
  const land = asPairs(roughLand(towns));
  const voronoi = Delaunay.from(towns.map(({ lat, lon }): Delaunay.Point => [lon, lat])).voronoi(AROUND_JAPAN);
  const cells = towns.map((town, i) => ({ ...town, cell: [voronoi.cellPolygon(i)] }));

  return areaShapes(
    [...Map.groupBy(cells, ({ prefCode }) => prefCode).values()].flatMap((members) => {
      // Cutting each cell from the whole coast is many times slower than cutting it from its prefecture's.
      const prefecture = polygonClipping.intersection(land, asPairs(members.map(({ cell }) => cell)));
      return members.map(({ code, cell }) => areaShape(code, polygonClipping.intersection(prefecture, cell)));
    }),
  );
}
