/** 1,234.5 */
const WITH_DECIMAL_POINT = /^(\d+|[1-9]\d{0,2}([, '’]\d{3})+)(\.\d+)?$/;
/** 1.234,5 */
const WITH_DECIMAL_COMMA = /^(\d+|[1-9]\d{0,2}([. '’]\d{3})+)(,\d+)?$/;
/** 1.5E+03 */
const WITH_EXPONENT = /^\d([.,]\d+)?e[+-]?\d\d?$/i;

/** Each different number, zero or more, that a cell can mean: one for "12,5", and two for "1,234". */
export function possibleNumbers(cell: string): number[] {
  const text = cell.normalize('NFKC');
  if (WITH_EXPONENT.test(text)) return [Number(text.replace(',', '.'))];

  const numbers = new Set<number>();
  if (WITH_DECIMAL_POINT.test(text)) numbers.add(Number(text.replace(/[^\d.]/g, '')));
  if (WITH_DECIMAL_COMMA.test(text)) numbers.add(Number(text.replace(/[^\d,]/g, '').replace(',', '.')));
  return [...numbers];
}
