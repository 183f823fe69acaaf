import { codesByTier } from '@/lib/stats/by-tier';
import { inFirstVisitOrder, yearRings } from '@/lib/stats/first-visits';
import { japanClock } from '@/lib/time/japan';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/units';
import { deleteAll } from '@/services/delete-all';
import { setTransit } from '@/services/edits';
import { letScreenDraw } from '@/services/pause';
import { startRecorder } from '@/services/recorder';

import { failEachStatement } from '../../support/failures';
import {
  at,
  FUKUOKA,
  KAWAGUCHI,
  MACHIDA,
  madeUpBoundaries,
  NAHA,
  NARITA,
  OARAI,
  ODAWARA,
  OTA,
  SAGAMIHARA,
  SETAGAYA,
  TOMAKOMAI,
} from '../../support/geography';
import { arrive, japanTime, newPhone, sessionsOf, START, stay, trophiesOf, visitTo, wait } from '../../support/phone';
import { allVisits, codesOf, countedTowns, fixesOf, staysOf, tablesOf, transitTowns } from '../../support/records';
import { AT_SEA, DAY, heldFixes, HOUR, PARIS, passThrough, returnWith, travel, YEAR } from '../../support/travel';

describe('false positions', () => {
  test('one fix in Kawaguchi between two at home leaves one unbroken session and earns nothing', async () => {
    const phone = newPhone();
    await stay(phone, SETAGAYA, HOUR);
    await stay(phone, KAWAGUCHI, 1);
    await arrive(phone, SETAGAYA);
    expect(sessionsOf(phone)).toMatchObject([{ areaCode: SETAGAYA.code, start: START, end: null }]);
    expect(visitTo(phone, KAWAGUCHI)).toBeUndefined();
    expect(trophiesOf(phone)).not.toContain('prefectures-2');
  });

  test('a stray fix at sea or at 0°, 0° leaves one unbroken session', async () => {
    const phone = newPhone();
    for (const stray of [AT_SEA, { lat: 0, lon: 0 }]) {
      await stay(phone, SETAGAYA, HOUR);
      await stay(phone, stray, 1);
    }
    await arrive(phone, SETAGAYA);
    expect(sessionsOf(phone)).toMatchObject([{ areaCode: SETAGAYA.code, start: START, end: null }]);
  });

  test('a night of vague fixes across a border is one Overnight, and the neighbour stays grey', async () => {
    const phone = newPhone({ time: japanTime('2026-06-01 23:00') });
    await stay(phone, at(39.5), 30);
    for (let count = 0; count < 14; count++) {
      await arrive(phone, at(count % 2 === 0 ? 40.5 : 39.1), 1400);
      wait(phone, 30);
    }
    expect(staysOf(phone)).toEqual([[MACHIDA.code, 'open']]);
    expect(visitTo(phone, MACHIDA).tier).toBe('overnight');
    expect(visitTo(phone, SAGAMIHARA)).toBeUndefined();
  });

  test('a vague fix in the middle of a large town counts', async () => {
    const phone = newPhone();
    await stay(phone, SETAGAYA, HOUR);
    await arrive(phone, ODAWARA, 1400);
    expect(countedTowns(phone)).toEqual(codesOf(SETAGAYA, ODAWARA));
  });

  test('a walk to the end of a pier does not end the session', async () => {
    const phone = newPhone();
    await stay(phone, at(5, 9.5), 10);
    await arrive(phone, at(5, 10.1));
    expect(fixesOf(phone)).toHaveLength(2);
    expect(staysOf(phone)).toEqual([[SETAGAYA.code, 'open']]);
  });
});

