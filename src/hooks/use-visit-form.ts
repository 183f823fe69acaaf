import mapValues from 'lodash-es/mapValues';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';

import type { Area } from '@/lib/areas/area';
import { readManualEntry, type ManualEntry } from '@/lib/recording/manual-visit';
import { japanClock } from '@/lib/time/japan';
import { DAY_MS } from '@/lib/time/units';
import { addManualVisit } from '@/services/edits';
import { showToast } from '@/store/use-toasts';

import { useAttempt } from './use-attempt';
import { useServices } from './use-services';
import { useWords } from './use-words';

/** The form for a manual visit, starting at noon yesterday in `town`, if one is given. */
export function useVisitForm(town?: Area): { form: UseFormReturn<ManualEntry>; save(): void } {
  const { t, format } = useWords();
  const services = useServices();
  const attempt = useAttempt();

  const resolver: Resolver<ManualEntry> = (entry) => {
    const { visit, problems } = readManualEntry(entry, services.now());
    if (visit) return { values: entry, errors: {} };
    return { values: {}, errors: mapValues(problems, (type) => type && { type, message: t(`manual.errors.${type}`) }) };
  };
  const form = useForm({
    resolver,
    defaultValues: {
      prefCode: town?.prefCode ?? '',
      areaCode: town?.code ?? '',
      date: japanClock(services.now() - DAY_MS).format('YYYY/M/D'),
      time: '12:00',
      hours: '1',
    },
  });

  const store = async (entry: ManualEntry): Promise<void> => {
    const { visit } = readManualEntry(entry, services.now());
    const clash = visit && (await addManualVisit(services, visit));
    if (clash) {
      const when = `${format.date(clash.start)} ${format.timeSpan(clash.start, clash.end)}`;
      return form.setError('time', { message: t('manual.overlap', { when }) });
    }
    showToast({ title: t('manual.saved', { name: format.area(entry.areaCode) }) });
    // A trip is entered town by town, so all but the town stays for the next entry.
    form.reset({ ...entry, areaCode: '' });
  };

  return { form, save: form.handleSubmit((entry) => attempt(() => store(entry))) };
}
