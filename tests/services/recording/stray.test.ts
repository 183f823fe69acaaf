import { MINUTE_MS } from '@/lib/time/units';
import { addManualVisit, setTransit } from '@/services/edits';
import { mergeFile } from '@/services/importing';
import { startTransitMode } from '@/services/transit-mode';

import { at, KAWAGUCHI, NAHA, NARITA, OTA, SETAGAYA, TOMAKOMAI } from '../../support/geography';
import { arrive, japanTime, newPhone, sessionsOf, stay, trophiesOf, visitTo, wait } from '../../support/phone';
import { codesOf, countedTowns, sessionIn, staysOf, transitTowns } from '../../support/records';
import { DAY, HOUR, PARIS, passThrough, returnWith, travel } from '../../support/travel';

async function phoneAtStray() {
  const phone = newPhone();
  await stay(phone, SETAGAYA, HOUR);
  await stay(phone, NAHA, 30);
  return phone;
}

test.each([
  [401, 1],
  [399, 3],
])('coming back at %i km/h leaves %i sessions', async (kmh, count) => {
  const phone = newPhone();
  await stay(phone, SETAGAYA, HOUR);
  await arrive(phone, KAWAGUCHI);
  await travel(phone, { from: 25, to: 5, kmh });
  expect(sessionsOf(phone)).toHaveLength(count);
});

test('two fixes elsewhere are no stray', async () => {
  const phone = newPhone();
  await stay(phone, SETAGAYA, HOUR);
  await passThrough(phone, [at(25), at(26), SETAGAYA], 1);
  expect(countedTowns(phone)).toEqual(codesOf(SETAGAYA, KAWAGUCHI, SETAGAYA));
});

test('the interrupted session counts once, with the time of the stray', async () => {
  const phone = await phoneAtStray();
  await arrive(phone, SETAGAYA);
  expect(visitTo(phone, SETAGAYA)).toMatchObject({ visitCount: 1, totalMs: 90 * MINUTE_MS });
});

test('a stray fix in Japan leaves no session while the user is abroad', async () => {
  const phone = newPhone();
  await stay(phone, PARIS, 2 * DAY);
  await passThrough(phone, [NARITA, PARIS], 1);
  expect(sessionsOf(phone)).toEqual([]);
  expect(trophiesOf(phone)).toEqual([]);
});

test('one fix over land between two over the sea is a flight, not a stray', async () => {
  const phone = newPhone();
  await passThrough(phone, [at(772), TOMAKOMAI, at(798)], 1);
  expect(transitTowns(phone)).toEqual(codesOf(TOMAKOMAI));
});

test('a stray that is the first fix after a stop leaves no session, and the gap stays', async () => {
  const phone = newPhone();
  await stay(phone, SETAGAYA, DAY);
  await returnWith(phone, { servicesEnabled: false });
  await returnWith(phone, { servicesEnabled: true });
  await passThrough(phone, [KAWAGUCHI, SETAGAYA], 1);
  expect(staysOf(phone)).toEqual([
    [SETAGAYA.code, 0],
    [SETAGAYA.code, 'open'],
  ]);
});

test('a stray at the end of a ride does not make the alighting town transit', async () => {
  const phone = newPhone();
  startTransitMode(phone, 2);
  await passThrough(phone, [SETAGAYA, OTA, NAHA, OTA]);
  expect(staysOf(phone)).toEqual([
    [SETAGAYA.code, 10],
    [OTA.code, 'open'],
  ]);
});

test('a window that starts during a stray boards in the interrupted town', async () => {
  const phone = await phoneAtStray();
  startTransitMode(phone, 2);
  wait(phone, 1);
  await passThrough(phone, [SETAGAYA, OTA, KAWAGUCHI]);
  expect(countedTowns(phone)).toEqual(codesOf(SETAGAYA, KAWAGUCHI));
});

test('a tidy-up made during a stray is kept', async () => {
  const phone = await phoneAtStray();
  await setTransit(phone, [sessionsOf(phone)[0].id], true);
  await arrive(phone, SETAGAYA);
  expect(staysOf(phone)).toEqual([[SETAGAYA.code, 'open', 'transit']]);
});

test('a manual visit that fills the gap of a stray is not counted twice', async () => {
  const phone = await phoneAtStray();
  await addManualVisit(phone, sessionIn(SETAGAYA, '2026-06-01 10:05', 20, { source: 'manual' }));
  await arrive(phone, SETAGAYA);
  expect(visitTo(phone, SETAGAYA)).toMatchObject({ visitCount: 1, totalMs: 90 * MINUTE_MS });
});

test('what is imported during a stray is kept, and the stray is not', async () => {
  const phone = await phoneAtStray();
  await mergeFile(phone, { sessions: [sessionIn(SETAGAYA, '2026-06-01 08:00', 90)] });
  await arrive(phone, SETAGAYA);
  expect(sessionsOf(phone)).toMatchObject([{ start: japanTime('2026-06-01 08:00'), end: null }]);
});
