import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useWords } from '@/hooks/use-words';

export function NotFound(): ReactNode {
  const { t } = useWords();
  return (
    <Screen title={t('appName')}>
      <EmptyState icon={MapPinOff} title={t('notFound.title')} body={t('notFound.body')}>
        <Button title={t('notFound.toMap')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
