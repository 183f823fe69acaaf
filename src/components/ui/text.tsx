import type { ReactNode } from 'react';
import { Text as TamaguiText, type TextProps } from 'tamagui';

import { useLook } from '@/hooks/use-look';
import { MOST_GROWTH, type TextSize } from '@/theme/type-scale';

const DISPLAY_SIZES: TextSize[] = ['title', 'heading', 'figure'];

export function Text({ size = 'body', bold, ...props }: TextProps & { size?: TextSize; bold?: boolean }): ReactNode {
  const look = useLook();
  const isDisplay = DISPLAY_SIZES.includes(size);
  const isBold = bold ?? (isDisplay && look.weight === 'bold');
  return (
    <TamaguiText
      fontFamily={isBold ? '$bold' : '$regular'}
      fontSize={`$${size}`}
      lineHeight={`$${size}`}
      color="$text"
      text="left"
      maxFontSizeMultiplier={MOST_GROWTH[size]}
      {...props}
    />
  );
}
