import isEqual from 'lodash-es/isEqual';
import uniqWith from 'lodash-es/uniqWith';

import { tablesOf } from './records';

const INJECTED = new Error('disk I/O error');

/**
 * Tries `action` with its first statement failing, then its second, and so on until it commits.
 * Returns each different state that the failures left the database in.
 */
export async function failEachStatement(phone, action) {
  const outcomes = [];
  for (let failing = 1; ; failing++) {
    let count = 0;
    let hasCommitted = false;
    phone.storage.beforeStatement = (sql) => {
      if (++count === failing && !hasCommitted) throw INJECTED;
      hasCommitted ||= sql === 'COMMIT';
    };
    await action().catch((error) => {
      if (error !== INJECTED) throw error;
    });
    phone.storage.beforeStatement = undefined;
    if (hasCommitted || count < failing) return uniqWith(outcomes, isEqual);
    outcomes.push(tablesOf(phone));
  }
}

/** Makes every statement fail, until the returned function is called. */
export function breakStorage(phone) {
  phone.storage.beforeStatement = () => {
    throw INJECTED;
  };
  return () => (phone.storage.beforeStatement = undefined);
}
