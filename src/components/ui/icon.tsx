import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'tamagui';

import { useLook } from '@/hooks/use-look';
import type { Palette } from '@/theme/palettes';

type Props = { glyph: LucideIcon; color?: keyof Palette; size?: number };

export function Icon({ glyph: Glyph, color = 'primary', size = 22 }: Props): ReactNode {
  const { palette } = useLook();
  return (
    <View aria-hidden>
      <Glyph size={size} color={palette[color]} />
    </View>
  );
}
