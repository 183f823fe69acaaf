import { HOUR_MS } from '@/lib/time/units';
import { exportAndShare } from '@/services/exporting';
import { mergeFile } from '@/services/importing';
import { startTransitMode } from '@/services/transit-mode';

import { KAWAGUCHI, MACHIDA, NAHA, NARITA, OTA, SETAGAYA, TOMAKOMAI } from '../support/geography';
import { arrive, newPhone, START } from '../support/phone';
import { exported, sessionIn } from '../support/records';
import { HOUR, passThrough, phoneUnderHigh } from '../support/travel';

const ignoreProgress = () => {};

test('the CSV has a row for each session, oldest first, with the open one counted so far', async () => {
  const phone = newPhone();
  phone.language = 'ja';
  await passThrough(phone, [SETAGAYA, OTA], 20);
  await mergeFile(phone, {
    sessions: [sessionIn(TOMAKOMAI, '2026-05-01 12:00', HOUR, { source: 'manual', transit: true })],
  });
  await exportAndShare(phone, 'csv', ignoreProgress);
  const lines = [
    '\uFEFFcode,name,start,end,minutes,source,transit',
    '01213,苫小牧市,2026-05-01T12:00:00+09:00,2026-05-01T13:00:00+09:00,60,manual,true',
    '13112,世田谷区,2026-06-01T09:00:00+09:00,2026-06-01T09:20:00+09:00,20,auto,false',
    '13111,大田区,2026-06-01T09:20:00+09:00,,20,auto,false',
    '',
  ];
  expect(phone.files.shared).toEqual([{ name: 'machizome-2026-06-01.csv', kind: 'csv', text: lines.join('\r\n') }]);
});

test('the GeoJSON has the towns that count under Normal, also while High is chosen', async () => {
  const phone = await phoneUnderHigh();
  startTransitMode(phone, 2);
  await passThrough(phone, [OTA, KAWAGUCHI, MACHIDA], 20);
  const { features } = JSON.parse(await exported(phone, 'geojson'));
  expect(features.map((feature) => feature.properties)).toMatchObject([
    { code: OTA.code, tier: 'stop-by', totalStayMin: 20 },
    { code: MACHIDA.code, tier: 'stop-by', totalStayMin: 20 },
  ]);
});

test.each(['csv', 'geojson', 'backup'])('with no records, no %s file is written', async (kind) => {
  const phone = newPhone();
  expect(await exportAndShare(phone, kind, ignoreProgress)).toBeNull();
  expect(phone.files.cache.size).toBe(0);
});

test('a file that could not be written is not shared', async () => {
  const phone = newPhone();
  await arrive(phone, OTA);
  phone.files.write = () => Promise.reject(new Error('No space left'));
  await expect(exportAndShare(phone, 'csv', ignoreProgress)).rejects.toThrow('No space left');
  expect(phone.files.shared).toEqual([]);
});

describe('a long export', () => {
  /** Three towns share each start, so that some fall on both sides of a page's end. */
  async function phoneWith3300Sessions() {
    const phone = newPhone();
    const starts = Array.from({ length: 1100 }, (_, index) => START - (index + 1) * HOUR_MS);
    await mergeFile(phone, {
      sessions: starts.flatMap((start) => [OTA, NAHA, NARITA].map((town) => sessionIn(town, start, 10))),
    });
    return phone;
  }

  test('holds every session once', async () => {
    const rows = (await exported(await phoneWith3300Sessions(), 'csv')).split('\r\n').slice(1, -1);
    expect([rows.length, new Set(rows).size]).toEqual([3300, 3300]);
  });

  test('reports progress that rises to the end', async () => {
    const shares = [];
    await exportAndShare(await phoneWith3300Sessions(), 'csv', (share) => shares.push(share));
    expect(shares).toEqual([0.25, 0.5, 0.75, 1]);
  });
});
