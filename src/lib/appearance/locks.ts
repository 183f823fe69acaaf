import type { Award } from '@/lib/trophies/award';
import { trophyUnlocking } from '@/lib/trophies/trophies';
import type { Trophy } from '@/lib/trophies/trophy';

import { DEFAULT_APPEARANCE, type Appearance, type AppearanceChoice, type AppearanceGroup } from './options';

/** The trophy that has yet to be earned before this option can be applied. */
export function lockOn(option: AppearanceChoice, awards: Award[]): Trophy | undefined {
  const trophy = option === 'system' ? undefined : trophyUnlocking(option);
  return awards.some((award) => award.trophyId === trophy?.id) ? undefined : trophy;
}

/** The appearance with each locked option put back to its group's default. */
export function unlockedAppearance(appearance: Appearance, awards: Award[]): Appearance {
  const kept = <Group extends AppearanceGroup>(group: Group): Appearance[Group] =>
    lockOn(appearance[group], awards) ? DEFAULT_APPEARANCE[group] : appearance[group];
  return { theme: kept('theme'), uiStyle: kept('uiStyle'), mapStyle: kept('mapStyle'), visitColor: kept('visitColor') };
}
