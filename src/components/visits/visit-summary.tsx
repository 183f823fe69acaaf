import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Facts } from '@/components/ui/facts';
import { Spread } from '@/components/ui/spread';
import { Text } from '@/components/ui/text';
import { TierBadge } from '@/components/ui/tier-badge';
import { useWords } from '@/hooks/use-words';
import { areaOf } from '@/lib/areas/catalogue';
import { COUNTS_FROM_MS, type Visits } from '@/lib/tiers/visits';
import { useStored } from '@/store/use-stored';

/** Where an area is, its tier, and what its visits add up to. */
export function VisitSummary({ code, visits }: { code: string; visits: Visits }): ReactNode {
  const { t, format } = useWords();
  const difficulty = useStored((stored) => stored.settings.difficulty);
  const { level, region } = areaOf(code);
  const visit = visits[level].get(code);
  const within = level === 'municipality' ? format.prefectureOf(code) : t(`regions.${region}`);

  return (
    <YStack gap={12}>
      <Spread>
        <Text size="note" color="$muted" shrink={1}>
          {`${format.otherName(code)} · ${within}`}
        </Text>
        <TierBadge tier={visit?.tier} />
      </Spread>
      {visit ? (
        <Facts
          facts={[
            { name: t('place.totalStay'), value: format.duration(visit.totalMs) },
            { name: t('place.visitCount'), value: format.number(visit.visitCount) },
            { name: t('place.firstVisit'), value: format.date(visit.firstVisit) },
            { name: t('place.lastVisit'), value: format.date(visit.lastVisit) },
          ]}
        />
      ) : (
        <Text>
          {difficulty === 'high'
            ? t('place.notCounted', { time: format.duration(COUNTS_FROM_MS.high[level]) })
            : t('place.notVisited')}
        </Text>
      )}
    </YStack>
  );
}
