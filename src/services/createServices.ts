import type { DeviceAdapters } from '@/adapters/types';
import { createDatabase, type Database } from '@/db/database';
import { createRideRecorder } from './rideRecorder/rideRecorder';
import type { RideRecorder } from './rideRecorder/types';
import { createSettingsStore, type SettingsStore } from './settingsStore';

export interface Services {
  adapters: DeviceAdapters;
  database: Database;
  settings: SettingsStore;
  rideRecorder: RideRecorder;
}

export function createServices(adapters: DeviceAdapters): Services {
  const database = createDatabase(adapters.openSqlDriver);
  const settings = createSettingsStore(adapters);
  const rideRecorder = createRideRecorder({ adapters, database, settings });
  return { adapters, database, settings, rideRecorder };
}
