import groupBy from 'lodash-es/groupBy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import { XStack } from 'tamagui';

import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListBody } from '@/components/ui/list-body';
import { ListCard } from '@/components/ui/list-card';
import { Spread } from '@/components/ui/spread';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { SessionText } from '@/components/visits/session-text';
import { useWords } from '@/hooks/use-words';
import { isClosed, type StoredSession } from '@/lib/recording/session';
import { STOP_BY_MS } from '@/lib/tiers/tier';
import { japanDay } from '@/lib/time/japan';

type Line = { kind: 'day' | 'session'; sessions: StoredSession[] };
type Checkbox = { role: 'checkbox'; checked: boolean; onPress(): void };
type Props = { sessions: StoredSession[]; now: number; selectedIds: number[]; onSelect(ids: number[]): void };

export function TidyList({ sessions, now, selectedIds, onSelect }: Props): ReactNode {
  const { t, format } = useWords();
  const days = Object.values(groupBy(sessions, (session) => japanDay(session.start)));
  const lines = days.flatMap((ofDay): Line[] => [
    { kind: 'day', sessions: ofDay },
    ...ofDay.map((session): Line => ({ kind: 'session', sessions: [session] })),
  ]);

  const checkboxFor = (some: StoredSession[]): Checkbox => {
    const ids = some.map((session) => session.id);
    const checked = ids.every((id) => selectedIds.includes(id));
    const others = selectedIds.filter((id) => !ids.includes(id));
    return { role: 'checkbox', checked, onPress: () => onSelect(checked ? others : [...others, ...ids]) };
  };

  const dayHeading = (ofDay: StoredSession[]): ReactElement => {
    const day = format.date(ofDay[0].start, 'day');
    // A day with a train ride in it also holds the stays before and after, which are worth keeping.
    const brief = ofDay.filter(isClosed).filter(({ start, end }) => end - start < STOP_BY_MS);
    return (
      <Spread px={4} mt={8}>
        <Text bold>{day}</Text>
        <XStack flexWrap="wrap" columnGap={12} shrink={1}>
          {brief.length > 0 && <DayChoice day={day} title={t('tidyUp.brief')} {...checkboxFor(brief)} />}
          <DayChoice day={day} title={t('tidyUp.wholeDay')} {...checkboxFor(ofDay)} />
        </XStack>
      </Spread>
    );
  };

  const sessionRow = (session: StoredSession): ReactElement => {
    const checkbox = checkboxFor([session]);
    const { areaCode } = session;
    return (
      <ListCard {...checkbox}>
        <Tick checked={checkbox.checked} />
        <SessionText
          flex={1}
          title={format.area(areaCode)}
          place={format.prefectureOf(areaCode)}
          session={session}
          now={now}
        />
      </ListCard>
    );
  };

  return (
    <ListBody
      data={lines}
      keyExtractor={(line) => `${line.kind}-${line.sessions[0].id}`}
      getItemType={(line) => line.kind}
      renderItem={({ item }) => (item.kind === 'day' ? dayHeading(item.sessions) : sessionRow(item.sessions[0]))}
      ListHeaderComponent={
        <Text size="note" color="$muted" px={4}>
          {t('tidyUp.explanation')}
        </Text>
      }
      ListEmptyComponent={<EmptyState icon={ListChecks} title={t('tidyUp.empty')} body={t('tidyUp.emptyBody')} />}
    />
  );
}

function DayChoice({ day, title, ...checkbox }: Checkbox & { day: string; title: string }): ReactNode {
  return (
    <Tappable {...checkbox} label={`${title}, ${day}`} flexDirection="row" items="center" gap={4}>
      <Tick checked={checkbox.checked} />
      <Text size="note" color="$primary">
        {title}
      </Text>
    </Tappable>
  );
}

function Tick({ checked }: { checked: boolean }): ReactNode {
  return <Icon glyph={checked ? SquareCheck : Square} color={checked ? 'primary' : 'muted'} />;
}
