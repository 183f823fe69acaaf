import { parseJapanTime, possibleTimes } from '@/lib/time/parse';

const inJapan = (clock) => Date.parse(`${clock}+09:00`);

test.each([
  '2024-05-03T09:00:00+09:00',
  '2024-05-03 09:00:00',
  ' 2024/5/3  9:00 ',
  '2024.5.3 9:00',
  '20240503 0900',
  '20240503 900',
  '20240503T090000',
  '２０２４年５月３日　０９：００',
  '2024年5月3日9時',
  '2024年5月3日（金） 午前9時00分',
  '2024年5月3日 金曜日 9:00',
  '令和6年5月3日 9:00',
  'R6.5.3 9:00',
  '03.05.2024 09:00',
  '3 May 2024 9am',
  '03-May-24 09:00',
  'May 3, 2024, 9:00\u202fAM',
  'Friday, May 3rd 2024 at 9:00 a.m.',
  '2024-05-03 09:00 JST',
  '45415.375',
])('reads %j as nine in the morning in Japan', (text) => {
  expect(parseJapanTime(text)).toBe(inJapan('2024-05-03T09:00'));
});

test.each([
  '2024-05-03T00:00:00Z',
  '2024-05-03 00:00 UTC',
  '2024-05-02T17:00:00-07:00',
  '2024-05-03 05:30:00 +0530',
  '2024/5/3 2:00 AM GMT+2',
])('honours the offset in %s', (text) => {
  expect(parseJapanTime(text)).toBe(Date.parse('2024-05-03T00:00Z'));
});

test.each([
  ['12:10 AM', '00:10'],
  ['12:10 PM', '12:10'],
  ['9:10 PM', '21:10'],
  ['午後0:10', '12:10'],
  ['9:10:00 午後', '21:10'],
])('reads %s as %s', (text, clock) => {
  expect(parseJapanTime(`2024/5/3 ${text}`)).toBe(inJapan(`2024-05-03T${clock}`));
});

test('keeps fractions of a second', () => {
  expect(parseJapanTime('2024-05-03 09:00:01.005')).toBe(inJapan('2024-05-03T09:00:01.005'));
});

test('accepts 29 February in a leap year', () => {
  expect(parseJapanTime('2024-02-29T09:00:00+09:00')).toBe(inJapan('2024-02-29T09:00'));
});

test.each([
  '2023-02-29T09:00:00+09:00',
  '2024/4/31 9:00',
  '2024/13/1 9:00',
  '2024/5/0 9:00',
  '0024/5/3 9:00',
  '2024/5/3 25:00',
  '2024/5/3 9:60',
  '2024/5/3 13:00 PM',
  '2024/5/3 9:00 +25:00',
])('refuses the impossible %s', (text) => {
  expect(parseJapanTime(text)).toBeNull();
});

test.each(['', 'yesterday', '2024/5/3', 'May 13 2024', '9:00', '5/3 9:00', '2024/5/3 9:00 CST'])(
  'refuses %j, which names no one moment',
  (text) => {
    expect(parseJapanTime(text)).toBeNull();
  },
);

test.each(['13/5/2024 9:00', '5/13/2024 9:00', '5/13/24 9:00'])('reads %s in the only order that fits', (text) => {
  expect(parseJapanTime(text)).toBe(inJapan('2024-05-13T09:00'));
});

test('does not guess between day and month', () => {
  expect(parseJapanTime('03/05/2024 9:00')).toBeNull();
});

test.each([
  ['year-first', '2003-05-24'],
  ['day-first', '2024-05-03'],
  ['month-first', '2024-03-05'],
])('reads 03/05/24 %s as %s', (order, date) => {
  expect(possibleTimes('03/05/24 9:00', [order])).toEqual([inJapan(`${date}T09:00`)]);
});
