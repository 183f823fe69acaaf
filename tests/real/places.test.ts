import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { readCsvFile } from '../../dev/cli/command';
import { scratchFolder } from '../scripts/boundaries/made-up';
import { casePath } from './cases';

const scratch = scratchFolder();
const locate = (file) =>
  execFileSync(process.execPath, ['--import', 'tsx', 'dev/cli/locate.ts', file], { encoding: 'utf8' });

test('at least 99.8% of town offices and stations get the right code', () => {
  const places = readCsvFile(casePath('places.csv'), ['code']);
  const codes = locate(casePath('places.csv')).split('\n');
  const right = places.filter(({ cells }, row) => codes[row] === cells.code);
  expect(right.length / places.length).toBeGreaterThanOrEqual(0.998);
});

test('a place outside Japan gets an empty line', () => {
  writeFileSync(scratch('trip.csv'), 'name,lon,lat\nTokyo,139.76,35.68\nParis,2.35,48.86\nNaha,127.68,26.21\n');
  expect(locate(scratch('trip.csv'))).toBe('13101\n\n47201\n');
});
