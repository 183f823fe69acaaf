import { useState, type ReactNode } from 'react';
import { XStack } from 'tamagui';

import { TidyList } from '@/components/corrections/tidy-list';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAttempt } from '@/hooks/use-attempt';
import { useNow, useQuery } from '@/hooks/use-query';
import { useWords } from '@/hooks/use-words';
import { japanDay } from '@/lib/time/japan';
import { setTransit } from '@/services/edits';
import { readLastWeek } from '@/services/reading';
import { showToast } from '@/store/use-toasts';

export default function TidyUpScreen(): ReactNode {
  const { t } = useWords();
  const attempt = useAttempt();
  const now = useNow();
  const sessions = useQuery(readLastWeek, japanDay(now));
  const [selectedIds, setSelectedIds] = useState<number[]>([]);
  const number = selectedIds.length;

  const mark = (transit: boolean): Promise<void> =>
    attempt(async (services) => {
      await setTransit(services, selectedIds, transit);
      setSelectedIds([]);
      showToast({ title: t(transit ? 'tidyUp.marked' : 'tidyUp.restored', { number }) });
    });

  const actions = (
    <>
      <Text size="note" bold text="center">
        {t('tidyUp.selected', { number })}
      </Text>
      <XStack flexWrap="wrap" gap={8}>
        <Button grow={1} px={8} tone="quiet" title={t('tidyUp.restore')} onPress={() => mark(false)} />
        <Button grow={1} px={8} title={t('tidyUp.mark')} onPress={() => mark(true)} />
      </XStack>
    </>
  );

  return (
    <Screen title={t('tidyUp.title')} footer={number > 0 && actions}>
      <TidyList sessions={sessions} now={now} selectedIds={selectedIds} onSelect={setSelectedIds} />
    </Screen>
  );
}
