import type { UseQueryResult } from '@tanstack/react-query';
import { listFuelEntries } from '@/db/fuelEntryRepository';
import type { FuelEntry } from '@/lib/models';
import { useDatabaseQuery } from './useDatabaseQuery';

/** A vehicle's entries, oldest first. */
export function useFuelEntries(vehicleId: string): UseQueryResult<FuelEntry[]> {
  return useDatabaseQuery(['fuelEntries', vehicleId], (sql) => listFuelEntries(sql, vehicleId));
}
