import { Directory, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import { CONNECTION_PRAGMAS, type Database } from '@/db/database';
import type { Storage } from '@/services/interfaces/storage';

import { excludeFromBackup } from '../../modules/backup-exclusion';

/** What expo-sqlite says once the native side of a connection is gone, as after Android tears down an activity. */
const DEAD_HANDLE = /closed resource|already released|native shared object|NullPointerException/;

export function createStorage(): Storage {
  // A folder of its own, so that the WAL and SHM files are excluded and deleted with the database.
  const folder = new Directory(Paths.document, 'records');
  let connection: SQLiteDatabase | null = null;
  let inTransaction = false;

  function connected(): SQLiteDatabase {
    connection ??= openIn(folder);
    return connection;
  }

  function disconnect(): void {
    if (connection) closeIfAlive(connection);
    connection = null;
  }

  function withConnection<Result>(action: (connection: SQLiteDatabase) => Result): Result {
    try {
      return action(connected());
    } catch (error) {
      // On a new connection, the rest of a transaction would be stored without its beginning.
      if (inTransaction || !DEAD_HANDLE.test(String(error))) throw error;
      disconnect();
      return action(connected());
    }
  }

  const database: Database = {
    execSync: (sql) => withConnection((db) => db.execSync(sql)),
    runSync: (sql, params) => withConnection((db) => db.runSync(sql, params)),
    getAllSync: (sql, params) => withConnection((db) => db.getAllSync(sql, params)),
    withTransactionSync(task) {
      try {
        withConnection((db) =>
          db.withTransactionSync(() => {
            inTransaction = true;
            task();
          }),
        );
      } finally {
        inTransaction = false;
      }
    },
  };

  return {
    connect() {
      connected();
      return database;
    },
    discard() {
      disconnect();
      if (folder.exists) folder.delete();
    },
  };
}

function openIn(folder: Directory): SQLiteDatabase {
  // Without the option, expo-sqlite may hand back the dead connection from its cache.
  const connection = openDatabaseSync('machizome.db', { useNewConnection: true }, folder.uri);
  try {
    connection.execSync(CONNECTION_PRAGMAS);
    excludeFromBackup(folder.uri);
    return connection;
  } catch (error) {
    closeIfAlive(connection);
    throw error;
  }
}

function closeIfAlive(connection: SQLiteDatabase): void {
  try {
    connection.closeSync();
  } catch {
    // A dead connection refuses to close, and that must not hide the error that led here.
  }
}
