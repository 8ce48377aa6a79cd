import { type Conventions, inferConventions, resolveConventions } from '@/lib/fuelCsv/conventions';
import { readFuelTable } from '@/lib/fuelCsv/fuelTable';
import { parseVehicleLogs } from '@/lib/fuelCsv/vehicleLogs';

export const IMPORT_DAY = '2027-01-11';

export function buildWaywiserCsv(rows: string[]) {
  return ['Date,Odometer (km),Volume (L),Cost,Full tank,Missed previous,Note', ...rows].join('\n');
}

export function buildFuelioCsv(rows: string[], { distance = 'km', volume = 'litres' } = {}) {
  return [
    '"## Vehicle"',
    '"Name","DistUnit","FuelUnit","Tank1Capacity"',
    '"Octavia","0","0","50.0"',
    '"## Log"',
    `"Data","Odo (${distance})","Fuel (${volume})","Full","Price (optional)","Notes (optional)","Missed","TankNumber"`,
    ...rows,
    '"## Costs"',
    '"CostTitle","Date","Odo","Cost"',
    '"Tyres","2026-02-01 10:00","1200","400.0"',
  ].join('\n');
}

export function buildFuellyCsv(rows: string[], { distance = 'km', volume = 'litres' } = {}) {
  return [
    `car_name,  odometer, ${distance}, ${volume}, price, fuelup_date, notes, missed_fuelup, partial_fuelup`,
    ...rows,
  ].join('\n');
}

/** Parses `text` as the import does; `answers` stand for the rider's replies to its questions. */
export function parseFuelCsv(text: string, answers: Partial<Conventions> = {}) {
  const table = readFuelTable(text);
  const conventions = resolveConventions(inferConventions(table, IMPORT_DAY), answers);
  if (!conventions) throw new Error('answers leave a question open');
  return parseVehicleLogs(table, conventions, IMPORT_DAY);
}

export function parseFillUps(text: string, answers?: Partial<Conventions>) {
  return parseFuelCsv(text, answers)[0].rows.map((row) => row.fillUp);
}
