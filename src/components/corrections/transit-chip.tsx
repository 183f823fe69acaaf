import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { XStack, type XStackProps } from 'tamagui';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAttempt } from '@/hooks/use-attempt';
import { useLook } from '@/hooks/use-look';
import { useTransitWindow } from '@/hooks/use-transit-window';
import { useWords } from '@/hooks/use-words';
import { stopTransitMode } from '@/services/transit-mode';

/** Shown only while transit mode is on. */
export function TransitChip(layout: Pick<XStackProps, 'self'>): ReactNode {
  const { t, format } = useWords();
  const { controlRadius, edge } = useLook();
  const attempt = useAttempt();
  const window = useTransitWindow();
  if (!window) return null;
  return (
    <XStack items="center" maxW="100%" gap={8} p={2} pl={14} bg="$card" rounded={controlRadius} {...edge} {...layout}>
      <Icon glyph={TrainFront} color="accent" size={20} />
      <Text size="note" bold shrink={1}>
        {window.end === null
          ? t('transit.activeNoEnd')
          : t('transit.activeUntil', { time: format.date(window.end, 'time') })}
      </Text>
      <Button tone="quiet" ml="auto" py={0} title={t('transit.stop')} onPress={() => attempt(stopTransitMode)} />
    </XStack>
  );
}
