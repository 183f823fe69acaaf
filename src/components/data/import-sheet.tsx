import type { ReactNode } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Facts } from '@/components/ui/facts';
import { Text } from '@/components/ui/text';
import type { ImportFlow } from '@/hooks/use-import';
import { useWords } from '@/hooks/use-words';
import { spanOf } from '@/lib/recording/session';
import { isBackup, type ImportedFile } from '@/services/importing';

/** Shows what a picked file holds before anything is stored, or why it was refused. */
export function ImportSheet({ flow }: { flow: ImportFlow }): ReactNode {
  const { t } = useWords();
  const { outcome, step, merge, dismiss } = flow;
  if (!outcome) return null;
  const sheet = { open: step === 'deciding', onClose: dismiss };

  if ('refusal' in outcome) {
    return (
      <BottomSheet {...sheet} title={t('data.refused')}>
        <Text role="alert">{outcome.refusal}</Text>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet {...sheet} title={t('data.holds')}>
      <Contents file={outcome.file} />
      <Text size="note" color="$muted">
        {t('data.mergeNote')}
        {isBackup(outcome.file) && `\n${t('data.settingsNote')}`}
      </Text>
      <Button title={t('data.merge')} onPress={() => merge(outcome.file)} />
    </BottomSheet>
  );
}

function Contents({ file }: { file: ImportedFile }): ReactNode {
  const { t, format } = useWords();
  const { sessions } = file;
  const towns = new Set(sessions.map((session) => session.areaCode));
  const facts = [
    { name: t('data.records'), value: format.number(sessions.length) },
    { name: t('levels.municipality'), value: format.number(towns.size) },
  ];
  if (isBackup(file)) {
    facts.push({ name: t('data.trophies'), value: format.number(file.awards.length) });
    facts.push({ name: t('data.madeOn'), value: format.date(file.createdAt) });
  }
  if (sessions.length > 0) {
    const { start, end } = spanOf(sessions, 0);
    facts.push({
      name: t('data.period'),
      value: t('formats.span', { from: format.date(start), to: format.date(end) }),
    });
  }
  return <Facts facts={facts} />;
}
