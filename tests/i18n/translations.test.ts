import { en } from '@/i18n/translations/en';
import { ja } from '@/i18n/translations/ja';

function placeholdersOf(texts) {
  if (typeof texts === 'string') return (texts.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, placeholdersOf(value)]));
}

it('fills in the same values in both languages', () => {
  expect(placeholdersOf(ja)).toEqual(placeholdersOf(en));
});
