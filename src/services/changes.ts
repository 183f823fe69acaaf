import { createStore } from 'zustand/vanilla';

import type { Trophy } from '@/lib/trophies/trophy';

type Changes = {
  /** Goes up with every write. The screen in view then reads again. */
  revision: number;
  /** The latest trophies earned while the app was in view. */
  earned: Trophy[];
  /** Why a write that the user did not ask for, such as a batch of fixes, failed. */
  writeError: unknown;
};

/** How services, which know nothing of screens, tell them that something happened. */
export const changes = createStore<Changes>(() => ({ revision: 0, earned: [], writeError: null }));

export function signalChange(): void {
  changes.setState(({ revision }) => ({ revision: revision + 1 }));
}
