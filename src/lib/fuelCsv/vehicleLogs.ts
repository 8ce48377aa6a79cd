import { convertFromUnit, VOLUME_UNITS } from '@/lib/format/units';
import type { CalendarDate } from '@/lib/models';
import { UnsupportedFileError } from '@/lib/unsupportedFileError';
import { MAX_FUEL_VOLUME_L } from '@/lib/vehicles/limits';
import { normalizeVehicleName } from '@/lib/vehicles/vehicleName';
import type { Conventions } from './conventions';
import { unescapeFormula } from './formulaEscape';
import type { FuelTable } from './fuelTable';
import { type FillUpRow, parseRow, parseVolume, type SkippedRow } from './parseRow';

/** Each vehicle takes a section of the preview. */
const MAX_VEHICLE_COUNT = 30;

const DEFAULT_VEHICLE_NAME = 'Imported vehicle';

/** The rows of one vehicle, in file order. */
export interface VehicleLog {
  vehicleName: string;
  tankCapacityL: number | null;
  rows: FillUpRow[];
  skippedRows: SkippedRow[];
}

/** Returns at least one log, each with a usable row, or throws an `UnsupportedFileError`. */
export function parseVehicleLogs(
  table: FuelTable,
  conventions: Conventions,
  today: CalendarDate,
): VehicleLog[] {
  const context = { ...conventions, format: table.format, today };
  const tankCapacityL = parseTankCapacityL(table, conventions);
  // Rows that the rider appends to a single vehicle's log need not repeat its name.
  const names = new Set(table.rows.map(({ cells }) => cells.vehicle).filter((name) => name !== ''));
  const fallbackName = names.size === 1 ? [...names][0] : table.vehicleDetails.name;
  const logsByName = new Map<string, VehicleLog>();

  for (const tableRow of table.rows) {
    const vehicleName = cleanVehicleName(tableRow.cells.vehicle || fallbackName);
    const key = normalizeVehicleName(vehicleName);
    const log = logsByName.get(key) ?? { vehicleName, tankCapacityL, rows: [], skippedRows: [] };
    logsByName.set(key, log);
    const row = parseRow(tableRow, context);
    if ('fillUp' in row) log.rows.push(row);
    else log.skippedRows.push(row);
  }

  const allLogs = [...logsByName.values()];
  const logs = allLogs.filter((log) => log.rows.length > 0);
  // Rows such as a line of totals belong to no vehicle with a fill-up.
  const strayRows = allLogs.flatMap((log) => (log.rows.length > 0 ? [] : log.skippedRows));
  if (logs.length === 0) {
    throw new UnsupportedFileError(
      strayRows.length === 0
        ? 'This fuel log has no fill-ups.'
        : `None of its rows can be used. Row ${strayRows[0].rowNumber}: ${strayRows[0].reason}`,
    );
  }
  if (logs.length > MAX_VEHICLE_COUNT) {
    throw new UnsupportedFileError(
      `This fuel log has more than the limit of ${MAX_VEHICLE_COUNT} vehicles.`,
    );
  }
  logs[0].skippedRows = [...logs[0].skippedRows, ...strayRows];
  return logs;
}

function cleanVehicleName(text: string): string {
  const name = unescapeFormula(text).replace(/[\s\p{Cc}]+/gu, ' ');
  return name.trim().normalize('NFC') || DEFAULT_VEHICLE_NAME;
}

function parseTankCapacityL(table: FuelTable, { volumeUnit }: Conventions): number | null {
  const capacity = parseVolume(table.vehicleDetails.tankCapacity) ?? 0;
  const capacityL = convertFromUnit(capacity, VOLUME_UNITS[volumeUnit]);
  return capacityL > 0 && capacityL <= MAX_FUEL_VOLUME_L ? capacityL : null;
}
