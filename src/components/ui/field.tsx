import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { useLook } from '@/hooks/use-look';

import { Text } from './text';

/** The label, frame and error message of one form field. */
export function Field({ label, error, children }: { label: string; error?: string; children: ReactNode }): ReactNode {
  const { radius } = useLook();
  return (
    <YStack gap={4}>
      <Text size="note" bold color="$muted" px={4}>
        {label}
      </Text>
      <XStack bg="$card" rounded={Math.min(radius, 12)} borderWidth={1} borderColor={error ? '$danger' : '$line'}>
        {children}
      </XStack>
      {error && (
        <Text role="alert" size="note" color="$danger" px={4}>
          {error}
        </Text>
      )}
    </YStack>
  );
}
