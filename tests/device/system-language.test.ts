import { getLocales } from 'expo-localization';

import { systemLanguage } from '@/device/system-language';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  [['ja', 'en'], 'ja'],
  [['en', 'ja'], 'en'],
  [['ko', 'ja'], 'ja'],
  [['fr'], 'en'],
])('a phone that prefers %j gets %s', (codes, language) => {
  getLocales.mockReturnValue(codes.map((languageCode) => ({ languageCode })));

  expect(systemLanguage()).toBe(language);
});
