import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { useWords } from '@/hooks/use-words';

import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import { Text } from './text';

type Props = { open: boolean; title: string; body: string; confirmTitle: string; onConfirm(): void; onClose(): void };

/** Asks before something is lost. */
export function ConfirmSheet({ body, confirmTitle, onConfirm, ...sheet }: Props): ReactNode {
  const { t } = useWords();
  const confirm = (): void => {
    sheet.onClose();
    onConfirm();
  };
  return (
    <BottomSheet {...sheet}>
      <Text color="$muted">{body}</Text>
      <YStack gap={8}>
        <Button tone="danger" title={confirmTitle} onPress={confirm} />
        <Button tone="quiet" title={t('common.cancel')} onPress={sheet.onClose} />
      </YStack>
    </BottomSheet>
  );
}
