import type { Language } from '@/lib/settings/settings';

import type { Boundaries } from './interfaces/boundaries';
import type { FileExchange } from './interfaces/file-exchange';
import type { LocationSource } from './interfaces/location-source';
import type { Notifier } from './interfaces/notifier';
import type { Storage } from './interfaces/storage';

/** All that recording needs. A background start builds this much and no more. */
export type RecorderServices = {
  storage: Storage;
  boundaries: Boundaries;
  location: LocationSource;
  notifier: Notifier;
  now(): number;
  systemLanguage(): Language;
  isInForeground(): boolean;
};

/** What an entry point hands to the screens, beside the map. */
export type Services = RecorderServices & {
  files: FileExchange;
  eraseMapTiles(): Promise<void>;
  /** As About shows it, build number included. */
  appVersion: string;
};
