import { StatusBar } from 'expo-status-bar';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import { DyedMap } from '@/components/map/dyed-map';
import { Legend } from '@/components/map/legend';
import { OverviewCard } from '@/components/stats/overview-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { goBack, Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';
import { useAttempt } from '@/hooks/use-attempt';
import { useChosenLook } from '@/hooks/use-look';
import { useVisits } from '@/hooks/use-visits';
import { useWords } from '@/hooks/use-words';
import { describeLock, describeOption } from '@/i18n/awards';
import { lockOn } from '@/lib/appearance/locks';
import { groupOf, type AppearanceChoice } from '@/lib/appearance/options';
import { swatchTier } from '@/lib/appearance/swatch';
import { PREFECTURES } from '@/lib/areas/catalogue';
import { codesByTier } from '@/lib/stats/by-tier';
import { applyAppearance } from '@/services/preferences';
import { useStored } from '@/store/use-stored';

import { LookProvider } from './look-provider';

const CENTRAL_JAPAN = { center: { lat: 35.7, lon: 137.6 }, zoom: 4.8, durationMs: 0 };
const SWATCH_CODES = codesByTier(
  PREFECTURES.flatMap(({ code }) => {
    const tier = swatchTier(code);
    return tier ? { areaCode: code, tier } : [];
  }),
);

/** A whole screen in the look that this choice would give. Nothing is saved until Apply. */
export function Preview({ choice }: { choice: AppearanceChoice }): ReactNode {
  const { t, language } = useWords();
  const attempt = useAttempt();
  const { visits } = useVisits();
  const change = { [groupOf(choice)]: choice };
  const look = useChosenLook(change);
  const isInUse = useStored((stored) => stored.settings[groupOf(choice)] === choice);
  const lock = useStored((stored) => lockOn(choice, stored.awards));

  const apply = (): Promise<void> =>
    attempt((services) => {
      applyAppearance(services, change);
      goBack();
    });

  const footer = lock ? (
    <XStack items="center" justify="center" gap={8} py={12}>
      <Icon glyph={Lock} size={18} />
      <Text bold shrink={1}>
        {describeLock(lock, language)}
      </Text>
    </XStack>
  ) : (
    <Button title={isInUse ? t('appearance.inUse') : t('appearance.apply')} disabled={isInUse} onPress={apply} />
  );

  return (
    <LookProvider look={look}>
      <StatusBar style={look.statusBar} />
      <Screen title={describeOption(choice, t)} footer={footer}>
        <ScrollBody>
          <Card>
            <View height={220} rounded={look.radius / 2} overflow="hidden">
              <DyedMap level="prefecture" codesByTier={SWATCH_CODES} camera={CENTRAL_JAPAN} bottomInset={0} />
            </View>
            <Legend />
          </Card>
          <OverviewCard visits={visits} />
        </ScrollBody>
      </Screen>
    </LookProvider>
  );
}
