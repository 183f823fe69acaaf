import { municipalitiesOf } from '@/lib/areas/catalogue';
import { nearestUnvisited, nearlyDonePrefectures } from '@/lib/stats/next-move';
import { summaryOf } from '@/lib/tiers/summary';
import { visitsOf } from '@/lib/tiers/visits';

import { KAWAGUCHI, MACHIDA, madeUpBoundaries, OTA, SETAGAYA } from '../../support/geography';
import { START } from '../../support/phone';
import { sessionIn } from '../../support/records';

const TOYAMA_TOWNS = municipalitiesOf('16');
const visited = (towns) =>
  visitsOf(
    towns.map((town) => summaryOf(sessionIn(town, START, 10))),
    'normal',
  );

test.each([
  [11, 0],
  [12, 1],
  [14, 1],
  [15, 0],
])('%i of a prefecture’s 15 towns make %i nearly done', (count, listed) => {
  expect(nearlyDonePrefectures(visited(TOYAMA_TOWNS.slice(0, count)))).toHaveLength(listed);
});

test('nearly done prefectures name their missing towns, fewest first', () => {
  const okinawa = municipalitiesOf('47');
  expect(nearlyDonePrefectures(visited([...TOYAMA_TOWNS.slice(2), ...okinawa.slice(1)]))).toMatchObject([
    { visited: 40, total: 41, missing: okinawa.slice(0, 1) },
    { visited: 13, total: 15, missing: TOYAMA_TOWNS.slice(0, 2) },
  ]);
});

test('the ten nearest unvisited towns come with their distance', () => {
  const nearest = nearestUnvisited(visited([SETAGAYA, KAWAGUCHI]), SETAGAYA, madeUpBoundaries.centroids());
  expect(nearest).toHaveLength(10);
  expect(nearest.slice(0, 2)).toEqual([
    { code: OTA.code, metres: expect.closeTo(10_000) },
    { code: MACHIDA.code, metres: expect.closeTo(30_000) },
  ]);
});
