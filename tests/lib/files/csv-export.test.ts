import { CSV_HEADER, csvRows } from '@/lib/files/csv-export';

import { inJapan, NOW, session } from './support';

test('begins with a byte-order mark and the column names', () => {
  expect(CSV_HEADER).toBe('\uFEFFcode,name,start,end,minutes,source,transit\r\n');
});

test('writes a line for each session', () => {
  const sessions = [session(), session({ areaCode: '01100', source: 'manual', transit: true })];

  expect(csvRows(sessions, NOW, 'ja')).toBe(
    '13111,大田区,2026-10-03T09:00:00+09:00,2026-10-03T10:30:00+09:00,90,auto,false\r\n' +
      '01100,札幌市,2026-10-03T09:00:00+09:00,2026-10-03T10:30:00+09:00,90,manual,true\r\n',
  );
});

test('names the town in the chosen language', () => {
  expect(csvRows([session()], NOW, 'en')).toContain(',Ōta,');
});

test('rounds to the nearest minute', () => {
  expect(csvRows([session({ end: inJapan('2026-10-03T09:10:40') })], NOW, 'ja')).toContain(',11,auto');
});

test('gives the open session no end, and only its whole minutes so far', () => {
  expect(csvRows([session({ end: null })], inJapan('2026-10-03T09:10:40'), 'ja')).toContain('+09:00,,10,auto');
});

test('gives the open session no negative minutes when the clock has gone back', () => {
  expect(csvRows([session({ end: null })], inJapan('2026-10-03T08:00'), 'ja')).toContain(',,0,auto');
});
