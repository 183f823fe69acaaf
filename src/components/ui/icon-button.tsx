import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useLook } from '@/hooks/use-look';
import type { Palette } from '@/theme/palettes';

import { Icon } from './icon';
import { Tappable } from './tappable';

type Props = { icon: LucideIcon; label: string; onPress(): void; color?: keyof Palette; floating?: boolean };

export function IconButton({ icon, label, onPress, color, floating }: Props): ReactNode {
  const { controlRadius, edge } = useLook();
  const raised = { width: 48, height: 48, rounded: controlRadius, bg: '$card', ...edge } as const;
  return (
    <Tappable label={label} onPress={onPress} items="center" justify="center" {...(floating && raised)}>
      <Icon glyph={icon} color={color} />
    </Tappable>
  );
}
