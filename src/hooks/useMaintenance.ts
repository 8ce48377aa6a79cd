import type { UseQueryResult } from '@tanstack/react-query';
import type { SqlDriver } from '@/adapters/types';
import {
  getMaintenanceRecord,
  getMaintenanceTask,
  listMaintenanceRecords,
  listMaintenanceTasks,
} from '@/db/maintenanceRepository';
import { getVehicle } from '@/db/vehicleRepository';
import {
  listTaskProgress,
  type MaintenanceLog,
  type TaskProgress,
} from '@/lib/maintenance/taskProgress';
import type { MaintenanceRecord, MaintenanceTask, VehicleWithTotals } from '@/lib/models';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

interface TaskWithVehicle {
  task: MaintenanceTask;
  vehicle: VehicleWithTotals;
}

async function getTaskWithVehicle(sql: SqlDriver, taskId: string): Promise<TaskWithVehicle | null> {
  const task = await getMaintenanceTask(sql, taskId);
  const vehicle = task && (await getVehicle(sql, task.vehicleId));
  return vehicle && { task, vehicle };
}

export function useMaintenanceLog(vehicleId: string): UseQueryResult<MaintenanceLog> {
  return useDatabaseQuery(['maintenanceLog', vehicleId], async (sql) => ({
    tasks: await listMaintenanceTasks(sql, vehicleId),
    records: await listMaintenanceRecords(sql, vehicleId),
  }));
}

/** Undefined while loading, and for a vehicle without tasks. */
export function useMostUrgentTask(vehicleId: string, odometerM: number): TaskProgress | undefined {
  const log = useMaintenanceLog(vehicleId).data;
  const date = useToday();
  return log && listTaskProgress(log, { date, odometerM })[0];
}

export function useMaintenanceTask(taskId: string): UseQueryResult<TaskWithVehicle | null> {
  return useDatabaseQuery(['maintenanceTask', taskId], (sql) => getTaskWithVehicle(sql, taskId));
}

export function useMaintenanceRecord(
  recordId: string,
): UseQueryResult<(TaskWithVehicle & { record: MaintenanceRecord }) | null> {
  return useDatabaseQuery(['maintenanceRecord', recordId], async (sql) => {
    const record = await getMaintenanceRecord(sql, recordId);
    const owners = record && (await getTaskWithVehicle(sql, record.taskId));
    return owners && { ...owners, record };
  });
}
