import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Spread } from '@/components/ui/spread';
import { Text } from '@/components/ui/text';
import { TierBadge } from '@/components/ui/tier-badge';
import { useWords } from '@/hooks/use-words';
import type { StayProgress } from '@/lib/tiers/open-session';

export function ProgressCard({ progress }: { progress: StayProgress }): ReactNode {
  const { t, format } = useWords();
  const { areaCode, elapsedMs, tier, next } = progress;
  return (
    <Card gap={8}>
      <Spread>
        <Text size="title" shrink={1}>
          {format.area(areaCode)}
        </Text>
        <TierBadge tier={tier ?? undefined} />
      </Spread>
      {next && <ProgressBar share={elapsedMs / (elapsedMs + next.remainingMs)} />}
      <Spread>
        <Text size="note" color="$muted" shrink={1}>
          {t('stats.hereFor', { time: format.duration(elapsedMs) })}
        </Text>
        <Text size="note" bold color="$accent" shrink={1}>
          {format.nextTier(progress)}
        </Text>
      </Spread>
    </Card>
  );
}
