import * as fc from 'fast-check';

import { readSummaries } from '@/db/summaries';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/units';
import { changes } from '@/services/changes';
import { openDatabase } from '@/services/database';
import { addManualVisit, deleteManualVisit, setTransit } from '@/services/edits';
import { mergeFile } from '@/services/importing';
import { checkRecording, startRecorder } from '@/services/recorder';
import { startTransitMode, stopTransitMode } from '@/services/transit-mode';

import { at, KAWAGUCHI, NAHA, OTA, SETAGAYA } from '../../support/geography';
import { arrive, fixAt, japanTime, newPhone, sessionsOf, wait } from '../../support/phone';
import { sessionIn, tablesOf } from '../../support/records';
import { AT_SEA, DAY, HOUR, PARIS, returnWith } from '../../support/travel';

const RUNS = { seed: 20260601, numRuns: 25 };

/** Town centres, both sides of a border, the sea, and places that only a flight or a stray reaches. */
const place = fc.constantFrom(SETAGAYA, at(5.2), at(9.8), at(10.2), OTA, KAWAGUCHI, AT_SEA, NAHA, PARIS);
const minutes = fc.constantFrom(0.2, 1, 1, 10, 20, 3 * HOUR, 9 * HOUR, 20 * DAY);
const fixStep = fc.record({
  kind: fc.constant('fix'),
  minutes,
  place,
  accuracy: fc.constantFrom(20, 20, null, 1400, 5000),
});
const windowStep = fc.record({
  kind: fc.constantFrom('board', 'alight'),
  minutes,
  hours: fc.constantFrom(1, 12, null),
});
const editStep = fc.record({
  kind: fc.constantFrom('toggle', 'add', 'delete', 'import', 'stop', 'clock back'),
  minutes,
  town: fc.constantFrom(SETAGAYA, OTA, NAHA),
  length: minutes,
  ago: minutes,
  index: fc.nat(),
});
const stepsOf = (...others) =>
  fc.array(fc.oneof({ arbitrary: fixStep, weight: 5 }, ...others), { minLength: 10, maxLength: 40, size: 'max' });

async function take(phone, step) {
  const sessions = sessionsOf(phone);
  const chosen = sessions[step.index % sessions.length];
  const past = (changes) =>
    sessionIn(step.town, phone.time - (step.ago + step.length) * MINUTE_MS, step.length, changes);
  const actions = {
    fix: () => arrive(phone, step.place, step.accuracy),
    board: () => startTransitMode(phone, step.hours),
    alight: () => stopTransitMode(phone),
    toggle: () => chosen && setTransit(phone, [chosen.id], !chosen.transit),
    add: () => addManualVisit(phone, past({ source: 'manual' })),
    delete: () => chosen && deleteManualVisit(phone, chosen.id),
    import: () => mergeFile(phone, { sessions: [past({ transit: step.index % 2 === 0 })] }),
    stop: () => returnWith(phone, { permission: 'denied' }).then(() => returnWith(phone, { permission: 'always' })),
    'clock back': () => {
      wait(phone, -step.ago);
      return checkRecording(phone);
    },
  };
  await actions[step.kind]();
  expect(changes.getState().storageError).toBeNull();
}

async function live(steps) {
  const phone = newPhone({ time: japanTime('2026-11-20 09:00') });
  for (const step of steps) {
    wait(phone, step.minutes);
    await take(phone, step);
  }
  return phone;
}

/** Holds the fixes back, and at each cut hands them to a new process, backwards and twice. */
async function liveInBatches(steps, cuts) {
  const phone = newPhone({ time: japanTime('2026-11-20 09:00') });
  const held = [];
  for (const [index, step] of steps.entries()) {
    wait(phone, step.minutes);
    if (step.kind === 'fix') held.unshift(fixAt(step.place, phone.time, step.accuracy));
    else await take(phone, step);
    if (cuts.includes(index) || index === steps.length - 1) {
      startRecorder(phone);
      await phone.location.deliver([...held]);
      await phone.location.deliver(held.splice(0));
    }
  }
  return phone;
}

