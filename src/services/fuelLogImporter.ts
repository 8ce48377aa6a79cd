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
import { parseCalendarDate } from '@/lib/time';
import type { Services } from './createServices';
import { createCheckpoint, type TransferOptions } from './dataTransfer';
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

/** Returns the id of the vehicle of `plan`, which it inserts first if it is new. */
async function ensureVehicle(
  sql: SqlDriver,
  { vehicle }: ImportPlan,
  adapters: Pick<DeviceAdapters, 'createId' | 'getNowMs'>,
): Promise<string> {
  if ('id' in vehicle) return vehicle.id;
  const id = adapters.createId();
  const createdAt = new Date(adapters.getNowMs()).toISOString();
  await insertVehicle(sql, {
    ...vehicle,
    id,
    motorised: true,
    startOdometerM: 0,
    odometerReadAt: null,
    archived: false,
    createdAt,
  });
  return id;
}

/** Carries out `plans` in one transaction. If it rejects, nothing has changed. */
export function importFuelLog(
  { adapters, database }: Pick<Services, 'adapters' | 'database'>,
  plans: readonly ImportPlan[],
  options: TransferOptions = {},
): Promise<void> {
  const checkpoint = createCheckpoint(options);
  const entryCount = plans.flatMap((plan) => plan.newFillUps).length;
  let savedCount = 0;

  return database.write(async (sql) => {
    for (const plan of plans) {
      const vehicleId = await ensureVehicle(sql, plan, adapters);
      const lastFillUp = plan.newFillUps.at(-1);
      if (lastFillUp && plan.odometerAfterM > plan.odometerBeforeM) {
        const readAtMs = parseCalendarDate(lastFillUp.date).getTime();
        await setOdometer(sql, vehicleId, plan.odometerAfterM, readAtMs);
      }
      for (const { id } of plan.entriesToMark) {
        await updateFuelEntry(sql, id, { hasMissedPreviousEntry: true });
      }
      for (const fillUp of plan.newFillUps) {
        const id = getImportedEntryId(vehicleId, fillUp);
        await insertFuelEntry(sql, { ...fillUp, id, vehicleId });
        await checkpoint(++savedCount / entryCount);
      }
    }
  });
}
