import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { useWords } from '@/hooks/use-words';

export function NothingYet(): ReactNode {
  const { t } = useWords();
  return <EmptyState icon={Hourglass} title={t('vault.empty')} body={t('vault.emptyBody')} />;
}
