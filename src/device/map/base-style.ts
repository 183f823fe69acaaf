/** Mapbox never adds a layer that waits for one that the style lacks, so only these fixed versions are listed. */
const ROAD_LABEL_LAYERS: Partial<Record<string, string>> = {
  'mapbox://styles/mapbox/light-v11': 'road-label-simple',
  'mapbox://styles/mapbox/dark-v11': 'road-label-simple',
  'mapbox://styles/mapbox/outdoors-v12': 'road-label',
  'mapbox://styles/mapbox/satellite-streets-v12': 'road-label',
};

/** The layer that the areas go under, to keep names readable. With none, they go on top. */
export function labelLayerOf(styleUrl: string): string | undefined {
  return ROAD_LABEL_LAYERS[styleUrl];
}

/** A style that needs neither the network nor a token. */
export function plainStyle(background: string): string {
  return JSON.stringify({
    version: 8,
    sources: {},
    layers: [{ id: 'background', type: 'background', paint: { 'background-color': background } }],
  });
}
