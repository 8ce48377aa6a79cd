import type { SqlDriver } from '@/adapters/types';
import { compareFillUps, type FillUp } from '@/lib/fuel/fillUp';
import type { FuelEntry } from '@/lib/models';
import { getFirstRow, insertRow, updateRow } from './rows';

type FuelEntryRow = Omit<FuelEntry, 'fullTank' | 'hasMissedPreviousEntry'> & {
  fullTank: number;
  hasMissedPreviousEntry: number;
};

function toFuelEntry(row: FuelEntryRow): FuelEntry {
  return {
    ...row,
    fullTank: row.fullTank === 1,
    hasMissedPreviousEntry: row.hasMissedPreviousEntry === 1,
  };
}

/** Lists a vehicle's entries, oldest first. */
export async function listFuelEntries(sql: SqlDriver, vehicleId: string): Promise<FuelEntry[]> {
  const rows = await sql.getAll<FuelEntryRow>(
    'SELECT * FROM fuelEntries WHERE vehicleId = ? ORDER BY date, odometerM, rowid',
    [vehicleId],
  );
  return rows.map(toFuelEntry).sort(compareFillUps);
}

export async function getFuelEntry(sql: SqlDriver, id: string): Promise<FuelEntry | null> {
  const row = await getFirstRow<FuelEntryRow>(sql, 'SELECT * FROM fuelEntries WHERE id = ?', [id]);
  return row && toFuelEntry(row);
}

export function insertFuelEntry(sql: SqlDriver, entry: FuelEntry): Promise<void> {
  return insertRow(sql, 'fuelEntries', entry);
}

export function updateFuelEntry(
  sql: SqlDriver,
  id: string,
  changes: Partial<FillUp>,
): Promise<void> {
  return updateRow(sql, 'fuelEntries', id, changes);
}

export async function deleteFuelEntry(sql: SqlDriver, id: string): Promise<void> {
  await sql.run('DELETE FROM fuelEntries WHERE id = ?', [id]);
}
