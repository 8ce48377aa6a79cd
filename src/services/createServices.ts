import type { DeviceAdapters } from '@/adapters/types';
import { createDatabase, type Database } from '@/db/database';
import { createSettingsStore, type SettingsStore } from './settingsStore';

export interface Services {
  adapters: DeviceAdapters;
  database: Database;
  settings: SettingsStore;
}

export function createServices(adapters: DeviceAdapters): Services {
  const database = createDatabase(adapters.openSqlDriver);
  const settings = createSettingsStore(adapters);
  return { adapters, database, settings };
}
