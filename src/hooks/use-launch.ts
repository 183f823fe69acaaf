import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getI18n } from '@/i18n/i18n';
import { languageOf } from '@/lib/settings/settings';
import { changes, reportStorageError } from '@/services/changes';
import { mergeAfterUpdate } from '@/services/launch';
import { checkRecording } from '@/services/recorder';
import type { Services } from '@/services/services';
import { refreshRecording } from '@/store/use-recording-status';
import { reloadStored, useStored } from '@/store/use-stored';

import { useServices } from './use-services';

function reload(services: Services): void {
  try {
    reloadStored(services);
  } catch (error) {
    reportStorageError(error);
  }
  const language = languageOf(useStored.getState().settings.language, services.systemLanguage());
  if (getI18n().language !== language) void getI18n().changeLanguage(language);
}

/** Opens the records and starts recording, then keeps the stores and the language current. True once it is ready. */
export function useLaunch(): boolean {
  const services = useServices();
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    reload(services);
    const stopFollowing = changes.subscribe((state, before) => {
      if (state.revision !== before.revision) reload(services);
    });
    // The recording notice and the reminder are worded when they are handed to the phone, so hand them over again.
    const refresh = (): void => void refreshRecording(services);
    getI18n().on('languageChanged', refresh);
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') refresh();
      // With only "while using", leaving is the last moment known to have been recorded.
      if (state === 'background') checkRecording(services).catch(reportStorageError);
    });

    refresh();
    void mergeAfterUpdate(services)
      .catch(reportStorageError)
      .then(() => setReady(true));

    return () => {
      stopFollowing();
      getI18n().off('languageChanged', refresh);
      appState.remove();
    };
  }, [services]);

  return isReady;
}
