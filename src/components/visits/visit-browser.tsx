import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListBody } from '@/components/ui/list-body';
import { PAGE_MARGIN } from '@/components/ui/screen';
import { NoMatch, SearchField } from '@/components/ui/search-field';
import { Segments } from '@/components/ui/segments';
import { useSortedVisits } from '@/hooks/use-visits';
import { useWords } from '@/hooks/use-words';
import { searchVisits, VISIT_SORTS, type VisitSort } from '@/lib/stats/visit-list';

import { TownCard } from './town-card';

/** The visited towns, with search and sorting. */
export function VisitBrowser({ onOpen }: { onOpen?(code: string): void }): ReactNode {
  const { t } = useWords();
  const [query, setQuery] = useState('');
  const [sort, setSort] = useState<VisitSort>('stay');
  const sorted = useSortedVisits(sort);

  const noVisits = (
    <EmptyState icon={Footprints} title={t('visits.empty')} body={t('visits.emptyBody')}>
      <Button title={t('manual.title')} onPress={() => router.push('/add-visit')} />
    </EmptyState>
  );

  return (
    <>
      <YStack gap={8} px={PAGE_MARGIN} py={4}>
        <SearchField query={query} onChange={setQuery} />
        <Segments
          options={VISIT_SORTS}
          value={sort}
          titleOf={(option) => t(`visits.sorts.${option}`)}
          onChange={setSort}
        />
      </YStack>
      <ListBody
        // A reordered list keeps its views in the old order, which is the one a screen reader follows.
        key={sort}
        topKey={query}
        data={searchVisits(sorted, query)}
        keyExtractor={(visit) => visit.areaCode}
        renderItem={({ item }) => <TownCard code={item.areaCode} visit={item} onOpen={onOpen} />}
        ListEmptyComponent={sorted.length === 0 ? noVisits : <NoMatch />}
      />
    </>
  );
}
