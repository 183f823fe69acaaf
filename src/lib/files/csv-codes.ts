import compact from 'lodash-es/compact';

import { findArea } from '@/lib/areas/catalogue';

import { possibleNumbers } from './csv-numbers';

/** People keep a leading zero in a spreadsheet by writing '01100 or ="01100". */
const TEXT_MARKS = /^'|^="|"$/g;

/**
 * The municipalities that each of a file's code cells can mean. Without its leading zero, a six-digit code can look
 * like another town's five (012203 is Shibetsu, 12203 is Ichikawa), so the form that fits the whole file decides.
 */
export function possibleCodesByCell(cells: string[]): Map<string, string[]> {
  const readings = [...new Set(cells)].map((cell) => {
    const digits = String(possibleNumbers(cell.replace(TEXT_MARKS, '')).find(Number.isInteger) ?? '');
    return { cell, plain: municipality(digits.padStart(5, '0')), checked: withCheckDigit(digits.padStart(6, '0')) };
  });
  const hasPlain = readings.some(({ plain, checked }) => plain && !checked);
  const hasChecked = readings.some(({ plain, checked }) => checked && !plain);

  return new Map(
    readings.map(({ cell, plain, checked }) => {
      if (hasPlain && hasChecked) return [cell, compact([plain, checked])];
      return [cell, compact([hasChecked ? checked : plain])];
    }),
  );
}

function municipality(code: string): string | null {
  return findArea(code)?.level === 'municipality' ? code : null;
}

/** Government lists add a sixth digit, worked out from the first five with the weights 6 down to 2. */
function withCheckDigit(digits: string): string | null {
  const code = digits.slice(0, 5);
  const sum = [...code].reduce((total, digit, index) => total + Number(digit) * (6 - index), 0);
  const checkDigit = (11 - (sum % 11)) % 10;
  return digits === `${code}${checkDigit}` ? municipality(code) : null;
}
