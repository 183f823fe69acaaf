import type { Language } from '@/lib/settings/settings';

import { loadLocalization } from './late-libraries';

/** The first of the user's languages that the app speaks, as the phone chooses for its name and permission texts. */
export function systemLanguage(): Language {
  const codes = loadLocalization()
    .getLocales()
    .map((locale) => locale.languageCode);
  return codes.find((code) => code === 'ja' || code === 'en') ?? 'en';
}
