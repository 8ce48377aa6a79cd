import type { SqlDriver } from '@/adapters/types';
import type { MaintenanceRecord, MaintenanceTask } from '@/lib/models';
import { getFirstRow, insertRow, updateRow } from './rows';

/** Lists a vehicle's tasks in the order of their creation. */
export function listMaintenanceTasks(
  sql: SqlDriver,
  vehicleId: string,
): Promise<MaintenanceTask[]> {
  return sql.getAll('SELECT * FROM maintenanceTasks WHERE vehicleId = ? ORDER BY rowid', [
    vehicleId,
  ]);
}

export function getMaintenanceTask(
  sql: SqlDriver,
  taskId: string,
): Promise<MaintenanceTask | null> {
  return getFirstRow(sql, 'SELECT * FROM maintenanceTasks WHERE id = ?', [taskId]);
}

export function insertMaintenanceTask(sql: SqlDriver, task: MaintenanceTask): Promise<void> {
  return insertRow(sql, 'maintenanceTasks', task);
}

export function updateMaintenanceTask(
  sql: SqlDriver,
  taskId: string,
  changes: Partial<Omit<MaintenanceTask, 'id' | 'vehicleId'>>,
): Promise<void> {
  return updateRow(sql, 'maintenanceTasks', taskId, changes);
}

/** Deletes a task with its records. */
export async function deleteMaintenanceTask(sql: SqlDriver, taskId: string): Promise<void> {
  await sql.run('DELETE FROM maintenanceTasks WHERE id = ?', [taskId]);
}

/** Lists the records of all of a vehicle's tasks, newest first: by date, then by odometer. */
export function listMaintenanceRecords(
  sql: SqlDriver,
  vehicleId: string,
): Promise<MaintenanceRecord[]> {
  return sql.getAll(
    `SELECT records.* FROM maintenanceRecords AS records
     JOIN maintenanceTasks AS tasks ON tasks.id = records.taskId
     WHERE tasks.vehicleId = ?
     ORDER BY records.date DESC, records.odometerM DESC`,
    [vehicleId],
  );
}

export function getMaintenanceRecord(
  sql: SqlDriver,
  recordId: string,
): Promise<MaintenanceRecord | null> {
  return getFirstRow(sql, 'SELECT * FROM maintenanceRecords WHERE id = ?', [recordId]);
}

export function insertMaintenanceRecord(sql: SqlDriver, record: MaintenanceRecord): Promise<void> {
  return insertRow(sql, 'maintenanceRecords', record);
}

export function updateMaintenanceRecord(
  sql: SqlDriver,
  recordId: string,
  changes: Partial<Omit<MaintenanceRecord, 'id' | 'taskId'>>,
): Promise<void> {
  return updateRow(sql, 'maintenanceRecords', recordId, changes);
}

export async function deleteMaintenanceRecord(sql: SqlDriver, recordId: string): Promise<void> {
  await sql.run('DELETE FROM maintenanceRecords WHERE id = ?', [recordId]);
}
