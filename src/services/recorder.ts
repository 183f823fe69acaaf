import { readRecorderState, updateRecorderState } from '@/db/documents';
import type { Fix } from '@/lib/recording/fix';
import { isBlocked, statusOf, type RecordingStatus } from '@/lib/recording/status';

import { changes, clearStorageError, reportStorageError } from './changes';
import { openDatabase } from './database';
import { postponeReminder, translatorOf, warnOfFailure } from './notices';
import { askForNotificationsOnce } from './permissions';
import { repairClock } from './recording/clock-repair';
import { recordBatch } from './recording/record-batch';
import { noteRecordingStopped } from './recording/stop';
import type { RecorderServices } from './services';
import { writeRecords } from './write';

let queue: Promise<unknown> = Promise.resolve();
let isNewLaunch = true;
/** Fixes whose write failed. They are tried again with the next batch, for as long as the process lives. */
let unsaved: Fix[] = [];

/** Deliveries and checks can overlap, so each waits for the one before it. */
function inTurn<T>(task: () => Promise<T>): Promise<T> {
  const result = queue.then(task);
  queue = result.catch(() => undefined);
  return result;
}

/** Call once, as the process starts. From then on fixes are recorded, with or without a screen. */
export function startRecorder(services: RecorderServices): void {
  isNewLaunch = true;
  unsaved = [];
  clearStorageError();
  services.location.onFixes((fixes) => inTurn(() => receive(services, fixes)));
}

export function retryUnsavedFixes(services: RecorderServices): Promise<void> {
  return inTurn(() => receive(services, []));
}

async function receive(services: RecorderServices, fixes: Fix[]): Promise<void> {
  const earlier = unsaved;
  unsaved = earlier.concat(fixes);
  try {
    const isAllowed = await mayRecord(services);
    if (isAllowed) await recordBatch(services, unsaved);
    unsaved = isAllowed ? [] : earlier;
    clearStorageError();
    await postponeReminder(services);
  } catch (error) {
    const isKnown = changes.getState().storageError !== null;
    reportStorageError(error);
    if (!isKnown) await warnOfFailure(services);
  }
}

async function mayRecord(services: RecorderServices): Promise<boolean> {
  // A fix can beat the first screen to the launch check, and would then stretch a session over the gap.
  const isCheckDue = isNewLaunch && services.isInForeground();
  const wasStopped = readRecorderState(openDatabase(services)).stoppedAt !== null;
  if (isCheckDue) return !isBlocked(await check(services));
  return !wasStopped || !isBlocked(statusOf(await services.location.getAccess()));
}

/** Looks at what the phone allows, and notes that recording works or has stopped. */
export function checkRecording(services: RecorderServices): Promise<RecordingStatus> {
  return inTurn(() => check(services));
}

async function check(services: RecorderServices): Promise<RecordingStatus> {
  const access = await services.location.getAccess();
  const status = statusOf(access);
  const hasStopped = isBlocked(status) || (isNewLaunch && access.permission === 'while-using');
  await writeRecords(services, (db, now) => {
    const repaired = repairClock(db, now, []);
    if (hasStopped) return repaired.concat(noteRecordingStopped(db, now));
    updateRecorderState(db, { workingAt: now });
    return repaired;
  });
  isNewLaunch = false;
  return status;
}

/** For each return to the app. The phone cannot say whether updates still flow, so they are always started anew. */
export async function resumeRecording(services: RecorderServices): Promise<RecordingStatus> {
  const status = await checkRecording(services);
  const hasStarted = !isBlocked(status) && (await startUpdates(services));
  if (hasStarted) await askForNotificationsOnce(services);
  await postponeReminder(services);
  return hasStarted || isBlocked(status) ? status : 'failed';
}

async function startUpdates(services: RecorderServices): Promise<boolean> {
  const t = translatorOf(services);
  try {
    await services.location.startRecording({ title: t('notices.recordingTitle'), body: t('notices.recordingBody') });
    return true;
  } catch {
    return false;
  }
}
