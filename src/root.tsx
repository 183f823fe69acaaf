import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { HandedInContext, type HandedIn } from '@/hooks/use-services';

const routes = require.context('./app', true, /\.tsx$/);

/** The whole app. An entry point hands in the services and the map. */
export function Root(handedIn: HandedIn): ReactNode {
  return (
    <HandedInContext value={handedIn}>
      <ExpoRoot context={routes} />
    </HandedInContext>
  );
}
