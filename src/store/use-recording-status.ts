import { create } from 'zustand';

import type { RecordingStatus } from '@/lib/recording/status';
import { reportStorageError } from '@/services/changes';
import { resumeRecording } from '@/services/recorder';
import type { Services } from '@/services/services';

/** Null until the first check. */
export const useRecordingStatus = create<{ status: RecordingStatus | null }>(() => ({ status: null }));

export function refreshRecording(services: Services): Promise<void> {
  return resumeRecording(services).then((status) => useRecordingStatus.setState({ status }), reportStorageError);
}
