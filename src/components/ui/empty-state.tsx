import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, YStack } from 'tamagui';

import { Icon } from './icon';
import { Text } from './text';

type Props = { icon: LucideIcon; title: string; body?: string; children?: ReactNode };

/** Says why there is nothing to see, and what to do next. */
export function EmptyState({ icon, title, body, children }: Props): ReactNode {
  return (
    <YStack items="center" gap={12} px={16} py={40}>
      <View p={20} rounded={40} bg="$well">
        <Icon glyph={icon} size={32} />
      </View>
      <Text role="heading" size="title" text="center">
        {title}
      </Text>
      {body && (
        <Text color="$muted" text="center">
          {body}
        </Text>
      )}
      {children}
    </YStack>
  );
}
