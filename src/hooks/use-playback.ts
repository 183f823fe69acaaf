import { useEffect, useState } from 'react';

import { useInView } from './use-in-view';

export const SPEEDS = [1, 4, 16] as const;
type Speed = (typeof SPEEDS)[number];

/** A speed is towns a second. The fastest takes several towns a step, since each step repaints the whole map. */
const PACES: Record<Speed, { stepMs: number; townsPerStep: number }> = {
  1: { stepMs: 1000, townsPerStep: 1 },
  4: { stepMs: 250, townsPerStep: 1 },
  16: { stepMs: 250, townsPerStep: 4 },
};

type Playback = {
  shown: number;
  isPlaying: boolean;
  speed: Speed;
  stepMs: number;
  toggle(): void;
  setSpeed(speed: Speed): void;
};

/** Counts from 1 up to `total`, and waits while the screen is out of view. */
export function usePlayback(total: number): Playback {
  const inView = useInView();
  const [reached, setReached] = useState(1);
  const [isPaused, setPaused] = useState(true);
  const [speed, setSpeed] = useState<Speed>(1);
  const { stepMs, townsPerStep } = PACES[speed];
  const isPlaying = !isPaused && reached < total;

  useEffect(() => {
    if (!isPlaying || !inView) return;
    const timer = setInterval(() => setReached((count) => count + townsPerStep), stepMs);
    return () => clearInterval(timer);
  }, [isPlaying, inView, stepMs, townsPerStep]);

  const toggle = (): void => {
    if (reached >= total) setReached(1);
    setPaused(isPlaying);
  };
  return { shown: Math.min(reached, total), isPlaying, speed, stepMs, toggle, setSpeed };
}
