import { Camera, type CameraStop } from '@rnmapbox/maps';
import { useEffect, useRef, type ReactNode } from 'react';

import type { CameraTarget } from '@/services/interfaces/map-surface';

export function TargetCamera({ target }: { target: CameraTarget }): ReactNode {
  const camera = useRef<Camera>(null);

  // A command, because unchanged props would not bring the camera back after the user has panned away.
  useEffect(() => {
    camera.current?.setCamera({ ...stopAt(target), animationMode: 'easeTo', animationDuration: target.durationMs });
  }, [target]);

  return <Camera ref={camera} defaultSettings={stopAt(target)} />;
}

function stopAt({ center, zoom }: CameraTarget): CameraStop {
  return { centerCoordinate: [center.lon, center.lat], zoomLevel: zoom };
}
