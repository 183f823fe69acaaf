import { areaOf, MUNICIPALITIES } from '@/lib/areas/catalogue';
import { searchVisits, sortVisits } from '@/lib/stats/visit-list';
import { summaryOf } from '@/lib/tiers/summary';
import { visitsOf } from '@/lib/tiers/visits';

import { NAHA, NARITA, OTA } from '../../support/geography';
import { START } from '../../support/phone';
import { codesOf, sessionIn } from '../../support/records';

function visitsFrom(sessions) {
  return [...visitsOf(sessions.map(summaryOf), 'normal').municipality.values()];
}

function sortedByName(names, language) {
  const towns = names.map((name) => MUNICIPALITIES.find((town) => town.nameJa === name));
  const visits = visitsFrom(towns.map((town) => sessionIn(town, START, 10)));
  return sortVisits(visits, 'name', language).map((visit) => areaOf(visit.areaCode).nameJa);
}

const VISITS = visitsFrom([
  sessionIn(OTA, '2026-05-01 09:00', 20),
  sessionIn(NAHA, '2026-05-02 09:00', 30),
  sessionIn(NARITA, '2026-05-03 09:00', 10),
]);

test.each([
  ['stay', codesOf(NAHA, OTA, NARITA)],
  ['newest', codesOf(NARITA, NAHA, OTA)],
])('sorting by %s gives %j', (sort, codes) => {
  expect(sortVisits(VISITS, sort, 'en').map((visit) => visit.areaCode)).toEqual(codes);
});

test('Japanese names sort by their reading, with が under か', () => {
  expect(sortedByName(['川口市', '蒲郡市', '大田区', '柏市'], 'ja')).toEqual(['大田区', '柏市', '蒲郡市', '川口市']);
});

test('English names sort with Ō under O', () => {
  expect(sortedByName(['世田谷区', '大田区', '小田原市', '那覇市'], 'en')).toEqual([
    '那覇市',
    '小田原市',
    '大田区',
    '世田谷区',
  ]);
});

test.each(['ota', 'おおた', '大田'])('searching for %s finds Ōta', (query) => {
  expect(searchVisits(VISITS, query)).toMatchObject([{ areaCode: OTA.code }]);
});
