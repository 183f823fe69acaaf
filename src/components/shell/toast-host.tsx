import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import { Stamp } from '@/components/trophies/stamp';
import { Card } from '@/components/ui/card';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { SECOND_MS } from '@/lib/time/units';
import { dismissToast, useToasts } from '@/store/use-toasts';

const SHORT_MS = 3 * SECOND_MS;
const LONG_MS = 7 * SECOND_MS;

export function ToastHost(): ReactNode {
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
    <Tappable position="absolute" t={top + 8} l={12} r={12} onPress={open}>
      <Card
        flexDirection="row"
        items="center"
        py={12}
        borderWidth={2}
        borderColor={trophyId ? '$accent' : '$primary'}
        boxShadow="0 4px 16px rgba(0, 0, 0, 0.25)"
      >
        {trophyId && <Stamp trophyId={trophyId} size={56} />}
        <YStack flex={1}>
          <Text bold color={trophyId ? '$accent' : '$text'}>
            {title}
          </Text>
          {body && <Text size="note">{body}</Text>}
        </YStack>
      </Card>
    </Tappable>
  );
}
