import { readAwards } from '@/db/awards';
import { readSettings, updateSettings } from '@/db/documents';
import { unlockedAppearance } from '@/lib/appearance/locks';
import type { Appearance } from '@/lib/appearance/options';
import type { Difficulty, Settings } from '@/lib/settings/settings';
import { clocksUnder, daysUntilHigh } from '@/lib/settings/unlocks';

import type { RecorderServices } from './services';
import { write, writeRecords } from './write';

/** For the choices that no lock guards. */
export function savePreference(
  services: RecorderServices,
  choice: Partial<Pick<Settings, 'language' | 'mapLevel' | 'onboarded'>>,
): void {
  write(services, (db) => updateSettings(db, choice));
}

export function applyAppearance(services: RecorderServices, choice: Partial<Appearance>): void {
  write(services, (db) => updateSettings(db, unlockedAppearance({ ...readSettings(db), ...choice }, readAwards(db))));
}

/** Switching changes no session, but evaluates the new difficulty's trophies. */
export function switchDifficulty(services: RecorderServices, difficulty: Difficulty): Promise<void> {
  return writeRecords(services, (db, now) => {
    const settings = readSettings(db);
    const isOpen = difficulty === 'normal' || daysUntilHigh(settings, now) === 0;
    if (isOpen) updateSettings(db, { difficulty, ...clocksUnder(difficulty, settings, now) });
    return [];
  });
}
