import type { TFunction } from 'i18next';
import memoize from 'lodash-es/memoize';
import { useTranslation } from 'react-i18next';

import { formatsFor, type Formats } from '@/i18n/formats';
import { getI18n } from '@/i18n/i18n';
import type { Language } from '@/lib/settings/settings';

const sharedFormats = memoize(formatsFor);

/** Text, figures and place names in the user's language. */
export function useWords(): { t: TFunction; format: Formats; language: Language } {
  const { t, i18n } = useTranslation('translation', { i18n: getI18n() });
  const language = i18n.language === 'ja' ? 'ja' : 'en';
  return { t, format: sharedFormats(language), language };
}
