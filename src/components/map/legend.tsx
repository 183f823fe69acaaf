import { useState, type ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { Text } from '@/components/ui/text';
import { useLook } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import type { Language } from '@/lib/settings/settings';
import { TIERS } from '@/lib/tiers/tier';
import { MOST_GROWTH } from '@/theme/type-scale';

const STEPS = ['unvisited', ...TIERS] as const;

/** One line of six names, or two lines of three where they overflow it. */
export function Legend(): ReactNode {
  const { t, language } = useWords();
  const { dye } = useLook();
  const [overflowsIn, setOverflowsIn] = useState<Language>();
  return (
    <XStack role="group" aria-label={t('map.legend')} flexWrap="wrap" columnGap={3} rowGap={8}>
      {STEPS.map((step) => (
        <YStack
          key={step}
          grow={1}
          minW={overflowsIn === language ? '30%' : 0}
          gap={1}
          onLayout={(event) => event.nativeEvent.layout.y > 0 && setOverflowsIn(language)}
        >
          <View height={8} rounded={2} bg={dye[step]} borderWidth={step === 'unvisited' ? 1 : 0} borderColor="$line" />
          <Text size="caption" text="center" maxFontSizeMultiplier={MOST_GROWTH.legend}>
            {t(`tiers.${step}`)}
          </Text>
        </YStack>
      ))}
    </XStack>
  );
}
