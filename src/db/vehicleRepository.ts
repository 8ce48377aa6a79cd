import type { SqlDriver } from '@/adapters/types';
import type { Vehicle, VehicleWithTotals } from '@/lib/models';
import { insertRow } from './rows';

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

export function insertVehicle(sql: SqlDriver, vehicle: Vehicle): Promise<void> {
  return insertRow(sql, 'vehicles', vehicle);
}
