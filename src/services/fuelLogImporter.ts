import type { DeviceAdapters, FileAdapter, FileReference, SqlDriver } from '@/adapters/types';
import { insertFuelEntry, listFuelEntries, updateFuelEntry } from '@/db/fuelEntryRepository';
import {
  getRecordedDistanceM,
  insertVehicle,
  listVehicles,
  setOdometer,
} from '@/db/vehicleRepository';
import { inferConventions, type Question } from '@/lib/fuelCsv/conventions';
import { type FuelTable, readFuelTable } from '@/lib/fuelCsv/fuelTable';
import type { ImportPlan, StoredVehicle } from '@/lib/fuelCsv/importPlan';
import { getImportedEntryId } from '@/lib/fuelCsv/storedFillUps';
import type { CalendarDate } from '@/lib/models';
import { readTextFile } from './textFiles';

/** Holds the row limit at 500 bytes a row; Fuelio's rows take about 200. */
const MAX_FILE_SIZE_MB = 5;

export interface FuelLogFile {
  table: FuelTable;
  questions: Question[];
  /** The day of reading, after which no fill-up can be dated. */
  today: CalendarDate;
}

/** Throws an `UnsupportedFileError` if `file` is not a fuel log. */
export async function readFuelLogFile(
  files: FileAdapter,
  file: FileReference,
  today: CalendarDate,
): Promise<FuelLogFile> {
  const table = readFuelTable(await readTextFile(files, file, MAX_FILE_SIZE_MB));
  return { table, questions: inferConventions(table, today), today };
}

export async function listStoredVehicles(sql: SqlDriver): Promise<StoredVehicle[]> {
  const storedVehicles: StoredVehicle[] = [];
  for (const vehicle of await listVehicles(sql)) {
    storedVehicles.push({
      vehicle,
      odometerM: vehicle.startOdometerM + (await getRecordedDistanceM(sql, vehicle.id)),
      entries: await listFuelEntries(sql, vehicle.id),
    });
  }
  return storedVehicles;
}

/** Call within one transaction, so that a failure leaves nothing of the file behind. */
export async function writeImportPlans(
  sql: SqlDriver,
  plans: readonly ImportPlan[],
  adapters: Pick<DeviceAdapters, 'createId' | 'getNowMs'>,
): Promise<void> {
  for (const plan of plans) {
    const vehicleId = 'id' in plan.vehicle ? plan.vehicle.id : adapters.createId();
    if (!('id' in plan.vehicle)) {
      await insertVehicle(sql, {
        ...plan.vehicle,
        id: vehicleId,
        motorised: true,
        startOdometerM: 0,
        archived: false,
        createdAt: new Date(adapters.getNowMs()).toISOString(),
      });
    }
    if (plan.odometerAfterM > plan.odometerBeforeM) {
      await setOdometer(sql, vehicleId, plan.odometerAfterM);
    }
    for (const fillUp of plan.newFillUps) {
      await insertFuelEntry(sql, {
        ...fillUp,
        id: getImportedEntryId(vehicleId, fillUp),
        vehicleId,
      });
    }
    for (const { id } of plan.entriesToMark) {
      await updateFuelEntry(sql, id, { hasMissedPreviousEntry: true });
    }
  }
}
