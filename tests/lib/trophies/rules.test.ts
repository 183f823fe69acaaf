import { progressOf } from '@/lib/trophies/rules';
import { TROPHIES } from '@/lib/trophies/trophies';

import {
  anyTowns,
  comeInSeasons,
  comeInYears,
  comeOnDays,
  factsOf,
  HOME,
  LIVING_AT_HOME,
  named,
  pass,
  sleep,
  spend,
  stay,
} from './histories';

const TOWN = named('松本市');

const haveUnderHigh = (rule, history) => progressOf(rule, factsOf(history, 'high')).have;

test('no trophy has any progress before the first record', () => {
  const started = TROPHIES.filter(({ rule, difficulty }) => progressOf(rule, factsOf([], difficulty)).have !== 0);

  expect(started).toEqual([]);
});

test('progress stops at the goal', () => {
  const rule = { type: 'areas', level: 'municipality', count: 10 };

  expect(progressOf(rule, factsOf(pass(anyTowns(12)), 'normal'))).toEqual({ have: 10, need: 10 });
});

test('towns outside a set add nothing to it', () => {
  const rule = { type: 'areas', level: 'municipality', count: 2, among: named('松本市 弘前市') };

  expect(progressOf(rule, factsOf(pass([...TOWN, ...HOME]), 'normal')).have).toBe(1);
});

test('hours show as whole hours, rounded down', () => {
  expect(haveUnderHigh({ type: 'one-town', measure: 'hours', amount: 100 }, spend(TOWN, 179))).toBe(2);
});

test('coming back on the same day is not a return', () => {
  const history = [...stay(TOWN, '2024-04-01T08:00', 60), ...stay(TOWN, '2024-04-01T20:00', 60)];

  expect(haveUnderHigh({ type: 'one-town', measure: 'days', amount: 3 }, history)).toBe(1);
});

test('one stay of several days is not a return', () => {
  expect(haveUnderHigh({ type: 'one-town', measure: 'days', amount: 3 }, spend(TOWN, 72 * 60))).toBe(1);
});

test('under High, returns to a town count only once it has an hour in total', () => {
  const history = [...stay(TOWN, '2024-04-01T08:00', 30), ...stay(TOWN, '2024-04-02T08:00', 29)];

  expect(haveUnderHigh({ type: 'one-town', measure: 'days', amount: 3 }, history)).toBe(0);
});

test('December and February are one season', () => {
  const history = [...stay(TOWN, '2023-12-01T12:00', 60), ...stay(TOWN, '2024-02-29T12:00', 60)];

  expect(haveUnderHigh({ type: 'one-town', measure: 'seasons', amount: 4 }, history)).toBe(1);
});

test('a long stay made of day trips has no night', () => {
  expect(haveUnderHigh({ type: 'many-towns', measure: 'nights', amount: 1, count: 3 }, comeOnDays(TOWN, 80))).toBe(0);
});

test('nights in two towns of one prefecture count as one prefecture', () => {
  expect(haveUnderHigh({ type: 'prefecture-nights', count: 10 }, sleep(named('松本市 長野市')))).toBe(1);
});

test('a rule for towns away from home leaves out the town with the longest stay', () => {
  const history = [...comeOnDays(TOWN, 2), ...comeOnDays(HOME, 9)];

  expect(haveUnderHigh({ type: 'one-town', measure: 'days', amount: 30, among: 'away' }, history)).toBe(2);
});

test('years of living at home earn only the two High trophies about home', () => {
  const history = [...LIVING_AT_HOME, ...comeInYears(HOME, 5), ...comeInSeasons(HOME, 4), ...comeOnDays(HOME, 3000)];
  const facts = factsOf(history, 'high');

  const earned = TROPHIES.filter(({ rule, difficulty }) => {
    const { have, need } = progressOf(rule, facts);
    return difficulty === 'high' && have >= need;
  });

  expect(earned.map((trophy) => trophy.id)).toEqual(['settling-in', 'hometown']);
});
