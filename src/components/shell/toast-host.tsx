import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import { Stamp } from '@/components/trophies/stamp';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { HEADER_HEIGHT } from '@/components/ui/screen';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { SECOND_MS } from '@/lib/time/units';
import { dismissToast, useToasts } from '@/store/use-toasts';

const SHORT_MS = 3 * SECOND_MS;
const LONG_MS = 7 * SECOND_MS;

/** Sits under the header, so that the way back stays within reach. */
export function ToastHost(): ReactNode {
  const { t } = useWords();
  const toast = useToasts(({ toasts }) => toasts.at(0));
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility([toast.title, toast.body].join('\n'));
    const timer = setTimeout(dismissToast, toast.body ? LONG_MS : SHORT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { title, body, trophyId } = toast;
  const open = (): void => {
    dismissToast();
    if (trophyId) router.push(`/trophy/${trophyId}`);
  };
  return (
    <Card
      position="absolute"
      t={top + HEADER_HEIGHT + 4}
      l={12}
      r={12}
      flexDirection="row"
      gap={0}
      px={0}
      py={0}
      borderWidth={2}
      borderColor={trophyId ? '$accent' : '$primary'}
      boxShadow="0 4px 16px rgba(0, 0, 0, 0.25)"
    >
      <Tappable onPress={open} flex={1} flexDirection="row" items="center" gap={12} py={12} pl={14}>
        {trophyId && <Stamp trophyId={trophyId} size={56} />}
        <YStack flex={1}>
          <Text bold color={trophyId ? '$accent' : '$text'}>
            {title}
          </Text>
          {body && <Text size="note">{body}</Text>}
        </YStack>
      </Tappable>
      <IconButton icon={X} label={t('common.dismiss')} color="muted" onPress={dismissToast} />
    </Card>
  );
}
