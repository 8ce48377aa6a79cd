import type { CalendarDate } from '@/lib/models';
import type { UnitSettings } from '@/lib/settings';
import { UnsupportedFileError } from '@/lib/unsupportedFileError';
import { DATE_ORDERS, type DateOrder, parseCsvDate } from './csvDates';
import { type DecimalSeparator, getLastSeparator, isAmbiguousNumber } from './csvNumbers';
import type { FuelTable } from './fuelTable';

/** How a file's cells are to be read. */
export interface Conventions extends Pick<UnitSettings, 'units' | 'volumeUnit'> {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
}

/** The values of one convention that fit the file. With more than one, the rider is asked. */
export interface Question<Key extends keyof Conventions = keyof Conventions> {
  key: Key;
  prompt: string;
  candidates: Conventions[Key][];
}

export const CANDIDATE_LABELS: Record<Conventions[keyof Conventions], string> = {
  metric: 'Kilometres',
  imperial: 'Miles',
  litre: 'Litres',
  usGallon: 'US gallons',
  ukGallon: 'UK gallons',
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
  '.': 'Decimal point (1,234.5)',
  ',': 'Decimal comma (1.234,5)',
};

/** Returns one question for each convention. */
export function inferConventions(table: FuelTable, today: CalendarDate): Question[] {
  return [
    inferDistanceUnit(table),
    inferVolumeUnit(table),
    inferDateOrder(table, today),
    inferDecimalSeparator(table),
  ];
}

/** Returns null while a question with several candidates has no answer. */
export function resolveConventions(
  questions: readonly Question[],
  answers: Partial<Conventions>,
): Conventions | null {
  const entries = questions.map(({ key, candidates }) => [
    key,
    candidates.length === 1 ? candidates[0] : answers[key],
  ]);
  return entries.every(([, value]) => value) ? Object.fromEntries(entries) : null;
}

function inferDistanceUnit({ headers }: FuelTable): Question<'units'> {
  const header = `${headers.odometer} ${headers.tripDistance}`;
  const question = { key: 'units', prompt: 'Which unit are the odometer readings in?' } as const;
  if (/\b(km|kilomet)/i.test(header)) return { ...question, candidates: ['metric'] };
  if (/\bmi(les)?\b/i.test(header)) return { ...question, candidates: ['imperial'] };
  return { ...question, candidates: ['metric', 'imperial'] };
}

function inferVolumeUnit({ headers: { volume: header } }: FuelTable): Question<'volumeUnit'> {
  const question = { key: 'volumeUnit', prompt: 'Which unit is the fuel in?' } as const;
  if (/\b(l|lit(re|er)s?)\b/i.test(header)) return { ...question, candidates: ['litre'] };
  if (/\bus\b/i.test(header)) return { ...question, candidates: ['usGallon'] };
  if (/\b(uk|imp)/i.test(header)) return { ...question, candidates: ['ukGallon'] };
  if (/\bgal/i.test(header)) {
    const prompt = 'The file says gallons, but not which. Are they US or UK gallons?';
    return { ...question, prompt, candidates: ['usGallon', 'ukGallon'] };
  }
  if (/\b(kwh|kg|m3)\b/i.test(header)) {
    throw new UnsupportedFileError(`The column “${header}” is not in litres or gallons.`);
  }
  return { ...question, candidates: ['litre', 'usGallon', 'ukGallon'] };
}

/** An order fits if it gives a past date for every text that any order gives one for. */
function inferDateOrder({ rows }: FuelTable, today: CalendarDate): Question<'dateOrder'> {
  const readings = rows
    .map(({ cells }) => {
      const dates = DATE_ORDERS.map((order) => parseCsvDate(cells.date, order));
      return {
        text: cells.date,
        dates: dates.map((date) => (date && date <= today ? date : null)),
      };
    })
    .filter(({ dates }) => new Set(dates).size > 1);

  const possibleOrders = DATE_ORDERS.filter((_, index) =>
    readings.some(({ dates }) => dates[index]),
  );
  const fittingOrders = DATE_ORDERS.filter((_, index) =>
    readings.every(({ dates }) => dates[index]),
  );
  const example = readings.find(({ dates }) => new Set(dates.filter(Boolean)).size > 1);
  const candidates = fittingOrders.length > 0 ? fittingOrders : possibleOrders;
  const isOpen = fittingOrders.length === 0 || example !== undefined;
  return {
    key: 'dateOrder',
    prompt: `The dates, such as “${(example ?? readings[0])?.text}”, can be read in more than one way. Which part comes first?`,
    candidates: isOpen ? candidates : candidates.slice(0, 1),
  };
}

function inferDecimalSeparator({ rows }: FuelTable): Question<'decimalSeparator'> {
  const readings = rows.map(({ cells }) => cells.odometer);
  const readingsAndCosts = [...readings, ...rows.map(({ cells }) => cells.cost)];
  const ambiguousText = readingsAndCosts.find(isAmbiguousNumber);
  const question = {
    key: 'decimalSeparator',
    prompt: `The number “${ambiguousText}” can be read in two ways. Which style is it written in?`,
  } as const;
  if (ambiguousText === undefined) return { ...question, candidates: ['.'] };

  // No volume reaches 1,000, so any separator in one is decimal.
  const volumes = rows.map(({ cells }) => cells.volume);
  const separators = listLastSeparators([...readingsAndCosts.filter(isClearNumber), ...volumes]);
  // People type "12.345" km beside "15.5" L, so only other readings prove that a reading has decimals.
  const hasDoubtfulReading =
    listLastSeparators(readings.filter(isAmbiguousNumber)).includes(separators[0]) &&
    listLastSeparators(readings.filter(isClearNumber)).length === 0;
  const isSettled = separators.length === 1 && !hasDoubtfulReading;
  return { ...question, candidates: isSettled ? separators : ['.', ','] };
}

function isClearNumber(text: string): boolean {
  return !isAmbiguousNumber(text);
}

function listLastSeparators(texts: readonly string[]): DecimalSeparator[] {
  return [...new Set(texts.map(getLastSeparator))].filter((separator) => separator !== null);
}
