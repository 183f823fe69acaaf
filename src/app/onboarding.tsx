import { Redirect } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack, YStack } from 'tamagui';

import { Picture } from '@/components/onboarding/picture';
import { Button } from '@/components/ui/button';
import { PAGE_MARGIN } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';
import { useAttempt } from '@/hooks/use-attempt';
import { useWords } from '@/hooks/use-words';
import { askWhileUsing } from '@/services/permissions';
import { savePreference } from '@/services/preferences';
import { refreshRecording } from '@/store/use-recording-status';
import { useStored } from '@/store/use-stored';

/** The third page asks twice, with its reason each time. */
const STEPS = {
  dye: { page: 1, icon: undefined },
  privacy: { page: 2, icon: ShieldCheck },
  permission: { page: 3, icon: MapPin },
  always: { page: 3, icon: Footprints },
};
const PAGES = [1, 2, 3];

export default function OnboardingScreen(): ReactNode {
  const { t } = useWords();
  const attempt = useAttempt();
  const insets = useSafeAreaInsets();
  const isOnboarded = useStored((stored) => stored.settings.onboarded);
  const [step, setStep] = useState<keyof typeof STEPS>('dye');
  const { page, icon } = STEPS[step];

  const finish = (): Promise<void> =>
    attempt((services) => {
      savePreference(services, { onboarded: true });
      return refreshRecording(services);
    });

  const advance = {
    dye: () => setStep('privacy'),
    privacy: () => setStep('permission'),
    permission: () => attempt(async (services) => ((await askWhileUsing(services)) ? setStep('always') : finish())),
    always: () => attempt(({ location }) => location.requestAlways()).then(finish),
  };

  if (isOnboarded) return <Redirect href="/" />;
  return (
    <YStack flex={1} bg="$page" pt={insets.top} pb={insets.bottom + 12}>
      <ScrollBody centred key={step}>
        <Picture icon={icon} />
        <Text role="heading" size="heading" text="center" mt={8}>
          {t(`onboarding.${step}Title`)}
        </Text>
        <Text color="$muted" text="center" px={8}>
          {t(`onboarding.${step}Body`)}
        </Text>
      </ScrollBody>
      <YStack px={PAGE_MARGIN} gap={4}>
        <XStack
          role="img"
          aria-label={t('onboarding.page', { page, pages: PAGES.length })}
          self="center"
          gap={8}
          py={12}
        >
          {PAGES.map((dot) => (
            <View
              key={dot}
              width={dot === page ? 24 : 8}
              height={8}
              rounded={4}
              bg={dot === page ? '$primary' : '$line'}
            />
          ))}
        </XStack>
        <Button title={page < 3 ? t('onboarding.next') : t('onboarding.allow')} onPress={advance[step]} />
        {page === 3 && <Button tone="plain" title={t('onboarding.notNow')} onPress={finish} />}
      </YStack>
    </YStack>
  );
}
