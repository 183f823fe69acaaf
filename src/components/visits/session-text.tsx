import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Spread } from '@/components/ui/spread';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { endAt, type Session } from '@/lib/recording/session';

type Props = { title: string; place?: string; session: Session; now: number; flex?: number };

/** When a session was, how long, and what is special about it. */
export function SessionText({ title, place, session, now, flex }: Props): ReactNode {
  const { t, format } = useWords();
  const ink = session.transit ? '$muted' : '$text';
  const tags = [
    session.transit && t('place.transit'),
    session.isBoundaryEnd && t('place.boundaryEnd'),
    session.source === 'manual' && t('place.manual'),
  ].filter(Boolean);

  return (
    <YStack flex={flex} gap={2}>
      <Spread>
        <Text bold color={ink} shrink={1}>
          {title}
        </Text>
        <Text color={ink} textDecorationLine={session.transit ? 'line-through' : 'none'}>
          {format.duration(endAt(session, now) - session.start)}
        </Text>
      </Spread>
      <Spread>
        <Text size="caption" color="$muted" shrink={1}>
          {format.timeSpan(session.start, session.end)}
          {place && ` · ${place}`}
        </Text>
        {tags.length > 0 && (
          <Text size="caption" bold color="$primary" shrink={1}>
            {tags.join(' · ')}
          </Text>
        )}
      </Spread>
    </YStack>
  );
}
