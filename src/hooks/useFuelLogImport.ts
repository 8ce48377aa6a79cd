import type { FileReference } from '@/adapters/types';
import type { ImportPlan, StoredVehicle } from '@/lib/fuelCsv/importPlan';
import { toCalendarDate } from '@/lib/time';
import {
  type FuelLogFile,
  importFuelLog,
  listStoredVehicles,
  readFuelLogFile,
} from '@/services/fuelLogImporter';
import { useServices } from './useServices';
import { type Transfer, useImmediateTransfer, useImportTransfer } from './useTransfer';

export interface FuelImportInput {
  logFile: FuelLogFile;
  storedVehicles: StoredVehicle[];
}

/** Reads a fuel log and the vehicles that it can go to. */
export function useFuelLogFile(file: FileReference): Transfer<FuelImportInput> {
  const { adapters, database } = useServices();
  return useImmediateTransfer(async () => ({
    logFile: await readFuelLogFile(adapters.files, file, toCalendarDate(adapters.getNowMs())),
    storedVehicles: await database.read(listStoredVehicles),
  }));
}

export function useFuelLogImport(plans: ImportPlan[]): Transfer<ImportPlan[]> {
  const services = useServices();
  return useImportTransfer(async (options) => {
    await importFuelLog(services, plans, options);
    return plans;
  });
}
