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
  const name = slot.state === 'hidden' ? t('trophies.hidden') : slot.trophy.name[language];
  const describe = (): string => {
    if (slot.state === 'hidden') return slot.hint[language];
    if (slot.state === 'open') return format.fraction(slot.progress.have, slot.progress.need);
    return t('trophies.earned');
  };

  return (
    <Tappable
      label={`${name}, ${describe()}`}
      onPress={() => router.push(`/trophy/${slot.id}`)}
      items="center"
      gap={2}
      px={4}
      py={10}
    >
      <View opacity={dimmed ? 0.5 : 1} mb={4}>
        <SlotStamp slot={slot} size={84} />
      </View>
      {slot.state !== 'hidden' && (
        <Text size="caption" bold text="center" color={dimmed ? '$muted' : '$text'}>
          {name}
        </Text>
      )}
      {slot.state !== 'earned' && (
        <Text size="caption" text="center" color="$muted" numberOfLines={4}>
          {describe()}
        </Text>
      )}
    </Tappable>
  );
}
