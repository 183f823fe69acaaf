import maxBy from 'lodash-es/maxBy';
import Papa from 'papaparse';

import { FileProblemError } from './problem';

/** `cells` are trimmed, and keyed by their column's name in lower case. `line` counts from 1. */
export type CsvRow = { line: number; cells: Record<string, string> };

type Header = { delimiter: string; rowIndex: number; columns: string[] };

const DELIMITERS = [',', ';', '\t', '|'];

/** The header is looked for only this far, so that a large file of another kind is refused at once. */
const HEADER_SEARCH_LENGTH = 10_000;

/**
 * The rows under the first line that names every required column, less empty rows and repeats of that header.
 * Throws a `FileProblemError`.
 */
export function readCsvTable(text: string, requiredColumns: string[]): CsvRow[] {
  const { delimiter, rowIndex, columns } = findHeader(text, requiredColumns);
  const requiredWidth = Math.max(...requiredColumns.map((column) => columns.indexOf(column))) + 1;
  const { data, errors } = splitRows(text, delimiter);
  // A stray quotation mark swallows the rows after it, which would otherwise be lost without a word.
  const misquotedIndex = errors[0]?.row;

  const rows: CsvRow[] = [];
  let nextLine = 1;
  data.forEach((values, index) => {
    const line = nextLine;
    const content = values.join('');
    nextLine += content.split('\n').length;

    if (index === misquotedIndex) throw badRow(line, values.join(delimiter));
    if (index <= rowIndex || content.trim() === '' || repeatsHeader(values, columns)) return;
    if (values.length < requiredWidth || overflows(values, columns)) throw badRow(line, values.join(delimiter));
    rows.push({ line, cells: cellsOf(values, columns) });
  });
  return rows;
}

function findHeader(text: string, requiredColumns: string[]): Header {
  if (text.trim() === '') throw new FileProblemError({ kind: 'empty' });

  const top = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    splitRows(top, delimiter).data.map((values, rowIndex) => ({
      delimiter,
      rowIndex,
      columns: values.map(plainWord),
    })),
  );
  const countRequired = ({ columns }: Header): number =>
    requiredColumns.filter((name) => columns.includes(name)).length;
  const header = maxBy(candidates, countRequired);
  if (!header || countRequired(header) === 0) throw new FileProblemError({ kind: 'foreign' });

  for (const name of requiredColumns) {
    const count = header.columns.filter((column) => column === name).length;
    if (count === 0) throw new FileProblemError({ kind: 'missing-column', value: name });
    if (count > 1) throw new FileProblemError({ kind: 'duplicate-column', value: name });
  }
  return header;
}

/** Papa Parse takes one kind of line break to a file, and an edited file can mix them. */
function splitRows(text: string, delimiter: string): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter, newline: '\n' });
}

/** A column's name or a keyword, whatever its case, width and padding. */
export function plainWord(value: string): string {
  return value.normalize('NFKC').trim().toLowerCase();
}

function repeatsHeader(values: string[], columns: string[]): boolean {
  return values.every((value, index) => plainWord(value) === columns[index]);
}

function overflows(values: string[], columns: string[]): boolean {
  return values.length > columns.length && values.slice(columns.length).some((value) => value.trim() !== '');
}

function cellsOf(values: string[], columns: string[]): CsvRow['cells'] {
  const cells: CsvRow['cells'] = {};
  for (let index = 0; index < columns.length; index++) cells[columns[index]] = values[index]?.trim() ?? '';
  return cells;
}

function badRow(line: number, value: string): FileProblemError {
  return new FileProblemError({ kind: 'bad-row', line, value });
}
