import { setTransit } from '@/services/edits';

import { at, KAWAGUCHI, OTA, SETAGAYA } from '../../support/geography';
import { arrive, newPhone, sessionsOf, stay, visitTo } from '../../support/phone';
import { staysOf } from '../../support/records';
import { HOUR, passThrough, travel } from '../../support/travel';

describe('an unseen journey', () => {
  test.each([
    [99.9, 60],
    [100.1, 52.49],
  ])('a fix %d km away after an hour leaves a stay of %d minutes', async (km, minutes) => {
    const phone = newPhone();
    await passThrough(phone, [at(5), at(5 + km)], HOUR);
    expect(staysOf(phone)).toEqual([[SETAGAYA.code, expect.closeTo(minutes)]]);
  });

  test.each([
    [360, 300],
    [360.01, 0],
    [30, 0],
  ])('a fix 800 km away after %d minutes leaves a stay of %d', async (silence, minutes) => {
    const phone = newPhone();
    await passThrough(phone, [at(5), at(805)], silence);
    expect(staysOf(phone)).toEqual([[SETAGAYA.code, minutes]]);
  });
});

describe('too fast for the ground', () => {
  test.each([
    [401, 401, true],
    [399, 401, false],
    [401, 399, false],
  ])('entering at %i km/h and leaving at %i makes transit %s', async (inKmh, outKmh, transit) => {
    const phone = newPhone();
    await arrive(phone, SETAGAYA);
    await travel(phone, { from: 5, to: 15, kmh: inKmh });
    await travel(phone, { from: 15, to: 25, kmh: outKmh });
    expect(sessionsOf(phone)[1]).toMatchObject({ areaCode: OTA.code, transit });
  });

  test.each([
    [14.99, true],
    [15, false],
  ])('fixes that span %d minutes make transit %s', async (minutes, transit) => {
    const phone = newPhone();
    await stay(phone, SETAGAYA, 1);
    await stay(phone, at(15), minutes);
    await stay(phone, at(16), 1);
    await arrive(phone, KAWAGUCHI);
    expect(sessionsOf(phone)[1]).toMatchObject({ areaCode: OTA.code, transit });
  });

  test.each([
    [2.99, false],
    [3.01, true],
  ])('a leap of %d km into a town makes transit %s', async (km, transit) => {
    const phone = newPhone();
    await stay(phone, at(1), HOUR);
    await arrive(phone, at(9));
    await travel(phone, { from: 9, to: 9 + km, kmh: 800 });
    await travel(phone, { from: 9 + km, to: 25, kmh: 800 });
    expect(sessionsOf(phone)[1]).toMatchObject({ areaCode: OTA.code, transit });
  });

  test('tidy-up restores a town that was flown over', async () => {
    const phone = newPhone();
    await passThrough(phone, [SETAGAYA, OTA, KAWAGUCHI], 1);
    expect(visitTo(phone, OTA)).toBeUndefined();
    await setTransit(phone, [sessionsOf(phone)[1].id], false);
    expect(visitTo(phone, OTA).tier).toBe('pass-through');
  });
});
