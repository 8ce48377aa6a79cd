import type { MaintenanceRecord, MaintenanceTask } from '@/lib/models';

export function buildTask(overrides: Partial<MaintenanceTask> = {}): MaintenanceTask {
  return {
    id: 'task-1',
    vehicleId: 'vehicle-1',
    name: 'Chain lube',
    intervalM: 600_000,
    intervalMonths: null,
    baselineDate: '2026-01-01',
    baselineOdometerM: 12_000_000,
    ...overrides,
  };
}

export function buildRecord(overrides: Partial<MaintenanceRecord> = {}): MaintenanceRecord {
  return {
    id: 'record-1',
    taskId: 'task-1',
    date: '2026-06-15',
    odometerM: 12_000_000,
    cost: null,
    note: null,
    ...overrides,
  };
}
