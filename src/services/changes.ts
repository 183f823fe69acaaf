import { createStore } from 'zustand/vanilla';

import type { Trophy } from '@/lib/trophies/trophy';

type Changes = {
  /** Goes up with every write. The screen in view then reads again. */
  revision: number;
  /** Trophies earned while the app was in view, until a toast has shown them. */
  earned: Trophy[];
  /** Why the records could not be opened, or a batch of fixes stored. */
  storageError: unknown;
};

/** How services, which know nothing of screens, tell them that something happened. */
export const changes = createStore<Changes>(() => ({ revision: 0, earned: [], storageError: null }));

export function signalChange(): void {
  changes.setState(({ revision }) => ({ revision: revision + 1 }));
}

export function reportStorageError(storageError: unknown): void {
  changes.setState({ storageError });
}

export function clearStorageError(): void {
  changes.setState({ storageError: null });
}
