import { useState } from 'react';

import { exportAndShare } from '@/services/exporting';
import type { FileKind } from '@/services/interfaces/file-exchange';
import { showToast, type Toast } from '@/store/use-toasts';

import { useServices } from './use-services';
import { useWords } from './use-words';

/** `progress` runs from 0 to 1 during an export, and is null otherwise. */
export function useExport(): { progress: number | null; start(kind: FileKind): Promise<void> } {
  const { t } = useWords();
  const services = useServices();
  const [progress, setProgress] = useState<number | null>(null);

  const ended = (name: string | null): Toast =>
    name
      ? { title: t('data.sheetClosed'), body: t('data.sheetClosedBody', { name }) }
      : { title: t('data.nothingToExport') };
  const failed = (): Toast => ({ title: t('data.exportFailed'), body: t('data.exportFailedBody') });

  const start = async (kind: FileKind): Promise<void> => {
    setProgress(0);
    showToast(await exportAndShare(services, kind, setProgress).then(ended, failed));
    setProgress(null);
  };
  return { progress, start };
}
