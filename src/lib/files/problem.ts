const CAUSES = {
  'too-large': 'The file is over the size limit',
  empty: 'The file holds no records',
  foreign: 'The file is not of the expected kind',
  truncated: 'The backup is cut short',
  damaged: 'The backup is damaged',
  newer: 'The backup is from a newer version of the app',
  'future-backup': 'The backup was made later than the present time',
  'missing-column': 'The header lacks a column',
  'duplicate-column': 'The header has a column twice',
  'bad-row': 'The row has too few cells, too many, or a stray quotation mark',
  'unknown-code': 'No municipality has this code',
  'bad-time': 'This is not a date with a time of day',
  'ambiguous-date': 'The order of day, month and year is unclear; write a four-digit year first',
  'ambiguous-number': 'This number can be read in two ways; write a code in five digits, and minutes in digits alone',
  'bad-minutes': 'A row with no end needs a number of minutes',
  'bad-source': 'The source must be auto or manual',
  'bad-transit': 'Transit must be true or false',
  backwards: 'The visit ends before it starts',
  future: 'The visit ends in the future',
} as const;

export type FileProblemKind = keyof typeof CAUSES;

/** Why a file is refused. `line` counts from 1, as an editor does, and `value` is the text at fault. */
export type FileProblem = { kind: FileProblemKind; line?: number; value?: string };

/** A damaged cell can be as long as its file, and has to fit in a message. */
const MAX_VALUE_LENGTH = 60;

export class FileProblemError extends Error {
  readonly problem: FileProblem;

  constructor({ kind, line, value }: FileProblem) {
    const shown = value && value.length > MAX_VALUE_LENGTH ? `${value.slice(0, MAX_VALUE_LENGTH)}…` : value;
    const where = line === undefined ? '' : `Line ${line}: `;
    const what = shown === undefined ? '' : ` (${JSON.stringify(shown)})`;
    super(`${where}${CAUSES[kind]}${what}.`);
    this.name = 'FileProblemError';
    this.problem = { kind, line, value: shown };
  }
}
