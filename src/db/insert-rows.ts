import chunk from 'lodash-es/chunk';

import type { Database, SqlValue } from './database';

/** Each statement is a call into native code, so a restore must not make one for every row. */
const ROWS_PER_STATEMENT = 200;

/** `insertInto` is the statement up to its VALUES. */
export function insertRows(db: Database, insertInto: string, rows: SqlValue[][]): void {
  for (const some of chunk(rows, ROWS_PER_STATEMENT)) {
    const oneRow = `(${some[0].map(() => '?').join()})`;
    db.runSync(`${insertInto} VALUES ${some.map(() => oneRow).join()}`, some.flat());
  }
}
