import sumBy from 'lodash-es/sumBy';
import type { ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { Card } from '@/components/ui/card';
import { Meter } from '@/components/ui/meter';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { MUNICIPALITIES, PREFECTURES } from '@/lib/areas/catalogue';
import type { Visits } from '@/lib/tiers/visits';

import { TileMap } from './tile-map';

export function OverviewCard({ visits }: { visits: Visits }): ReactNode {
  const { t, format } = useWords();
  const { municipality, prefecture } = visits;
  const totalMs = sumBy([...municipality.values()], (visit) => visit.totalMs);

  return (
    <Card>
      <XStack flexWrap="wrap" justify="space-between" gap={8}>
        <YStack justify="space-between" gap={12}>
          <YStack>
            <Text size="figure" color="$primary">
              {format.percent(municipality.size, MUNICIPALITIES.length)}
            </Text>
            <Text size="note" color="$muted">
              {t('stats.visitRate')}
            </Text>
          </YStack>
          <YStack>
            <Text size="title">{totalMs > 0 ? format.duration(totalMs) : t('formats.minutes', { value: 0 })}</Text>
            <Text size="note" color="$muted">
              {t('stats.totalStay')}
            </Text>
          </YStack>
        </YStack>
        <View grow={1} flexBasis={100} maxW={200} ml="auto" justify="center">
          <TileMap tierOf={(code) => prefecture.get(code)?.tier} />
        </View>
      </XStack>
      <Meter title={t('levels.municipality')} have={municipality.size} total={MUNICIPALITIES.length} />
      <Meter title={t('levels.prefecture')} have={prefecture.size} total={PREFECTURES.length} />
    </Card>
  );
}
