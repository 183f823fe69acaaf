/** What expo-sqlite's `withTransactionSync` does. */
export function inTransaction(exec: (sql: string) => void, task: () => void): void {
  exec('BEGIN');
  try {
    task();
    exec('COMMIT');
  } catch (error) {
    try {
      exec('ROLLBACK');
    } catch {
      // On a full disk SQLite has rolled back already, and the first error is the one to report.
    }
    throw error;
  }
}
