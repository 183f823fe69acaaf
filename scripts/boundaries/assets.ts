import type { AreaShapes } from '@/lib/areas/area';

import { centroidsOf } from './centroids';
import { drawingOf } from './drawing';
import { ASSET_FILES, type Files } from './files';
import { isArea } from './n03';
import { packLookup } from './pack';
import { prefectureShapes } from './prefectures';
import { withSeamsClosed } from './seams';
import { areaShapes } from './shapes';
import { withoutSpurs } from './spurs';

/** The four boundary assets, from the full-detail shapes of the municipalities and non-areas. */
export function assetsOf({ features }: AreaShapes): Files {
  const drawn = withSeamsClosed(features.map(withoutSpurs));
  // Non-areas keep their own codes at both levels, so that no visit ever dyes them.
  const nonAreas = drawn.filter((shape) => !isArea(shape));
  const municipalities = drawingOf(drawn);
  const prefectures = drawingOf([...prefectureShapes(drawn.filter(isArea)), ...nonAreas]);
  const centroids = centroidsOf([...municipalities.features, ...prefectures.features].filter(isArea));

  return {
    [ASSET_FILES.lookup]: packLookup(areaShapes(features.filter(isArea))),
    [ASSET_FILES.municipality]: JSON.stringify(municipalities),
    [ASSET_FILES.prefecture]: JSON.stringify(prefectures),
    [ASSET_FILES.centroids]: JSON.stringify(centroids),
  };
}
