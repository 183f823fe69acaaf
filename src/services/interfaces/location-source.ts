import type { Point } from '@/lib/geo/point';
import type { Fix } from '@/lib/recording/fix';
import type { LocationAccess } from '@/lib/recording/status';

export type LocationSource = {
  /** Names the one receiver of recorded fixes. Called once, as the process starts. */
  onFixes(receive: (fixes: Fix[]) => Promise<void>): void;
  getAccess(): Promise<LocationAccess>;
  requestWhileUsing(): Promise<void>;
  requestAlways(): Promise<void>;
  /** Starts or restarts background updates. `notice` is the text of Android's foreground notification. */
  startRecording(notice: { title: string; body: string }): Promise<void>;
  /** Follows the phone for the map's dot, until the returned function is called. Nothing is stored. */
  watchPosition(onMove: (position: Point) => void): () => void;
  openSettings(page: 'app' | 'location-services'): Promise<void>;
};
