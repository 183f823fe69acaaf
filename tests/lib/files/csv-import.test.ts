import { parseSessionsCsv } from '@/lib/files/csv-import';

import { inJapan, NOW, problemOf, session } from './support';

const ROW = {
  code: '13111',
  name: '大田区',
  start: '2026/10/3 9:00',
  end: '2026/10/3 10:30',
  minutes: '90',
  source: 'auto',
  transit: 'false',
};

/** Imports a file with a row for each set of changes to `ROW`. */
function importRows(...changes) {
  const lines = [Object.keys(ROW), ...changes.map((change) => Object.values({ ...ROW, ...change }))];
  return parseSessionsCsv(lines.map((cells) => cells.join(';')).join('\r\n'), NOW);
}

const importCodes = (...codes) => importRows(...codes.map((code) => ({ code }))).map((row) => row.areaCode);
const on = (date) => ({ start: `${date} 9:00`, end: `${date} 10:30` });

test('reads an export that a spreadsheet has saved again', () => {
  const text = 'code,name,start,end,minutes,source,transit\r\n1100,�D�y�s,2026/10/3 9:00,2026/10/3 10:30,90,auto,TRUE';
  expect(parseSessionsCsv(text, NOW)).toEqual([session({ areaCode: '01100', transit: true })]);
});

test('needs neither the name nor the minutes column', () => {
  const text = 'code,start,end,source,transit\n13111,2026/10/3 9:00,2026/10/3 10:30,auto,false';
  expect(parseSessionsCsv(text, NOW)).toEqual([session()]);
});

test('takes a row with no source or transit as a manual visit that counts', () => {
  expect(importRows({ source: '', transit: '' })).toEqual([session({ source: 'manual' })]);
});

test.each(['TRUE', 'ｔｒｕｅ', '1', 'Yes', 'WAHR'])('reads a transit of %s as true', (transit) => {
  expect(importRows({ transit })[0].transit).toBe(true);
});

describe('codes', () => {
  test.each(['1100', '０１１００', "'01100", '="01100"', '1100.0', '1,100', '011002', '11002'])(
    '%s is Sapporo',
    (code) => {
      expect(importCodes(code)).toEqual(['01100']);
    },
  );

  test('12203 is Ichikawa among five-digit codes', () => {
    expect(importCodes('12203', '13111')).toEqual(['12203', '13111']);
  });

  test('12203 is Shibetsu among codes with a check digit', () => {
    expect(importCodes('12203', '131113')).toEqual(['01220', '13111']);
  });

  test('12203 is refused among codes of both forms', () => {
    expect(problemOf(() => importCodes('13111', '131113', '12203'))).toEqual({
      kind: 'ambiguous-number',
      line: 4,
      value: '12203',
    });
  });
});

describe('the order of day and month', () => {
  test.each([
    ['3/10/2026', '13/10/2026'],
    ['10/3/2026', '10/13/2026'],
    ['10/3/26', '10/13/26'],
  ])('%s is 3 October in a file that also has %s', (date, laterDate) => {
    expect(importRows(on(date), on(laterDate))[0]).toEqual(session());
  });

  test('is settled by the minutes of a visit across midnight', () => {
    const night = { start: '26/10/03 23:00', end: '26/10/04 1:00', minutes: '120' };
    expect(importRows(on('26/10/03'), night)[0]).toEqual(session());
  });

  test('is never guessed', () => {
    expect(problemOf(() => importRows(on('5/5/2026'), on('3/10/2026')))).toEqual({
      kind: 'ambiguous-date',
      line: 3,
      value: '3/10/2026 9:00',
    });
  });

  test('may not change within a file', () => {
    expect(problemOf(() => importRows(on('13/10/2026'), on('10/14/2026')))).toMatchObject({
      kind: 'bad-time',
      line: 3,
    });
  });
});

describe('minutes', () => {
  test.each([
    ['90', '2026-10-03T10:30'],
    ['12,5', '2026-10-03T09:12:30'],
    ['12.5', '2026-10-03T09:12:30'],
    ['1,440.0', '2026-10-04T09:00'],
    ['1.44E+03', '2026-10-04T09:00'],
  ])('a row with no end and %s minutes ends at %s', (minutes, end) => {
    expect(importRows({ end: '', minutes })[0].end).toBe(inJapan(end));
  });

  test('give way to the end', () => {
    expect(importRows({ minutes: '5' })).toEqual([session()]);
  });
});

describe('refusals', () => {
  test.each([
    [{ code: '99999' }, 'unknown-code', '99999'],
    [{ code: '13' }, 'unknown-code', '13'],
    [{ code: '131110' }, 'unknown-code', '131110'],
    [{ start: '2026/2/30 9:00' }, 'bad-time', '2026/2/30 9:00'],
    [{ end: '2026/10/4' }, 'bad-time', '2026/10/4'],
    [{ end: '2026/10/3 8:00' }, 'backwards', '2026/10/3 8:00'],
    [{ end: '2026/12/1 12:01' }, 'future', '2026/12/1 12:01'],
    [{ end: '', minutes: '999999' }, 'future', '999999'],
    [{ end: '', minutes: '-5' }, 'bad-minutes', '-5'],
    [{ end: '', minutes: '1,234' }, 'ambiguous-number', '1,234'],
    [{ source: 'gps' }, 'bad-source', 'gps'],
    [{ transit: 'maybe' }, 'bad-transit', 'maybe'],
  ])('%j is reported as %s with its line and value', (change, kind, value) => {
    expect(problemOf(() => importRows({}, change))).toEqual({ kind, line: 3, value });
  });

  test('a row that ends this very moment is not in the future', () => {
    expect(importRows({ end: '2026/12/1 12:00' })[0].end).toBe(NOW);
  });

  test('a header with no rows is empty', () => {
    expect(problemOf(() => importRows())).toEqual({ kind: 'empty' });
  });
});
