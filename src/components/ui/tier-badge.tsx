import type { ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import { useLook } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import type { Tier } from '@/lib/tiers/tier';

import { Text } from './text';

/** A tier's colour together with its name. */
export function TierBadge({ tier = 'unvisited' }: { tier?: Tier | 'unvisited' }): ReactNode {
  const { t } = useWords();
  const { dye, controlRadius } = useLook();
  return (
    <XStack items="center" gap={6}>
      <View
        width={14}
        height={14}
        rounded={Math.min(controlRadius, 7)}
        bg={dye[tier]}
        borderWidth={1}
        borderColor="$line"
      />
      <Text size="caption">{t(`tiers.${tier}`)}</Text>
    </XStack>
  );
}
