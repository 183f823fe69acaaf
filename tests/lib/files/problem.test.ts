import { FileProblemError } from '@/lib/files/problem';

test('the message gives the line, the cause and the value', () => {
  const error = new FileProblemError({ kind: 'unknown-code', line: 7, value: '99999' });
  expect(error.message).toBe('Line 7: No municipality has this code ("99999").');
});

test('a long value is shortened', () => {
  const error = new FileProblemError({ kind: 'bad-row', value: 'x'.repeat(5000) });
  expect(error.problem.value).toBe(`${'x'.repeat(60)}…`);
});
