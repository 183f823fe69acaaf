import { deleteAll } from '@/services/delete-all';

import { at, OTA, SETAGAYA } from '../../support/geography';
import { arrive, fixAt, newPhone, START, stay } from '../../support/phone';
import { codesOf, countedTowns, fixesOf, staysOf } from '../../support/records';
import { passThrough } from '../../support/travel';

test.each([
  [{ lat: 90 }, 1],
  [{ lat: 90.1 }, 0],
  [{ lon: -180 }, 1],
  [{ lon: -180.1 }, 0],
  [{ lat: NaN }, 0],
  [{ time: NaN }, 0],
  [{ accuracyMetres: 0 }, 1],
  [{ accuracyMetres: -1 }, 0],
  [{ accuracyMetres: 3000 }, 1],
  [{ accuracyMetres: 3001 }, 0],
])('a fix with %o leaves %i stored', async (changes, count) => {
  const phone = newPhone();
  await phone.location.deliver([{ ...fixAt(SETAGAYA, START), ...changes }]);
  expect(fixesOf(phone)).toHaveLength(count);
});

test('an unknown accuracy counts as 100 m', async () => {
  const phone = newPhone();
  await arrive(phone, at(10.05), null);
  expect(fixesOf(phone)).toMatchObject([{ accuracyMetres: 100, areaCode: OTA.code }]);
});

test.each([
  [-1, 1],
  [0, 1],
  [1, 2],
])('a fix %i ms after the last one leaves %i stored', async (ms, count) => {
  const phone = newPhone();
  await stay(phone, SETAGAYA, 1);
  await phone.location.deliver([fixAt(at(6), START + ms)]);
  expect(fixesOf(phone)).toHaveLength(count);
});

test.each([
  [0, 0],
  [1, 1],
])('a fix %i ms after delete-all leaves %i stored', async (ms, count) => {
  const phone = newPhone();
  await deleteAll(phone);
  phone.time += ms;
  await arrive(phone, SETAGAYA);
  expect(fixesOf(phone)).toHaveLength(count);
});

test.each([
  [299, 1],
  [301, 2],
])('a move of %i m leaves %i stored', async (metres, count) => {
  const phone = newPhone();
  await passThrough(phone, [at(5), at(5 + metres / 1000)]);
  expect(fixesOf(phone)).toHaveLength(count);
});

test('short moves add up from the last stored fix', async () => {
  const phone = newPhone();
  await passThrough(phone, [at(5), at(5.2), at(5.4), at(5.6)]);
  expect(fixesOf(phone)).toMatchObject([at(5), at(5.4)]);
});

test.each([
  [195, SETAGAYA.code],
  [205, null],
])('a fix %i m off the coast has the area %s', async (metres, areaCode) => {
  const phone = newPhone();
  await arrive(phone, at(5, 10 + metres / 1000));
  expect(fixesOf(phone)).toMatchObject([{ areaCode }]);
});

test.each([
  [100, 50, OTA.code],
  [101, 50, SETAGAYA.code],
  [1400, 1410, OTA.code],
  [1400, 1390, SETAGAYA.code],
])('a fix of %i m accuracy, %i m over the border, leaves the user in %s', async (accuracy, metres, code) => {
  const phone = newPhone();
  await stay(phone, SETAGAYA, 10);
  await arrive(phone, at(10 + metres / 1000), accuracy);
  expect(staysOf(phone).at(-1)).toEqual([code, 'open']);
});

test('the sea casts no doubt on a vague fix on the coast', async () => {
  const phone = newPhone();
  await arrive(phone, at(15, 9.9), 1400);
  expect(countedTowns(phone)).toEqual(codesOf(OTA));
});

test('a vague fix at sea, within reach of land, does not end the session', async () => {
  const phone = newPhone();
  await stay(phone, SETAGAYA, 10);
  await arrive(phone, at(5, 11), 1400);
  expect(staysOf(phone)).toEqual([[SETAGAYA.code, 'open']]);
});

test('of two fixes with the same time, the sharper one is kept', async () => {
  const phone = newPhone();
  await phone.location.deliver([fixAt(OTA, START, 90), fixAt(SETAGAYA, START, 10)]);
  expect(countedTowns(phone)).toEqual(codesOf(SETAGAYA));
});
