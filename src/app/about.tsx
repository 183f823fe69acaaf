import { Image } from 'expo-image';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';
import { useWords } from '@/hooks/use-words';

import { dependencies } from '../../package.json';

const QUESTIONS = ['battery', 'tiers', 'missing', 'count', 'high', 'privacy', 'newPhone'] as const;
const CREDITS = ['boundaries', 'names', 'map', 'font', 'libraries'] as const;
const LIBRARY_NAMES = Object.keys(dependencies).join(', ');

export default function AboutAndFaqScreen(): ReactNode {
  const { t } = useWords();
  const { appVersion } = useServices();
  const [unfolded, setUnfolded] = useState<string | null>(null);

  return (
    <Screen title={t('settings.about')}>
      <ScrollBody>
        <Card>
          <YStack items="center">
            <Image source={require('@/assets/images/splash-icon.png')} style={{ width: 96, height: 96 }} />
            <Text size="heading">{t('appName')}</Text>
            <Text size="note" color="$muted">
              {t('about.version', { version: appVersion })}
            </Text>
          </YStack>
          <Text>{t('about.story')}</Text>
        </Card>
        <Section title={t('about.faq')}>
          <RowGroup>
            {QUESTIONS.map((question) => {
              const isUnfolded = question === unfolded;
              return (
                <YStack key={question}>
                  <Row
                    title={t(`about.questions.${question}`)}
                    expanded={isUnfolded}
                    endIcon={isUnfolded ? ChevronUp : ChevronDown}
                    onPress={() => setUnfolded(isUnfolded ? null : question)}
                  />
                  {isUnfolded && (
                    <Text color="$muted" pb={16}>
                      {t(`about.answers.${question}`)}
                    </Text>
                  )}
                </YStack>
              );
            })}
          </RowGroup>
        </Section>
        <Section title={t('about.credits')}>
          <RowGroup>
            {CREDITS.map((credit) => (
              <Row
                key={credit}
                title={t(`about.creditTitles.${credit}`)}
                detail={t(`about.creditTexts.${credit}`, { names: LIBRARY_NAMES })}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
