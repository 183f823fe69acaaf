import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { describeAwards } from '@/i18n/awards';
import { changes } from '@/services/changes';
import { showToast } from '@/store/use-toasts';

import { useServices } from './use-services';
import { useWords } from './use-words';

/** Shows a toast for trophies earned in view, and opens the trophy of a tapped notification. */
export function useTrophyNotices(): void {
  const { notifier } = useServices();
  const { language } = useWords();
  const earned = useStore(changes, (state) => state.earned);

  useEffect(() => {
    if (earned.length === 0) return;
    showToast(describeAwards(earned, language));
    changes.setState({ earned: [] });
  }, [earned, language]);

  useEffect(() => notifier.onTrophyOpened((trophyId) => router.push(`/trophy/${trophyId}`)), [notifier]);
}
