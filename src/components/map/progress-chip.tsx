import type { ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useLook } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import type { StayProgress } from '@/lib/tiers/open-session';

export function ProgressChip({ progress, onPress }: { progress: StayProgress; onPress(): void }): ReactNode {
  const { format } = useWords();
  const { controlRadius, edge } = useLook();
  return (
    <Tappable
      onPress={onPress}
      flexDirection="row"
      items="center"
      self="flex-start"
      maxW="100%"
      gap={8}
      px={14}
      py={6}
      bg="$card"
      rounded={controlRadius}
      {...edge}
    >
      <View width={10} height={10} rounded={5} bg="$accent" />
      <XStack flexWrap="wrap" items="center" columnGap={8} shrink={1}>
        <Text bold>{format.area(progress.areaCode)}</Text>
        <Text size="note" shrink={1}>
          {format.nextTier(progress)}
        </Text>
      </XStack>
    </Tappable>
  );
}
