import { NewerDatabaseError } from './schema';

export type StorageFailure = 'full' | 'locked' | 'damaged' | 'newer' | 'unknown';

/** Reads the cause from SQLite's own wording, which every driver passes on. */
export function failureOf(error: unknown): StorageFailure {
  if (error instanceof NewerDatabaseError) return 'newer';
  const message = String(error);
  if (/disk is full|no space left/i.test(message)) return 'full';
  if (/is locked/i.test(message)) return 'locked';
  if (/image is malformed|malformed database|not a database/i.test(message)) return 'damaged';
  return 'unknown';
}
