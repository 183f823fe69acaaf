import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/ui/choice-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Section } from '@/components/ui/section';
import { useAttempt } from '@/hooks/use-attempt';
import { useNow } from '@/hooks/use-query';
import { useWords } from '@/hooks/use-words';
import { DIFFICULTIES } from '@/lib/settings/settings';
import { daysUntilHigh } from '@/lib/settings/unlocks';
import { switchDifficulty } from '@/services/preferences';
import { useStored } from '@/store/use-stored';

export default function RecordingScreen(): ReactNode {
  const { t } = useWords();
  const attempt = useAttempt();
  const settings = useStored((stored) => stored.settings);
  const daysLeft = daysUntilHigh(settings, useNow());

  return (
    <Screen title={t('settings.recording')}>
      <ScrollBody>
        <Section title={t('difficulty.title')} note={daysLeft > 0 ? t('difficulty.opensAfter') : t('difficulty.note')}>
          <RowGroup>
            {DIFFICULTIES.map((difficulty) => {
              const isLocked = difficulty === 'high' && daysLeft > 0;
              return (
                <ChoiceRow
                  key={difficulty}
                  title={t(`difficulty.names.${difficulty}`)}
                  detail={t(`difficulty.rules.${difficulty}`)}
                  value={isLocked ? t('common.daysLeft', { count: daysLeft }) : undefined}
                  checked={difficulty === settings.difficulty}
                  disabled={isLocked}
                  onPress={() => attempt((services) => switchDifficulty(services, difficulty))}
                />
              );
            })}
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
