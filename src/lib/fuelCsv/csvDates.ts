import type { CalendarDate } from '@/lib/models';

/** The position of each field in a date that is written with numbers only. */
const FIELD_INDEXES = {
  dayFirst: { day: 0, month: 1, year: 2 },
  monthFirst: { month: 0, day: 1, year: 2 },
  yearFirst: { year: 0, month: 1, day: 2 },
};

export type DateOrder = keyof typeof FIELD_INDEXES;
export const DATE_ORDERS = Object.keys(FIELD_INDEXES) as DateOrder[];

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** Three fields, then optionally a time, which is ignored: the digits are the local day. */
const DATE_FIELDS = /^(\d{1,4}|[a-z]{3,9})[-/. ]+(\d{1,2}|[a-z]{3,9})[-/., ]+(\d{1,4})(?![\d:])/;

/** A spreadsheet's unformatted date: days since 30 December 1899. */
const SERIAL_DATE = /^(\d{5})(?:[.,]\d+)?$/;

/** An earlier year is a typing error. */
const MIN_YEAR = 1950;

/** Returns null for text that is no date. `order` applies only where the text leaves it open. */
export function parseCsvDate(text: string, order: DateOrder): CalendarDate | null {
  const serialMatch = SERIAL_DATE.exec(text);
  if (serialMatch) return formatUtcDate(new Date(Date.UTC(1899, 11, 30 + Number(serialMatch[1]))));

  const fields = DATE_FIELDS.exec(text.toLowerCase())?.slice(1);
  if (!fields) return null;
  const indexes = FIELD_INDEXES[getEvidentOrder(fields) ?? order];
  const [yearText, monthText] = [fields[indexes.year], fields[indexes.month]];
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const month = Number(monthText) || MONTH_NAMES.indexOf(monthText.slice(0, 3)) + 1;
  const day = Number(fields[indexes.day]);

  const date = new Date(Date.UTC(year, month - 1, day));
  const isExisting = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isExisting && year >= MIN_YEAR ? formatUtcDate(date) : null;
}

function getEvidentOrder([firstField, secondField]: string[]): DateOrder | null {
  if (/^\d{4}$/.test(firstField)) return 'yearFirst';
  if (/^[a-z]/.test(firstField)) return 'monthFirst';
  return /^[a-z]/.test(secondField) ? 'dayFirst' : null;
}

function formatUtcDate(date: Date): CalendarDate {
  return date.toISOString().slice(0, 'yyyy-MM-dd'.length);
}
