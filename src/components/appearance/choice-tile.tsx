import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import { HiddenStamp, Stamp } from '@/components/trophies/stamp';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { describeLock } from '@/i18n/awards';
import { lockOn } from '@/lib/appearance/locks';
import { groupOf, type AppearanceChoice } from '@/lib/appearance/options';
import { useStored } from '@/store/use-stored';

import { Swatch } from './swatch';

export function ChoiceTile({ choice }: { choice: AppearanceChoice }): ReactNode {
  const { t, language } = useWords();
  const isInUse = useStored((stored) => stored.settings[groupOf(choice)] === choice);
  const lock = useStored((stored) => lockOn(choice, stored.awards));
  const name = t(`appearance.options.${choice}`);

  return (
    <Tappable
      label={[name, isInUse && t('appearance.inUse'), lock && describeLock(lock, language)].filter(Boolean).join(', ')}
      onPress={() => router.push(`/preview/${choice}`)}
      minW="33.3%"
      p={4}
      pb={8}
      gap={4}
    >
      <View
        height={80}
        rounded={12}
        overflow="hidden"
        borderWidth={isInUse ? 3 : 1}
        borderColor={isInUse ? '$primary' : '$line'}
      >
        {/* Out of the flow, so that only the caption can widen the tile. */}
        <View position="absolute" t={0} r={0} b={0} l={0}>
          <Swatch choice={choice} />
        </View>
        {lock && (
          <View position="absolute" r={2} b={2}>
            {lock.hint ? <HiddenStamp size={32} /> : <Stamp trophyId={lock.id} size={32} />}
          </View>
        )}
      </View>
      <XStack items="center" justify="center" gap={4}>
        {lock && <Icon glyph={Lock} color="muted" size={14} />}
        {isInUse && <Icon glyph={Check} size={14} />}
        <Text size="note" bold={isInUse} shrink={1}>
          {name}
        </Text>
      </XStack>
    </Tappable>
  );
}
