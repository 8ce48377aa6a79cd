import type { Vehicle } from '@/lib/models';
import { getUniqueVehicleName, isVehicleNameTaken } from '@/lib/vehicles/vehicleName';
import {
  COLLECTIONS,
  type IdentifiedCollection,
  mapCollections,
  RECORD_NAMES,
  type RecordCounts,
  type SmallRecords,
} from './backupFormat';
import { type BackupHeader, createDamageError } from './backupParser';

/** What one pass over a backup keeps in memory: everything but the points of tracks and routes. */
export interface BackupIndex extends BackupHeader, SmallRecords {
  routes: { id: string; pointCount: number }[];
  pointCountsByRideId: Map<string, number>;
}

export interface StoredData {
  ids: Record<IdentifiedCollection, ReadonlySet<string>>;
  /** The names of the vehicles that are not archived. */
  takenVehicleNames: readonly string[];
}

interface VehicleRename {
  backupName: string;
  newName: string;
}

export interface MergePlan {
  newRecords: Pick<BackupIndex, IdentifiedCollection>;
  newCounts: RecordCounts;
  skippedCounts: RecordCounts;
  renames: VehicleRename[];
  restoresSettings: boolean;
}

function assertUniqueIds(index: BackupIndex): void {
  for (const collection of COLLECTIONS) {
    if (collection === 'trackPoints') continue;
    const records = index[collection];
    if (new Set(records.map(({ id }) => id)).size < records.length) {
      throw createDamageError(`two ${RECORD_NAMES[collection]}s have the same id`);
    }
  }
}

/** Returns the ids that `collection` holds after the merge. */
function getMergedIds(
  index: BackupIndex,
  stored: StoredData,
  collection: IdentifiedCollection,
): Set<string> {
  return new Set([...stored.ids[collection], ...index[collection].map(({ id }) => id)]);
}

/** Throws if a record's parent is neither in the file nor stored. */
function assertParentsExist(index: BackupIndex, stored: StoredData): void {
  const references = [
    ['rides', 'vehicles', index.rides.map((ride) => ride.vehicleId)],
    ['fuelEntries', 'vehicles', index.fuelEntries.map((entry) => entry.vehicleId)],
    ['maintenanceTasks', 'vehicles', index.maintenanceTasks.map((task) => task.vehicleId)],
    ['maintenanceRecords', 'maintenanceTasks', index.maintenanceRecords.map((row) => row.taskId)],
    ['trackPoints', 'rides', [...index.pointCountsByRideId.keys()]],
  ] as const;
  for (const [child, parent, parentIds] of references) {
    const mergedIds = getMergedIds(index, stored, parent);
    if (!parentIds.every((id) => mergedIds.has(id))) {
      throw createDamageError(
        `a ${RECORD_NAMES[child]} belongs to a ${RECORD_NAMES[parent]} that is missing`,
      );
    }
  }
}

function renameVehicles(
  vehicles: readonly Vehicle[],
  storedNames: readonly string[],
): { vehicles: Vehicle[]; renames: VehicleRename[] } {
  const takenNames = [...storedNames];
  const backupNames = vehicles.filter(({ archived }) => !archived).map(({ name }) => name);
  const renames: VehicleRename[] = [];
  const uniqueVehicles = vehicles.map((vehicle) => {
    if (vehicle.archived) return vehicle;
    let { name } = vehicle;
    if (isVehicleNameTaken(name, takenNames)) {
      name = getUniqueVehicleName(name, [...takenNames, ...backupNames]);
      renames.push({ backupName: vehicle.name, newName: name });
    }
    takenNames.push(name);
    return { ...vehicle, name };
  });
  return { vehicles: uniqueVehicles, renames };
}

function countRecords(
  records: Pick<BackupIndex, IdentifiedCollection>,
  pointCounts: readonly number[],
): RecordCounts {
  return mapCollections((collection) =>
    collection === 'trackPoints'
      ? pointCounts.reduce((total, count) => total + count, 0)
      : records[collection].length,
  );
}

/** Decides what a merge by id adds. Throws `UnsupportedFileError` for an inconsistent backup. */
export function planMerge(index: BackupIndex, stored: StoredData): MergePlan {
  assertUniqueIds(index);
  assertParentsExist(index, stored);

  function listNewRecords<Key extends IdentifiedCollection>(collection: Key): BackupIndex[Key] {
    const storedIds = stored.ids[collection];
    return index[collection].filter(({ id }) => !storedIds.has(id)) as BackupIndex[Key];
  }

  const routeIds = getMergedIds(index, stored, 'routes');
  const { vehicles, renames } = renameVehicles(
    listNewRecords('vehicles'),
    stored.takenVehicleNames,
  );
  const newRecords = {
    vehicles,
    // Deleting a route keeps its rides, so a missing route is not an error.
    rides: listNewRecords('rides').map((ride) =>
      ride.routeId === null || routeIds.has(ride.routeId) ? ride : { ...ride, routeId: null },
    ),
    fuelEntries: listNewRecords('fuelEntries'),
    routes: listNewRecords('routes'),
    maintenanceTasks: listNewRecords('maintenanceTasks'),
    maintenanceRecords: listNewRecords('maintenanceRecords'),
  };
  const fileCounts = countRecords(index, [...index.pointCountsByRideId.values()]);
  const newCounts = countRecords(
    newRecords,
    newRecords.rides.map(({ id }) => index.pointCountsByRideId.get(id) ?? 0),
  );
  return {
    newRecords,
    newCounts,
    skippedCounts: mapCollections((collection) => fileCounts[collection] - newCounts[collection]),
    renames,
    restoresSettings: index.settings !== undefined && stored.ids.vehicles.size === 0,
  };
}
