import type { Database } from '@/db/database';

export type Storage = {
  /** The one connection, opened on first use with `CONNECTION_PRAGMAS`. Throws, and can be tried again. */
  connect(): Database;
  /** Closes the connection and deletes the database's files. The next `connect` gives a new, empty database. */
  discard(): void;
};
