/** What three digits after a lone separator mean: "12,345" is 12345 km, but 12.345 L. */
export type LoneSeparatorRole = 'thousands' | 'decimal';

const PLAIN_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

/**
 * Parses a non-negative number as people type it, with a comma or a point as the decimal separator
 * and optional digit grouping. Returns null for any other text.
 */
export function parseDecimal(text: string, loneSeparatorRole: LoneSeparatorRole): number | null {
  const compactText = text.replace(/[\s'’]/g, '');
  if (!/\d/.test(compactText)) return null;

  const plainMatch = PLAIN_NUMBER.exec(compactText);
  const groupedMatch = GROUPED_NUMBER.exec(compactText);
  if (groupedMatch && (!plainMatch || loneSeparatorRole === 'thousands')) {
    return Number(`${groupedMatch[1].replace(/[.,]/g, '')}.${groupedMatch[3] ?? ''}`);
  }
  return plainMatch ? Number(`0${plainMatch[1]}.${plainMatch[2] ?? ''}`) : null;
}
