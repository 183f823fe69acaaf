import type { Language } from '@/lib/settings/settings';

const PHONES = {
  large: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export type Variant = (typeof PHONES)['large'] & {
  name: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  doubleText: boolean;
};

function variant(
  language: Language,
  colorScheme: 'light' | 'dark',
  phone: keyof typeof PHONES,
  doubleText = false,
): Variant {
  const name = `${language}-${colorScheme}-${PHONES[phone].viewport.width}${doubleText ? '-double-text' : ''}`;
  return { ...PHONES[phone], name, language, colorScheme, doubleText };
}

export const VARIANTS = (['ja', 'en'] as const).flatMap((language) => [
  variant(language, 'light', 'large'),
  variant(language, 'dark', 'large'),
  variant(language, 'light', 'small'),
  variant(language, 'dark', 'small'),
  variant(language, 'light', 'large', true),
]);
