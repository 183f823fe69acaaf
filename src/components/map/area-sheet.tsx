import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { VisitSummary } from '@/components/visits/visit-summary';
import { useWords } from '@/hooks/use-words';
import { areaOf } from '@/lib/areas/catalogue';
import type { Visits } from '@/lib/tiers/visits';
import { useStored } from '@/store/use-stored';

type Props = { code: string; visits: Visits; open: boolean; onClose(): void };

export function AreaSheet({ code, visits, open, onClose }: Props): ReactNode {
  const { t, format } = useWords();
  const isHigh = useStored((stored) => stored.settings.difficulty === 'high');
  const isTown = areaOf(code).level === 'municipality';

  const link = (title: string, href: Href): ReactNode => {
    const follow = (): void => {
      onClose();
      router.push(href);
    };
    return <Button tone="quiet" grow={1} title={title} onPress={follow} />;
  };

  return (
    <BottomSheet open={open} title={format.area(code)} onClose={onClose}>
      <VisitSummary code={code} visits={visits} />
      <XStack flexWrap="wrap" gap={8}>
        {isTown ? link(t('place.openRecords'), `/place/${code}`) : link(t('place.openTowns'), `/prefecture/${code}`)}
        {isTown && isHigh && link(t('vault.tools.history'), `/tools/history/${code}`)}
      </XStack>
    </BottomSheet>
  );
}
