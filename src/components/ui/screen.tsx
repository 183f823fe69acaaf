import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack, YStack } from 'tamagui';

import { useWords } from '@/hooks/use-words';

import { IconButton } from './icon-button';
import { Text } from './text';

export const PAGE_MARGIN = 16;
export const HEADER_HEIGHT = 56;

/** A screen opened by a link may have nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type Props = {
  title: string;
  /** A tab has a large title and no way back. */
  isTab?: boolean;
  onBack?(): void;
  /** Stays at the foot while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Screen({ title, isTab, onBack = goBack, footer, children }: Props): ReactNode {
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  return (
    <YStack flex={1} bg="$page" pt={insets.top}>
      <XStack items="center" minH={HEADER_HEIGHT} pl={isTab ? PAGE_MARGIN + 4 : 4} pr={PAGE_MARGIN}>
        {!isTab && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
        <Text role="heading" size={isTab ? 'heading' : 'title'} flex={1}>
          {title}
        </Text>
      </XStack>
      {/* On iOS the scroll views make room themselves, and bring the field into view as well. */}
      <KeyboardAvoidingView enabled={Platform.OS === 'android'} behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
      {footer && (
        <YStack
          gap={8}
          px={PAGE_MARGIN}
          pt={12}
          pb={insets.bottom + 12}
          bg="$card"
          borderTopWidth={1}
          borderColor="$line"
        >
          {footer}
        </YStack>
      )}
    </YStack>
  );
}
