import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack, YStack } from 'tamagui';

import { TransitChip } from '@/components/corrections/transit-chip';
import { AreaSheet } from '@/components/map/area-sheet';
import { DyedMap } from '@/components/map/dyed-map';
import { Legend } from '@/components/map/legend';
import { ProgressChip } from '@/components/map/progress-chip';
import { StoppedBanner } from '@/components/map/stopped-banner';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Segments } from '@/components/ui/segments';
import { useAttempt } from '@/hooks/use-attempt';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useCamera } from '@/hooks/use-camera';
import { usePosition } from '@/hooks/use-position';
import { useVisits } from '@/hooks/use-visits';
import { useWords } from '@/hooks/use-words';
import { AREA_LEVELS } from '@/lib/areas/area';
import { areaOf } from '@/lib/areas/catalogue';
import type { Point } from '@/lib/geo/point';
import { codesByTier } from '@/lib/stats/by-tier';
import { savePreference } from '@/services/preferences';
import { useStored } from '@/store/use-stored';
import { showToast } from '@/store/use-toasts';

const GAP = 8;

export default function MapScreen(): ReactNode {
  const { t } = useWords();
  const attempt = useAttempt();
  const { visits, progress } = useVisits();
  const level = useStored((stored) => stored.settings.mapLevel);
  const position = usePosition();
  const { camera, lastFix, flyTo, showJapan } = useCamera();
  const [sheet, setSheet] = useState<{ code: string; open: boolean }>();

  const { top } = useSafeAreaInsets();
  const [legendHeight, setLegendHeight] = useState(0);
  const legendBottom = useBottomInset() + GAP;
  const legendTop = legendBottom + legendHeight;

  const openAreaAt = (point: Point): Promise<void> =>
    attempt(async ({ boundaries }) => {
      const town = (await boundaries.lookup()).locate(point);
      if (town) setSheet({ code: level === 'prefecture' ? areaOf(town).prefCode : town, open: true });
    });

  const recenter = (): void => {
    const here = position ?? lastFix;
    if (here) flyTo(here);
    else showToast({ title: t('map.noPosition') });
  };

  return (
    <View flex={1}>
      <DyedMap
        level={level}
        codesByTier={codesByTier(visits[level].values())}
        camera={camera}
        bottomInset={legendTop}
        selectedCode={sheet?.open ? sheet.code : undefined}
        position={position}
        onPress={openAreaAt}
      />
      <YStack position="absolute" t={top + GAP} l={12} r={12} gap={GAP} pointerEvents="box-none">
        <StoppedBanner />
        <XStack pointerEvents="box-none">
          <Segments
            shrink={1}
            options={AREA_LEVELS}
            value={level}
            titleOf={(option) => t(`levels.${option}`)}
            onChange={(mapLevel) => attempt((services) => savePreference(services, { mapLevel }))}
          />
        </XStack>
        {progress && (
          <ProgressChip progress={progress} onPress={() => setSheet({ code: progress.areaCode, open: true })} />
        )}
        <TransitChip self="flex-start" />
      </YStack>
      <YStack position="absolute" b={legendTop + GAP} r={12} gap={GAP}>
        <IconButton floating icon={Scan} label={t('map.overview')} onPress={showJapan} />
        <IconButton floating icon={LocateFixed} label={t('map.recenter')} onPress={recenter} />
      </YStack>
      <Card
        position="absolute"
        b={legendBottom}
        l={12}
        r={12}
        px={12}
        pt={10}
        pb={6}
        onLayout={(event) => setLegendHeight(event.nativeEvent.layout.height)}
      >
        <Legend />
      </Card>
      {sheet && <AreaSheet {...sheet} visits={visits} onClose={() => setSheet({ ...sheet, open: false })} />}
    </View>
  );
}
