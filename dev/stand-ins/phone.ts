import type { Language } from '@/lib/settings/settings';
import type { Boundaries } from '@/services/interfaces/boundaries';
import type { Storage } from '@/services/interfaces/storage';
import { startRecorder } from '@/services/recorder';
import type { Services } from '@/services/services';

import { version } from '../../package.json';
import { memoryFiles, type MemoryFiles } from './memory-files';
import { noticeTray, type NoticeTray } from './notice-tray';
import { scriptedLocation, type ScriptedLocation } from './scripted-location';

/** The app's services, with the phone's part open to be set and inspected. */
export type StandInPhone<S extends Storage = Storage> = Services & {
  storage: S;
  location: ScriptedLocation;
  notifier: NoticeTray;
  files: MemoryFiles;
  /** The clock. It moves only when it is set. */
  time: number;
  language: Language;
  inForeground: boolean;
};

/** A phone on which the recorder has been started, as `index.ts` starts it on a real one. */
export function standInPhone<S extends Storage>(storage: S, boundaries: Boundaries, time: number): StandInPhone<S> {
  const phone: StandInPhone<S> = {
    storage,
    boundaries,
    location: scriptedLocation(),
    notifier: noticeTray(),
    files: memoryFiles(),
    appVersion: version,
    time,
    language: 'en',
    inForeground: false,
    now: () => phone.time,
    systemLanguage: () => phone.language,
    isInForeground: () => phone.inForeground,
    async eraseMapTiles() {},
  };
  startRecorder(phone);
  return phone;
}
