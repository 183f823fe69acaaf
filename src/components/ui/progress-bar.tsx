import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { View } from 'tamagui';

import { useLook } from '@/hooks/use-look';

const HEIGHT = 8;

/** Always shown beside its figure, so screen readers skip it. */
export function ProgressBar({ share }: { share: number }): ReactNode {
  const { controlRadius, palette } = useLook();
  const transitionDuration = useReducedMotion() ? 0 : 250;
  const borderRadius = Math.min(controlRadius, HEIGHT / 2);
  return (
    <View aria-hidden height={HEIGHT} rounded={borderRadius} bg="$well" overflow="hidden">
      <Animated.View
        style={{
          width: `${share * 100}%`,
          minWidth: share > 0 ? HEIGHT : 0,
          height: HEIGHT,
          borderRadius,
          backgroundColor: palette.primary,
          transitionProperty: 'width',
          transitionDuration,
        }}
      />
    </View>
  );
}
