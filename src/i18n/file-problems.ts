import type { TFunction } from 'i18next';

import { MAX_FILE_MEGABYTES } from '@/lib/files/limits';
import { FileProblemError } from '@/lib/files/problem';

/** Why a picked file was refused, with the line and the text at fault where there are any. */
export function describeRefusal(error: unknown, t: TFunction): string {
  if (!(error instanceof FileProblemError)) return t('data.problems.unreadable');
  const { kind, line, value } = error.problem;
  const problem = t(`data.problems.${kind}`, { megabytes: MAX_FILE_MEGABYTES });
  const cause = value ? t('data.withValue', { cause: problem, value }) : problem;
  return line ? t('data.atLine', { line, cause }) : cause;
}
