import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { View } from 'tamagui';

import { NotFound } from '@/components/shell/not-found';
import { Stamp } from '@/components/trophies/stamp';
import { PAGE_MARGIN, Screen } from '@/components/ui/screen';
import { useWords } from '@/hooks/use-words';
import { findTrophy } from '@/lib/trophies/trophies';
import { useStored } from '@/store/use-stored';

export default function StampScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { language } = useWords();
  const { width } = useWindowDimensions();
  const isEarned = useStored((stored) => stored.awards.some((award) => award.trophyId === id));
  const trophy = findTrophy(id);

  if (!trophy || !isEarned) return <NotFound />;
  return (
    <Screen title={trophy.name[language]}>
      <View flex={1} overflow="hidden">
        <ResumableZoom maxScale={3} extendGestures>
          <Stamp trophyId={id} size={width - PAGE_MARGIN} />
        </ResumableZoom>
      </View>
    </Screen>
  );
}
