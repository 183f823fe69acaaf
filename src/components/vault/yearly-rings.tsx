import { useState, type ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Card } from '@/components/ui/card';
import { ChoiceChip } from '@/components/ui/choice-chip';
import { ListBody } from '@/components/ui/list-body';
import { Section } from '@/components/ui/section';
import { TownCard } from '@/components/visits/town-card';
import { useVisits } from '@/hooks/use-visits';
import { useWords } from '@/hooks/use-words';
import { yearRings } from '@/lib/stats/first-visits';

import { NothingYet } from './nothing-yet';
import { RingChart } from './ring-chart';

export function YearlyRings(): ReactNode {
  const { t } = useWords();
  const rings = yearRings(useVisits().visits);
  const [chosenYear, setChosenYear] = useState<number>();
  const chosen = rings.find((ring) => ring.year === chosenYear) ?? rings.at(-1);

  if (!chosen) return <NothingYet />;
  return (
    <ListBody
      data={chosen.visits}
      keyExtractor={(visit) => visit.areaCode}
      renderItem={({ item }) => <TownCard code={item.areaCode} visit={item} dateShown="firstVisit" />}
      ListHeaderComponent={
        <YStack gap={16} pb={8}>
          <Card gap={16}>
            <RingChart rings={rings} chosenYear={chosen.year} />
            <XStack role="radiogroup" flexWrap="wrap" justify="center" gap={6}>
              {rings.map(({ year, visits }) => (
                <ChoiceChip
                  key={year}
                  px={14}
                  title={t('vault.yearCount', { year, number: visits.length })}
                  checked={year === chosen.year}
                  onPress={() => setChosenYear(year)}
                />
              ))}
            </XStack>
          </Card>
          <Section title={t('vault.firstVisits', { year: chosen.year, count: chosen.visits.length })} />
        </YStack>
      }
    />
  );
}
