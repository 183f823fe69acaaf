import type { ReactNode } from 'react';
import { XStack, type XStackProps } from 'tamagui';

import { useLook } from '@/hooks/use-look';

import { Tappable } from './tappable';
import { Text } from './text';

type Props<T> = Pick<XStackProps, 'grow' | 'shrink'> & {
  options: readonly T[];
  value: T;
  titleOf(option: T): string;
  onChange(option: NoInfer<T>): void;
};

/** A pill of a few choices, one of them always on. */
export function Segments<T extends string | number>({
  options,
  value,
  titleOf,
  onChange,
  ...layout
}: Props<T>): ReactNode {
  const { controlRadius, edge } = useLook();
  return (
    <XStack role="radiogroup" flexWrap="wrap" bg="$card" rounded={controlRadius} p={2} {...edge} {...layout}>
      {options.map((option) => (
        <Tappable
          key={option}
          role="radio"
          checked={option === value}
          onPress={() => onChange(option)}
          grow={1}
          items="center"
          justify="center"
          px={14}
          rounded={Math.max(0, controlRadius - 2)}
          bg={option === value ? '$primary' : 'transparent'}
        >
          <Text size="note" bold color={option === value ? '$onStrong' : '$muted'}>
            {titleOf(option)}
          </Text>
        </Tappable>
      ))}
    </XStack>
  );
}
