import { readManualEntry } from '@/lib/recording/manual-visit';

import { NAHA, OTA } from '../../support/geography';
import { japanTime } from '../../support/phone';
import { sessionIn } from '../../support/records';

const NOW = japanTime('2026-06-01 09:00');
const ENTRY = { prefCode: '13', areaCode: OTA.code, date: '2026/5/1', time: '12:00', hours: '1.5' };
const read = (typed) => readManualEntry({ ...ENTRY, ...typed }, NOW);

test.each([
  {},
  { date: '２０２６／５／１', time: '１２：００', hours: '１．５' },
  { date: '2026年5月1日', time: '12時', hours: ' 1,5 ' },
  { date: '20260501', time: '1200' },
])('an entry with %o is a manual session in Japan time', (typed) => {
  expect(read(typed)).toEqual({ visit: sessionIn(OTA, '2026-05-01 12:00', 90, { source: 'manual' }), problems: {} });
});

test.each([{ hours: '0.25' }, { hours: '72' }, { date: '2026/6/1', time: '7:30' }])('%o is just allowed', (typed) => {
  expect(read(typed).visit).not.toBeNull();
});

test.each([
  [{ prefCode: '' }, { prefCode: 'no-prefecture' }],
  [{ areaCode: '' }, { areaCode: 'no-municipality' }],
  [{ areaCode: '13' }, { areaCode: 'no-municipality' }],
  [{ areaCode: NAHA.code }, { areaCode: 'no-municipality' }],
  [{ date: '2026/2/30' }, { date: 'bad-date' }],
  [{ date: '2026/6/2' }, { date: 'future-date' }],
  [{ time: '24:00' }, { time: 'bad-time' }],
  [{ date: '2026/6/1', time: '9:01' }, { time: 'future-time' }],
  [{ date: '2026/6/1', time: '7:31' }, { hours: 'future-end' }],
  [{ hours: '0.24' }, { hours: 'bad-hours' }],
  [{ hours: '72.01' }, { hours: 'bad-hours' }],
  [{ hours: '1e1' }, { hours: 'bad-hours' }],
  [
    { date: '', time: '', hours: '' },
    { date: 'bad-date', time: 'bad-time', hours: 'bad-hours' },
  ],
])('%o is refused with %o', (typed, problems) => {
  expect(read(typed)).toEqual({ visit: null, problems });
});
