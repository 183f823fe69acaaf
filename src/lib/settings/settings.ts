import { DEFAULT_APPEARANCE, type Appearance } from '@/lib/appearance/options';
import type { AreaLevel } from '@/lib/areas/area';

export const DIFFICULTIES = ['normal', 'high'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const LANGUAGE_CHOICES = ['system', 'ja', 'en'] as const;
export type Language = 'ja' | 'en';

export function languageOf(choice: Preferences['language'], systemLanguage: Language): Language {
  return choice === 'system' ? systemLanguage : choice;
}

/** What the user chooses. */
export type Preferences = Appearance & {
  difficulty: Difficulty;
  language: (typeof LANGUAGE_CHOICES)[number];
  mapLevel: AreaLevel;
};

/** The two clocks that open High and the Vault's tools. */
export type UnlockClocks = {
  recordingStartedAt: number | null;
  /** Time under High before the present spell. */
  earlierHighMs: number;
  /** When the present spell under High began. Null under Normal. */
  highSince: number | null;
};

export const NEW_UNLOCK_CLOCKS: UnlockClocks = { recordingStartedAt: null, earlierHighMs: 0, highSince: null };

export type Settings = Preferences &
  UnlockClocks & {
    onboarded: boolean;
    askedForNotifications: boolean;
    /** The version that was last launched, to notice an update. */
    launchedVersion: string | null;
  };

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_APPEARANCE,
  ...NEW_UNLOCK_CLOCKS,
  difficulty: 'normal',
  language: 'system',
  mapLevel: 'municipality',
  onboarded: false,
  askedForNotifications: false,
  launchedVersion: null,
};
