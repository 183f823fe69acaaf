import { FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import type { ReactNode } from 'react';

import type { AreaLevel } from '@/lib/areas/area';
import { fillExpression } from '@/lib/map/fill-expression';
import type { MapSurfaceProps } from '@/services/interfaces/map-surface';

type Props = Pick<MapSurfaceProps, 'codesByTier' | 'paint' | 'selectedCode'> & {
  level: AreaLevel;
  url: string;
  visible: boolean;
  labelLayer: string | undefined;
};

/** One level's polygons. The level that is out of view is hidden and not removed, so that each file is read once. */
export function AreaLayers({ level, url, visible, labelLayer, codesByTier, paint, selectedCode }: Props): ReactNode {
  const visibility = visible ? 'visible' : 'none';
  const fillColor = visible ? fillExpression(codesByTier, paint.tiers, paint.unvisited) : paint.unvisited;

  return (
    <ShapeSource id={level} url={url}>
      <FillLayer
        id={`${level}-fill`}
        belowLayerID={labelLayer}
        style={{ visibility, fillColor, fillOpacity: paint.fillOpacity }}
      />
      <LineLayer
        id={`${level}-outline`}
        belowLayerID={labelLayer}
        style={{
          visibility,
          lineColor: paint.outline,
          // Hairlines from afar, or the borders would cover the smallest towns.
          lineWidth: ['interpolate', ['linear'], ['zoom'], 4, level === 'prefecture' ? 0.6 : 0.15, 10, 1],
        }}
      />
      <LineLayer
        id={`${level}-selection`}
        filter={['==', ['get', 'code'], selectedCode ?? '']}
        style={{ visibility, lineColor: paint.accent, lineWidth: 2.5, lineJoin: 'round' }}
      />
    </ShapeSource>
  );
}
