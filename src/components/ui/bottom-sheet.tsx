import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Platform, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet, View, XStack, YStack } from 'tamagui';

import { useLook } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';

import { IconButton } from './icon-button';
import { Text } from './text';

type Props = { open: boolean; title: string; onClose(): void; children: ReactNode };

export function BottomSheet({ open, title, onClose, children }: Props): ReactNode {
  const { t } = useWords();
  const { radius } = useLook();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const transition = useReducedMotion() ? '0ms' : '200ms';

  useEffect(() => {
    if (!open) return;
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [open, title]);

  useEffect(() => {
    if (!open || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [open, onClose]);

  return (
    <Sheet
      modal
      open={open}
      onOpenChange={(isOpen: boolean) => isOpen || onClose()}
      snapPointsMode="fit"
      dismissOnSnapToBottom
      disableRemoveScroll
      unmountChildrenWhenHidden
      transition={transition}
    >
      <Sheet.Overlay
        bg="rgba(0, 0, 0, 0.22)"
        transition={transition}
        enterStyle={{ opacity: 0 }}
        exitStyle={{ opacity: 0 }}
      />
      <Sheet.Frame bg="$card" borderTopLeftRadius={radius} borderTopRightRadius={radius}>
        <YStack role="dialog" aria-label={title} aria-modal={open} aria-hidden={!open} pb={bottom + 16}>
          <View self="center" width={36} height={4} mt={8} rounded={2} bg="$line" />
          <XStack items="center" pl={20} pr={8}>
            <Text role="heading" size="title" flex={1}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} color="muted" onPress={onClose} />
          </XStack>
          <Sheet.ScrollView maxH={height * 0.7} bounces={false}>
            <YStack px={20} gap={16}>
              {children}
            </YStack>
          </Sheet.ScrollView>
        </YStack>
      </Sheet.Frame>
    </Sheet>
  );
}
