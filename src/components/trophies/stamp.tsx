import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'tamagui';

import { Text } from '@/components/ui/text';
import type { Slot } from '@/lib/trophies/shelf';

import { STAMP_IMAGES } from './stamp-images';

export function Stamp({ trophyId, size }: { trophyId: string; size: number }): ReactNode {
  return <Image source={STAMP_IMAGES[trophyId]} recyclingKey={trophyId} style={{ width: size, height: size }} />;
}

export function HiddenStamp({ size }: { size: number }): ReactNode {
  return (
    <View
      aria-hidden
      width={size}
      height={size}
      items="center"
      justify="center"
      rounded={size / 2}
      borderWidth={2}
      borderStyle="dashed"
      borderColor="$line"
      bg="$well"
    >
      <Text bold fontSize={size * 0.4} lineHeight={size * 0.6} color="$muted" allowFontScaling={false}>
        ?
      </Text>
    </View>
  );
}

/** Inked once earned, faint before, and an empty ring while hidden. */
export function SlotStamp({ slot, size }: { slot: Slot; size: number }): ReactNode {
  if (slot.state === 'hidden') return <HiddenStamp size={size} />;
  return (
    <View aria-hidden opacity={slot.state === 'earned' ? 1 : 0.25}>
      <Stamp trophyId={slot.id} size={size} />
    </View>
  );
}
