import * as fc from 'fast-check';

import { MUNICIPALITIES } from '@/lib/areas/catalogue';
import { CSV_HEADER, csvRows } from '@/lib/files/csv-export';
import { parseSessionsCsv } from '@/lib/files/csv-import';

import { NOW, session } from './support';

const anyTime = fc.integer({ min: 0, max: NOW });
const anySession = fc
  .record({
    areaCode: fc.constantFrom(...MUNICIPALITIES.map((area) => area.code)),
    times: fc.tuple(anyTime, anyTime),
    source: fc.constantFrom('auto', 'manual'),
    transit: fc.boolean(),
  })
  .map(({ times, ...fields }) => session({ ...fields, start: Math.min(...times), end: Math.max(...times) }));

test('an export imports as the same sessions, to the millisecond', async () => {
  await fc.assert(
    fc.property(fc.array(anySession, { minLength: 1 }), fc.constantFrom('ja', 'en'), (sessions, language) => {
      expect(parseSessionsCsv(CSV_HEADER + csvRows(sessions, NOW, language), NOW)).toEqual(sessions);
    }),
    { seed: 1741, numRuns: 100 },
  );
});
