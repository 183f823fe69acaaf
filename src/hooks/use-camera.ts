import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { readRecorderState } from '@/db/documents';
import type { Point } from '@/lib/geo/point';
import { ALL_OF_JAPAN, aroundTown, type MapView } from '@/lib/map/views';
import type { CameraTarget } from '@/services/interfaces/map-surface';

import { useQuery } from './use-query';

const FLIGHT_MS = 800;

/** The Map tab's camera. It starts around the last recorded position, or on all of Japan before there is one. */
export function useCamera(): { camera: CameraTarget; lastFix: Point | null; flyTo(view: MapView): void } {
  const { lastFix } = useQuery(readRecorderState);
  const durationMs = useReducedMotion() ? 0 : FLIGHT_MS;
  const [camera, setCamera] = useState({ ...(lastFix ? aroundTown(lastFix) : ALL_OF_JAPAN), durationMs: 0 });
  return { camera, lastFix, flyTo: (view) => setCamera({ ...view, durationMs }) };
}
