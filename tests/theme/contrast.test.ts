import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import lab from 'colord/plugins/lab';

import { APPEARANCE_OPTIONS } from '@/lib/appearance/options';
import { TIERS } from '@/lib/tiers/tier';
import { dyeOf } from '@/theme/dyes';
import { paletteOf } from '@/theme/palettes';

extend([a11y, lab]);

const TEXT_ON_GROUND = [
  ...['text', 'muted', 'primary'].flatMap((ink) => ['page', 'card', 'well'].map((ground) => [ink, ground])),
  ...['accent', 'danger'].flatMap((ink) => ['page', 'card'].map((ground) => [ink, ground])),
  ['onStrong', 'primary'],
  ['onStrong', 'danger'],
  ['onCaution', 'caution'],
];

it.each(APPEARANCE_OPTIONS.theme)('all text in the %s theme has WCAG AA contrast', (theme) => {
  const palette = paletteOf(theme);

  const tooFaint = TEXT_ON_GROUND.filter(([ink, ground]) => colord(palette[ink]).contrast(palette[ground]) < 4.5);

  expect(tooFaint).toEqual([]);
});

describe.each(APPEARANCE_OPTIONS.visitColor)('the %s dye', (color) => {
  /** The change in CIE lightness from grey to the first tier, and from each tier to the next. */
  function steps(scheme) {
    const lightness = ['unvisited', ...TIERS].map((tier) => colord(dyeOf(color, scheme)[tier]).toLab().l);
    return lightness.slice(1).map((next, index) => next - lightness[index]);
  }

  it('gets clearly darker with each tier on a light theme', () => {
    expect(Math.max(...steps('light'))).toBeLessThan(-9);
  });

  it('gets clearly brighter with each tier on a dark theme', () => {
    expect(Math.min(...steps('dark'))).toBeGreaterThan(9);
  });
});
