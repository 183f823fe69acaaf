import { checkFileSize } from '@/lib/files/limits';

import { problemOf } from './support';

test('accepts a file of 50 MB', () => {
  expect(() => checkFileSize(50_000_000)).not.toThrow();
});

test('refuses one byte more', () => {
  expect(problemOf(() => checkFileSize(50_000_001))).toEqual({ kind: 'too-large' });
});
