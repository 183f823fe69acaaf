import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollBody } from '@/components/ui/scroll-body';
import { failureOf } from '@/db/failure';
import { useServices } from '@/hooks/use-services';
import { useWords } from '@/hooks/use-words';

type Props = { error: unknown; onRetry(): void; onCarryOn?(): void };

/** Explains why the records cannot be read or written. It touches them only on the user's word. */
export function FailureScreen({ error, onRetry, onCarryOn }: Props): ReactNode {
  const { t } = useWords();
  const { storage } = useServices();
  const { top } = useSafeAreaInsets();
  const [isConfirming, setConfirming] = useState(false);
  const failure = failureOf(error);

  const startOver = (): void => {
    storage.discard();
    onRetry();
  };

  return (
    <YStack flex={1} bg="$page" pt={top}>
      <ScrollBody centred>
        <EmptyState icon={HardDrive} title={t(`failure.titles.${failure}`)} body={t(`failure.bodies.${failure}`)} />
        <Button title={t('common.tryAgain')} onPress={onRetry} />
        {onCarryOn && <Button tone="quiet" title={t('failure.carryOn')} onPress={onCarryOn} />}
        {failure === 'damaged' && (
          <Button tone="plain" title={t('failure.startOver')} onPress={() => setConfirming(true)} />
        )}
      </ScrollBody>
      <ConfirmSheet
        open={isConfirming}
        title={t('failure.startOverTitle')}
        body={t('failure.startOverBody')}
        confirmTitle={t('failure.startOverConfirm')}
        onConfirm={startOver}
        onClose={() => setConfirming(false)}
      />
    </YStack>
  );
}
