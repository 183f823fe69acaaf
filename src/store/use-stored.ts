import isEqual from 'lodash-es/isEqual';
import { create } from 'zustand';

import { readAwards } from '@/db/awards';
import { readSettings } from '@/db/documents';
import { activeWindow } from '@/db/transit-windows';
import type { TransitWindow } from '@/lib/recording/transit-window';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/settings';
import type { Award } from '@/lib/trophies/award';
import { openDatabase } from '@/services/database';
import type { Services } from '@/services/services';

type Stored = { isLoaded: boolean; settings: Settings; awards: Award[]; transitWindow: TransitWindow | null };

/** A copy of the few stored things that the whole app depends on. Change them through a service, never here. */
export const useStored = create<Stored>(() => ({
  isLoaded: false,
  settings: DEFAULT_SETTINGS,
  awards: [],
  transitWindow: null,
}));

export function reloadStored(services: Services): void {
  const db = openDatabase(services);
  const stored = {
    isLoaded: true,
    settings: readSettings(db),
    awards: readAwards(db),
    transitWindow: activeWindow(db, services.now()),
  };
  if (!isEqual(stored, useStored.getState())) useStored.setState(stored);
}
