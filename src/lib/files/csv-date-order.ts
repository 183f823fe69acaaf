import { possibleTimes } from '@/lib/time/parse';
import { DATE_ORDERS, type DateOrder } from '@/lib/time/parse-date';
import { MINUTE_MS } from '@/lib/time/units';

import { possibleNumbers } from './csv-numbers';
import type { CsvRow } from './csv-table';

/** A date that opens with a full year, or names its month, says nothing about the order of the others. */
const OPEN_ORDER = /^[\d０-９]{1,2}[^\d０-９][\d０-９]/;

/** Minutes are rounded, and a spreadsheet drops the seconds of both times. */
const MINUTES_SLACK = 2;

/** The orders of day, month and year that fit the file. A 13th settles it, and so does a visit across midnight. */
export function dateOrdersOf(rows: CsvRow[]): readonly DateOrder[] {
  let orders: readonly DateOrder[] = DATE_ORDERS;
  for (const { cells } of rows) {
    if (orders.length === 1) break;
    if (!OPEN_ORDER.test(cells.start) && !OPEN_ORDER.test(cells.end)) continue;
    orders = narrow(orders, (order) => hasRealDates(cells, order));
    orders = narrow(orders, (order) => agreesWithMinutes(cells, order));
  }
  return orders;
}

/** A row that fits no order is no evidence. */
function narrow(orders: readonly DateOrder[], fits: (order: DateOrder) => boolean): readonly DateOrder[] {
  const fitting = orders.filter(fits);
  return fitting.length > 0 ? fitting : orders;
}

function hasRealDates({ start, end }: CsvRow['cells'], order: DateOrder): boolean {
  return [start, end].every((cell) => cell === '' || possibleTimes(cell, [order]).length > 0);
}

function agreesWithMinutes(cells: CsvRow['cells'], order: DateOrder): boolean {
  const [start] = possibleTimes(cells.start, [order]);
  const [end] = possibleTimes(cells.end, [order]);
  if (start === undefined || end === undefined) return false;
  const length = (end - start) / MINUTE_MS;
  return possibleNumbers(cells.minutes ?? '').some((minutes) => Math.abs(minutes - length) <= MINUTES_SLACK);
}
