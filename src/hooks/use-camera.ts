import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { readRecorderState } from '@/db/documents';
import type { Point } from '@/lib/geo/point';
import { allOfJapan, aroundTown, closeTo } from '@/lib/map/views';
import type { CameraTarget } from '@/services/interfaces/map-surface';

import { useQuery } from './use-query';

const FLIGHT_MS = 800;

type Camera = { camera: CameraTarget; lastFix: Point | null; flyTo(point: Point): void; showJapan(): void };

/** The Map tab's camera. It starts around the last recorded position, or on all of Japan before there is one. */
export function useCamera(): Camera {
  const japan = allOfJapan(useWindowDimensions().width);
  const { lastFix } = useQuery(readRecorderState);
  const durationMs = useReducedMotion() ? 0 : FLIGHT_MS;
  const [camera, setCamera] = useState({ ...(lastFix ? aroundTown(lastFix) : japan), durationMs: 0 });
  return {
    camera,
    lastFix,
    flyTo: (point) => setCamera({ ...closeTo(point), durationMs }),
    showJapan: () => setCamera({ ...japan, durationMs }),
  };
}
