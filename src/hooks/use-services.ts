import { createContext, use, type ComponentType } from 'react';

import type { MapSurfaceProps } from '@/services/interfaces/map-surface';
import type { Services } from '@/services/services';

/** What an entry point hands in. */
export type HandedIn = { services: Services; MapSurface: ComponentType<MapSurfaceProps> };

export const HandedInContext = createContext<HandedIn | null>(null);

export function useHandedIn(): HandedIn {
  const handedIn = use(HandedInContext);
  if (!handedIn) throw new Error('The screens must be rendered inside Root.');
  return handedIn;
}

export function useServices(): Services {
  return useHandedIn().services;
}
