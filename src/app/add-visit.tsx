import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';

import { AreaField } from '@/components/corrections/area-field';
import { LeaveGuard } from '@/components/corrections/leave-guard';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { TextField } from '@/components/ui/text-field';
import { useVisitForm } from '@/hooks/use-visit-form';
import { useWords } from '@/hooks/use-words';
import { MUNICIPALITIES, municipalitiesOf, PREFECTURES } from '@/lib/areas/catalogue';

export default function AddVisitScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const { t } = useWords();
  const { form, save } = useVisitForm(MUNICIPALITIES.find((candidate) => candidate.code === code));
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const prefecture = useController({ control, name: 'prefCode' });
  const town = useController({ control, name: 'areaCode' });

  const choosePrefecture = (prefCode: string): void => {
    if (prefCode !== prefecture.field.value) form.setValue('areaCode', '');
    prefecture.field.onChange(prefCode);
  };

  return (
    <Screen title={t('manual.title')}>
      <ScrollBody>
        <AreaField
          label={t('manual.prefecture')}
          areas={PREFECTURES}
          code={prefecture.field.value}
          error={prefecture.fieldState.error?.message}
          onChange={choosePrefecture}
        />
        <AreaField
          label={t('manual.municipality')}
          areas={municipalitiesOf(prefecture.field.value)}
          code={town.field.value}
          error={town.fieldState.error?.message}
          onChange={town.field.onChange}
        />
        <TextField control={control} name="date" label={t('manual.date')} keyboardType="numbers-and-punctuation" />
        <TextField control={control} name="time" label={t('manual.time')} keyboardType="numbers-and-punctuation" />
        <TextField control={control} name="hours" label={t('manual.hours')} inputMode="decimal" />
        <Button title={t('manual.save')} onPress={save} />
      </ScrollBody>
      <LeaveGuard hasUnsaved={isDirty} />
    </Screen>
  );
}
