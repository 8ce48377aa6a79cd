import type { SqlDriver } from '@/adapters/types';
import type { MonthlyDistance } from '@/lib/vehicles/monthlyDistances';

/** Figures over a vehicle's saved rides; all are 0 without rides. */
export interface VehicleStatistics {
  movingTimeS: number;
  avgSpeedMps: number;
  longestRideM: number;
  maxSpeedMps: number;
  /** Only months with rides, oldest first. */
  monthlyDistances: MonthlyDistance[];
}

export async function getVehicleStatistics(
  sql: SqlDriver,
  vehicleId: string,
): Promise<VehicleStatistics> {
  // An imported ride without times has a distance but no moving time, and so no average speed.
  const [totals] = await sql.getAll<Omit<VehicleStatistics, 'monthlyDistances'>>(
    `SELECT total(movingTimeS) AS movingTimeS,
       ifnull(total(distanceM) FILTER (WHERE movingTimeS > 0) / total(movingTimeS), 0) AS avgSpeedMps,
       ifnull(max(distanceM), 0) AS longestRideM,
       ifnull(max(maxSpeedMps), 0) AS maxSpeedMps
     FROM rides WHERE vehicleId = ? AND isSaved = 1`,
    [vehicleId],
  );
  // The digits of startedAt are the local time of the ride; strftime would convert them to UTC.
  const monthlyDistances = await sql.getAll<MonthlyDistance>(
    `SELECT substr(startedAt, 1, 7) AS month, total(distanceM) AS distanceM
     FROM rides WHERE vehicleId = ? AND isSaved = 1
     GROUP BY month ORDER BY month`,
    [vehicleId],
  );
  return { ...totals, monthlyDistances };
}

/** The numbers of records that are deleted with a vehicle, apart from its rides. */
export interface VehicleRecordCounts {
  fuelEntryCount: number;
  maintenanceTaskCount: number;
  maintenanceRecordCount: number;
}

export async function countVehicleRecords(
  sql: SqlDriver,
  vehicleId: string,
): Promise<VehicleRecordCounts> {
  const [counts] = await sql.getAll<VehicleRecordCounts>(
    `SELECT (SELECT count(*) FROM fuelEntries WHERE vehicleId = ?) AS fuelEntryCount,
       count(DISTINCT tasks.id) AS maintenanceTaskCount,
       count(records.id) AS maintenanceRecordCount
     FROM maintenanceTasks AS tasks
     LEFT JOIN maintenanceRecords AS records ON records.taskId = tasks.id
     WHERE tasks.vehicleId = ?`,
    [vehicleId, vehicleId],
  );
  return counts;
}
