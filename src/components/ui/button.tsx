import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useLook } from '@/hooks/use-look';

import { Icon } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

const TONES = {
  primary: { fill: '$primary', ink: 'onStrong' },
  danger: { fill: '$danger', ink: 'onStrong' },
  quiet: { fill: '$well', ink: 'primary' },
  plain: { fill: 'transparent', ink: 'primary' },
} as const;

type Props = TappableProps & { title: string; tone?: keyof typeof TONES; icon?: LucideIcon };

export function Button({ title, tone = 'primary', icon, ...props }: Props): ReactNode {
  const { controlRadius } = useLook();
  const { fill, ink } = TONES[tone];
  return (
    <Tappable
      flexDirection="row"
      items="center"
      justify="center"
      gap={8}
      px={16}
      py={12}
      rounded={controlRadius}
      bg={fill}
      opacity={props.disabled ? 0.45 : 1}
      {...props}
    >
      {icon && <Icon glyph={icon} color={ink} size={18} />}
      <Text bold color={`$${ink}`} text="center" shrink={1}>
        {title}
      </Text>
    </Tappable>
  );
}
