import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from './use-services';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function useInForeground(): boolean {
  return useSyncExternalStore(onAppStateChange, useServices().isInForeground);
}

/** Recording keeps the screens alive in a pocket, so being the focused screen is not enough. */
export function useInView(): boolean {
  const isFocused = useIsFocused();
  return useInForeground() && isFocused;
}
