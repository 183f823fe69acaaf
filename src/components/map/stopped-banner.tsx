import type { ReactNode } from 'react';

import { Callout } from '@/components/ui/callout';
import { useRecordingRemedy } from '@/hooks/use-recording-remedy';
import { useWords } from '@/hooks/use-words';
import { isBlocked } from '@/lib/recording/status';
import { useRecordingStatus } from '@/store/use-recording-status';

export function StoppedBanner(): ReactNode {
  const { t } = useWords();
  const { status } = useRecordingStatus();
  const remedy = useRecordingRemedy(status);
  if (!status || !isBlocked(status)) return null;
  return <Callout tone="danger" message={t(`status.trouble.${status}`)} action={remedy} />;
}