describe('trains, planes and ferries', () => {
  test('a bullet train with no fixes in tunnels counts every town that has a fix', async () => {
    const phone = newPhone();
    await arrive(phone, at(5.1));
    await travel(phone, { from: 5.1, to: 19.1, kmh: 320, stepKm: 0.4 });
    await travel(phone, { from: 19.1, to: 31.1, kmh: 320 });
    await travel(phone, { from: 31.1, to: 55.1, kmh: 320, stepKm: 0.4 });
    expect(countedTowns(phone)).toEqual(codesOf(SETAGAYA, OTA, MACHIDA, SAGAMIHARA, ODAWARA));
    expect(transitTowns(phone)).toEqual([]);
  });

  test('towns crossed at cruising speed are transit without transit mode', async () => {
    const phone = newPhone();
    await stay(phone, OTA, HOUR);
    await arrive(phone, at(16.5));
    await travel(phone, { from: 16.5, to: 896.5, kmh: 800, stepKm: 4 });
    await travel(phone, { from: 896.5, to: 905, kmh: 250 });
    expect(countedTowns(phone)).toEqual(codesOf(OTA, FUKUOKA));
    expect(transitTowns(phone)).toEqual(codesOf(KAWAGUCHI, MACHIDA, SAGAMIHARA, ODAWARA, NARITA, OARAI, TOMAKOMAI));
  });

  test('the town under the last fix of a flight is transit, although the next fix comes after landing', async () => {
    const phone = newPhone();
    await arrive(phone, OTA);
    await travel(phone, { from: 15, to: 55, kmh: 800 });
    wait(phone, 3 * HOUR);
    await arrive(phone, FUKUOKA);
    expect(transitTowns(phone)).toEqual(codesOf(ODAWARA));
  });

  test('the airport gets about one hour when the next fix is at Naha three hours later', async () => {
    const phone = newPhone();
    await stay(phone, OTA, 3 * HOUR);
    await arrive(phone, NAHA);
    expect(visitTo(phone, OTA).totalMs / HOUR_MS).toBeCloseTo(3 - 1550 / 800);
  });

  test('a flight to Paris ends Narita at its last fix and leaves nothing open', async () => {
    const phone = newPhone({ time: japanTime('2026-06-01 20:00') });
    await stay(phone, NARITA, 40);
    await stay(phone, at(66), 15 * HOUR);
    await arrive(phone, PARIS);
    expect(staysOf(phone)).toEqual([[NARITA.code, 40]]);
    expect(visitTo(phone, NARITA).tier).toBe('stop-by');
  });

  test('a night on the ferry is no Overnight at the port', async () => {
    const phone = newPhone({ time: japanTime('2026-06-01 19:45') });
    await stay(phone, OARAI, 18 * HOUR);
    await arrive(phone, TOMAKOMAI);
    expect(visitTo(phone, OARAI).tier).toBe('pass-through');
  });
});

describe('stays', () => {
  test('sixty silent hours at home all count', async () => {
    const phone = newPhone();
    await stay(phone, SETAGAYA, 60 * HOUR);
    await arrive(phone, at(5.35));
    expect(visitTo(phone, SETAGAYA)).toMatchObject({ visitCount: 1, totalMs: 60 * HOUR_MS });
  });

  test('a silent night at a hotel is nine hours and Overnight', async () => {
    const phone = newPhone({ time: japanTime('2026-06-01 22:00') });
    await stay(phone, SETAGAYA, 9 * HOUR);
    await arrive(phone, at(13));
    expect(visitTo(phone, SETAGAYA)).toMatchObject({ totalMs: 9 * HOUR_MS, tier: 'overnight' });
  });

  test('a night bus that crosses a town from 03:00 to 03:10 is Pass-through', async () => {
    const phone = newPhone({ time: japanTime('2026-06-01 02:50') });
    await passThrough(phone, [SETAGAYA, OTA, KAWAGUCHI], 10);
    expect(visitTo(phone, OTA).tier).toBe('pass-through');
  });

  test('three day trips of three hours are Stay', async () => {
    const phone = newPhone();
    for (let trip = 0; trip < 3; trip++) {
      await stay(phone, OTA, 3 * HOUR);
      await stay(phone, SETAGAYA, 21 * HOUR);
    }
    expect(visitTo(phone, OTA)).toMatchObject({ totalMs: 9 * HOUR_MS, tier: 'stay' });
  });

  test('twenty passes of fifty seconds are Stop-by', async () => {
    const phone = newPhone();
    for (let pass = 0; pass < 20; pass++) {
      await stay(phone, at(10.3), 50 / 60);
      await stay(phone, at(9.7), HOUR);
    }
    expect(visitTo(phone, OTA)).toMatchObject({ totalMs: 1_000_000, tier: 'stop-by' });
  });

  test('a first visit at 00:30 on 1 January is in the new year, while it is still December in Los Angeles', async () => {
    const phone = newPhone({ time: Date.parse('2026-12-31T07:30-08:00') });
    await stay(phone, SETAGAYA, 10);
    expect(japanClock(visitTo(phone, SETAGAYA).firstVisit).format('YYYY-MM-DD HH:mm')).toBe('2027-01-01 00:30');
    expect(yearRings(allVisits(phone))).toMatchObject([{ year: 2027 }]);
  });

  test('a town whose only session is marked as transit leaves every view, and its trophies stay', async () => {
    const phone = newPhone();
    await passThrough(phone, [KAWAGUCHI, OTA, SETAGAYA]);
    await setTransit(phone, [sessionsOf(phone)[0].id], true);
    const visits = allVisits(phone);
    expect(codesByTier(visits.municipality.values())['pass-through']).toEqual(codesOf(OTA, SETAGAYA));
    expect([...visits.prefecture.keys()]).toEqual(['13']);
    expect(inFirstVisitOrder(visits)).toHaveLength(2);
    expect(yearRings(visits)[0].visits).toHaveLength(2);
    expect(trophiesOf(phone)).toContain('prefectures-2');
  });
});

