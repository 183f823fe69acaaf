import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { File } from 'expo-file-system';

// expo-sqlite's native module over node:sqlite, and the backup module. Import this before the code under test.

const scratch = mkdtempSync(join(tmpdir(), 'machizome-sqlite-'));
afterAll(() => rmSync(scratch, { recursive: true }));

/** Every native connection opened so far, oldest first. */
export const connections = [];
export const excludeFromBackup = jest.fn();

let diskPath;

/** Expo's mocked file system is in memory. A database that is new there gets a new real file. */
function ensureDatabasePathExistsSync(uri) {
  const file = new File(uri);
  if (file.exists) return;
  file.create({ intermediates: true });
  diskPath = join(mkdtempSync(join(scratch, 'db-')), file.name);
}

class NativeDatabase {
  constructor(uri) {
    this.uri = uri;
    this.diskPath = diskPath;
  }
  initSync() {
    this.sqlite = new DatabaseSync(this.diskPath);
    connections.push(this);
  }
  live() {
    if (!this.sqlite.isOpen) throw new Error('Access to closed resource');
    return this.sqlite;
  }
  execSync(sql) {
    this.live().exec(sql);
  }
  prepareSync(statement, sql) {
    statement.prepared = this.live().prepare(sql);
  }
  closeSync() {
    this.live().close();
  }
}

class NativeStatement {
  runSync(database, params) {
    const [firstRowValues = [], ...otherRows] = this.prepared.all(...Object.values(params)).map(Object.values);
    this.otherRows = otherRows;
    const counts = database.live().prepare('SELECT last_insert_rowid() AS lastInsertRowId, changes() AS changes').get();
    return { ...counts, firstRowValues };
  }
  getAllSync() {
    return this.otherRows;
  }
  getColumnNamesSync() {
    return this.prepared.columns().map((column) => column.name);
  }
  finalizeSync() {}
}

globalThis.expo.modules.ExpoSQLite = { NativeDatabase, NativeStatement, ensureDatabasePathExistsSync };
globalThis.expo.modules.BackupExclusion = { exclude: excludeFromBackup };
