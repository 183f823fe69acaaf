import { ensureBoundaries } from '../../scripts/boundaries/ensure';
import { boundariesOnDisk } from '../../scripts/boundaries/read';
import { numberIn, readCsvFile, runCommand } from './command';

runCommand(async () => {
  const files = process.argv.slice(2);
  if (files.length !== 1) throw new Error('Usage: npm run -s locate -- FILE.csv, with the columns lat and lon.');

  const rows = readCsvFile(files[0], ['lat', 'lon']);
  const points = rows.map((row) => ({ lat: numberIn(row, 'lat'), lon: numberIn(row, 'lon') }));

  await ensureBoundaries();
  const lookup = await boundariesOnDisk().lookup();
  process.stdout.write(points.map((point) => `${lookup.locate(point) ?? ''}\n`).join(''));
});
