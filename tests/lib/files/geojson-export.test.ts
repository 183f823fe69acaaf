import { geojsonPieces } from '@/lib/files/geojson-export';
import { summaryOf } from '@/lib/tiers/summary';
import { visitsOf } from '@/lib/tiers/visits';

import { session } from './support';

const TRIANGLE = {
  type: 'Polygon',
  coordinates: [
    [
      [139, 35],
      [140, 35],
      [140, 36],
      [139, 35],
    ],
  ],
};
const SHAPES = {
  type: 'FeatureCollection',
  features: ['01100', '13111', '47201'].map((code) => ({ type: 'Feature', properties: { code }, geometry: TRIANGLE })),
};

function piecesFor(...codes) {
  const summaries = codes.map((areaCode) => summaryOf(session({ areaCode })));
  return [...geojsonPieces(visitsOf(summaries, 'normal').municipality, SHAPES)];
}

const fileFor = (...codes) => JSON.parse(piecesFor(...codes).join(''));

test('writes a visited town with its shape and its record', () => {
  expect(fileFor('13111').features).toEqual([
    {
      type: 'Feature',
      geometry: TRIANGLE,
      properties: {
        code: '13111',
        prefCode: '13',
        nameJa: '大田区',
        nameEn: 'Ōta',
        tier: 'stop-by',
        totalStayMin: 90,
        visitCount: 1,
        firstVisit: '2026-10-03T09:00:00+09:00',
        lastVisit: '2026-10-03T10:30:00+09:00',
      },
    },
  ]);
});

test('lists towns in code order', () => {
  expect(fileFor('47201', '01100').features.map((feature) => feature.properties.code)).toEqual(['01100', '47201']);
});

test('yields a piece for each town, between an opening and a close', () => {
  expect(piecesFor('01100', '13111', '47201')).toHaveLength(5);
});

test('keeps a visit whose shape is missing', () => {
  expect(fileFor('26100').features).toMatchObject([{ geometry: null, properties: { code: '26100' } }]);
});

test('is an empty collection with no visits', () => {
  expect(fileFor()).toEqual({ type: 'FeatureCollection', features: [] });
});
