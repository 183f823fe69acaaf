import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Button } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

const INK = { danger: 'onStrong', caution: 'onCaution' } as const;

type Props = { tone: keyof typeof INK; message: string; action?: { title: string; onPress(): void } };

/** A red or amber warning, with the way to put it right. */
export function Callout({ tone, message, action }: Props): ReactNode {
  return (
    <Card bg={`$${tone}`} py={12} gap={8}>
      <XStack gap={10}>
        <Icon glyph={TriangleAlert} color={INK[tone]} size={20} />
        <Text role="alert" size="note" bold color={`$${INK[tone]}`} flex={1}>
          {message}
        </Text>
      </XStack>
      {action && <Button tone="quiet" bg="$card" py={8} {...action} />}
    </Card>
  );
}
