import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { View } from 'tamagui';

import { useLook } from '@/hooks/use-look';
import type { Tier } from '@/lib/tiers/tier';

/** Japan as tiles, by prefecture code. */
const ROWS = [
  '.. .. .. .. .. .. .. .. .. .. .. .. 01 01',
  '.. .. .. .. .. .. .. .. .. .. .. .. 01 01',
  '.. .. .. .. .. .. .. .. .. .. .. .. .. ..',
  '.. .. .. .. .. .. .. .. .. .. .. 02 02 ..',
  '.. .. .. .. .. .. .. .. .. .. .. 05 03 ..',
  '.. .. .. .. .. .. .. .. .. .. .. 06 04 ..',
  '.. .. .. .. .. .. .. .. 17 16 15 15 07 ..',
  '.. .. .. .. 32 31 28 26 18 20 10 09 08 ..',
  '41 40 .. 35 34 33 28 27 25 21 19 11 12 ..',
  '42 43 44 .. .. .. .. 29 24 23 22 13 12 ..',
  '.. 46 45 .. 38 37 .. 30 .. .. .. 14 .. ..',
  '.. .. .. .. 39 36 .. .. .. .. .. .. .. ..',
  '47 .. .. .. .. .. .. .. .. .. .. .. .. ..',
].map((row) => row.split(' '));

const TILES = [...new Set(ROWS.flat())]
  .filter((code) => code !== '..')
  .map((code) => {
    const rows = ROWS.filter((row) => row.includes(code));
    const x = rows[0].indexOf(code);
    return { code, x, y: ROWS.indexOf(rows[0]), width: rows[0].lastIndexOf(code) - x + 1, height: rows.length };
  });

const SEAM = 0.1;

/** A picture of the prefectures by tier. The figures beside it say the same, so screen readers skip it. */
export function TileMap({ tierOf }: { tierOf(prefCode: string): Tier | undefined }): ReactNode {
  const { dye, radius } = useLook();
  return (
    <View aria-hidden width="100%" aspectRatio={ROWS[0].length / ROWS.length}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${ROWS[0].length} ${ROWS.length}`}>
        {TILES.map(({ code, x, y, width, height }) => (
          <Rect
            key={code}
            x={x}
            y={y}
            width={width - SEAM}
            height={height - SEAM}
            rx={radius / 80}
            fill={dye[tierOf(code) ?? 'unvisited']}
          />
        ))}
      </Svg>
    </View>
  );
}
