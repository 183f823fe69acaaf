import type { OptionOf } from '@/lib/appearance/options';
import type { MapPaint } from '@/services/interfaces/map-surface';

import type { Scheme } from './palettes';

type BaseMap = Pick<MapPaint, 'styleUrl' | 'background' | 'outline' | 'fillOpacity'>;

/** Classic styles only: the labels of Mapbox Standard cannot be localized. */
function baseMap(style: string, background: string, outline: string, fillOpacity: number): BaseMap {
  return { styleUrl: `mapbox://styles/mapbox/${style}`, background, outline, fillOpacity };
}

export const BASE_MAPS: Record<OptionOf<'mapStyle'>, Record<Scheme, BaseMap>> = {
  paper: {
    light: baseMap('light-v11', '#F6F1E7', '#FFFFFF', 0.9),
    dark: baseMap('dark-v11', '#14161C', '#14161C', 0.9),
  },
  terrain: {
    light: baseMap('outdoors-v12', '#B5DCE8', '#8A9480', 0.75),
    dark: baseMap('outdoors-v12', '#27596B', '#0E2028', 0.85),
  },
  satellite: {
    light: baseMap('satellite-streets-v12', '#2F4A4C', '#FFFFFF', 0.8),
    dark: baseMap('satellite-streets-v12', '#071A45', '#8B94A0', 0.8),
  },
};
