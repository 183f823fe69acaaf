import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { type CsvRow, readCsvTable } from '@/lib/files/csv-table';
import { FileProblemError } from '@/lib/files/problem';

/** With a decimal point or a decimal comma. `Number` alone would also take an empty cell and "0x10". */
const NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d{1,2})?$/i;

/** Runs a command. A failure becomes its message on stderr and a non-zero exit. */
export function runCommand(command: () => Promise<void>): void {
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // A reader such as `head` closes the pipe once it has enough.
    if (error.code !== 'EPIPE') fail(error);
  });
  command().catch(fail);
}

function fail(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}

export function readCsvFile(name: string, requiredColumns: string[]): CsvRow[] {
  // npm runs scripts in the project's root, and keeps the folder where it was typed in INIT_CWD.
  const file = path.resolve(process.env.INIT_CWD ?? '', name);
  if (!existsSync(file) || statSync(file).isDirectory()) throw new Error(`There is no file at ${file}.`);
  try {
    return readCsvTable(readFileSync(file, 'utf8'), requiredColumns);
  } catch (error) {
    const hasNoHeader = error instanceof FileProblemError && error.problem.kind === 'foreign';
    throw hasNoHeader ? new Error(`The file has no header with the columns ${requiredColumns.join(', ')}.`) : error;
  }
}

export function numberIn({ line, cells }: CsvRow, column: string): number {
  const text = cells[column].normalize('NFKC');
  if (!NUMBER.test(text))
    throw new Error(`Line ${line}: ${column} is not a number (${JSON.stringify(cells[column])}).`);
  return Number(text.replace(',', '.'));
}
