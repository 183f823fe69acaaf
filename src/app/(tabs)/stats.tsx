import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { OverviewCard } from '@/components/stats/overview-card';
import { ProgressCard } from '@/components/stats/progress-card';
import { RegionCard } from '@/components/stats/region-card';
import { TierCard } from '@/components/stats/tier-card';
import { Shelves } from '@/components/trophies/shelves';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useLook } from '@/hooks/use-look';
import { useShelves } from '@/hooks/use-shelves';
import { useVisits } from '@/hooks/use-visits';
import { useWords } from '@/hooks/use-words';

export default function StatsScreen(): ReactNode {
  const { t } = useWords();
  const { spacing } = useLook();
  const live = useVisits();
  const shelves = useShelves(live);
  const { visits, progress, totals } = live;
  const isFresh = !totals.open && totals.summaries.length === 0;

  return (
    <Screen isTab title={t('tabs.stats')}>
      <Shelves shelves={shelves}>
        <YStack gap={spacing}>
          <Section note={isFresh ? t('stats.invitation') : undefined}>
            <OverviewCard visits={visits} />
          </Section>
          {progress && (
            <Section title={t('stats.inProgress')}>
              <ProgressCard progress={progress} />
            </Section>
          )}
          <Section title={t('stats.byTier')}>
            <TierCard visits={visits} />
          </Section>
          <Section title={t('stats.byRegion')}>
            <RegionCard visits={visits} />
          </Section>
        </YStack>
      </Shelves>
    </Screen>
  );
}
