import { router } from 'expo-router';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Card } from '@/components/ui/card';
import { Meter } from '@/components/ui/meter';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { describeOption } from '@/i18n/awards';
import type { Slot } from '@/lib/trophies/shelf';

/** The words under a trophy's stamp. */
export function TrophyStory({ slot }: { slot: Slot }): ReactNode {
  const { t, format, language } = useWords();
  if (slot.state === 'hidden') return <Caption title={t('trophies.hidden')} body={slot.hint[language]} />;

  const { name, description, difficulty, unlocks } = slot.trophy;
  return (
    <>
      <Caption title={name[language]} body={description[language]} />
      {slot.state === 'earned' ? (
        <Text bold color="$accent" text="center">
          {t('trophies.earnedOn', { date: format.date(slot.earnedAt) })}
        </Text>
      ) : (
        <Card>
          <Meter title={t(`difficulty.names.${difficulty}`)} have={slot.progress.have} total={slot.progress.need} />
        </Card>
      )}
      {unlocks && (
        <RowGroup>
          <Row
            icon={Palette}
            title={t(slot.state === 'earned' ? 'trophies.unlockedOption' : 'trophies.unlocksOption', {
              option: describeOption(unlocks, t),
            })}
            onPress={() => router.push(`/preview/${unlocks}`)}
          />
        </RowGroup>
      )}
    </>
  );
}

function Caption({ title, body }: { title: string; body: string }): ReactNode {
  return (
    <YStack gap={8} px={8}>
      <Text role="heading" size="heading" text="center">
        {title}
      </Text>
      <Text text="center">{body}</Text>
    </YStack>
  );
}
