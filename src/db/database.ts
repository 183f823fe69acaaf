export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that the app uses. */
export type Database = {
  execSync(sql: string): void;
  runSync(sql: string, params: SqlValue[]): void;
  getAllSync<Row>(sql: string, params: SqlValue[]): Row[];
  withTransactionSync(task: () => void): void;
};

/** Run on every new connection: expo-sqlite ships with all four off. */
export const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 3000;
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  PRAGMA foreign_keys = ON;
`;
