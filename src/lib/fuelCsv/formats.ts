export type Column =
  | 'vehicle'
  | 'date'
  | 'odometer'
  | 'tripDistance'
  | 'volume'
  | 'cost'
  | 'fullTank'
  | 'missed'
  | 'note'
  | 'tankNumber';

export interface FuelCsvFormat {
  name: 'Waywiser' | 'Fuelio' | 'Fuelly';
  /** The header names of each column. Case, spaces, underscores and a bracketed unit are ignored. */
  headers: Partial<Record<Column, string[]>>;
  /** The cost column holds the price of one litre or gallon, not the total. */
  hasUnitPrice?: boolean;
  /** The `fullTank` column is set for a partial fill-up. */
  hasPartialFlag?: boolean;
}

export const REQUIRED_COLUMNS = ['date', 'odometer', 'volume', 'fullTank'] as const;

export const WAYWISER_HEADERS = {
  vehicle: ['Vehicle'],
  date: ['Date'],
  odometer: ['Odometer'],
  volume: ['Volume'],
  cost: ['Cost'],
  fullTank: ['Full tank'],
  missed: ['Missed previous'],
  note: ['Note'],
};

export const FUEL_CSV_FORMATS: FuelCsvFormat[] = [
  { name: 'Waywiser', headers: WAYWISER_HEADERS },
  {
    name: 'Fuelio',
    headers: {
      date: ['Data', 'Date'],
      odometer: ['Odo'],
      volume: ['Fuel'],
      cost: ['Price'],
      fullTank: ['Full'],
      missed: ['Missed'],
      note: ['Notes'],
      tankNumber: ['TankNumber'],
    },
  },
  {
    name: 'Fuelly',
    headers: {
      vehicle: ['car_name'],
      date: ['fuelup_date'],
      odometer: ['odometer'],
      tripDistance: ['km', 'miles'],
      volume: ['litres', 'liters', 'gallons'],
      cost: ['price'],
      fullTank: ['partial_fuelup'],
      missed: ['missed_fuelup'],
      note: ['notes'],
    },
    hasUnitPrice: true,
    hasPartialFlag: true,
  },
];

/** Returns the index of the first of `headerCells` that has one of `names`, or -1. */
export function findColumnIndex(headerCells: readonly string[], names: readonly string[]): number {
  const keys = names.map(getHeaderKey);
  return headerCells.findIndex((cell) => keys.includes(getHeaderKey(cell)));
}

function getHeaderKey(header: string): string {
  return header.normalize('NFKC').split('(')[0].toLowerCase().replace(/[\s_]/g, '');
}
