import { FileProblemError } from '@/lib/files/problem';

export const inJapan = (clock) => Date.parse(`${clock}+09:00`);

export const NOW = inJapan('2026-12-01T12:00');

/** Ninety minutes in Ōta on 3 October 2026. */
export function session(changes = {}) {
  return {
    areaCode: '13111',
    start: inJapan('2026-10-03T09:00'),
    end: inJapan('2026-10-03T10:30'),
    source: 'auto',
    transit: false,
    isBoundaryEnd: false,
    ...changes,
  };
}

/** Why `read` refused its file, or undefined if it did not. */
export function problemOf(read) {
  try {
    read();
  } catch (error) {
    if (error instanceof FileProblemError) return error.problem;
    throw error;
  }
}
