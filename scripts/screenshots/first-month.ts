import { areaName, areaOf } from '@/lib/areas/catalogue';

import { closeToasts, lookInto, type User } from './user';

/** A town with a hidden trophy that unlocks a look. */
const OLD_TRIP_TOWN = areaOf('01211');

/** A trip, its corrections, a hidden trophy, High, and the records out of the app and back in. */
export async function firstMonth(user: User): Promise<void> {
  await travel(user);
  await correct(user);
  await addOldTrip(user);
  await goHigh(user);
  await backUpDeleteAndRestore(user);
}

async function travel(user: User): Promise<void> {
  const { t, page, tap, shoot } = user;
  await user.workbench('Play the sample trip');
  await shoot('map-trip');
  await closeToasts(user);
  await tap(t('map.recenter'));
  await shoot('map-town');
  await page.locator('canvas').click();
  await user.see(t('place.totalStay'));
  await shoot('map-sheet');
  await lookInto(user, t('place.openRecords'), 'place');
}

async function correct(user: User): Promise<void> {
  const { t, page, tap, shoot, openTab } = user;
  await openTab('settings');
  await tap(t('transit.title'));
  await shoot('transit-sheet');
  await tap(t('transit.start'));
  await shoot('settings-transit');
  await openTab('index');
  await shoot('map-transit');
  await tap(t('transit.stop'));

  await openTab('settings');
  await tap(t('tidyUp.title'));
  await page.getByRole('checkbox').filter({ hasText: /\d:\d/ }).nth(1).click();
  await tap(t('tidyUp.mark'));
  await user.see(t('tidyUp.marked', { number: 1 }));
  await closeToasts(user);
  await page.getByRole('checkbox').first().click();
  await shoot('tidy-up');
  await user.back();
}

async function addOldTrip(user: User): Promise<void> {
  const { t, language, page, tap, type, shoot, back } = user;
  await tap(t('manual.title'));
  await type(t('manual.date'), '2999/1/1');
  await type(t('manual.hours'), '100');
  await tap(t('manual.save'));
  await shoot('add-visit-errors');
  await back();
  await shoot('add-visit-leaving');
  await tap(t('common.cancel'));

  for (const area of [areaOf(OLD_TRIP_TOWN.prefCode), OLD_TRIP_TOWN]) {
    await tap(`${t(`manual.${area.level}`)}:`);
    await shoot(`choose-${area.level}`);
    await type(t('visits.search'), area.nameKana);
    await tap(areaName(area, language));
  }
  await type(t('manual.date'), '２０２４/２/１０');
  await type(t('manual.hours'), '20');
  await tap(t('manual.save'));
  await tap(t('trophies.earnedSeveral', { number: 2 }));
  await closeToasts(user);
  await shoot('trophy-earned');
  await lookInto(user, t('trophies.enlarge'), 'stamp');
  await page.getByRole('button').last().click();
  await shoot('preview');
  await tap(t('appearance.apply'));
  await back();
  await back();
  await shoot('settings-unlocked-look');

  await tap(t('settings.appearance'));
  await tap(t('appearance.options.system'));
  await tap(t('appearance.apply'));
  await back();
}

async function goHigh(user: User): Promise<void> {
  const { t, tap, shoot } = user;
  await user.workbench('+30 days');
  await tap(t('difficulty.names.normal'));
  await tap(t('difficulty.names.high'));
  await shoot('recording-high');
  await closeToasts(user);
  await user.back();
  await user.openTab('vault');
  await shoot('vault-locked');
}

async function backUpDeleteAndRestore(user: User): Promise<void> {
  const { t, page, tap, see, shoot, openTab } = user;
  const save = async (words: string): Promise<string> => {
    const [download] = await Promise.all([page.waitForEvent('download'), tap(words)]);
    await see(t('data.sheetClosed'));
    await closeToasts(user);
    return download.path();
  };

  await openTab('settings');
  await tap(t('settings.data'));
  await save(t('data.kinds.geojson'));
  const csv = await save(t('data.kinds.csv'));
  await tap(t('deleteAll.title'));
  const backup = await save(t('deleteAll.backupFirst'));
  await user.type(t('deleteAll.prompt', { word: t('deleteAll.word') }), t('deleteAll.word'));
  await shoot('delete-all');
  await tap(t('deleteAll.confirm'));
  await see(t('deleteAll.done'));
  await shoot('map-deleted');

  const restore = async (file: string): Promise<void> => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(t('data.restore'))]);
    await chooser.setFiles(file);
  };
  await openTab('settings');
  await tap(t('settings.data'));
  await restore(csv);
  await see(t('data.refused'));
  await shoot('restore-refused');
  await tap(t('common.close'));
  await restore(backup);
  await see(t('data.holds'));
  await shoot('restore');
  await tap(t('data.merge'));
  await see(t('data.merged'));
  await closeToasts(user);
  await user.back();
}
