import { readSettings, updateSettings } from '@/db/documents';

import { openDatabase } from './database';
import type { RecorderServices } from './services';
import { write } from './write';

/** Both platforms offer "Always" only after "while using". True if that much was granted. */
export async function askWhileUsing({ location }: RecorderServices): Promise<boolean> {
  await location.requestWhileUsing();
  const { permission } = await location.getAccess();
  return permission === 'while-using' || permission === 'always';
}

/** Asked when there is first something to notify of, however location came to be allowed, and never again. */
export async function askForNotificationsOnce(services: RecorderServices): Promise<void> {
  const { onboarded, askedForNotifications } = readSettings(openDatabase(services));
  if (!onboarded || askedForNotifications) return;
  write(services, (db) => updateSettings(db, { askedForNotifications: true }));
  await services.notifier.requestPermission();
}
