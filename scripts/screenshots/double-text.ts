import { MOST_GROWTH, TYPE_SCALE, type TextSize } from '@/theme/type-scale';

function scaled(selector: string, growthOf: (size: TextSize) => number): string {
  const sizes = Object.keys(TYPE_SCALE.size) as TextSize[];
  const variables = sizes.map(
    (size) => `--f-size-${size}: ${TYPE_SCALE.size[size] * growthOf(size)}px !important;
      --f-lineHeight-${size}: ${TYPE_SCALE.lineHeight[size] * growthOf(size)}px !important;`,
  );
  return `${selector} { ${variables.join(' ')} }`;
}

/** A browser has no text-size setting, so this doubles Tamagui's type scale, within the limits that the app sets. */
export function doubleTextCss(legendLabel: string): string {
  return [
    scaled('body *', (size) => Math.min(2, MOST_GROWTH[size])),
    scaled('[role=tablist] *', () => MOST_GROWTH.tab),
    scaled(`[aria-label="${legendLabel}"] *`, () => MOST_GROWTH.legend),
    'body input { font-size: 32px !important; }',
  ].join('\n');
}
