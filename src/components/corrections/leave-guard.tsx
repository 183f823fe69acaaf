import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useWords } from '@/hooks/use-words';

/** Asks before the user leaves a visit that is filled in but not saved. */
export function LeaveGuard({ hasUnsaved }: { hasUnsaved: boolean }): ReactNode {
  const { t } = useWords();
  const [blocked, setBlocked] = useState<{ repeat(): void } | null>(null);
  const [isLeaving, setLeaving] = useState(false);
  usePreventRemove(hasUnsaved && !isLeaving, setBlocked);

  const leave = (): void => {
    setLeaving(true);
    blocked?.repeat();
  };

  return (
    <ConfirmSheet
      open={blocked !== null}
      title={t('manual.discardTitle')}
      body={t('manual.discardBody')}
      confirmTitle={t('manual.discard')}
      onConfirm={leave}
      onClose={() => setBlocked(null)}
    />
  );
}
