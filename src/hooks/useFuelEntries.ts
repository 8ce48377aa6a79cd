import type { UseQueryResult } from '@tanstack/react-query';
import type { SqlDriver } from '@/adapters/types';
import { getFuelEntry, listFuelEntries } from '@/db/fuelEntryRepository';
import { getVehicle } from '@/db/vehicleRepository';
import type { FuelEntry, VehicleWithTotals } from '@/lib/models';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface FillUpFormData {
  vehicle: VehicleWithTotals;
  entries: FuelEntry[];
  /** Null for a new entry. */
  editedEntry: FuelEntry | null;
}

/** A vehicle's entries, oldest first. */
export function useFuelEntries(vehicleId: string): UseQueryResult<FuelEntry[]> {
  return useDatabaseQuery(['fuelEntries', vehicleId], (sql) => listFuelEntries(sql, vehicleId));
}

export function useNewFillUpData(vehicleId: string): UseQueryResult<FillUpFormData | null> {
  return useDatabaseQuery(['newFillUp', vehicleId], (sql) => readFormData(sql, vehicleId, null));
}

export function useEditedFillUpData(entryId: string): UseQueryResult<FillUpFormData | null> {
  return useDatabaseQuery(['editedFillUp', entryId], async (sql) => {
    const entry = await getFuelEntry(sql, entryId);
    return entry && readFormData(sql, entry.vehicleId, entry);
  });
}

async function readFormData(
  sql: SqlDriver,
  vehicleId: string,
  editedEntry: FuelEntry | null,
): Promise<FillUpFormData | null> {
  const vehicle = await getVehicle(sql, vehicleId);
  return vehicle && { vehicle, entries: await listFuelEntries(sql, vehicleId), editedEntry };
}
