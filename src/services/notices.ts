import type { TFunction } from 'i18next';

import { describeAwards } from '@/i18n/awards';
import { translator } from '@/i18n/i18n';
import { DAY_MS } from '@/lib/time/units';
import type { Trophy } from '@/lib/trophies/trophy';

import { changes } from './changes';
import type { Notice } from './interfaces/notifier';
import { currentLanguage } from './language';
import type { RecorderServices } from './services';

/** The phone gives no sign when it stops recording, so a long silence is the only one there is. */
const REMIND_AFTER_MS = 3 * DAY_MS;

export function translatorOf(services: RecorderServices): TFunction {
  return translator(currentLanguage(services));
}

/** A notice that cannot be shown must not make a write that succeeded look as if it had failed. */
async function post(services: RecorderServices, notice: Notice): Promise<void> {
  await services.notifier.post(notice).catch(() => undefined);
}

/** A toast while the app is in view, and otherwise one notification for them all. */
export async function announceTrophies(services: RecorderServices, earned: Trophy[]): Promise<void> {
  if (earned.length === 0) return;
  if (services.isInForeground()) return changes.setState({ earned });

  const language = currentLanguage(services);
  await post(services, {
    ...describeAwards(earned, language),
    id: `trophy-${earned[0].id}`,
    channel: { id: 'trophies', name: translator(language)('notices.trophyChannel') },
  });
}

function recordingNotice(services: RecorderServices, id: 'reminder' | 'failure'): Notice {
  const t = translatorOf(services);
  const channel = { id: 'recording', name: t('notices.recordingChannel') } as const;
  return { id, channel, title: t(`notices.${id}Title`), body: t(`notices.${id}Body`) };
}

export async function postponeReminder(services: RecorderServices): Promise<void> {
  await post(services, { ...recordingNotice(services, 'reminder'), at: services.now() + REMIND_AFTER_MS });
}

export async function warnOfFailure(services: RecorderServices): Promise<void> {
  if (!services.isInForeground()) await post(services, recordingNotice(services, 'failure'));
}
