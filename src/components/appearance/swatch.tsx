import type { ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import { TileMap } from '@/components/stats/tile-map';
import { Card } from '@/components/ui/card';
import { useChosenLook } from '@/hooks/use-look';
import { groupOf, type AppearanceChoice } from '@/lib/appearance/options';
import { swatchTier } from '@/lib/appearance/swatch';
import { TIERS } from '@/lib/tiers/tier';

import { LookProvider } from './look-provider';

/** A small picture of one choice, drawn by the same parts as the app itself. */
export function Swatch({ choice }: { choice: AppearanceChoice }): ReactNode {
  const group = groupOf(choice);
  const look = useChosenLook({ [group]: choice });

  const miniature = (
    <View flex={1} justify="center" px={12} bg="$page">
      <Card rounded={look.radius * 0.7} px={look.spacing / 2} py={look.spacing / 2} gap={look.spacing / 3}>
        <View height={look.weight === 'bold' ? 6 : 3} width="70%" bg="$text" />
        <XStack gap={6}>
          <View flex={1} height={14} rounded={look.controlRadius / 3} bg="$primary" />
          <View width={14} height={14} rounded={look.controlRadius / 3} bg="$accent" />
        </XStack>
      </Card>
    </View>
  );
  const pictures = {
    theme: miniature,
    uiStyle: miniature,
    mapStyle: (
      <View flex={1} items="center" justify="center" bg={look.mapPaint.background}>
        <View width={68}>
          <TileMap tierOf={swatchTier} />
        </View>
      </View>
    ),
    visitColor: (
      <XStack flex={1}>
        {TIERS.map((tier) => (
          <View key={tier} flex={1} bg={look.dye[tier]} />
        ))}
      </XStack>
    ),
  };

  return <LookProvider look={look}>{pictures[group]}</LookProvider>;
}
