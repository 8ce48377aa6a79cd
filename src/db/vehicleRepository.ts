import type { SqlDriver } from '@/adapters/types';
import type { Vehicle, VehicleWithTotals } from '@/lib/models';
import { getUnsavedRide } from './rideRepository';
import { insertRow, updateRow } from './rows';

type VehicleRow = Omit<VehicleWithTotals, 'motorised' | 'archived' | 'totalOdometerM'> & {
  motorised: number;
  archived: number;
};

/** Lists all vehicles, archived ones included, oldest first. */
export async function listVehicles(sql: SqlDriver): Promise<VehicleWithTotals[]> {
  const rows = await sql.getAll<VehicleRow>(`
    SELECT vehicles.*, count(rides.rideKey) AS rideCount, total(rides.distanceM) AS appDistanceM
    FROM vehicles LEFT JOIN rides ON rides.vehicleId = vehicles.id AND rides.isSaved = 1
    GROUP BY vehicles.id
    ORDER BY vehicles.createdAt, vehicles.rowid
  `);
  return rows.map((row) => ({
    ...row,
    motorised: row.motorised === 1,
    archived: row.archived === 1,
    totalOdometerM: row.startOdometerM + row.appDistanceM,
  }));
}

export async function getVehicle(
  sql: SqlDriver,
  vehicleId: string,
): Promise<VehicleWithTotals | null> {
  return (await listVehicles(sql)).find(({ id }) => id === vehicleId) ?? null;
}

export function insertVehicle(sql: SqlDriver, vehicle: Vehicle): Promise<void> {
  return insertRow(sql, 'vehicles', vehicle);
}

type VehicleChanges = Partial<Omit<Vehicle, 'id' | 'createdAt'>>;

export function updateVehicle(
  sql: SqlDriver,
  vehicleId: string,
  changes: VehicleChanges,
): Promise<void> {
  return updateRow(sql, 'vehicles', vehicleId, changes);
}

/**
 * Moves `startOdometerM` so that the total odometer equals the dashboard's `readingM`. The dashboard
 * already includes an unsaved ride, so that ride counts as recorded distance here.
 * Throws a `RangeError` if `readingM` is below the recorded distance.
 */
export async function setOdometer(
  sql: SqlDriver,
  vehicleId: string,
  readingM: number,
  readAtMs: number,
): Promise<void> {
  const recordedDistanceM = await getRecordedDistanceM(sql, vehicleId);
  if (readingM < recordedDistanceM) {
    throw new RangeError(`readingM ${readingM} is below the recorded ${recordedDistanceM} m`);
  }
  await updateVehicle(sql, vehicleId, {
    startOdometerM: readingM - recordedDistanceM,
    odometerReadAt: new Date(readAtMs).toISOString(),
  });
}

/** Sums the distance of a vehicle's rides, an unsaved one included. */
export async function getRecordedDistanceM(sql: SqlDriver, vehicleId: string): Promise<number> {
  const [{ distanceM }] = await sql.getAll<{ distanceM: number }>(
    'SELECT total(distanceM) AS distanceM FROM rides WHERE vehicleId = ?',
    [vehicleId],
  );
  return distanceM;
}

async function assertNoUnsavedRide(sql: SqlDriver, vehicleId: string): Promise<void> {
  if ((await getUnsavedRide(sql))?.vehicleId === vehicleId) {
    throw new Error(`Vehicle ${vehicleId} has an unsaved ride`);
  }
}

export async function archiveVehicle(sql: SqlDriver, vehicleId: string): Promise<void> {
  await assertNoUnsavedRide(sql, vehicleId);
  await updateVehicle(sql, vehicleId, { archived: true });
}

/** Deletes a vehicle with its rides, fuel entries, maintenance tasks and maintenance records. */
export async function deleteVehicle(sql: SqlDriver, vehicleId: string): Promise<void> {
  await assertNoUnsavedRide(sql, vehicleId);
  await sql.run('DELETE FROM vehicles WHERE id = ?', [vehicleId]);
}
