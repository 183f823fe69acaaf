import { isInsideWindow, type TransitWindow } from '@/lib/recording/transit-window';
import { useStored } from '@/store/use-stored';

import { useNow } from './use-query';

/** The active transit window. It becomes null by itself when its time is up. */
export function useTransitWindow(): TransitWindow | null {
  const window = useStored((stored) => stored.transitWindow);
  const now = useNow();
  return window && isInsideWindow(window, now) ? window : null;
}
