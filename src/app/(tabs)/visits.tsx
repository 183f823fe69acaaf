import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { VisitBrowser } from '@/components/visits/visit-browser';
import { useWords } from '@/hooks/use-words';

export default function VisitsScreen(): ReactNode {
  const { t } = useWords();
  return (
    <Screen isTab title={t('tabs.visits')}>
      <VisitBrowser />
    </Screen>
  );
}
