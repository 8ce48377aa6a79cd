import { buildRide, buildVehicle } from './records';

/** A backup as another program would write it: only the required fields of version 1. */
export function buildBackup(overrides: Record<string, unknown> = {}) {
  return {
    version: 1,
    exportedAt: '2027-01-10T18:30:00.000Z',
    vehicles: [{ ...buildVehicle(), odometerReadAt: undefined, tankCapacityL: undefined }],
    rides: [buildRide({ routeId: 'route-1' })],
    trackPoints: [0, 1, 2].map((seq) => buildBackupPoint({ seq, lat: 47 + seq / 100 })),
    fuelEntries: [buildBackupFuelEntry()],
    routes: [
      {
        id: 'route-1',
        name: 'Lake loop',
        points: [
          { lat: 47, lon: 8 },
          { lat: 47.02, lon: 8 },
        ],
        lengthM: 2224,
        importedAt: '2027-01-02T10:00:00.000Z',
      },
    ],
    ...overrides,
  };
}

export function buildBackupPoint(overrides: Record<string, unknown> = {}) {
  return {
    rideId: 'ride-1',
    seq: 0,
    lat: 47,
    lon: 8,
    speedMps: 8.5,
    accuracyM: 5,
    timestamp: '2027-01-09T07:52:00.000Z',
    segment: 0,
    ...overrides,
  };
}

export function buildBackupFuelEntry(overrides: Record<string, unknown> = {}) {
  return {
    id: 'fuel-1',
    vehicleId: 'vehicle-1',
    date: '2027-01-09',
    volumeL: 15,
    cost: 27.5,
    odometerM: 12_005_000,
    fullTank: true,
    note: null,
    ...overrides,
  };
}

export function buildBackupTask(overrides: Record<string, unknown> = {}) {
  return {
    id: 'task-1',
    vehicleId: 'vehicle-1',
    name: 'Chain',
    intervalM: 500_000,
    baselineDate: '2027-01-01',
    baselineOdometerM: 12_000_000,
    ...overrides,
  };
}

/** A backup with a record of every collection, and settings. */
export function buildFullBackup(overrides: Record<string, unknown> = {}) {
  return buildBackup({
    settings: { theme: 'dark', units: 'imperial' },
    maintenanceTasks: [buildBackupTask()],
    maintenanceRecords: [
      { id: 'record-1', taskId: 'task-1', date: '2027-01-08', odometerM: 12_001_000 },
    ],
    ...overrides,
  });
}
