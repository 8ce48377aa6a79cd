import type { UseQueryResult } from '@tanstack/react-query';
import { listVehicles } from '@/db/vehicleRepository';
import type { VehicleWithTotals } from '@/lib/models';
import { useDatabaseQuery } from './useDatabaseQuery';

/** All vehicles, archived ones included. */
export function useVehicles(): UseQueryResult<VehicleWithTotals[]> {
  return useDatabaseQuery(['vehicles'], listVehicles);
}

export function useVehicle(vehicleId: string): UseQueryResult<VehicleWithTotals | null> {
  return useDatabaseQuery(
    ['vehicle', vehicleId],
    async (sql) => (await listVehicles(sql)).find((vehicle) => vehicle.id === vehicleId) ?? null,
  );
}
