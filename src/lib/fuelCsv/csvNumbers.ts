import { parseDecimal } from '@/lib/format/parseDecimal';

export type DecimalSeparator = '.' | ',';

const EXPONENT_NUMBER = /^\d+([.,]\d+)?e[+-]?\d+$/i;

/** A spreadsheet saves a cell that is formatted as money with its symbol. */
function removeCurrencySymbol(text: string): string {
  return text.replace(/\p{Sc}/gu, '');
}

/** Parses a non-negative number. `decimalSeparator` only decides text such as "1,234". */
export function parseCsvNumber(text: string, decimalSeparator: DecimalSeparator): number | null {
  if (EXPONENT_NUMBER.test(text)) return Number(text.replace(',', '.'));
  const loneSeparatorRole = text.includes(decimalSeparator) ? 'decimal' : 'thousands';
  return parseDecimal(removeCurrencySymbol(text), loneSeparatorRole);
}

/** Tells whether `text` is two different numbers under the two decimal separators. */
export function isAmbiguousNumber(text: string): boolean {
  return parseCsvNumber(text, '.') !== parseCsvNumber(text, ',');
}

/** Returns the separator before the fraction digits that end `text`, or null without any. */
export function getLastSeparator(text: string): DecimalSeparator | null {
  const match = /([.,])\d+$/.exec(removeCurrencySymbol(text).trim());
  const isGrouping = match !== null && text.indexOf(match[1]) !== text.lastIndexOf(match[1]);
  return match && !isGrouping ? (match[1] as DecimalSeparator) : null;
}
