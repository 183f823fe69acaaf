import { createInstance, type i18n, type TFunction } from 'i18next';
import once from 'lodash-es/once';

import type { Language } from '@/lib/settings/settings';

import { en } from './translations/en';
import { ja } from './translations/ja';

/** Set up on first use, so that a background start stores its fixes first. */
export const getI18n = once((): i18n => {
  const instance = createInstance();
  void instance.init({
    resources: { en: { translation: en }, ja: { translation: ja } },
    lng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
});

export function translator(language: Language): TFunction {
  return getI18n().getFixedT(language);
}
