import { readSettings } from '@/db/documents';
import { languageOf, type Language } from '@/lib/settings/settings';

import { openDatabase } from './database';
import type { RecorderServices } from './services';

export function currentLanguage(services: RecorderServices): Language {
  try {
    return languageOf(readSettings(openDatabase(services)).language, services.systemLanguage());
  } catch {
    // The warning about an unreadable database needs a language too.
    return services.systemLanguage();
  }
}
