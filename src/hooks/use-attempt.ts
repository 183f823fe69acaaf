import { failureOf } from '@/db/failure';
import type { Services } from '@/services/services';
import { showToast } from '@/store/use-toasts';

import { useServices } from './use-services';
import { useWords } from './use-words';

/** Runs something that the user asked for, and tells them if it fails. */
export function useAttempt(): (action: (services: Services) => unknown) => Promise<void> {
  const services = useServices();
  const { t } = useWords();
  return async (action) => {
    try {
      await action(services);
    } catch (error) {
      const failure = failureOf(error);
      showToast({ title: t(`failure.titles.${failure}`), body: t(`failure.bodies.${failure}`) });
    }
  };
}
