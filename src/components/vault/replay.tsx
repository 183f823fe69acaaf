import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { View, XStack, YStack } from 'tamagui';

import { DyedMap } from '@/components/map/dyed-map';
import { IconButton } from '@/components/ui/icon-button';
import { Meter } from '@/components/ui/meter';
import { PAGE_MARGIN } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { Spread } from '@/components/ui/spread';
import { Text } from '@/components/ui/text';
import { TierBadge } from '@/components/ui/tier-badge';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { SPEEDS, usePlayback } from '@/hooks/use-playback';
import { useServices } from '@/hooks/use-services';
import { useVisits } from '@/hooks/use-visits';
import { useWords } from '@/hooks/use-words';
import { codesByTier } from '@/lib/stats/by-tier';
import { inFirstVisitOrder } from '@/lib/stats/first-visits';
import type { Visit } from '@/lib/tiers/visits';

import { NothingYet } from './nothing-yet';

const ZOOM = 6.5;

export function Replay(): ReactNode {
  const { t, format } = useWords();
  const bottomInset = useBottomInset();
  const towns = inFirstVisitOrder(useVisits().visits);
  const { shown, isPlaying, speed, stepMs, toggle, setSpeed } = usePlayback(towns.length);

  if (towns.length === 0) return <NothingYet />;
  const latest = towns[shown - 1];
  return (
    <>
      <View flex={1}>
        <FollowingMap towns={towns.slice(0, shown)} code={latest.areaCode} stepMs={stepMs} />
      </View>
      <YStack gap={12} p={PAGE_MARGIN} pb={bottomInset + PAGE_MARGIN} borderTopWidth={1} borderColor="$line">
        <Spread>
          <Text size="title">{format.date(latest.firstVisit)}</Text>
          <TierBadge tier={latest.tier} />
        </Spread>
        <Meter
          title={`${format.area(latest.areaCode)} · ${format.prefectureOf(latest.areaCode)}`}
          have={shown}
          total={towns.length}
        />
        <XStack items="center" gap={12}>
          <IconButton
            floating
            icon={isPlaying ? Pause : Play}
            label={isPlaying ? t('vault.pause') : t('vault.play')}
            onPress={toggle}
          />
          <Segments
            grow={1}
            shrink={1}
            options={SPEEDS}
            value={speed}
            titleOf={(option) => `${option}×`}
            onChange={setSpeed}
          />
        </XStack>
      </YStack>
    </>
  );
}

/** The camera depends on `code` alone, so a paused replay leaves the user free to pan. */
function FollowingMap({ towns, code, stepMs }: { towns: Visit[]; code: string; stepMs: number }): ReactNode {
  const { boundaries } = useServices();
  const durationMs = useReducedMotion() ? 0 : stepMs;
  const camera = { center: boundaries.centroids()[code], zoom: ZOOM, durationMs };
  return (
    <DyedMap
      level="municipality"
      codesByTier={codesByTier(towns)}
      camera={camera}
      selectedCode={code}
      bottomInset={0}
    />
  );
}
