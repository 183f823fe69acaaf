import type { TFunction } from 'i18next';

import { groupOf, type AppearanceChoice } from '@/lib/appearance/options';
import type { Language } from '@/lib/settings/settings';
import type { Trophy } from '@/lib/trophies/trophy';

import { translator } from './i18n';

/** A restore can earn dozens at once, and a notice has room for only a few names. */
const MOST_NAMES = 3;

export function describeOption(option: AppearanceChoice, t: TFunction): string {
  return t('appearance.groupAndOption', {
    group: t(`appearance.groups.${groupOf(option)}`),
    option: t(`appearance.options.${option}`),
  });
}

/** The words of the toast and of the notification, for one trophy or several. */
export function describeAwards(
  earned: Trophy[],
  language: Language,
): { title: string; body: string; trophyId: string } {
  const t = translator(language);
  const list = (names: string[]): string => {
    const shown = names.slice(0, MOST_NAMES).join(t('common.listSeparator'));
    return names.length > MOST_NAMES ? t('common.andMore', { shown, more: names.length - MOST_NAMES }) : shown;
  };
  const options = earned.flatMap((trophy) => (trophy.unlocks ? describeOption(trophy.unlocks, t) : []));
  const lines = [list(earned.map((trophy) => trophy.name[language]))];
  if (options.length > 0) lines.push(t('trophies.unlockedOption', { option: list(options) }));
  return {
    title: earned.length === 1 ? t('trophies.earnedOne') : t('trophies.earnedSeveral', { number: earned.length }),
    body: lines.join('\n'),
    // The shelf runs from the common to the rare, so the last is the one to show.
    trophyId: earned[earned.length - 1].id,
  };
}

/** Names the trophy that opens a locked option, unless that would give a hidden one away. */
export function describeLock(trophy: Trophy, language: Language): string {
  const t = translator(language);
  return trophy.hint ? t('appearance.lockedByHidden') : t('appearance.lockedBy', { trophy: trophy.name[language] });
}
