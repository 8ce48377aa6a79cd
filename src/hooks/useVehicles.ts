import type { UseQueryResult } from '@tanstack/react-query';
import {
  getRecordedDistanceM,
  getVehicle,
  listVehicles,
  setOdometer,
} from '@/db/vehicleRepository';
import {
  countVehicleRecords,
  getVehicleStatistics,
  type VehicleRecordCounts,
  type VehicleStatistics,
} from '@/db/vehicleStatisticsRepository';
import type { VehicleWithTotals } from '@/lib/models';
import { type Action, useDatabaseAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServices } from './useServices';

export const VEHICLES_QUERY_KEY = ['vehicles'];

/** All vehicles, archived ones included. */
export function useVehicles(): UseQueryResult<VehicleWithTotals[]> {
  return useDatabaseQuery(VEHICLES_QUERY_KEY, listVehicles);
}

/** The vehicles that can take a ride; undefined while they load. */
export function useActiveVehicles(): VehicleWithTotals[] | undefined {
  return useVehicles().data?.filter(({ archived }) => !archived);
}

export function useVehicle(vehicleId: string): UseQueryResult<VehicleWithTotals | null> {
  return useDatabaseQuery(['vehicle', vehicleId], (sql) => getVehicle(sql, vehicleId));
}

export function useVehicleStatistics(vehicleId: string): UseQueryResult<VehicleStatistics> {
  return useDatabaseQuery(['vehicleStatistics', vehicleId], (sql) =>
    getVehicleStatistics(sql, vehicleId),
  );
}

export function useVehicleRecordCounts(vehicleId: string): UseQueryResult<VehicleRecordCounts> {
  return useDatabaseQuery(['vehicleRecordCounts', vehicleId], (sql) =>
    countVehicleRecords(sql, vehicleId),
  );
}

/** Takes a validated reading in metres, which rounding may have left below the recorded distance. */
export function useSetOdometer(vehicleId: string): Action<number> {
  const { getNowMs } = useServices().adapters;
  return useDatabaseAction(
    async (sql, readingM: number) => {
      const recordedDistanceM = await getRecordedDistanceM(sql, vehicleId);
      await setOdometer(sql, vehicleId, Math.max(readingM, recordedDistanceM), getNowMs());
    },
    { successMessage: 'Odometer updated' },
  );
}
