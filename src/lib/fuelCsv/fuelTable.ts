import Papa from 'papaparse';
import { UnsupportedFileError } from '@/lib/unsupportedFileError';
import {
  type Column,
  findColumnIndex,
  FUEL_CSV_FORMATS,
  type FuelCsvFormat,
  REQUIRED_COLUMNS,
} from './formats';

/** A weekly fill-up for a lifetime is under half of this. */
const MAX_ROW_COUNT = 10_000;

/** Leaves room for a title, export details and Fuelio's Vehicle section above the header. */
const HEADER_SEARCH_ROW_COUNT = 30;

const DELIMITERS = [',', ';', '\t'];

/** A quoted value, or a delimiter and the spaces that hide the next value's opening quote. */
const SPACES_BEFORE_QUOTE = /("[^"]*")|([,;\t]) +(?=")/g;

/** Trimmed text by column; empty for a column that the file lacks. */
type Cells = Record<Column, string>;

export interface TableRow {
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  cells: Cells;
  /** The row has values beyond the last header, so its columns have probably shifted. */
  hasExtraCells: boolean;
}

export interface FuelTable {
  format: FuelCsvFormat;
  headers: Cells;
  rows: TableRow[];
  /** From Fuelio's Vehicle section; empty text for other formats. */
  vehicleDetails: { name: string; tankCapacity: string };
}

interface HeaderMatch {
  format: FuelCsvFormat;
  delimiter: string;
  rowIndex: number;
  missingColumns: Column[];
}

/** Finds the table of fill-ups in CSV text. Throws an `UnsupportedFileError` if there is none. */
export function readFuelTable(fileText: string): FuelTable {
  const text = fileText.replace(/\r\n?/g, '\n').replace(SPACES_BEFORE_QUOTE, '$1$2');
  const { format, delimiter, rowIndex: headerIndex } = findHeader(text);
  const { data: allRows, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  if (errors.length > 0) {
    throw new UnsupportedFileError(
      `Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed. The file may have been cut short.`,
    );
  }

  const headerCells = allRows[headerIndex];
  const getCells = createCellReader(format, headerCells);
  const rows: TableRow[] = [];
  for (let index = headerIndex + 1; index < allRows.length; index++) {
    const row = allRows[index];
    const values = row.filter(isFilled);
    const isNextSection = values.length === 1 && values[0].trim().startsWith('##');
    if (isNextSection) break;
    if (values.length === 0) continue;
    const hasExtraCells = row.slice(headerCells.length).some(isFilled);
    rows.push({ rowNumber: index + 1, cells: getCells(row), hasExtraCells });
    if (rows.length > MAX_ROW_COUNT) {
      throw new UnsupportedFileError('This fuel log is longer than the limit of 10,000 rows.');
    }
  }
  const vehicleDetails = readVehicleDetails(allRows.slice(0, headerIndex));
  return { format, headers: getCells(headerCells), rows, vehicleDetails };
}

function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

/** The delimiter is the one that splits some leading row into a known header. */
function findHeader(text: string): HeaderMatch {
  if (!isFilled(text)) throw new UnsupportedFileError('This file is empty.');

  const matches = DELIMITERS.flatMap((delimiter) => {
    const config = { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT } as const;
    return Papa.parse<string[]>(text, config).data.flatMap((row, rowIndex) =>
      FUEL_CSV_FORMATS.map((format): HeaderMatch => {
        const missingColumns = REQUIRED_COLUMNS.filter(
          (column) => findColumnIndex(row, format.headers[column] ?? []) === -1,
        );
        return { format, delimiter, rowIndex, missingColumns };
      }),
    );
  });

  const completeMatch = matches.find(({ missingColumns }) => missingColumns.length === 0);
  if (completeMatch) return completeMatch;

  const nearMatch = matches.find(({ missingColumns }) => missingColumns.length === 1);
  if (nearMatch) {
    const { format, missingColumns } = nearMatch;
    throw new UnsupportedFileError(
      `This ${format.name} fuel log has no “${format.headers[missingColumns[0]]?.[0]}” column.`,
    );
  }
  throw new UnsupportedFileError(
    'This is not a backup, a GPX file, or a fuel log from Fuelio, Fuelly or Waywiser. A fuel log of your own needs the columns Date, Odometer, Volume and Full tank.',
  );
}

function createCellReader(format: FuelCsvFormat, headerCells: string[]): (row: string[]) => Cells {
  const indexes = new Map(
    Object.entries(format.headers).map(([column, names]) => [
      column,
      findColumnIndex(headerCells, names),
    ]),
  );
  return (row) => {
    const getText = (column: Column): string => row[indexes.get(column) ?? -1]?.trim() ?? '';
    // NFKC turns the full-width digits of East Asian keyboards into ASCII.
    const getCell = (column: Column): string => getText(column).normalize('NFKC');
    return {
      vehicle: getText('vehicle'),
      date: getCell('date'),
      odometer: getCell('odometer'),
      tripDistance: getCell('tripDistance'),
      volume: getCell('volume'),
      cost: getCell('cost'),
      fullTank: getCell('fullTank'),
      missed: getCell('missed'),
      note: getText('note'),
      tankNumber: getCell('tankNumber'),
    };
  };
}

function readVehicleDetails(leadingRows: string[][]): FuelTable['vehicleDetails'] {
  const rows = leadingRows.filter((row) => row.some(isFilled));
  const headerIndex = rows.findIndex((row) => findColumnIndex(row, ['DistUnit']) !== -1);
  const getValue = (name: string): string =>
    rows[headerIndex + 1]?.[findColumnIndex(rows[headerIndex] ?? [], [name])]?.trim() ?? '';
  return { name: getValue('Name'), tankCapacity: getValue('Tank1Capacity') };
}
