import { router } from 'expo-router';
import sumBy from 'lodash-es/sumBy';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Icon } from '@/components/ui/icon';
import { Meter } from '@/components/ui/meter';
import { RowGroup } from '@/components/ui/row-group';
import { Tappable } from '@/components/ui/tappable';
import { useWords } from '@/hooks/use-words';
import { REGIONS, type Region } from '@/lib/areas/area';
import { coverageByPrefecture } from '@/lib/stats/coverage';
import type { Visits } from '@/lib/tiers/visits';

const ROW = { flexDirection: 'row', items: 'center', gap: 12, py: 12 } as const;

/** Coverage by region. A region unfolds into its prefectures, and each of those opens its towns. */
export function RegionCard({ visits }: { visits: Visits }): ReactNode {
  const { t, format } = useWords();
  const [unfolded, setUnfolded] = useState<Region | null>(null);
  const coverage = coverageByPrefecture(visits);

  return (
    <RowGroup>
      {REGIONS.map((region) => {
        const members = coverage.filter(({ prefecture }) => prefecture.region === region);
        const isUnfolded = region === unfolded;
        return (
          <YStack key={region}>
            <Tappable {...ROW} expanded={isUnfolded} onPress={() => setUnfolded(isUnfolded ? null : region)}>
              <Meter
                flex={1}
                title={t(`regions.${region}`)}
                have={sumBy(members, 'visited')}
                total={sumBy(members, 'total')}
              />
              <Icon glyph={isUnfolded ? ChevronUp : ChevronDown} color="muted" size={20} />
            </Tappable>
            {isUnfolded &&
              members.map(({ prefecture: { code }, visited, total }) => (
                <Tappable key={code} {...ROW} pl={20} onPress={() => router.push(`/prefecture/${code}`)}>
                  <Meter flex={1} title={format.area(code)} have={visited} total={total} />
                  <Icon glyph={ChevronRight} color="muted" size={20} />
                </Tappable>
              ))}
          </YStack>
        );
      })}
    </RowGroup>
  );
}
