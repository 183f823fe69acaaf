import type { Database } from '@/db/database';
import { migrate } from '@/db/schema';

import type { RecorderServices } from './services';

/** The connection, with its schema up to date. */
export function openDatabase({ storage }: Pick<RecorderServices, 'storage'>): Database {
  const db = storage.connect();
  migrate(db);
  return db;
}
