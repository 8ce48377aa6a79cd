import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SqlDriver } from '@/adapters/types';
import { getFuelEntry, listFuelEntries } from '@/db/fuelEntryRepository';
import { getVehicle } from '@/db/vehicleRepository';
import type { FuelEntry, VehicleWithTotals } from '@/lib/models';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServices } from './useServices';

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
  return useFormQuery(['newFillUp', vehicleId], (sql) => readFormData(sql, vehicleId, null));
}

export function useEditedFillUpData(entryId: string): UseQueryResult<FillUpFormData | null> {
  return useFormQuery(['editedFillUp', entryId], async (sql) => {
    const entry = await getFuelEntry(sql, entryId);
    return entry && readFormData(sql, entry.vehicleId, entry);
  });
}

/** Not cached between visits: a form keeps its first data as default values, even if stale. */
function useFormQuery<Data>(
  queryKey: QueryKey,
  read: (sql: SqlDriver) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({ queryKey, queryFn: () => database.read(read), gcTime: 0 });
}

async function readFormData(
  sql: SqlDriver,
  vehicleId: string,
  editedEntry: FuelEntry | null,
): Promise<FillUpFormData | null> {
  const vehicle = await getVehicle(sql, vehicleId);
  return vehicle && { vehicle, entries: await listFuelEntries(sql, vehicleId), editedEntry };
}
