import { parseArgs } from 'node:util';

import { readAwards } from '@/db/awards';
import type { CsvRow } from '@/lib/files/csv-table';
import type { Fix } from '@/lib/recording/fix';
import { parseJapanTime } from '@/lib/time/parse';
import { DAY_MS } from '@/lib/time/units';
import { changes } from '@/services/changes';
import { openDatabase } from '@/services/database';
import { exportContent } from '@/services/exporting';

import { ensureBoundaries } from '../../scripts/boundaries/ensure';
import { boundariesOnDisk } from '../../scripts/boundaries/read';
import { nodeStorage } from '../stand-ins/node-storage';
import { standInPhone } from '../stand-ins/phone';
import { numberIn, readCsvFile, runCommand } from './command';

const USAGE = 'Usage: npm run -s simulate -- FILE.csv [--print csv|geojson|trophies]';

/** A fix that goes back less than this came late or twice. */
const CLOCK_CHANGE_MS = 30 * DAY_MS;

function fixOf(row: CsvRow): Fix {
  const time = parseJapanTime(row.cells.time);
  if (time === null) {
    throw new Error(`Line ${row.line}: time is not a date, year first, with a time of day ("${row.cells.time}").`);
  }
  if (/^\d{1,3},\d{3}$/.test(row.cells.accuracy)) {
    throw new Error(
      `Line ${row.line}: the comma in accuracy "${row.cells.accuracy}" could mark thousands or decimals.`,
    );
  }
  const accuracyMetres = row.cells.accuracy ? numberIn(row, 'accuracy') : null;
  return { time, lat: numberIn(row, 'lat'), lon: numberIn(row, 'lon'), accuracyMetres };
}

/** The clock follows the fixes forward. It follows a long step back only if the file also ends before that step. */
function clockAt(fix: Fix, clock: number, finalFix: Fix): number {
  const wasPutRight = fix.time < clock - CLOCK_CHANGE_MS && finalFix.time < clock;
  return wasPutRight ? fix.time : Math.max(clock, fix.time);
}

runCommand(async () => {
  const options = { print: { type: 'string', default: 'csv' } } as const;
  const { positionals, values } = parseArgs({ options, allowPositionals: true });
  const print = (['csv', 'geojson', 'trophies'] as const).find((kind) => kind === values.print);
  if (positionals.length !== 1 || !print) throw new Error(USAGE);
  const fixes = readCsvFile(positionals[0], ['time', 'lat', 'lon']).map(fixOf);

  await ensureBoundaries();
  const phone = standInPhone(nodeStorage(), boundariesOnDisk(), 0);
  phone.language = 'ja';
  for (const fix of fixes) {
    phone.time = clockAt(fix, phone.time, fixes[fixes.length - 1]);
    await phone.location.deliver([fix]);
    const { storageError } = changes.getState();
    if (storageError) throw storageError;
  }

  const pieces =
    print === 'trophies'
      ? readAwards(openDatabase(phone)).map((award) => `${award.trophyId}\n`)
      : (await exportContent(phone, print)).pieces;
  for (const piece of pieces) process.stdout.write(piece);
});
