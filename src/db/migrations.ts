import type { SqlDriver } from '@/adapters/types';
import { runTransaction } from './transaction';

const INITIAL_SCHEMA = `
  CREATE TABLE vehicles (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    motorised INTEGER NOT NULL,
    startOdometerM REAL NOT NULL,
    odometerReadAt TEXT,
    tankCapacityL REAL,
    archived INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE routes (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    lengthM REAL NOT NULL,
    importedAt TEXT NOT NULL,
    turnCount INTEGER NOT NULL,
    isSparse INTEGER NOT NULL,
    thumbnail TEXT NOT NULL,
    -- Last, so that SQLite reads the other columns without its overflow pages.
    points TEXT NOT NULL
  );

  CREATE TABLE rides (
    rideKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    routeId TEXT REFERENCES routes (id) ON DELETE SET NULL,
    isSaved INTEGER NOT NULL,
    startedAtMs INTEGER NOT NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT NOT NULL,
    distanceM REAL NOT NULL,
    movingTimeS REAL NOT NULL,
    totalTimeS REAL NOT NULL,
    maxSpeedMps REAL NOT NULL,
    avgSpeedMps REAL NOT NULL,
    title TEXT,
    note TEXT,
    searchText TEXT NOT NULL,
    thumbnail TEXT NOT NULL
  );
  CREATE INDEX ridesByStart ON rides (isSaved, startedAtMs);
  CREATE INDEX ridesByVehicle ON rides (vehicleId, isSaved, startedAtMs, distanceM);
  CREATE INDEX ridesByRoute ON rides (routeId) WHERE routeId IS NOT NULL;

  CREATE TABLE trackPoints (
    rideKey INTEGER NOT NULL REFERENCES rides (rideKey) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    segment INTEGER NOT NULL,
    timestampMs INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    -- NUMERIC stores whole metres in one byte, where REAL takes eight.
    accuracyM NUMERIC NOT NULL,
    speedMps REAL,
    altitudeM REAL,
    PRIMARY KEY (rideKey, seq)
  ) WITHOUT ROWID;

  CREATE TABLE activeSession (
    singletonKey INTEGER PRIMARY KEY CHECK (singletonKey = 1),
    rideId TEXT NOT NULL REFERENCES rides (id),
    state TEXT NOT NULL,
    lastPointAtMs INTEGER,
    -- The recorder's state as JSON, with the fixes that are not yet counted.
    recording TEXT NOT NULL
  );

  CREATE TABLE fuelEntries (
    id TEXT PRIMARY KEY NOT NULL,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    volumeL REAL NOT NULL,
    cost REAL,
    odometerM REAL NOT NULL,
    fullTank INTEGER NOT NULL,
    hasMissedPreviousEntry INTEGER NOT NULL,
    note TEXT
  );
  CREATE INDEX fuelEntriesByVehicle ON fuelEntries (vehicleId, date, odometerM);

  CREATE TABLE maintenanceTasks (
    id TEXT PRIMARY KEY NOT NULL,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    intervalM REAL,
    intervalMonths INTEGER,
    baselineDate TEXT NOT NULL,
    baselineOdometerM REAL NOT NULL
  );
  CREATE INDEX maintenanceTasksByVehicle ON maintenanceTasks (vehicleId);

  CREATE TABLE maintenanceRecords (
    id TEXT PRIMARY KEY NOT NULL,
    taskId TEXT NOT NULL REFERENCES maintenanceTasks (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    odometerM REAL NOT NULL,
    cost REAL,
    note TEXT
  );
  CREATE INDEX maintenanceRecordsByTask ON maintenanceRecords (taskId, date, odometerM);
`;

/** The entry at index N migrates schema version N to N + 1. A released entry never changes. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** The database was written by a later release of the app. */
export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';
}

export async function migrateDatabase(sql: SqlDriver): Promise<void> {
  const [{ user_version: storedVersion }] = await sql.getAll<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(
      `Schema version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await runTransaction(sql, () =>
      sql.execute(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1};`),
    );
  }
}
