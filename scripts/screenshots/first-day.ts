import { TROPHIES } from '@/lib/trophies/trophies';

import { closeToasts, lookInto, scrollTo, type User } from './user';

/** Onboarding, then every screen with no records. */
export async function firstDay(user: User): Promise<void> {
  await onboard(user);
  await emptyTabs(user);
  await emptySettings(user);
  await troubles(user);
}

async function onboard({ t, tap, shoot, see }: User): Promise<void> {
  for (const step of ['dye', 'privacy', 'permission', 'always'] as const) {
    await see(t(`onboarding.${step}Title`));
    await shoot(`onboarding-${step}`);
    await tap(step === 'dye' || step === 'privacy' ? t('onboarding.next') : t('onboarding.allow'));
  }
}

async function emptyTabs(user: User): Promise<void> {
  const { t, language, shoot, openTab } = user;
  await user.see(t('levels.prefecture'));
  await shoot('map-empty');
  await openTab('visits');
  await shoot('visits-empty');
  await openTab('stats');
  await shoot('stats-empty');

  const name = TROPHIES[1].name[language];
  await scrollTo(user, name);
  await shoot('shelf-empty');
  await lookInto(user, name, 'trophy-unearned');
  const [hint] = TROPHIES.flatMap((trophy) => trophy.hint?.[language] ?? []);
  await scrollTo(user, hint);
  await shoot('shelf-hidden');
  await lookInto(user, hint, 'trophy-hidden');
}

async function emptySettings(user: User): Promise<void> {
  const { t, tap, shoot, back, scroll } = user;
  await user.openTab('settings');
  await shoot('settings');
  await lookInto(user, t('tidyUp.title'), 'tidy-up-empty');
  await lookInto(user, t('difficulty.names.normal'), 'recording-locked');
  await lookInto(user, t('settings.language'), 'language');

  await tap(t('settings.appearance'));
  await shoot('appearance');
  await scroll(3000);
  await shoot('appearance-end');
  await lookInto(user, t('appearance.options.woodblock'), 'preview-locked');
  await back();

  await tap(t('settings.data'));
  await tap(t('data.kinds.csv'));
  await user.see(t('data.nothingToExport'));
  await shoot('data-empty');
  await closeToasts(user);
  await back();

  await tap(t('settings.about'));
  await tap(t('about.questions.battery'));
  await shoot('about');
  await scroll(5000);
  await shoot('credits');
  await back();
}

async function troubles({ t, tap, shoot, scroll, workbench, openTab }: User): Promise<void> {
  await workbench('While using');
  await scroll(-3000);
  await shoot('settings-while-using');
  await workbench('Denied');
  await openTab('index');
  await shoot('map-denied');
  await workbench('Always');
  await workbench('Report a full disk');
  await shoot('storage-full');
  await tap(t('common.tryAgain'));
}
