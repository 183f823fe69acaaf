import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Callout } from '@/components/ui/callout';
import { useRecordingRemedy } from '@/hooks/use-recording-remedy';
import { useWords } from '@/hooks/use-words';
import { useRecordingStatus } from '@/store/use-recording-status';

/** The amber notice: recording runs, but misses things. */
export function LocationNotice(): ReactNode {
  const { t } = useWords();
  const { status } = useRecordingStatus();
  const remedy = useRecordingRemedy(status);
  if (status !== 'while-using' && status !== 'approximate') return null;
  const steps = t(`status.steps.${Platform.OS === 'android' ? 'android' : 'ios'}.${status}`);
  return <Callout tone="caution" message={`${t(`status.trouble.${status}`)}\n${steps}`} action={remedy} />;
}
