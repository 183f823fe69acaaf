import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'tamagui';

import { NotFound } from '@/components/shell/not-found';
import { SlotStamp } from '@/components/trophies/stamp';
import { TrophyStory } from '@/components/trophies/trophy-story';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Tappable } from '@/components/ui/tappable';
import { useShelves } from '@/hooks/use-shelves';
import { useVisits } from '@/hooks/use-visits';
import { useWords } from '@/hooks/use-words';

export default function TrophyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useWords();
  const { normal, high } = useShelves(useVisits());
  const slot = [...normal, ...high].find((candidate) => candidate.id === id);

  if (!slot) return <NotFound />;
  const stamp = <SlotStamp slot={slot} size={232} />;
  return (
    <Screen title={t('trophies.title')}>
      <ScrollBody>
        <View self="center" py={8}>
          {slot.state === 'earned' ? (
            <Tappable label={t('trophies.enlarge')} onPress={() => router.push(`/stamp/${id}`)}>
              {stamp}
            </Tappable>
          ) : (
            stamp
          )}
        </View>
        <TrophyStory slot={slot} />
      </ScrollBody>
    </Screen>
  );
}
