import { useLocalSearchParams } from 'expo-router';
import partition from 'lodash-es/partition';
import Footprints from 'lucide-react-native/icons/footprints';
import Stamp from 'lucide-react-native/icons/stamp';
import { useState, type ReactNode } from 'react';
import { YStack } from 'tamagui';

import { NotFound } from '@/components/shell/not-found';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListBody } from '@/components/ui/list-body';
import { Meter } from '@/components/ui/meter';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { TownCard } from '@/components/visits/town-card';
import { VisitSummary } from '@/components/visits/visit-summary';
import { useVisits } from '@/hooks/use-visits';
import { useWords } from '@/hooks/use-words';
import { findArea, municipalitiesOf } from '@/lib/areas/catalogue';

const SIDES = ['visited', 'unvisited'] as const;

export default function PrefectureScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { t, format } = useWords();
  const { visits } = useVisits();
  const towns = municipalitiesOf(code);
  const [visited, unvisited] = partition(towns, (town) => visits.municipality.has(town.code));
  const [side, setSide] = useState<(typeof SIDES)[number]>(visited.length > 0 ? 'visited' : 'unvisited');

  if (findArea(code)?.level !== 'prefecture') return <NotFound />;
  return (
    <Screen title={format.area(code)}>
      <ListBody
        data={side === 'visited' ? visited : unvisited}
        keyExtractor={(town) => town.code}
        renderItem={({ item }) => <TownCard code={item.code} visit={visits.municipality.get(item.code)} />}
        ListHeaderComponent={
          <YStack gap={16} pb={12}>
            <Card>
              <VisitSummary code={code} visits={visits} />
              <Meter title={t('levels.municipality')} have={visited.length} total={towns.length} />
            </Card>
            <Segments options={SIDES} value={side} titleOf={(option) => t(`stats.${option}`)} onChange={setSide} />
          </YStack>
        }
        ListEmptyComponent={
          side === 'visited' ? (
            <EmptyState icon={Footprints} title={t('stats.noneVisited')} body={t('stats.noneVisitedBody')} />
          ) : (
            <EmptyState icon={Stamp} title={t('stats.allVisited')} body={t('stats.allVisitedBody')} />
          )
        }
      />
    </Screen>
  );
}
