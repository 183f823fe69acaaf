import { MUNICIPALITIES, municipalitiesOf, PREFECTURES } from '@/lib/areas/catalogue';
import { areaMatcher } from '@/lib/areas/search';

const search = (query) => MUNICIPALITIES.filter(areaMatcher(query));
const namesFor = (query) => search(query).map((area) => area.nameJa);

test.each([
  '大田',
  '大田区',
  'おおた',
  'おおたく',
  'オオタ',
  'ｵｵﾀ',
  'ota',
  'Ōta',
  'oota',
  'ohta',
  'ＯＴＡ',
  'Ota-ku',
  'Ota City',
  '東京都大田区',
])('%s finds 大田区', (query) => {
  expect(namesFor(query)).toContain('大田区');
});

test.each([
  ['茅ケ崎', '茅ヶ崎市'],
  ['鎌ヶ谷', '鎌ケ谷市'],
  ['梼原', '檮原町'],
  ['南あるぷす', '南アルプス市'],
  ['minami alps', '南アルプス市'],
  ['mombetsu', '紋別市'],
  ['monbetsu', '紋別市'],
  ['kanonji', '観音寺市'],
  ['chuuou', '中央区'],
  ['sinzyuku', '新宿区'],
])('the spelling %s finds %s', (query, name) => {
  expect(namesFor(query)).toContain(name);
});

test('every area is found by each of its own names', () => {
  const isFound = (area) => [area.nameJa, area.nameKana, area.nameEn].every((name) => areaMatcher(name)(area));
  expect([...PREFECTURES, ...MUNICIPALITIES].filter((area) => !isFound(area))).toEqual([]);
});

test('a town stays in the list at each letter of its name', () => {
  const typed = [...'yokohama-shi'].map((_, index) => 'yokohama-shi'.slice(0, index + 1));
  expect(typed.filter((query) => !namesFor(query).includes('横浜市'))).toEqual([]);
});

test('a blank query matches everything', () => {
  expect(search(' 　')).toEqual(MUNICIPALITIES);
});

test.each(['神奈川', 'かながわけん', 'Kanagawa Prefecture'])('%s finds the towns of that prefecture', (query) => {
  expect(search(query)).toEqual(municipalitiesOf('14'));
});

test('京都 does not find the towns of 東京都', () => {
  expect(search('京都')).toEqual(municipalitiesOf('26'));
});

test.each(['shi', 'し'])('%s does not find a city by its suffix', (query) => {
  expect(namesFor(query)).not.toContain('横浜市');
});

test('every word has to match', () => {
  expect(search('池田　nagano').map((area) => area.code)).toEqual(['20481']);
});

test.each(['.*', '(', '%'])('%s is plain text, and finds nothing', (query) => {
  expect(search(query)).toEqual([]);
});
