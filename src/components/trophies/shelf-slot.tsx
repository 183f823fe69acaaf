import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'tamagui';

import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import type { Slot } from '@/lib/trophies/shelf';

import { SlotStamp } from './stamp';

export function ShelfSlot({ slot, dimmed }: { slot: Slot; dimmed: boolean }): ReactNode {
  const { t, format, language } = useWords();
  const open = (): void => router.push(`/trophy/${slot.id}`);
  const ink = dimmed ? '$muted' : '$text';
  const stamp = (size: number): ReactNode => (
    <View opacity={dimmed ? 0.5 : 1}>
      <SlotStamp slot={slot} size={size} />
    </View>
  );

  if (slot.state === 'hidden') {
    const hint = slot.hint[language];
    return (
      <Tappable
        label={`${t('trophies.hidden')}, ${hint}`}
        onPress={open}
        flexDirection="row"
        items="center"
        gap={12}
        p={6}
      >
        {stamp(56)}
        <Text size="note" color={ink} flex={1}>
          {hint}
        </Text>
      </Tappable>
    );
  }

  const name = slot.trophy.name[language];
  const progress = slot.state === 'open' ? format.fraction(slot.progress.have, slot.progress.need) : null;
  return (
    <Tappable label={`${name}, ${progress ?? t('trophies.earned')}`} onPress={open} items="center" px={4} py={10}>
      {stamp(84)}
      <Text size="caption" bold text="center" color={ink} mt={6}>
        {name}
      </Text>
      {progress && (
        <Text size="caption" text="center" color="$muted">
          {progress}
        </Text>
      )}
    </Tappable>
  );
}
