import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { useLook } from '@/hooks/use-look';

import { Icon } from './icon';
import { Spread } from './spread';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

type Props = Partial<Pick<TappableProps, 'onPress' | 'role' | 'checked' | 'expanded' | 'disabled'>> & {
  title: string;
  detail?: string;
  value?: string;
  icon?: LucideIcon;
  /** Takes the place of the chevron. */
  endIcon?: LucideIcon;
  destructive?: boolean;
};

export function Row({ title, detail, value, icon, endIcon, destructive, onPress, ...state }: Props): ReactNode {
  const { spacing } = useLook();
  const content = (
    <XStack items="center" gap={12} py={spacing - 2}>
      {icon && <Icon glyph={icon} color={destructive ? 'danger' : 'primary'} />}
      <YStack flex={1}>
        <Spread>
          <Text shrink={1} color={destructive ? '$danger' : '$text'}>
            {title}
          </Text>
          {value && (
            <Text size="note" color="$muted" shrink={1}>
              {value}
            </Text>
          )}
        </Spread>
        {detail && (
          <Text size="caption" color="$muted">
            {detail}
          </Text>
        )}
      </YStack>
      {onPress && <Icon glyph={endIcon ?? ChevronRight} color={state.checked ? 'primary' : 'muted'} size={20} />}
    </XStack>
  );
  if (!onPress) return content;
  return (
    <Tappable onPress={onPress} justify="center" {...state}>
      {content}
    </Tappable>
  );
}
