import type { ReactNode } from 'react';

import { useLook } from '@/hooks/use-look';

import { Card } from './card';
import { Tappable, type TappableProps } from './tappable';

type Props = Partial<Pick<TappableProps, 'onPress' | 'role' | 'checked'>> & { children: ReactNode };

/** One item of a long list. */
export function ListCard({ onPress, children, ...state }: Props): ReactNode {
  const { spacing } = useLook();
  const card = (
    <Card flexDirection="row" items="center" py={spacing - 4} mb={spacing / 2}>
      {children}
    </Card>
  );
  if (!onPress) return card;
  return (
    <Tappable onPress={onPress} {...state}>
      {card}
    </Tappable>
  );
}
