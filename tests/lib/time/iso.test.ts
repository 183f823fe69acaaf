import { japanIso } from '@/lib/time/iso';

test('writes the date and time of Japan', () => {
  expect(japanIso(Date.parse('2024-12-31T15:30:00Z'))).toBe('2025-01-01T00:30:00+09:00');
});

test('writes milliseconds when there are some', () => {
  expect(japanIso(Date.parse('2024-05-03T00:00:00.050Z'))).toBe('2024-05-03T09:00:00.050+09:00');
});
