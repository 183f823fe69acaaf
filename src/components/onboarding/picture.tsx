import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { View, YStack } from 'tamagui';

import { Legend } from '@/components/map/legend';
import { TileMap } from '@/components/stats/tile-map';
import { Icon } from '@/components/ui/icon';
import { useLook } from '@/hooks/use-look';
import { swatchTier } from '@/lib/appearance/swatch';
import { TIERS } from '@/lib/tiers/tier';

/** With an icon, rings of deepening dye around it. Without, a dyed Japan. */
export function Picture({ icon }: { icon?: LucideIcon }): ReactNode {
  const { dye } = useLook();
  const size = useWindowDimensions().height * 0.3;

  if (!icon) {
    return (
      <YStack gap={16}>
        <View self="center" width={size}>
          <TileMap tierOf={swatchTier} />
        </View>
        <Legend />
      </YStack>
    );
  }
  return (
    <View self="center" width={size} height={size} items="center" justify="center">
      {TIERS.map((tier, depth) => {
        const diameter = size * (1 - depth * 0.13);
        return <View key={tier} position="absolute" width={diameter} height={diameter} rounded={size} bg={dye[tier]} />;
      })}
      <View position="absolute">
        <Icon glyph={icon} color="onStrong" size={size * 0.24} />
      </View>
    </View>
  );
}