function expectInSequence(sessions) {
  const times = sessions.flatMap(({ start, end }) => [start, end ?? Infinity]);
  expect(times).toEqual(times.toSorted((a, b) => a - b));
}

const dateOf = (time) => new Date(time + 9 * HOUR_MS).toISOString().slice(0, 10);
const distinct = (values) => [...new Set(values)];
const sum = (values) => values.reduce((a, b) => a + b, 0);

function nightsIn({ start, end }) {
  let nights = 0;
  for (let two = japanTime(`${dateOf(start)} 02:00`); two + 3 * HOUR_MS <= end; two += DAY_MS) {
    if (two >= start) nights++;
  }
  return nights;
}

/** A town's summary by plain counting, with none of the app's code. */
function recount(sessions) {
  const starts = sessions.map(({ start }) => start);
  const lengths = sessions.map(({ start, end }) => end - start);
  const dates = distinct(starts.map(dateOf));
  return {
    areaCode: sessions[0].areaCode,
    totalMs: sum(lengths),
    longestMs: Math.max(...lengths),
    visitCount: sessions.length,
    firstVisit: Math.min(...starts),
    lastArrival: Math.max(...starts),
    lastVisit: Math.max(...sessions.map(({ end }) => end)),
    nights: sum(sessions.map(nightsIn)),
    days: dates.length,
    years: distinct(dates.map((date) => date.slice(0, 4))).length,
    seasonBits: sum(distinct(dates.map((date) => 2 ** Math.floor((Number(date.slice(5, 7)) % 12) / 3)))),
  };
}

test('any batching, lateness and restarting gives the same sessions', async () => {
  // The trip ends at sea, since a session's boarding mark is final only once it has closed.
  const ending = { kind: 'fix', minutes: 3 * DAY, place: at(300), accuracy: 20 };
  const withoutIds = (phone) => sessionsOf(phone).map(({ id, ...session }) => session);
  const property = fc.asyncProperty(stepsOf(windowStep), fc.array(fc.nat(40)), async (steps, cuts) => {
    const trip = [...steps, ending];
    expect(withoutIds(await liveInBatches(trip, cuts))).toEqual(withoutIds(await live(trip)));
  });
  await fc.assert(property, RUNS);
});

test('automatic sessions never overlap or run backwards', async () => {
  const stopStep = fc.record({ kind: fc.constant('stop'), minutes });
  const property = fc.asyncProperty(stepsOf(windowStep, stopStep), async (steps) => {
    expectInSequence(sessionsOf(await live(steps)));
  });
  await fc.assert(property, RUNS);
});

test('the sessions of one town never overlap, after edits and imports too', async () => {
  const edit = editStep.filter((step) => step.kind !== 'clock back');
  const property = fc.asyncProperty(stepsOf(windowStep, { arbitrary: edit, weight: 4 }), async (steps) => {
    const byTown = Object.groupBy(sessionsOf(await live(steps)), (session) => session.areaCode);
    Object.values(byTown).forEach(expectInSequence);
  });
  await fc.assert(property, RUNS);
});

test('cached summaries and day counts equal a recount from the sessions', async () => {
  const property = fc.asyncProperty(stepsOf(windowStep, { arbitrary: editStep, weight: 4 }), async (steps) => {
    const phone = await live(steps);
    const counted = sessionsOf(phone).filter((session) => session.end !== null && !session.transit);
    const byTown = Object.groupBy(counted, (session) => session.areaCode);
    const byDate = Object.groupBy(counted, (session) => dateOf(session.start));

    expect(readSummaries(openDatabase(phone))).toEqual(Object.values(byTown).map(recount));
    expect(tablesOf(phone).day_counts.map(({ day, towns }) => [dateOf(day * DAY_MS), towns])).toEqual(
      Object.entries(byDate).map(([date, ofDate]) => [date, distinct(ofDate.map(({ areaCode }) => areaCode)).length]),
    );
  });
  await fc.assert(property, RUNS);
});
