import type { ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListBody } from '@/components/ui/list-body';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Section } from '@/components/ui/section';
import { Spread } from '@/components/ui/spread';
import { Text } from '@/components/ui/text';
import { openPlace } from '@/components/visits/town-card';
import { VisitSummary } from '@/components/visits/visit-summary';
import { readMonthSummaries } from '@/db/summaries';
import { useQuery } from '@/hooks/use-query';
import { useVisits } from '@/hooks/use-visits';
import { useWords } from '@/hooks/use-words';
import { timelineOf } from '@/lib/stats/timeline';
import type { AreaSummary } from '@/lib/tiers/summary';

export function PlaceHistory({ code }: { code: string }): ReactNode {
  const { t, format } = useWords();
  const { visits, totals, now } = useVisits();
  const months = timelineOf(code, useQuery(readMonthSummaries, code), totals.open, now);
  const longestMs = Math.max(1, ...months.map((month) => month.totalMs));

  return (
    <ListBody
      data={months}
      keyExtractor={(month) => String(month.firstVisit)}
      renderItem={({ item }) => <MonthStop month={item} share={item.totalMs / longestMs} />}
      ListHeaderComponent={
        <YStack gap={16} pb={8}>
          <Card>
            <Text size="title">{format.area(code)}</Text>
            <VisitSummary code={code} visits={visits} />
            <Button tone="quiet" title={t('place.openRecords')} onPress={() => openPlace(code)} />
          </Card>
          {months.length > 0 && <Section title={t('vault.byMonth')} />}
        </YStack>
      }
    />
  );
}

function MonthStop({ month, share }: { month: AreaSummary; share: number }): ReactNode {
  const { t, format } = useWords();
  return (
    <XStack gap={12} px={4}>
      <YStack items="center">
        <View width={12} height={12} my={5} rounded={6} borderWidth={3} borderColor="$primary" />
        <View width={2} flex={1} bg="$line" />
      </YStack>
      <YStack flex={1} gap={6} pb={20}>
        <Spread>
          <Text bold>{format.date(month.firstVisit, 'month')}</Text>
          <Text
            shrink={1}
          >{`${t('common.visits', { count: month.visitCount })} · ${format.duration(month.totalMs)}`}</Text>
        </Spread>
        <ProgressBar share={share} />
      </YStack>
    </XStack>
  );
}