describe('deliveries', () => {
  const TRIP = [SETAGAYA, OTA, KAWAGUCHI];
  const RECORDED = [
    [SETAGAYA.code, 10],
    [OTA.code, 10],
    [KAWAGUCHI.code, 'open'],
  ];

  test('a batch that arrives shuffled and twice is recorded once, in order', async () => {
    const phone = newPhone();
    const [first, second, third] = heldFixes(phone, TRIP);
    await phone.location.deliver([third, first, second]);
    await phone.location.deliver([second, third, first]);
    expect(staysOf(phone)).toEqual(RECORDED);
  });

  test('two deliveries that overlap are recorded one after the other', async () => {
    const phone = newPhone();
    const fixes = heldFixes(phone, TRIP);
    const slowLookup = () => letScreenDraw().then(madeUpBoundaries.lookup);
    phone.boundaries = {
      ...madeUpBoundaries,
      lookup: jest.fn(madeUpBoundaries.lookup).mockImplementationOnce(slowLookup),
    };
    await Promise.all([phone.location.deliver(fixes.slice(0, 2)), phone.location.deliver(fixes.slice(1))]);
    expect(staysOf(phone)).toEqual(RECORDED);
  });

  test('a process that dies at any statement of a write stores all of the batch or none', async () => {
    const phone = newPhone();
    const fixes = heldFixes(phone, TRIP);
    const before = tablesOf(phone);
    const outcomes = await failEachStatement(phone, () => {
      startRecorder(phone);
      return phone.location.deliver(fixes);
    });
    expect(outcomes).toEqual([before]);
    expect(staysOf(phone)).toEqual(RECORDED);
  });

  test('recording goes on when a clock that was a year ahead is put right', async () => {
    const phone = newPhone();
    await stay(phone, SETAGAYA, HOUR + YEAR);
    await passThrough(phone, [OTA, KAWAGUCHI], 30);
    wait(phone, -YEAR);
    await passThrough(phone, [MACHIDA, AT_SEA], 30);
    expect(countedTowns(phone)).toEqual(codesOf(SETAGAYA, OTA, KAWAGUCHI, MACHIDA));
    expect(sessionsOf(phone).filter(({ start, end }) => end < start || end > phone.time)).toEqual([]);
    expect(visitTo(phone, SETAGAYA).tier).toBe('stop-by');
  });

  test('a week without permission counts for nothing, and a new session opens at the same spot', async () => {
    const phone = newPhone();
    await stay(phone, SETAGAYA, 7 * DAY);
    await returnWith(phone, { permission: 'denied' });
    await returnWith(phone, { permission: 'always' });
    await stay(phone, SETAGAYA, 5);
    expect(visitTo(phone, SETAGAYA)).toMatchObject({ visitCount: 2, totalMs: 5 * MINUTE_MS });
  });

  test('a batch from before delete-all leaves the map grey', async () => {
    const phone = newPhone();
    const fixes = heldFixes(phone, TRIP);
    await deleteAll(phone);
    await phone.location.deliver(fixes);
    expect(allVisits(phone).municipality.size).toBe(0);
  });
});
