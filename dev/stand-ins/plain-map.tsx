import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { areaOf } from '@/lib/areas/catalogue';
import { TIERS } from '@/lib/tiers/tier';
import type { MapSurfaceProps } from '@/services/interfaces/map-surface';

/** A map for tests. Each of `codes` is a view labelled with its tier, and pressing it taps its centroid. */
export function PlainMap({ codes, ...map }: MapSurfaceProps & { codes: string[] }): ReactNode {
  const centroids = useServices().boundaries.centroids();
  const areas = codes.map(areaOf).filter((area) => area.level === map.level);
  return (
    <View testID="map" {...{ camera: map.camera, position: map.position }}>
      {areas.map(({ code }) => {
        const tier = TIERS.find((candidate) => map.codesByTier[candidate].includes(code));
        return (
          <Pressable
            key={code}
            testID={`area-${code}`}
            aria-label={tier ?? 'unvisited'}
            style={{ backgroundColor: tier ? map.paint.tiers[tier] : map.paint.unvisited }}
            onPress={() => map.onPress?.(centroids[code])}
          />
        );
      })}
    </View>
  );
}
