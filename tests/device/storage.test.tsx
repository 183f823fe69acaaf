import { connections, excludeFromBackup } from './native/sqlite';

import { writeFileSync } from 'node:fs';

import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createStorage } from '@/device/storage';

let storage;

beforeEach(() => {
  connections.length = 0;
  excludeFromBackup.mockClear();
  storage = createStorage();
});
afterEach(() => storage.discard());

function databaseWithNotes() {
  const db = storage.connect();
  db.execSync('CREATE TABLE notes (text TEXT)');
  return db;
}
const addNote = (db, text) => db.runSync('INSERT INTO notes VALUES (?)', [text]);
const notesIn = (db) => db.getAllSync('SELECT text FROM notes', []).map((row) => row.text);
const killConnection = () => connections.at(-1).closeSync();

function relaunchWithDamagedFile() {
  storage.connect();
  killConnection();
  writeFileSync(connections[0].diskPath, 'not a database '.repeat(100));
  storage = createStorage();
}

test('nothing is opened until the first use', () => {
  expect(connections).toHaveLength(0);
});

test('every use shares one connection', () => {
  storage.connect();
  storage.connect();

  expect(connections).toHaveLength(1);
});

test.each([
  ['busy_timeout', 3000],
  ['journal_mode', 'wal'],
  ['secure_delete', 1],
  ['foreign_keys', 1],
])('the connection has %s set', (pragma, value) => {
  const [row] = storage.connect().getAllSync(`PRAGMA ${pragma}`, []);

  expect(Object.values(row)).toEqual([value]);
});

test("the database's folder is excluded from backups by a call on iOS only", () => {
  storage.connect();

  const folder = new File(connections[0].uri).parentDirectory;
  const excluded = excludeFromBackup.mock.calls.map(([uri]) => new File(uri).name);
  expect(excluded).toEqual(Platform.select({ ios: [folder.name], android: [] }));
});

test('a statement on a dead connection runs on a new one', () => {
  const db = databaseWithNotes();
  killConnection();

  addNote(db, 'kept');

  expect(notesIn(db)).toEqual(['kept']);
});

test('a transaction that finds the connection dead runs once, on a new one', () => {
  const db = databaseWithNotes();
  killConnection();

  db.withTransactionSync(() => addNote(db, 'kept'));

  expect(notesIn(db)).toEqual(['kept']);
});

test('a transaction whose connection dies halfway stores nothing', () => {
  const db = databaseWithNotes();

  const write = () =>
    db.withTransactionSync(() => {
      addNote(db, 'first half');
      killConnection();
      addNote(db, 'second half');
    });

  expect(write).toThrow('closed resource');
  expect(notesIn(db)).toEqual([]);
});

test('any other error opens no new connection', () => {
  expect(() => storage.connect().execSync('NONSENSE')).toThrow('syntax error');
  expect(connections).toHaveLength(1);
});

test("a full disk keeps SQLite's message, although the rollback after it fails too", () => {
  const db = databaseWithNotes();
  db.execSync('PRAGMA max_page_count = 3');

  const write = () => db.withTransactionSync(() => addNote(db, 'x'.repeat(100_000)));

  expect(write).toThrow('database or disk is full');
});

test("a damaged file keeps SQLite's message, and leaves no connection open", () => {
  relaunchWithDamagedFile();

  expect(() => storage.connect()).toThrow('file is not a database');
  expect(connections.filter((connection) => connection.sqlite.isOpen)).toEqual([]);
});

test('a database that would not open can be discarded for an empty one', () => {
  relaunchWithDamagedFile();
  expect(() => storage.connect()).toThrow();

  storage.discard();

  expect(storage.connect().getAllSync('SELECT name FROM sqlite_master', [])).toEqual([]);
});

test('discarding removes the WAL and SHM files with the database', () => {
  storage.connect();
  const files = ['', '-wal', '-shm'].map((suffix) => new File(connections[0].uri + suffix));
  files.forEach((file) => file.create({ overwrite: true }));

  storage.discard();

  expect(files.map((file) => file.exists)).toEqual([false, false, false]);
});
