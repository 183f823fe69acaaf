import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { numberIn, readCsvFile } from '../../../dev/cli/command';
import { scratchFolder } from '../../scripts/boundaries/made-up';

const scratch = scratchFolder();

function csvFile(text) {
  writeFileSync(scratch('points.csv'), text);
  return scratch('points.csv');
}

test.each([
  ['35.681', 35.681],
  ['35,681', 35.681],
  ['-0.5', -0.5],
  ['３５．５', 35.5],
  ['3.5E+01', 35],
])('the cell %s is the number %d', (lat, number) => {
  expect(numberIn({ line: 2, cells: { lat } }, 'lat')).toBe(number);
});

test.each(['', 'north', '35.6N', '0x23', 'Infinity', '1.234,5'])('the cell "%s" is refused with its line', (lat) => {
  expect(() => numberIn({ line: 7, cells: { lat } }, 'lat')).toThrow(`Line 7: lat is not a number ("${lat}").`);
});

test('a missing file is named', () => {
  expect(() => readCsvFile(scratch('none.csv'), ['lat'])).toThrow(`There is no file at ${scratch('none.csv')}.`);
});

test('a file with no header is told which columns it needs', () => {
  expect(() => readCsvFile(csvFile('35,139\n'), ['lat', 'lon'])).toThrow('no header with the columns lat, lon');
});

test('a command that fails prints one line on stderr and exits with 1', () => {
  const command = ['--import', 'tsx', 'dev/cli/locate.ts', csvFile('lat,lon\n35,139\n35,east\n')];
  const env = { ...process.env, BOUNDARIES_SOURCE: scratch() };
  expect(spawnSync(process.execPath, command, { env, encoding: 'utf8' })).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'Line 3: lon is not a number ("east").\n',
  });
});
