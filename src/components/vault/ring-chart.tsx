import sumBy from 'lodash-es/sumBy';
import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { View } from 'tamagui';

import { useLook } from '@/hooks/use-look';
import type { YearRing } from '@/lib/stats/first-visits';

const SIZE = 220;
/** This much of the radius is shared out evenly, so that a year with one new town still has a ring. */
const EVEN_SHARE = 0.25;

/** Like a tree's: the first year in the middle, and a wide ring for a year of many new towns. */
export function RingChart({ rings, chosenYear }: { rings: YearRing[]; chosenYear: number }): ReactNode {
  const { dye, palette } = useLook();
  const townsIn = (some: YearRing[]): number => sumBy(some, (ring) => ring.visits.length);
  const discs = rings.map(({ year }, index) => {
    const soFar = rings.slice(0, index + 1);
    const share = EVEN_SHARE * (soFar.length / rings.length) + (1 - EVEN_SHARE) * (townsIn(soFar) / townsIn(rings));
    const shade = index % 2 === 0 ? dye['stop-by'] : dye['pass-through'];
    return { year, radius: (share * SIZE) / 2 - 1, fill: year === chosenYear ? dye['long-stay'] : shade };
  });

  return (
    <View aria-hidden self="center">
      <Svg width={SIZE} height={SIZE}>
        {discs.reverse().map(({ year, radius, fill }) => (
          <Circle
            key={year}
            cx={SIZE / 2}
            cy={SIZE / 2}
            r={radius}
            fill={fill}
            stroke={palette.card}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
    </View>
  );
}
