import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { FileReference } from '@/adapters/types';
import type { StoredVehicle } from '@/lib/fuelCsv/importPlan';
import { toCalendarDate } from '@/lib/time';
import { type FuelLogFile, listStoredVehicles, readFuelLogFile } from '@/services/fuelLogImporter';
import { useServices } from './useServices';

export interface FuelImportInput {
  logFile: FuelLogFile;
  storedVehicles: StoredVehicle[];
}

/** Reads a fuel log and the vehicles that it can go to, once for as long as it is previewed. */
export function useFuelLogFile(file: FileReference): UseQueryResult<FuelImportInput> {
  const { adapters, database } = useServices();
  return useQuery({
    queryKey: ['fuelLogFile', file.uri],
    queryFn: async () => ({
      logFile: await readFuelLogFile(adapters.files, file, toCalendarDate(adapters.getNowMs())),
      storedVehicles: await database.read(listStoredVehicles),
    }),
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    structuralSharing: false,
  });
}
