import { startRecorder } from '@/services/recorder';
import { startTransitMode, stopTransitMode } from '@/services/transit-mode';

import { KAWAGUCHI, MACHIDA, OTA, SAGAMIHARA, SETAGAYA } from '../support/geography';
import { arrive, newPhone, sessionsOf, stay, wait } from '../support/phone';
import { allVisits, codesOf, countedTowns, transitTowns } from '../support/records';
import { AT_SEA, DAY, heldFixes, HOUR, passThrough } from '../support/travel';

const ROUTE = [SETAGAYA, OTA, KAWAGUCHI, MACHIDA, SAGAMIHARA];

function boundaryEnds(phone) {
  return sessionsOf(phone).flatMap((session) => (session.isBoundaryEnd ? session.areaCode : []));
}

test('of five towns in a two-hour window, only the first and the last count', async () => {
  const phone = newPhone();
  startTransitMode(phone, 2);
  wait(phone, 1);
  await passThrough(phone, ROUTE);
  expect([...allVisits(phone).municipality.keys()]).toEqual(codesOf(SETAGAYA, SAGAMIHARA));
});

test('the session that is open as the window starts is the only boarding one', async () => {
  const phone = newPhone();
  await stay(phone, SETAGAYA, HOUR);
  startTransitMode(phone, 2);
  wait(phone, 5);
  await passThrough(phone, [AT_SEA, OTA, KAWAGUCHI]);
  expect(transitTowns(phone)).toEqual(codesOf(OTA));
  expect(boundaryEnds(phone)).toEqual(codesOf(SETAGAYA));
});

test.each([
  [59.99, true],
  [60, false],
])('a town left %d minutes into a one-hour window has transit %s', async (minutes, transit) => {
  const phone = newPhone();
  startTransitMode(phone, 1);
  await stay(phone, SETAGAYA, 10);
  await stay(phone, OTA, minutes - 10);
  await arrive(phone, KAWAGUCHI);
  expect(sessionsOf(phone)[1]).toMatchObject({ transit, isBoundaryEnd: !transit });
});

test('a window with no end lasts for days, and across a restart', async () => {
  const phone = newPhone();
  startTransitMode(phone, null);
  await stay(phone, SETAGAYA, 3 * DAY);
  startRecorder(phone);
  await passThrough(phone, [OTA, KAWAGUCHI]);
  expect(transitTowns(phone)).toEqual(codesOf(OTA));
});

test('stopping a window keeps the alighting town and those after it', async () => {
  const phone = newPhone();
  startTransitMode(phone, 12);
  await passThrough(phone, ROUTE.slice(0, 3));
  await stopTransitMode(phone);
  wait(phone, 5);
  await passThrough(phone, ROUTE.slice(3));
  expect(transitTowns(phone)).toEqual(codesOf(OTA));
  expect(boundaryEnds(phone)).toEqual(codesOf(SETAGAYA, KAWAGUCHI));
});

test('starting a new window ends the one before it', async () => {
  const phone = newPhone();
  startTransitMode(phone, null);
  wait(phone, 10);
  startTransitMode(phone, 1);
  wait(phone, 61);
  await passThrough(phone, ROUTE);
  expect(transitTowns(phone)).toEqual([]);
});

test('a town that was left before the stop is transit, although the fix that shows it comes after', async () => {
  const phone = newPhone();
  startTransitMode(phone, 2);
  await passThrough(phone, [SETAGAYA, OTA]);
  const late = heldFixes(phone, [KAWAGUCHI]);
  await stopTransitMode(phone);
  await phone.location.deliver(late);
  expect(transitTowns(phone)).toEqual(codesOf(OTA));
});

test('towns visited before the window count, although their fixes come during it', async () => {
  const phone = newPhone();
  const late = heldFixes(phone, ROUTE);
  startTransitMode(phone, 2);
  await phone.location.deliver(late);
  expect(countedTowns(phone)).toEqual(codesOf(...ROUTE));
});
