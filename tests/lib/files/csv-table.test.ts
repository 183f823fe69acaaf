import { readCsvTable } from '@/lib/files/csv-table';

import { problemOf } from './support';

const read = (text) => readCsvTable(text, ['lat', 'lon']);

test.each([
  ['a byte-order mark and CRLF', '\uFEFF"lat","lon"\r\n35,139\r\n'],
  ['mixed line breaks', 'lat,lon\r35,139\r\n\n'],
  ['semicolons', 'sep=;\nlat;lon\n35;139'],
  ['tabs', 'lat\tlon\n35\t139'],
  ['capitals and padding', ' LAT , Ｌｏｎ\n 35 , 139 '],
  ['reordered and extra columns', ',lon,note,lat,\n1,139,"a, b",35,'],
  ['a title', 'My trip; lat, and more\n\nlat,lon\n35,139'],
  ['empty rows', 'lat,lon\n,\n \n35,139\n,,,\n'],
  ['a repeated header', 'lat,lon\n35,139\n\uFEFFlat,lon\n'],
])('reads a table with %s', (_, text) => {
  expect(read(text)).toMatchObject([{ cells: { lat: '35', lon: '139' } }]);
});

test('counts lines as an editor does, past titles, empty rows and line breaks in cells', () => {
  const rows = read('Title\r\nlat,lon,note\r\n\r\n35,139,"one\ntwo"\r\n36,140,\r\n');
  expect(rows.map((row) => row.line)).toEqual([4, 6]);
});

test('leaves an optional last cell empty when a row stops short of it', () => {
  expect(read('lat,lon,note\n35,139')[0].cells.note).toBe('');
});

test.each([
  ['a blank file', '\uFEFF \n', { kind: 'empty' }],
  ['another kind of file', '{"type":"FeatureCollection"}', { kind: 'foreign' }],
  ['a missing column', 'lat,lng\n35,139', { kind: 'missing-column', value: 'lon' }],
  ['a doubled column', 'lat,lon,lat\n35,139,36', { kind: 'duplicate-column', value: 'lat' }],
  ['a row cut short', 'lat,lon\n35,139\n36', { kind: 'bad-row', line: 3, value: '36' }],
  ['a row wider than the header', 'lat,lon\n35,5,139,7', { kind: 'bad-row', line: 2, value: '35,5,139,7' }],
  ['an unclosed quote that hides later rows', 'lat,lon,note\n35,139,"oh\n36,140,', { kind: 'bad-row', line: 2 }],
])('refuses %s', (_, text, problem) => {
  expect(problemOf(() => read(text))).toMatchObject(problem);
});
