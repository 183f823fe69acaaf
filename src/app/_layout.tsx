import { useFonts } from 'expo-font';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { FailureScreen } from '@/components/shell/failure-screen';
import { Navigation } from '@/components/shell/navigation';
import { Providers } from '@/components/shell/providers';
import { useLaunch } from '@/hooks/use-launch';
import { useServices } from '@/hooks/use-services';
import { changes, clearStorageError } from '@/services/changes';
import { retryUnsavedFixes } from '@/services/recorder';
import { refreshRecording } from '@/store/use-recording-status';
import { useStored } from '@/store/use-stored';
import { FONT_FILES } from '@/theme/tamagui.config';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const services = useServices();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = useLaunch() && (hasFonts || fontError !== null);
  const storageError = useStore(changes, (state) => state.storageError);
  // With a full disk the records can still be read, so the user may go on to look at them.
  const canRead = useStored((stored) => stored.isLoaded);

  const retry = async (): Promise<void> => {
    await retryUnsavedFixes(services);
    await refreshRecording(services);
  };

  if (!isReady) return null;
  return (
    <Providers>
      {storageError === null ? (
        <Navigation />
      ) : (
        <FailureScreen error={storageError} onRetry={retry} onCarryOn={canRead ? clearStorageError : undefined} />
      )}
    </Providers>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Providers>
      <FailureScreen error={error} onRetry={retry} />
    </Providers>
  );
}
