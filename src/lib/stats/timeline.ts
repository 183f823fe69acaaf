import partition from 'lodash-es/partition';

import type { Session } from '@/lib/recording/session';
import { withOpenSession } from '@/lib/tiers/open-session';
import type { AreaSummary } from '@/lib/tiers/summary';
import { japanMonth } from '@/lib/time/japan';

/** One town's months, newest first. If the open session is there, it joins the month in which it began. */
export function timelineOf(code: string, months: AreaSummary[], open: Session | null, now: number): AreaSummary[] {
  if (open?.areaCode !== code) return [...months].reverse();
  const [current, earlier] = partition(months, (month) => japanMonth(month.firstVisit) === japanMonth(open.start));
  return [...earlier, ...withOpenSession(current, open, now)].reverse();
}
