import { readdirSync } from 'node:fs';

import { STAMP_IMAGES } from '@/components/trophies/stamp-images';
import { TROPHIES } from '@/lib/trophies/trophies';

const IDS = TROPHIES.map((trophy) => trophy.id);

test('the app bundles a stamp for each trophy', () => {
  expect(Object.keys(STAMP_IMAGES).sort()).toEqual([...IDS].sort());
});

test('each stamp file belongs to a trophy', () => {
  expect(readdirSync('assets/stamps').sort()).toEqual(IDS.map((id) => `${id}.webp`).sort());
});
