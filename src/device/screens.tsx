import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { Root } from '@/root';
import type { RecorderServices, Services } from '@/services/services';

import { fileExchange } from './file-exchange';
import { eraseMapTiles } from './map/mapbox';
import { MapboxSurface } from './map/mapbox-surface';

/** The root, with all that a background start leaves out. The splash screen stays until the root hides it. */
export function createScreens(recorderServices: RecorderServices): ReactElement {
  void preventAutoHideAsync();

  const services: Services = {
    ...recorderServices,
    files: fileExchange,
    eraseMapTiles,
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
  };
  return <Root services={services} MapSurface={MapboxSurface} />;
}
