import { countBy } from 'lodash-es';

import { APPEARANCE_OPTIONS } from '@/lib/appearance/options';
import { areaOf, findArea } from '@/lib/areas/catalogue';
import { findTrophy, TROPHIES, trophyUnlocking } from '@/lib/trophies/trophies';

const FREE_OPTIONS = ['washi', 'sumi', 'standard', 'paper', 'indigo'];
const HIDDEN = TROPHIES.filter((trophy) => trophy.hint);
const NAMING_PLACES = TROPHIES.filter((trophy) => Array.isArray(trophy.rule.among));

test('the shelves hold 50 Normal trophies and 33 High', () => {
  expect(countBy(TROPHIES, 'difficulty')).toEqual({ normal: 50, high: 33 });
});

test('15 Normal trophies and 4 High are hidden', () => {
  expect(countBy(HIDDEN, 'difficulty')).toEqual({ normal: 15, high: 4 });
});

test.each(['ja', 'en'])('no two trophies share a name in %s', (language) => {
  expect(new Set(TROPHIES.map((trophy) => trophy.name[language])).size).toBe(TROPHIES.length);
});

test('each trophy is found by its own id', () => {
  expect(TROPHIES.map((trophy) => findTrophy(trophy.id))).toEqual(TROPHIES);
});

test('an unknown id finds no trophy', () => {
  expect(findTrophy('moon-landing')).toBeUndefined();
});

test.each(NAMING_PLACES)('$id names each of its areas once, by a code that exists', ({ rule }) => {
  const known = rule.among.filter((code) => findArea(code)?.level === (rule.level ?? 'municipality'));

  expect([...new Set(known)]).toEqual(rule.among);
});

test('each option that is not free is unlocked by exactly one trophy', () => {
  const locked = Object.values(APPEARANCE_OPTIONS)
    .flat()
    .filter((option) => !FREE_OPTIONS.includes(option));

  expect(TROPHIES.flatMap((trophy) => trophy.unlocks ?? []).sort()).toEqual(locked.sort());
});

test('a locked option leads to its trophy', () => {
  expect(trophyUnlocking('garden').id).toBe('three-gardens');
});

test('a free option leads to no trophy', () => {
  expect(trophyUnlocking('washi')).toBeUndefined();
});

describe.each(HIDDEN)('the hidden trophy $id', ({ rule, hint, description }) => {
  const place = areaOf(rule.among[0]);

  test('keeps the name of its place out of the hint', () => {
    expect(hint.ja).not.toContain(place.nameJa.replace(/[市区町村]$/, ''));
    expect(hint.en).not.toContain(place.nameEn);
  });

  test('names its place in the description', () => {
    expect(description.ja).toContain(place.nameJa);
    expect(description.en).toContain(place.nameEn);
  });
});
