import chunk from 'lodash-es/chunk';
import partition from 'lodash-es/partition';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { View, XStack } from 'tamagui';

import { Card } from '@/components/ui/card';
import { ListBody } from '@/components/ui/list-body';
import { Meter } from '@/components/ui/meter';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import type { Difficulty } from '@/lib/settings/settings';
import type { Slot } from '@/lib/trophies/shelf';
import { useStored } from '@/store/use-stored';

import { ShelfSlot } from './shelf-slot';

type Line = { kind: 'heading' | 'stamps' | 'riddle'; difficulty: Difficulty; slots: Slot[] };
type Props = { shelves: Record<Difficulty, Slot[]>; children: ReactElement };

/** Both shelves in one list, the current difficulty's first. `children` scroll above them. */
export function Shelves({ shelves, children }: Props): ReactNode {
  const { t } = useWords();
  const current = useStored((stored) => stored.settings.difficulty);
  const columns = useWindowDimensions().fontScale > 1.3 ? 2 : 3;

  const order: Difficulty[] = current === 'normal' ? ['normal', 'high'] : ['high', 'normal'];
  const lines = order.flatMap((difficulty): Line[] => {
    // A riddle is too long for a column, so each gets a line of its own until it is solved.
    const [riddles, pictured] = partition<Slot>(shelves[difficulty], (slot) => slot.state === 'hidden');
    return [
      { kind: 'heading', difficulty, slots: shelves[difficulty] },
      ...chunk(pictured, columns).map((slots): Line => ({ kind: 'stamps', difficulty, slots })),
      ...riddles.map((slot): Line => ({ kind: 'riddle', difficulty, slots: [slot] })),
    ];
  });

  const heading = ({ difficulty, slots }: Line): ReactElement => {
    const named = { difficulty: t(`difficulty.names.${difficulty}`) };
    const earned = slots.filter((slot) => slot.state === 'earned');
    return (
      <Card mt={24} mb={8}>
        <Meter title={t('trophies.shelf', named)} have={earned.length} total={slots.length} />
        {difficulty !== current && (
          <Text size="note" color="$muted">
            {t('trophies.otherShelf', named)}
          </Text>
        )}
      </Card>
    );
  };

  const row = ({ kind, difficulty, slots }: Line): ReactElement => (
    <XStack>
      {slots.map((slot, column) => (
        <View key={column} width={kind === 'riddle' ? '100%' : `${100 / columns}%`}>
          <ShelfSlot slot={slot} dimmed={difficulty !== current} />
        </View>
      ))}
    </XStack>
  );

  return (
    <ListBody
      data={lines}
      keyExtractor={({ kind, slots }) => `${kind}-${slots[0].id}`}
      getItemType={(line) => line.kind}
      renderItem={({ item }) => (item.kind === 'heading' ? heading(item) : row(item))}
      ListHeaderComponent={children}
    />
  );
}
