import { rmSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import { CONNECTION_PRAGMAS, type Database, type SqlValue } from '@/db/database';
import type { Storage } from '@/services/interfaces/storage';

import { inTransaction } from './transaction';

export type NodeStorage = Storage & {
  close(): void;
  /** Called before each statement, to count them or to make one fail. */
  beforeStatement?(sql: string): void;
};

/** SQLite from Node itself: in `file`, or else in memory. */
export function nodeStorage(file?: string): NodeStorage {
  let connection: DatabaseSync | undefined;

  function sqliteFor(sql: string): DatabaseSync {
    storage.beforeStatement?.(sql);
    if (connection) return connection;
    const opened = new DatabaseSync(file ?? ':memory:');
    opened.exec(CONNECTION_PRAGMAS);
    return (connection = opened);
  }

  const db: Database = {
    execSync: (sql) => sqliteFor(sql).exec(sql),
    runSync: (sql, params) =>
      sqliteFor(sql)
        .prepare(sql)
        .run(...params),
    getAllSync: <Row>(sql: string, params: SqlValue[]) =>
      sqliteFor(sql)
        .prepare(sql)
        .all(...params) as Row[],
    withTransactionSync: (task) => inTransaction(db.execSync, task),
  };

  const storage: NodeStorage = {
    connect: () => db,
    close() {
      connection?.close();
      connection = undefined;
    },
    discard() {
      storage.close();
      if (file) for (const ending of ['', '-wal', '-shm']) rmSync(file + ending, { force: true });
    },
  };
  return storage;
}
