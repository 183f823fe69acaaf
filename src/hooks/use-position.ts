import { useEffect, useState } from 'react';

import type { Point } from '@/lib/geo/point';
import { isBlocked } from '@/lib/recording/status';
import { useRecordingStatus } from '@/store/use-recording-status';

import { useInView } from './use-in-view';
import { useServices } from './use-services';

/** Where the phone is, followed only while the screen is in view. */
export function usePosition(): Point | undefined {
  const { location } = useServices();
  const inView = useInView();
  const isAllowed = useRecordingStatus(({ status }) => status !== null && !isBlocked(status));
  const [position, setPosition] = useState<Point>();

  useEffect(() => {
    if (inView && isAllowed) return location.watchPosition(setPosition);
  }, [inView, isAllowed, location]);

  return isAllowed ? position : undefined;
}
