import { backupPieces, parseBackup } from '@/lib/files/backup';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/units';

import versionOne from './fixtures/backup-v1.json';
import { inJapan, NOW, problemOf, session } from './support';

const CREATED_AT = inJapan('2026-10-04T12:00');
const HEAD = {
  createdAt: CREATED_AT,
  recordingStartedAt: inJapan('2026-08-01T08:00'),
  highMs: DAY_MS,
  preferences: {
    theme: 'sakura',
    uiStyle: 'mochi',
    mapStyle: 'terrain',
    visitColor: 'pine',
    difficulty: 'high',
    language: 'en',
    mapLevel: 'prefecture',
  },
  windows: [{ start: inJapan('2026-10-03T10:00'), end: inJapan('2026-10-03T12:00'), stoppedAt: null }],
  awards: [{ trophyId: 'first-town', difficulty: 'normal', earnedAt: inJapan('2026-10-03T10:30') }],
};

const write = (pages, changes = {}) => [...backupPieces({ ...HEAD, ...changes }, pages)].join('');
const edited = (changes) => JSON.stringify({ ...versionOne, ...changes });
const withSession = (code, start, end) => edited({ sessions: [[code, start, end, 'auto', false, false]] });
const refusalOf = (text, now = NOW) => problemOf(() => parseBackup(text, now));

// People keep backups for years. If this fails, change the reader and leave the fixture alone.
test('opens a version 1 backup', () => {
  expect(parseBackup(JSON.stringify(versionOne), NOW)).toEqual({
    ...HEAD,
    sessions: [
      session({
        areaCode: '01100',
        start: inJapan('2025-02-05T18:00'),
        end: inJapan('2025-02-06T09:00'),
        source: 'manual',
      }),
      session({ isBoundaryEnd: true }),
      session({
        areaCode: '14130',
        start: inJapan('2026-10-03T10:30'),
        end: inJapan('2026-10-03T10:35'),
        transit: true,
      }),
    ],
  });
});

test('reads back what it wrote, across full and empty pages', () => {
  const [first, second] = [session({ isBoundaryEnd: true }), session({ areaCode: '01100', transit: true })];
  expect(parseBackup(write([[], [first], [], [second]]), NOW)).toEqual({ ...HEAD, sessions: [first, second] });
});

test('can hold no sessions', () => {
  expect(parseBackup(write([]), NOW).sessions).toEqual([]);
});

test('yields a piece for each page, between an opening and a close', () => {
  expect([...backupPieces(HEAD, [[session(), session()], [session()]])]).toHaveLength(4);
});

test('ends the open session at the time of the backup', () => {
  expect(parseBackup(write([[session({ end: null })]]), NOW).sessions[0].end).toBe(CREATED_AT);
});

test.each([
  ['no end', null],
  ['an hour left', CREATED_AT + HOUR_MS],
])('stops a window with %s at the time of the backup', (_, end) => {
  const text = write([], { windows: [{ start: CREATED_AT - HOUR_MS, end, stoppedAt: null }] });
  expect(parseBackup(text, NOW).windows[0].stoppedAt).toBe(CREATED_AT);
});

test('opens a backup that an editor has saved again', () => {
  expect(parseBackup(`\uFEFF${JSON.stringify(versionOne, null, 2)}\r\n`, NOW)).toMatchObject(HEAD);
});

test('replaces a theme that it does not know with the default', () => {
  const text = edited({ preferences: { ...HEAD.preferences, theme: 'aurora' } });
  expect(parseBackup(text, NOW).preferences).toEqual({ ...HEAD.preferences, theme: 'system' });
});

test('accepts a backup from a clock five minutes ahead', () => {
  expect(refusalOf(write([]), CREATED_AT - 5 * MINUTE_MS)).toBeUndefined();
});

test('refuses a backup from a clock further ahead', () => {
  expect(refusalOf(write([]), CREATED_AT - 6 * MINUTE_MS)).toEqual({
    kind: 'future-backup',
    value: '2026-10-04T12:00:00+09:00',
  });
});

test('sees that a backup is cut short, wherever after its name the cut falls', () => {
  const text = write([[session()]]).trim();
  for (let length = '{"format":"machizome-backup'.length; length < text.length; length++) {
    expect(refusalOf(text.slice(0, length))).toEqual({ kind: 'truncated' });
  }
});

test.each([
  ['an empty file', '', { kind: 'empty' }],
  ['a CSV file', 'code,name\n13111,大田区', { kind: 'foreign' }],
  ['other JSON', '{"name":"machizome-backup"}', { kind: 'foreign' }],
  ['a newer version', edited({ version: 2, sessions: {} }), { kind: 'newer' }],
  ['broken JSON', edited({}).replace('"awards":', '"awards"'), { kind: 'damaged' }],
  ['a missing part', edited({ sessions: undefined }), { kind: 'damaged', value: 'sessions' }],
  ['a session with no end', withSession('13111', CREATED_AT, null), { kind: 'damaged', value: 'sessions.0' }],
  ['a time that is no date', withSession('13111', -1e300, CREATED_AT), { kind: 'damaged' }],
  ['an unknown code', withSession('99999', CREATED_AT, CREATED_AT), { kind: 'unknown-code', value: '99999' }],
  ["a prefecture's code", withSession('13', CREATED_AT, CREATED_AT), { kind: 'unknown-code', value: '13' }],
  ['a backwards session', withSession('13111', CREATED_AT, CREATED_AT - 1), { kind: 'backwards' }],
  ['a session that ends in the future', withSession('13111', CREATED_AT, NOW + DAY_MS), { kind: 'future' }],
])('refuses %s', (_, text, problem) => {
  expect(refusalOf(text)).toMatchObject(problem);
});
