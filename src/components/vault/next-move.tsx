import maxBy from 'lodash-es/maxBy';
import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Meter } from '@/components/ui/meter';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { openPlace } from '@/components/visits/town-card';
import { readRecorderState } from '@/db/documents';
import { useQuery } from '@/hooks/use-query';
import { useServices } from '@/hooks/use-services';
import { useVisits } from '@/hooks/use-visits';
import { useWords } from '@/hooks/use-words';
import { nearestUnvisited, nearlyDonePrefectures } from '@/lib/stats/next-move';

export function NextMove(): ReactNode {
  const { t, format } = useWords();
  const centroids = useServices().boundaries.centroids();
  const { visits, totals } = useVisits();
  const { lastFix } = useQuery(readRecorderState);

  // A restored history has no fixes, so its latest town stands in for the position.
  const latestTown = maxBy(totals.summaries, (summary) => summary.lastVisit);
  const here = lastFix ?? (latestTown && centroids[latestTown.areaCode]);
  const nearest = here ? nearestUnvisited(visits, here, centroids) : [];
  const nearlyDone = nearlyDonePrefectures(visits);

  return (
    <ScrollBody>
      <Section title={t('vault.nearlyDone')}>
        {nearlyDone.length === 0 && <Remark>{t('vault.noneNearlyDone')}</Remark>}
        {nearlyDone.map(({ prefecture, visited, total, missing }) => (
          <Card key={prefecture.code}>
            <Meter title={format.area(prefecture.code)} have={visited} total={total} />
            <XStack flexWrap="wrap" gap={6}>
              {missing.map(({ code }) => (
                <Button
                  key={code}
                  tone="quiet"
                  py={8}
                  shrink={1}
                  title={format.area(code)}
                  onPress={() => openPlace(code)}
                />
              ))}
            </XStack>
          </Card>
        ))}
      </Section>
      <Section title={t('vault.nearest')}>
        {nearest.length === 0 ? (
          <Remark>{here ? t('vault.allDone') : t('vault.noNearest')}</Remark>
        ) : (
          <RowGroup>
            {nearest.map(({ code, metres }) => (
              <Row
                key={code}
                title={format.area(code)}
                detail={format.prefectureOf(code)}
                value={t('formats.kilometres', { value: (metres / 1000).toFixed(1) })}
                onPress={() => openPlace(code)}
              />
            ))}
          </RowGroup>
        )}
      </Section>
    </ScrollBody>
  );
}

function Remark({ children }: { children: string }): ReactNode {
  return (
    <Card>
      <Text color="$muted">{children}</Text>
    </Card>
  );
}
