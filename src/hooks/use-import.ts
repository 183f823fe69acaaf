import { useState } from 'react';

import { describeRefusal } from '@/i18n/file-problems';
import { mergeFile, pickFile, type ImportedFile } from '@/services/importing';
import { showToast } from '@/store/use-toasts';

import { useAttempt } from './use-attempt';
import { useServices } from './use-services';
import { useWords } from './use-words';

export type ImportFlow = {
  step: 'idle' | 'reading' | 'deciding' | 'merging';
  /** What came of the last file. It outlasts `deciding`, so that its sheet can slide away. */
  outcome?: { file: ImportedFile } | { refusal: string };
  pick(kind: 'csv' | 'backup'): Promise<void>;
  merge(file: ImportedFile): Promise<void>;
  dismiss(): void;
};

/** Restore and CSV import: pick a file, see what it holds, then merge it. */
export function useImport(): ImportFlow {
  const { t } = useWords();
  const services = useServices();
  const attempt = useAttempt();
  const [step, setStep] = useState<ImportFlow['step']>('idle');
  const [outcome, setOutcome] = useState<ImportFlow['outcome']>();

  const pick: ImportFlow['pick'] = async (kind) => {
    setStep('reading');
    const picked = await pickFile(services, kind).then(
      (file) => (file ? { file } : undefined),
      (error: unknown) => ({ refusal: describeRefusal(error, t) }),
    );
    setOutcome(picked);
    setStep(picked ? 'deciding' : 'idle');
  };

  const merge: ImportFlow['merge'] = async (file) => {
    setStep('merging');
    await attempt(async () => {
      await mergeFile(services, file);
      showToast({ title: t('data.merged') });
    });
    setStep('idle');
  };

  return { step, outcome, pick, merge, dismiss: () => setStep('idle') };
}
