import type { Database } from '@/db/database';
import type { Session } from '@/lib/recording/session';
import type { Trophy } from '@/lib/trophies/trophy';

import { awardTrophies } from './awards';
import { signalChange } from './changes';
import { openDatabase } from './database';
import { mergeAround, mergeIncoming } from './merging';
import { announceTrophies } from './notices';
import type { RecorderServices } from './services';
import { refreshSummaries } from './summaries';

/** Makes a change that touches no session: one transaction, then the change signal. */
export function write(services: RecorderServices, change: (db: Database, now: number) => void): void {
  const db = openDatabase(services);
  db.withTransactionSync(() => change(db, services.now()));
  signalChange();
}

/**
 * The one way to change records. `change` returns every session that it added, altered or removed, and `incoming` are
 * sessions from a file. Merging, summaries and awards follow in the same transaction, which is committed before this
 * function first waits.
 */
export async function writeRecords(
  services: RecorderServices,
  change: (db: Database, now: number) => Session[],
  incoming: Session[] = [],
): Promise<void> {
  let earned: Trophy[] = [];
  write(services, (db, now) => {
    const touched = change(db, now);
    refreshSummaries(db, touched.concat(mergeAround(db, touched, now), mergeIncoming(db, incoming, now)), now);
    earned = awardTrophies(db, now);
  });
  await announceTrophies(services, earned);
}
