import { FileProblemError } from './problem';

/** Twenty years of records, 200,000 sessions, make a CSV file of about 20 MB and a backup of about 12 MB. */
export const MAX_FILE_MEGABYTES = 50;

const BYTES_PER_MEGABYTE = 1_000_000;

/** Call it before reading: a video picked by mistake would not fit in memory. */
export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) throw new FileProblemError({ kind: 'too-large' });
}
