import type { AppearanceOption } from '@/lib/appearance/options';
import type { Difficulty, Language } from '@/lib/settings/settings';

import type { TrophyRule } from './rules';

export type Trophy = {
  /** In kebab-case. Stored with each award and the name of the stamp's file, so it never changes. */
  id: string;
  difficulty: Difficulty;
  name: Record<Language, string>;
  /** The exact condition. A hidden trophy's names the place, so it is shown only once earned. */
  description: Record<Language, string>;
  /** A riddle for the place. A trophy that has one is hidden. */
  hint?: Record<Language, string>;
  rule: TrophyRule;
  unlocks?: AppearanceOption;
};
