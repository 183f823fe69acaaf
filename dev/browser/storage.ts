import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';

import type { Database, SqlValue } from '@/db/database';
import type { Storage } from '@/services/interfaces/storage';

import { inTransaction } from '../stand-ins/transaction';

/** SQLite in the page's memory. A reload is a fresh install. */
export async function browserStorage(): Promise<Storage> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- How Metro is told of an asset.
  const wasm = Asset.fromModule(require('sql.js/dist/sql-wasm.wasm'));
  const sqlJs = await initSqlJs({ locateFile: () => wasm.uri });
  let sqlite = new sqlJs.Database();

  const db: Database = {
    execSync: (sql) => sqlite.exec(sql),
    runSync: (sql, params) => sqlite.run(sql, params),
    getAllSync<Row>(sql: string, params: SqlValue[]) {
      const statement = sqlite.prepare(sql, params);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    withTransactionSync: (task) => inTransaction(db.execSync, task),
  };
  return { connect: () => db, discard: () => (sqlite = new sqlJs.Database()) };
}
