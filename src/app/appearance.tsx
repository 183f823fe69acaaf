import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { ChoiceTile } from '@/components/appearance/choice-tile';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Section } from '@/components/ui/section';
import { useWords } from '@/hooks/use-words';
import { APPEARANCE_GROUPS, choicesOf } from '@/lib/appearance/options';

export default function AppearanceScreen(): ReactNode {
  const { t } = useWords();
  return (
    <Screen title={t('settings.appearance')}>
      <ScrollBody>
        {APPEARANCE_GROUPS.map((group) => (
          <Section key={group} title={t(`appearance.groups.${group}`)}>
            <XStack flexWrap="wrap">
              {choicesOf(group).map((choice) => (
                <ChoiceTile key={choice} choice={choice} />
              ))}
            </XStack>
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
