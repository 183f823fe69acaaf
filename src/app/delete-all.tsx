import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { ExportProgress } from '@/components/data/export-progress';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useAttempt } from '@/hooks/use-attempt';
import { useExport } from '@/hooks/use-export';
import { useWords } from '@/hooks/use-words';
import { deleteAll } from '@/services/delete-all';
import { showToast } from '@/store/use-toasts';

export default function DeleteAllScreen(): ReactNode {
  const { t } = useWords();
  const attempt = useAttempt();
  const { progress, start } = useExport();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { typed: '' } });
  const isBusy = useFormState({ control }).isSubmitting || progress !== null;
  const word = t('deleteAll.word');

  const submit = handleSubmit(async ({ typed }) => {
    if (typed.normalize('NFKC').trim().toLowerCase() !== word) {
      return setError('typed', { message: t('deleteAll.mismatch', { word }) });
    }
    await attempt(async (services) => {
      await deleteAll(services);
      router.dismissTo('/');
      showToast({ title: t('deleteAll.done') });
    });
  });

  return (
    <Screen title={t('deleteAll.title')} footer={progress !== null && <ExportProgress share={progress} />}>
      <ScrollBody>
        <Card>
          <Text>{t('deleteAll.warning')}</Text>
          <Button
            tone="quiet"
            icon={Archive}
            title={t('deleteAll.backupFirst')}
            disabled={isBusy}
            onPress={() => start('backup')}
          />
        </Card>
        <TextField control={control} name="typed" label={t('deleteAll.prompt', { word })} />
        <Button tone="danger" title={t('deleteAll.confirm')} disabled={isBusy} onPress={submit} />
      </ScrollBody>
    </Screen>
  );
}
