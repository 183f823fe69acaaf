import type { ClosedSession, Session } from '@/lib/recording/session';
import { possibleTimes } from '@/lib/time/parse';
import type { DateOrder } from '@/lib/time/parse-date';
import { MINUTE_MS } from '@/lib/time/units';

import { possibleCodesByCell } from './csv-codes';
import { dateOrdersOf } from './csv-date-order';
import { possibleNumbers } from './csv-numbers';
import { plainWord, readCsvTable, type CsvRow } from './csv-table';
import { FileProblemError, type FileProblemKind } from './problem';

/** `name` is never read, and `minutes` is needed only by a row with no end. */
const REQUIRED_COLUMNS = ['code', 'start', 'end', 'source', 'transit'];

// A spreadsheet saves true and false in its own language.
const TRUE_WORDS = new Set(['true', '1', 'yes', 'y', 't', 'はい', 'wahr', 'vrai', 'verdadero', 'vero']);
const FALSE_WORDS = new Set(['false', '0', 'no', 'n', 'f', 'いいえ', 'falsch', 'faux', 'falso', '']);

/**
 * Reads the app's CSV export, also after a spreadsheet has saved it again.
 * Throws a `FileProblemError` for the first bad row.
 */
export function parseSessionsCsv(text: string, now: number): ClosedSession[] {
  const rows = readCsvTable(text, REQUIRED_COLUMNS);
  if (rows.length === 0) throw new FileProblemError({ kind: 'empty' });
  const codesByCell = possibleCodesByCell(rows.map((row) => row.cells.code));
  const orders = dateOrdersOf(rows);

  return rows.map((row) => {
    const areaCode = readCode(row, codesByCell);
    const start = readTime(row, 'start', orders);
    const end = row.cells.end === '' ? start + readDuration(row) : readTime(row, 'end', orders);
    if (end < start) throw badCell('backwards', row, 'end');
    if (start > now) throw badCell('future', row, 'start');
    if (end > now) throw badCell('future', row, row.cells.end === '' ? 'minutes' : 'end');
    return { areaCode, start, end, source: readSource(row), transit: readTransit(row), isBoundaryEnd: false };
  });
}

function readCode(row: CsvRow, codesByCell: Map<string, string[]>): string {
  const codes = codesByCell.get(row.cells.code) ?? [];
  if (codes.length === 1) return codes[0];
  throw badCell(codes.length === 0 ? 'unknown-code' : 'ambiguous-number', row, 'code');
}

function readTime(row: CsvRow, column: 'start' | 'end', orders: readonly DateOrder[]): number {
  const times = possibleTimes(row.cells[column], orders);
  if (times.length === 1) return times[0];
  throw badCell(times.length === 0 ? 'bad-time' : 'ambiguous-date', row, column);
}

function readDuration(row: CsvRow): number {
  const minutes = possibleNumbers(row.cells.minutes ?? '');
  if (minutes.length === 1) return Math.round(minutes[0] * MINUTE_MS);
  throw badCell(minutes.length === 0 ? 'bad-minutes' : 'ambiguous-number', row, 'minutes');
}

/** A row with no source was added by hand. */
function readSource(row: CsvRow): Session['source'] {
  const source = plainWord(row.cells.source) || 'manual';
  if (source === 'auto' || source === 'manual') return source;
  throw badCell('bad-source', row, 'source');
}

function readTransit(row: CsvRow): boolean {
  const word = plainWord(row.cells.transit);
  if (FALSE_WORDS.has(word)) return false;
  if (TRUE_WORDS.has(word)) return true;
  throw badCell('bad-transit', row, 'transit');
}

function badCell(kind: FileProblemKind, { line, cells }: CsvRow, column: string): FileProblemError {
  return new FileProblemError({ kind, line, value: cells[column] ?? '' });
}
