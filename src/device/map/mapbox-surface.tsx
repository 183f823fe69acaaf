import { MapView } from '@rnmapbox/maps';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AREA_LEVELS } from '@/lib/areas/area';
import { SECOND_MS } from '@/lib/time/units';
import type { MapSurfaceProps } from '@/services/interfaces/map-surface';

import { AreaLayers } from './area-layers';
import { labelLayerOf, plainStyle } from './base-style';
import { accessToken, prepareMapbox } from './mapbox';
import { PositionDot } from './position-dot';
import { TargetCamera } from './target-camera';

const STYLE_TIMEOUT_MS = 5 * SECOND_MS;
const MARGIN_POINTS = 8;
const LOGO_WIDTH_POINTS = 88;

export function MapboxSurface(props: MapSurfaceProps): ReactNode {
  const [prepared, setPrepared] = useState(false);

  useEffect(() => {
    void prepareMapbox().then(() => setPrepared(true));
  }, []);

  return (
    <View style={{ flex: 1, backgroundColor: props.paint.background }}>
      {prepared && <StyledMap key={props.paint.styleUrl} {...props} />}
    </View>
  );
}

/** One try at a base map. Mapbox draws no polygon without a style, so one that fails gives way to a plain one. */
function StyledMap(props: MapSurfaceProps): ReactNode {
  const { shapeUrls, codesByTier, paint, language, camera, bottomInset, selectedCode, position, onPress } = props;
  const [baseMap, setBaseMap] = useState<'loading' | 'loaded' | 'failed'>(accessToken() ? 'loading' : 'failed');

  // A timer, because the error event never comes on Android, and comes for any single tile on iOS.
  useEffect(() => {
    if (baseMap !== 'loading') return;
    const timer = setTimeout(() => setBaseMap('failed'), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [baseMap]);

  const plain = baseMap === 'failed';
  const styleProps = plain
    ? { styleJSON: plainStyle(paint.background) }
    : {
        styleURL: paint.styleUrl,
        localizeLabels: { locale: language },
        onDidFinishLoadingStyle: () => setBaseMap('loaded'),
      };
  const bottom = bottomInset + MARGIN_POINTS;

  return (
    <MapView
      // A new view, so that no layer is left waiting for the labels of a style that never came.
      key={plain ? 'plain' : 'base-map'}
      {...styleProps}
      style={{ flex: 1 }}
      projection="mercator"
      compassEnabled={false}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      logoEnabled
      logoPosition={{ bottom, left: MARGIN_POINTS }}
      attributionEnabled
      attributionPosition={{ bottom, left: MARGIN_POINTS + LOGO_WIDTH_POINTS }}
      onPress={({ geometry }) => onPress?.({ lat: geometry.coordinates[1], lon: geometry.coordinates[0] })}
    >
      <TargetCamera target={camera} />
      {AREA_LEVELS.map((level) => (
        <AreaLayers
          key={level}
          level={level}
          url={shapeUrls[level]}
          visible={level === props.level}
          labelLayer={plain ? undefined : labelLayerOf(paint.styleUrl)}
          codesByTier={codesByTier}
          paint={paint}
          selectedCode={selectedCode}
        />
      ))}
      {position && <PositionDot position={position} color={paint.accent} />}
    </MapView>
  );
}
