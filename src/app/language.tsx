import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/ui/choice-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useAttempt } from '@/hooks/use-attempt';
import { useWords } from '@/hooks/use-words';
import { LANGUAGE_CHOICES } from '@/lib/settings/settings';
import { savePreference } from '@/services/preferences';
import { useStored } from '@/store/use-stored';

export default function ChooseLanguageScreen(): ReactNode {
  const { t } = useWords();
  const attempt = useAttempt();
  const chosen = useStored((stored) => stored.settings.language);
  return (
    <Screen title={t('settings.language')}>
      <ScrollBody>
        <RowGroup>
          {LANGUAGE_CHOICES.map((language) => (
            <ChoiceRow
              key={language}
              title={t(`settings.languages.${language}`)}
              checked={language === chosen}
              onPress={() => attempt((services) => savePreference(services, { language }))}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
