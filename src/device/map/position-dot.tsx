import { CircleLayer, ShapeSource } from '@rnmapbox/maps';
import type { ReactNode } from 'react';

import type { Point } from '@/lib/geo/point';

type Props = { position: Point; color: string };

/** Drawn as layers, because Mapbox's own dot would start a location provider of its own. */
export function PositionDot({ position, color }: Props): ReactNode {
  return (
    <ShapeSource id="position" shape={{ type: 'Point', coordinates: [position.lon, position.lat] }}>
      <CircleLayer id="position-halo" style={{ circleRadius: 16, circleColor: color, circleOpacity: 0.2 }} />
      <CircleLayer
        id="position-dot"
        style={{ circleRadius: 7, circleColor: color, circleStrokeWidth: 2.5, circleStrokeColor: 'white' }}
      />
    </ShapeSource>
  );
}
