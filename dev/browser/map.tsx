import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibre, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useRef, type ReactNode } from 'react';

import { fillExpression } from '@/lib/map/fill-expression';
import type { MapSurfaceProps } from '@/services/interfaces/map-surface';

function styleOf({
  level,
  shapeUrls,
  codesByTier,
  paint,
  selectedCode,
  position,
}: MapSurfaceProps): StyleSpecification {
  const fill = fillExpression(codesByTier, paint.tiers, paint.unvisited);
  const dot = position ? [[position.lon, position.lat]] : [];
  return {
    version: 8,
    sources: {
      [level]: { type: 'geojson', data: shapeUrls[level] },
      dot: { type: 'geojson', data: { type: 'MultiPoint', coordinates: dot } },
    },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': paint.background } },
      { id: 'fill', type: 'fill', source: level, paint: { 'fill-color': fill, 'fill-opacity': paint.fillOpacity } },
      {
        id: 'outline',
        type: 'line',
        source: level,
        paint: { 'line-color': paint.outline, 'line-width': ['interpolate', ['linear'], ['zoom'], 4, 0.1, 10, 1] },
      },
      {
        id: 'selected',
        type: 'line',
        source: level,
        filter: ['==', 'code', selectedCode ?? ''],
        paint: { 'line-color': paint.accent, 'line-width': 2.5 },
      },
      {
        id: 'dot',
        type: 'circle',
        source: 'dot',
        paint: {
          'circle-color': paint.accent,
          'circle-radius': 7,
          'circle-stroke-color': 'white',
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}

/** The phone's polygons and colouring, with no base map. */
export function BrowserMap(props: MapSurfaceProps): ReactNode {
  const { camera, onPress } = props;
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<MapLibre>(null);
  const style = JSON.stringify(styleOf(props));

  useEffect(() => {
    if (container.current) map.current = new MapLibre({ container: container.current, attributionControl: false });
    return () => map.current?.remove();
  }, []);

  useEffect(() => {
    map.current?.setStyle(JSON.parse(style));
  }, [style]);

  useEffect(() => {
    // Screenshots wait for this mark to go.
    container.current?.setAttribute('aria-busy', 'true');
    map.current?.once('idle', () => container.current?.removeAttribute('aria-busy'));
  }, [style, camera]);

  useEffect(() => {
    map.current?.easeTo({ center: camera.center, zoom: camera.zoom, duration: camera.durationMs });
  }, [camera]);

  useEffect(
    () => map.current?.on('click', ({ lngLat }) => onPress?.({ lat: lngLat.lat, lon: lngLat.lng })).unsubscribe,
    [onPress],
  );

  return <div ref={container} style={{ position: 'absolute', inset: 0 }} />;
}
