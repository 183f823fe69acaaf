import type { ReactNode } from 'react';
import { Text as TamaguiText, type TextProps } from 'tamagui';

import { useLook } from '@/hooks/use-look';

type Size = 'caption' | 'note' | 'body' | 'title' | 'heading' | 'figure';

/** Large type is readable already, and at three times its size one word would not fit a line. */
const LARGEST_GROWTH: Partial<Record<Size, number>> = { title: 2, heading: 1.6, figure: 1.4 };

export function Text({ size = 'body', bold, ...props }: TextProps & { size?: Size; bold?: boolean }): ReactNode {
  const look = useLook();
  const isDisplay = size in LARGEST_GROWTH;
  const isBold = bold ?? (isDisplay && look.weight === 'bold');
  return (
    <TamaguiText
      fontFamily={isBold ? '$bold' : '$regular'}
      fontSize={`$${size}`}
      lineHeight={`$${size}`}
      color="$text"
      maxFontSizeMultiplier={LARGEST_GROWTH[size]}
      {...props}
    />
  );
}
