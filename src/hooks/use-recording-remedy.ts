import type { RecordingStatus } from '@/lib/recording/status';
import { askWhileUsing } from '@/services/permissions';
import type { Services } from '@/services/services';
import { refreshRecording } from '@/store/use-recording-status';

import { useAttempt } from './use-attempt';
import { useWords } from './use-words';

async function askForLocation(services: Services): Promise<void> {
  if (await askWhileUsing(services)) await services.location.requestAlways();
  await refreshRecording(services);
}

/** The one button that leads out of this status. */
export function useRecordingRemedy(status: RecordingStatus | null): { title: string; onPress(): void } {
  const { t } = useWords();
  const attempt = useAttempt();
  if (status === 'not-asked') return { title: t('status.allow'), onPress: () => attempt(askForLocation) };
  if (status === 'failed') return { title: t('common.tryAgain'), onPress: () => attempt(refreshRecording) };
  const page = status === 'services-off' ? 'location-services' : 'app';
  return { title: t('status.openSettings'), onPress: () => attempt(({ location }) => location.openSettings(page)) };
}
