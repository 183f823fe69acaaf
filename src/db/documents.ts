import { NEW_RECORDER_STATE, type RecorderState } from '@/lib/recording/recorder-state';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/settings';

import type { Database } from './database';

function readDocument<T extends object>(db: Database, name: string, defaults: T): T {
  const [row] = db.getAllSync<{ json: string }>('SELECT json FROM documents WHERE name = ?', [name]);
  return row ? { ...defaults, ...JSON.parse(row.json) } : defaults;
}

function writeDocument(db: Database, name: string, value: object): void {
  db.runSync('INSERT OR REPLACE INTO documents (name, json) VALUES (?, ?)', [name, JSON.stringify(value)]);
}

export function readSettings(db: Database): Settings {
  return readDocument(db, 'settings', DEFAULT_SETTINGS);
}

export function updateSettings(db: Database, changes: Partial<Settings>): void {
  writeDocument(db, 'settings', { ...readSettings(db), ...changes });
}

export function readRecorderState(db: Database): RecorderState {
  return readDocument(db, 'recorder', NEW_RECORDER_STATE);
}

export function updateRecorderState(db: Database, changes: Partial<RecorderState>): void {
  writeDocument(db, 'recorder', { ...readRecorderState(db), ...changes });
}
