import { areaName, areaOf } from '@/lib/areas/catalogue';

import { HOME_TOWN } from '../../dev/samples/history';
import { closeToasts, lookInto, scrollTo, type User } from './user';

/** Every tab and tool with years of history. */
export async function tenYears(user: User): Promise<void> {
  await user.workbench('Add ten years');
  await user.workbench('Play the sample trip');
  await closeToasts(user);
  await fullVault(user);

  await user.openTab('settings');
  await user.tap(user.t('difficulty.names.high'));
  await user.tap(user.t('difficulty.names.normal'));
  await user.shoot('recording-normal');
  await closeToasts(user);
  await user.back();
  await fullTabs(user);
}

async function fullVault(user: User): Promise<void> {
  const { t, language, page, tap, shoot, back } = user;
  await user.openTab('vault');
  await shoot('vault');
  await tap(t('vault.tools.history'));
  await lookInto(user, areaName(areaOf(HOME_TOWN), language), 'place-history');
  await back();
  await lookInto(user, t('vault.tools.next-move'), 'next-move');
  await lookInto(user, t('vault.tools.rings'), 'yearly-rings');
  await tap(t('vault.tools.replay'));
  await tap('16×');
  await tap(t('vault.play'));
  await page.waitForTimeout(3000);
  await tap(t('vault.pause'));
  await shoot('replay');
  await back();
}

async function fullTabs(user: User): Promise<void> {
  const { t, language, tap, shoot, openTab } = user;
  await openTab('index');
  await tap(t('map.overview'));
  await shoot('map');
  await tap(t('levels.prefecture'));
  await shoot('map-prefectures');

  await openTab('visits');
  await shoot('visits');
  await user.type(t('visits.search'), 'zzz');
  await shoot('visits-no-match');

  await openTab('stats');
  await user.scroll(-20_000);
  await shoot('stats');
  await tap(t('regions.tohoku'));
  await shoot('stats-regions');
  await lookInto(user, areaName(areaOf('04'), language), 'prefecture');
  await scrollTo(user, t('trophies.shelf', { difficulty: t('difficulty.names.normal') }));
  await user.scroll(280);
  await shoot('shelf');
}
