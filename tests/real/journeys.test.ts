import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readCsvTable } from '@/lib/files/csv-table';

import { scratchFolder } from '../scripts/boundaries/made-up';
import { casePath } from './cases';

const scratch = scratchFolder();
const JOURNEYS = readdirSync(casePath('journeys'))
  .filter((name) => name.endsWith('.csv'))
  .map((name) => path.basename(name, '.csv'));

function simulate(...args) {
  return spawnSync('npm', ['run', '-s', 'simulate', '--', ...args], { encoding: 'utf8' });
}

describe.each(JOURNEYS)('%s', (name) => {
  const file = casePath('journeys', `${name}.csv`);
  const { must, may } = JSON.parse(readFileSync(casePath('journeys', `${name}.expected.json`), 'utf8'));
  const withoutGrazed = (codes) => new Set(codes.filter((code) => !may.includes(code)));

  test('records every town on the line and no other, none as transit', () => {
    const sessions = readCsvTable(simulate(file).stdout, ['code', 'transit']).map((row) => row.cells);
    expect(withoutGrazed(sessions.map((session) => session.code))).toEqual(new Set(must));
    expect(sessions.filter((session) => session.transit !== 'false')).toEqual([]);
  });

  test('prints the same towns as GeoJSON, each with its shape', () => {
    const { features } = JSON.parse(simulate(file, '--print', 'geojson').stdout);
    const drawn = features.filter((feature) => feature.geometry?.coordinates.length > 0);
    expect(withoutGrazed(drawn.map((feature) => feature.properties.code))).toEqual(new Set(must));
  });
});

test('a flight from Tokyo to an hour in Wakkanai prints its trophies, one a line', () => {
  const rows = ['2026-06-01 09:00,35.55,139.78', '2026-06-01 12:00,45.40,141.80', '2026-06-01 13:00,45.41,141.67'];
  writeFileSync(scratch('trip.csv'), ['time,lat,lon', ...rows].join('\n'));
  expect(simulate(scratch('trip.csv'), '--print', 'trophies').stdout).toBe(
    'first-town\nprefectures-2\nhokkaido\nnorth-end\n',
  );
});

test('one row with a long-past time is dropped, and the stay goes on', () => {
  const rows = ['2026-06-01 09:00,35.55,139.78', '2024-01-01 09:00,45.40,141.80', '2026-06-01 10:00,35.55,139.78'];
  writeFileSync(scratch('trip.csv'), ['time,lat,lon', ...rows].join('\n'));
  const sessions = readCsvTable(simulate(scratch('trip.csv')).stdout, ['code']);
  expect(sessions).toMatchObject([{ cells: { code: '13111', minutes: '60' } }]);
});

test('a row that cannot be read is named, and nothing is printed', () => {
  writeFileSync(scratch('trip.csv'), 'time,lat,lon\n2026-06-01 09:00,35.55,139.78\nnoon,35.55,139.78\n');
  expect(simulate(scratch('trip.csv'))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Line 3'),
  });
});
