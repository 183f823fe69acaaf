import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Text } from './text';

type Props = { title?: string; note?: string; children?: ReactNode };

export function Section({ title, note, children }: Props): ReactNode {
  return (
    <YStack gap={8}>
      {title && (
        <Text role="heading" size="note" bold color="$muted" px={4}>
          {title}
        </Text>
      )}
      {children}
      {note && (
        <Text size="note" color="$muted" px={4}>
          {note}
        </Text>
      )}
    </YStack>
  );
}
