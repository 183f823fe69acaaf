import range from 'lodash-es/range';
import { useState, type ReactNode } from 'react';
import { XStack } from 'tamagui';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { ChoiceChip } from '@/components/ui/choice-chip';
import { Text } from '@/components/ui/text';
import { useAttempt } from '@/hooks/use-attempt';
import { useWords } from '@/hooks/use-words';
import { startTransitMode } from '@/services/transit-mode';

const HOUR_CHOICES = [...range(1, 13), null];

export function TransitSheet({ open, onClose }: { open: boolean; onClose(): void }): ReactNode {
  const { t } = useWords();
  const attempt = useAttempt();
  const [hours, setHours] = useState<number | null>(2);

  const start = (): Promise<void> => {
    onClose();
    return attempt((services) => startTransitMode(services, hours));
  };

  return (
    <BottomSheet open={open} title={t('transit.title')} onClose={onClose}>
      <Text color="$muted">{t('transit.explanation')}</Text>
      <XStack role="radiogroup" flexWrap="wrap" gap={6}>
        {HOUR_CHOICES.map((choice) => (
          <ChoiceChip
            key={choice ?? 'no-end'}
            grow={1}
            minW="22%"
            title={choice === null ? t('transit.noEnd') : t('formats.hours', { value: choice })}
            checked={choice === hours}
            onPress={() => setHours(choice)}
          />
        ))}
      </XStack>
      <Button title={t('transit.start')} onPress={start} />
    </BottomSheet>
  );
}
