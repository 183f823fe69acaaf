import { countBy } from 'lodash-es';

import { areaName, areaOf, findArea, MUNICIPALITIES, municipalitiesOf, PREFECTURES } from '@/lib/areas/catalogue';

const ALL_AREAS = [...PREFECTURES, ...MUNICIPALITIES];

test('holds every city, town, village and ward of Tokyo', () => {
  expect(countBy(MUNICIPALITIES, (area) => area.nameJa.at(-1))).toEqual({ 市: 792, 町: 743, 村: 183, 区: 23 });
});

test('divides the 47 prefectures among the eight regions', () => {
  expect(countBy(PREFECTURES, 'region')).toEqual({
    hokkaido: 1,
    tohoku: 6,
    kanto: 7,
    chubu: 9,
    kinki: 7,
    chugoku: 5,
    shikoku: 4,
    kyushu: 8,
  });
});

test.each([
  ['prefectures', PREFECTURES],
  ['municipalities', MUNICIPALITIES],
])('lists %s once each, in code order', (_, areas) => {
  const codes = areas.map((area) => area.code);
  expect(codes).toEqual([...new Set(codes)].sort());
});

test('gives a municipality its prefecture, region and three names', () => {
  expect(areaOf('13111')).toEqual({
    code: '13111',
    prefCode: '13',
    level: 'municipality',
    region: 'kanto',
    nameJa: '大田区',
    nameKana: 'おおたく',
    nameEn: 'Ōta',
  });
});

test('writes every reading in hiragana', () => {
  expect(ALL_AREAS.filter((area) => !/^[ぁ-ん]+$/.test(area.nameKana))).toEqual([]);
});

test('has no name that a spreadsheet would split or take for a formula', () => {
  const names = ALL_AREAS.flatMap((area) => [area.nameJa, area.nameEn]);
  expect(names.filter((name) => !/^\p{L}[\p{L}'-]+$/u.test(name))).toEqual([]);
});

test.each([
  ['01100', '札幌市', 'さっぽろし'],
  ['22130', '浜松市', 'はままつし'],
  ['34100', '広島市', 'ひろしまし'],
])('keeps the designated city %s %s whole', (code, nameJa, nameKana) => {
  expect(areaOf(code)).toMatchObject({ nameJa, nameKana });
});

test.each([
  ['10344', '榛東村', 'しんとうむら'],
  ['13401', '八丈町', 'はちじょうまち'],
  ['28481', '上郡町', 'かみごおりちょう'],
  ['29203', '大和郡山市', 'やまとこおりやまし'],
])('names %s %s in full, with no district or island', (code, nameJa, nameKana) => {
  expect(areaOf(code)).toMatchObject({ nameJa, nameKana });
});

test.each([
  ['13102', 'Chūō'],
  ['12218', 'Katsuura'],
  ['01642', 'Hiroo'],
  ['37205', "Kan'onji"],
  ['19208', 'Minami-Alps'],
  ['13', 'Tokyo'],
])('spells %s as %s in English', (code, name) => {
  expect(areaName(areaOf(code), 'en')).toBe(name);
});

test('gives the Japanese name in Japanese', () => {
  expect(areaName(areaOf('13'), 'ja')).toBe('東京都');
});

test('lists the municipalities of a prefecture', () => {
  expect(municipalitiesOf('13')).toHaveLength(62);
});

test('finds nothing for a ward of a designated city', () => {
  expect(findArea('01101')).toBeUndefined();
});

test('throws where a code has to be known and is not', () => {
  expect(() => areaOf('99999')).toThrow('99999');
});
