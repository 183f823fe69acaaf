import { router } from 'expo-router';
import { useEffect } from 'react';

import { describeAwards } from '@/i18n/awards';
import { changes } from '@/services/changes';
import { showToast } from '@/store/use-toasts';

import { useServices } from './use-services';
import { useWords } from './use-words';

/** Shows a toast for trophies earned in view, and opens the trophy of a tapped notification. */
export function useTrophyNotices(): void {
  const { notifier } = useServices();
  const { language } = useWords();

  useEffect(
    () =>
      changes.subscribe(({ earned }, before) => {
        if (earned !== before.earned) showToast(describeAwards(earned, language));
      }),
    [language],
  );

  useEffect(() => notifier.onTrophyOpened((trophyId) => router.push(`/trophy/${trophyId}`)), [notifier]);
}
