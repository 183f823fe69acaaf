import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { ListCard } from '@/components/ui/list-card';
import { Spread } from '@/components/ui/spread';
import { Text } from '@/components/ui/text';
import { TierBadge } from '@/components/ui/tier-badge';
import { useWords } from '@/hooks/use-words';
import type { Visit } from '@/lib/tiers/visits';

type Props = { code: string; visit?: Visit; dateShown?: 'firstVisit' | 'lastVisit'; onOpen?(code: string): void };

export function openPlace(code: string): void {
  router.push(`/place/${code}`);
}

export function TownCard({ code, visit, dateShown = 'lastVisit', onOpen = openPlace }: Props): ReactNode {
  const { format } = useWords();
  const prefecture = format.prefectureOf(code);
  return (
    <ListCard onPress={() => onOpen(code)}>
      <YStack flex={1} gap={2}>
        <Spread>
          <Text bold shrink={1}>
            {format.area(code)}
          </Text>
          {visit && <Text>{format.duration(visit.totalMs)}</Text>}
        </Spread>
        <Spread>
          <Text size="caption" color="$muted" shrink={1}>
            {visit ? `${prefecture} · ${format.date(visit[dateShown])}` : prefecture}
          </Text>
          <TierBadge tier={visit?.tier} />
        </Spread>
      </YStack>
    </ListCard>
  );
}
