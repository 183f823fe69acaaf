import { changes } from '@/services/changes';
import { openDatabase } from '@/services/database';
import { deleteAll } from '@/services/delete-all';
import { recordBatch } from '@/services/recording/record-batch';
import { startTransitMode } from '@/services/transit-mode';

import { failEachStatement } from '../support/failures';
import { at, KAWAGUCHI, MACHIDA, NAHA, OTA, SETAGAYA } from '../support/geography';
import { newPhone, sessionsOf, stay, trophiesOf } from '../support/phone';
import { codesOf, countedTowns, exported, importText, tablesOf } from '../support/records';
import { DAY, heldFixes, passThrough } from '../support/travel';

async function usedPhone() {
  const phone = newPhone();
  startTransitMode(phone, 1);
  await passThrough(phone, [SETAGAYA, OTA], 40);
  return phone;
}

describe('a failure at each statement in turn', () => {
  test('leaves nothing of a batch with a stray and an award', async () => {
    const phone = await usedPhone();
    const fixes = heldFixes(phone, [NAHA, OTA, KAWAGUCHI, MACHIDA]);
    const before = tablesOf(phone);
    expect(await failEachStatement(phone, () => recordBatch(phone, fixes))).toEqual([before]);
    expect(countedTowns(phone)).toEqual(codesOf(SETAGAYA, OTA, KAWAGUCHI, MACHIDA));
  });

  test('leaves nothing of a restore', async () => {
    const backup = await exported(await usedPhone(), 'backup');
    const phone = newPhone();
    await stay(phone, OTA, DAY);
    const before = tablesOf(phone);
    expect(await failEachStatement(phone, () => importText(phone, 'backup', backup))).toEqual([before]);
    expect(trophiesOf(phone)).toEqual(['first-town']);
  });

  test('leaves nothing of a delete-all', async () => {
    const phone = await usedPhone();
    const before = tablesOf(phone);
    expect(await failEachStatement(phone, () => deleteAll(phone))).toEqual([before]);
    expect(sessionsOf(phone)).toEqual([]);
  });
});

test('a batch signals one change', async () => {
  const phone = await usedPhone();
  const { revision } = changes.getState();
  await phone.location.deliver(heldFixes(phone, [KAWAGUCHI, MACHIDA]));
  expect(changes.getState().revision).toBe(revision + 1);
});

test('storing a batch scans no table that grows with history', async () => {
  const phone = await usedPhone();
  const statements = new Set();
  phone.storage.beforeStatement = (sql) => statements.add(sql);
  await phone.location.deliver(heldFixes(phone, [NAHA, OTA, KAWAGUCHI, at(26)], 20));
  phone.storage.beforeStatement = undefined;

  const plans = [...statements].flatMap((sql) => openDatabase(phone).getAllSync(`EXPLAIN QUERY PLAN ${sql}`, []));
  const scanned = plans.flatMap(({ detail }) => /^SCAN ([a-z_]+)/.exec(detail)?.[1] ?? []);
  expect(new Set(scanned)).toEqual(new Set(['awards', 'summaries']));
});
