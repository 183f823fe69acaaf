import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Text } from './text';

/** Named values, two to a line where they fit. */
export function Facts({ facts }: { facts: { name: string; value: string }[] }): ReactNode {
  return (
    <XStack flexWrap="wrap" rowGap={12}>
      {facts.map(({ name, value }) => (
        <YStack key={name} minW="50%" maxW="100%" pr={8}>
          <Text size="caption" color="$muted">
            {name}
          </Text>
          <Text bold>{value}</Text>
        </YStack>
      ))}
    </XStack>
  );
}
