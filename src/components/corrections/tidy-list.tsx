import groupBy from 'lodash-es/groupBy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListBody } from '@/components/ui/list-body';
import { ListCard } from '@/components/ui/list-card';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { SessionText } from '@/components/visits/session-text';
import { useWords } from '@/hooks/use-words';
import type { StoredSession } from '@/lib/recording/session';
import { japanDay } from '@/lib/time/japan';

/** A day's heading stands for all its sessions, and is ticked like one. */
type Line = { kind: 'day' | 'session'; sessions: StoredSession[] };

type Props = { sessions: StoredSession[]; now: number; selectedIds: number[]; onSelect(ids: number[]): void };

export function TidyList({ sessions, now, selectedIds, onSelect }: Props): ReactNode {
  const { t, format } = useWords();
  const days = Object.values(groupBy(sessions, (session) => japanDay(session.start)));
  const lines = days.flatMap((ofDay): Line[] => [
    { kind: 'day', sessions: ofDay },
    ...ofDay.map((session): Line => ({ kind: 'session', sessions: [session] })),
  ]);

  const renderLine = ({ item }: { item: Line }): ReactElement => {
    const [first] = item.sessions;
    const ids = item.sessions.map((session) => session.id);
    const checked = ids.every((id) => selectedIds.includes(id));
    const others = selectedIds.filter((id) => !ids.includes(id));
    const checkbox = {
      role: 'checkbox',
      checked,
      onPress: () => onSelect(checked ? others : [...others, ...ids]),
    } as const;
    const box = <Icon glyph={checked ? SquareCheck : Square} color={checked ? 'primary' : 'muted'} />;

    if (item.kind === 'session') {
      return (
        <ListCard {...checkbox}>
          {box}
          <SessionText
            title={format.area(first.areaCode)}
            place={format.prefectureOf(first.areaCode)}
            session={first}
            now={now}
          />
        </ListCard>
      );
    }
    const day = format.date(first.start, 'day');
    return (
      <Tappable
        {...checkbox}
        label={t('tidyUp.selectDay', { day })}
        flexDirection="row"
        items="center"
        gap={8}
        px={4}
        mt={8}
      >
        <Text bold flex={1}>
          {day}
        </Text>
        <Text size="note" color="$primary">
          {t('tidyUp.wholeDay')}
        </Text>
        {box}
      </Tappable>
    );
  };

  return (
    <ListBody
      data={lines}
      keyExtractor={(line) => `${line.kind}-${line.sessions[0].id}`}
      getItemType={(line) => line.kind}
      renderItem={renderLine}
      ListHeaderComponent={
        <Text size="note" color="$muted" px={4}>
          {t('tidyUp.explanation')}
        </Text>
      }
      ListEmptyComponent={<EmptyState icon={ListChecks} title={t('tidyUp.empty')} body={t('tidyUp.emptyBody')} />}
    />
  );
}
