import type { ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { Text } from '@/components/ui/text';
import { useLook } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { TIERS } from '@/lib/tiers/tier';
import { MOST_GROWTH } from '@/theme/type-scale';

const STEPS = ['unvisited', ...TIERS] as const;
/** Where six names do not fit a line, the legend breaks into two even halves. */
const HALVES = [STEPS.slice(0, 3), STEPS.slice(3)];

export function Legend(): ReactNode {
  const { t } = useWords();
  const { dye } = useLook();
  return (
    <XStack role="group" aria-label={t('map.legend')} flexWrap="wrap" columnGap={3} rowGap={8}>
      {HALVES.map((half) => (
        <XStack key={half[0]} grow={1} gap={3}>
          {half.map((step) => (
            <YStack key={step} grow={1} gap={1}>
              <View
                height={8}
                rounded={2}
                bg={dye[step]}
                borderWidth={step === 'unvisited' ? 1 : 0}
                borderColor="$line"
              />
              <Text size="caption" text="center" maxFontSizeMultiplier={MOST_GROWTH.legend}>
                {t(`tiers.${step}`)}
              </Text>
            </YStack>
          ))}
        </XStack>
      ))}
    </XStack>
  );
}
