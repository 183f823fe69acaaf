import type { ReactNode } from 'react';
import { YStack, type YStackProps } from 'tamagui';

import { useLook } from '@/hooks/use-look';

export function Card(props: YStackProps): ReactNode {
  const { radius, spacing, edge } = useLook();
  return <YStack bg="$card" rounded={radius} px={spacing} py={spacing} gap={12} {...edge} {...props} />;
}
