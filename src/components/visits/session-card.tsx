import TrainFront from 'lucide-react-native/icons/train-front';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListCard } from '@/components/ui/list-card';
import { useAttempt } from '@/hooks/use-attempt';
import { useWords } from '@/hooks/use-words';
import type { StoredSession } from '@/lib/recording/session';
import { setTransit } from '@/services/edits';

import { SessionText } from './session-text';

type Props = { session: StoredSession; now: number; onDelete(): void };

export function SessionCard({ session, now, onDelete }: Props): ReactNode {
  const { t, format } = useWords();
  const attempt = useAttempt();
  return (
    <ListCard>
      <YStack flex={1} mb={-8}>
        <SessionText title={format.date(session.start)} session={session} now={now} />
        <XStack justify="space-between">
          <Button
            tone="plain"
            px={0}
            py={0}
            shrink={1}
            icon={session.transit ? Undo : TrainFront}
            title={session.transit ? t('tidyUp.restore') : t('tidyUp.mark')}
            onPress={() => attempt((services) => setTransit(services, [session.id], !session.transit))}
          />
          {session.source === 'manual' && (
            <IconButton icon={Trash} color="danger" label={t('common.delete')} onPress={onDelete} />
          )}
        </XStack>
      </YStack>
    </ListCard>
  );
}
