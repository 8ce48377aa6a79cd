import { convertFromUnit, LENGTH_UNITS, VOLUME_UNITS } from '@/lib/format/units';
import { MAX_NOTE_LENGTH } from '@/lib/forms/noteField';
import { MAX_COST } from '@/lib/forms/numberFields';
import type { FillUp } from '@/lib/fuel/fillUp';
import type { CalendarDate } from '@/lib/models';
import { MAX_FUEL_VOLUME_L, MAX_ODOMETER_M } from '@/lib/vehicles/limits';
import type { Conventions } from './conventions';
import { parseCsvDate } from './csvDates';
import { getLastSeparator, parseCsvNumber } from './csvNumbers';
import type { FuelCsvFormat } from './formats';
import { unescapeFormula } from './formulaEscape';
import type { TableRow } from './fuelTable';

const MAX_QUOTED_LENGTH = 30;

export interface FillUpRow {
  rowNumber: number;
  fillUp: FillUp;
  /** The reading as the file has it, for messages. */
  odometerText: string;
}

export interface SkippedRow {
  rowNumber: number;
  /** Null if the row's date cannot be read. */
  date: CalendarDate | null;
  /** In the rider's words. */
  reason: string;
}

interface RowContext extends Conventions {
  format: FuelCsvFormat;
  today: CalendarDate;
}

export function parseRow(row: TableRow, context: RowContext): FillUpRow | SkippedRow {
  const { rowNumber, cells } = row;
  const { format, today, decimalSeparator } = context;
  const date = parseCsvDate(cells.date, context.dateOrder);
  const skip = (reason: string): SkippedRow => ({ rowNumber, date, reason });

  if (row.hasExtraCells) return skip('It has more values than the file has columns.');
  if (date === null) return skip(describeCell('date', cells.date, 'is not a date'));
  if (date > today) return skip(describeCell('date', cells.date, 'is in the future'));
  if (parseCsvNumber(cells.tankNumber, '.') === 2) return skip('It is for a second tank.');

  const reading = parseCsvNumber(cells.odometer, decimalSeparator);
  if (reading === null) return skip(describeCell('odometer', cells.odometer, 'is not a number'));
  const odometerM = convertFromUnit(reading, LENGTH_UNITS[context.units].distance);
  if (odometerM > MAX_ODOMETER_M)
    return skip(describeCell('odometer', cells.odometer, 'is too high'));

  const volume = parseVolume(cells.volume);
  if (!volume) return skip(describeCell('volume', cells.volume, 'is not a number above 0'));
  const volumeL = convertFromUnit(volume, VOLUME_UNITS[context.volumeUnit]);
  if (volumeL > MAX_FUEL_VOLUME_L) return skip(describeCell('volume', cells.volume, 'is too high'));

  const price = parseCsvNumber(cells.cost, decimalSeparator);
  if (price === null && cells.cost !== '') {
    return skip(describeCell('cost', cells.cost, 'is not a number of 0 or more'));
  }
  const cost = getTotalCost(price, volume, format);
  if (cost !== null && cost > MAX_COST)
    return skip(describeCell('cost', cells.cost, 'is too high'));

  const levelFlag = parseFlag(cells.fullTank);
  if (levelFlag === null) {
    return skip(describeCell('full or partial mark', cells.fullTank, 'is not yes, no, 1 or 0'));
  }
  const isMissed = cells.missed === '' ? false : parseFlag(cells.missed);
  if (isMissed === null) {
    return skip(describeCell('missed mark', cells.missed, 'is not yes, no, 1 or 0'));
  }

  const note = unescapeFormula(cells.note);
  if (note.length > MAX_NOTE_LENGTH) {
    return skip(`The note is longer than ${MAX_NOTE_LENGTH} characters.`);
  }

  return {
    rowNumber,
    odometerText: cells.odometer,
    fillUp: {
      date,
      odometerM,
      volumeL,
      cost,
      fullTank: format.hasPartialFlag ? !levelFlag : levelFlag,
      hasMissedPreviousEntry: isMissed,
      note: note === '' ? null : note,
    },
  };
}

/** No volume reaches 1,000, so its separator is decimal whatever the rest of the file uses. */
export function parseVolume(text: string): number | null {
  return parseCsvNumber(text, getLastSeparator(text) ?? '.');
}

/** Returns a sentence such as: The date “31/02/2024” is not a date. */
export function describeCell(name: string, text: string, predicate: string): string {
  if (text === '') return `The ${name} is missing.`;
  const shortText = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return `The ${name} “${shortText}” ${predicate}.`;
}

function getTotalCost(price: number | null, volume: number, format: FuelCsvFormat): number | null {
  // The other apps write 0 when the rider entered no price.
  if (price === null || (price === 0 && format.name !== 'Waywiser')) return null;
  return format.hasUnitPrice ? Number((price * volume).toFixed(2)) : price;
}

function parseFlag(text: string): boolean | null {
  if (/^(1([.,]0+)?|y|yes|true)$/i.test(text)) return true;
  return /^(0([.,]0+)?|n|no|false)$/i.test(text) ? false : null;
}
