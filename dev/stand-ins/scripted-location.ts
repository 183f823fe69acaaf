import type { Point } from '@/lib/geo/point';
import type { Fix } from '@/lib/recording/fix';
import type { LocationAccess } from '@/lib/recording/status';
import type { LocationSource } from '@/services/interfaces/location-source';

export type ScriptedLocation = LocationSource & {
  access: LocationAccess;
  /** The most that the user grants when asked. */
  answer: LocationAccess['permission'];
  /** The text of each start of recording, and each settings page opened. */
  starts: { title: string; body: string }[];
  settingsOpened: string[];
  watchers: Set<(position: Point) => void>;
  deliver(fixes: Fix[]): Promise<void>;
};

export function scriptedLocation(): ScriptedLocation {
  let receive: ((fixes: Fix[]) => Promise<void>) | undefined;
  let position: Point | undefined;

  const location: ScriptedLocation = {
    access: { permission: 'always', precise: true, servicesEnabled: true },
    answer: 'always',
    starts: [],
    settingsOpened: [],
    watchers: new Set(),

    async deliver(fixes) {
      position = fixes.at(-1) ?? position;
      for (const watcher of location.watchers) if (position) watcher(position);
      await receive?.(fixes);
    },
    onFixes(receiver) {
      receive = receiver;
    },
    getAccess: async () => ({ ...location.access }),
    async requestWhileUsing() {
      location.access.permission = location.answer === 'always' ? 'while-using' : location.answer;
    },
    async requestAlways() {
      location.access.permission = location.answer;
    },
    async startRecording(notice) {
      location.starts.push(notice);
    },
    watchPosition(onMove) {
      location.watchers.add(onMove);
      if (position) onMove(position);
      return () => location.watchers.delete(onMove);
    },
    async openSettings(page) {
      location.settingsOpened.push(page);
    },
  };
  return location;
}
