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

/** No volume reaches 1,000, so any separator in one is decimal. */
function inferDecimalSeparator({ rows }: FuelTable): Question<'decimalSeparator'> {
  const texts = rows.flatMap(({ cells }) => [cells.odometer, cells.cost]);
  const ambiguousText = texts.find(isAmbiguousNumber);
  const question = {
    key: 'decimalSeparator',
    prompt: `Numbers such as “${ambiguousText}” can be read in two ways. What marks the decimals in this file?`,
  } as const;
  if (ambiguousText === undefined) return { ...question, candidates: ['.'] };

  const clearTexts = texts.filter((text) => !isAmbiguousNumber(text));
  const volumeTexts = rows.map(({ cells }) => cells.volume);
  const separators = new Set([...clearTexts, ...volumeTexts].map(getLastSeparator));
  const usedSeparators = (['.', ','] as const).filter((separator) => separators.has(separator));
  return { ...question, candidates: usedSeparators.length === 1 ? usedSeparators : ['.', ','] };
}
