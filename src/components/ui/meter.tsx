import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { useWords } from '@/hooks/use-words';

import { ProgressBar } from './progress-bar';
import { Spread } from './spread';
import { Text } from './text';

type Props = { title: string; have: number; total: number; flex?: number };

/** A name, "31 / 47", and the bar for it. */
export function Meter({ title, have, total, flex }: Props): ReactNode {
  const { format } = useWords();
  return (
    <YStack gap={6} flex={flex}>
      <Spread>
        <Text shrink={1}>{title}</Text>
        <Text bold>{format.fraction(have, total)}</Text>
      </Spread>
      <ProgressBar share={have / total} />
    </YStack>
  );
}
