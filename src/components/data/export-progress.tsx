import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';

export function ExportProgress({ share }: { share: number }): ReactNode {
  const { t } = useWords();
  return (
    <>
      <Text role="status" bold>{`${t('data.writing')} ${Math.round(share * 100)}%`}</Text>
      <ProgressBar share={share} />
    </>
  );
}
