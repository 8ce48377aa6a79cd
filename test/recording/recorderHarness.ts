import type { SqlDriver } from '@/adapters/types';
import { createDatabase } from '@/db/database';
import { getRide } from '@/db/rideRepository';
import { listTrackPoints } from '@/db/trackPointRepository';
import { insertVehicle } from '@/db/vehicleRepository';
import { getLineLengthM } from '@/lib/geo/distance';
import type { Fix, TrackPoint } from '@/lib/models';
import { splitSegments } from '@/lib/rides/splitSegments';
import type { Settings } from '@/lib/settings';
import { createRideRecorder } from '@/services/rideRecorder/rideRecorder';
import { createSettingsStore } from '@/services/settingsStore';
import { buildVehicle } from '@test/builders/records';
import { TRACE_START_MS } from '@test/builders/traces';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';
import { openInMemorySqlDriver } from '@test/fakes/inMemorySqlDriver';

export const VEHICLE_ID = buildVehicle().id;
export const RIDE_ID = 'ride-1';
export const NO_DETAILS = { title: null, note: null };

export function getTrackLengthM(points: TrackPoint[]) {
  return splitSegments(points).reduce((sum, segment) => sum + getLineLengthM(segment), 0);
}

function interceptStatements(sql: SqlDriver, intercept: (statement: string) => void): SqlDriver {
  return {
    execute: async (statements) => (intercept(statements), sql.execute(statements)),
    run: async (statement, values) => (intercept(statement), sql.run(statement, values)),
    getAll: async (statement, values) => (intercept(statement), sql.getAll(statement, values)),
  };
}

/** Returns a phone with one vehicle, a settable clock and a database whose statements can fail. */
export async function createPhone(storedSettings: Partial<Settings> = {}) {
  const sql = await openInMemorySqlDriver();
  let rideCount = 0;
  const adapters = createFakeAdapters({
    getNowMs: () => phone.nowMs,
    createId: () => `ride-${++rideCount}`,
  });

  const phone = {
    adapters,
    sql,
    nowMs: TRACE_START_MS,
    /** Runs before each statement of a recorder; throw to make the statement fail. */
    beforeStatement: (() => undefined) as (statement: string) => void,
    /** Starts the app afresh on the same storage. */
    launchRecorder() {
      const driver = interceptStatements(sql, (statement) => phone.beforeStatement(statement));
      const database = createDatabase(async () => driver);
      return createRideRecorder({ adapters, database, settings: createSettingsStore(adapters) });
    },
    /** Delivers each fix on its own, at its time. */
    async deliverFixes(fixes: Fix[], handleFixes = adapters.location.emitFixes) {
      for (const fix of fixes) {
        phone.nowMs = Math.max(phone.nowMs, fix.timestampMs);
        await handleFixes([fix]);
      }
    },
    /** Needs Jest's fake timers. */
    async advanceTime(durationMs: number) {
      phone.nowMs += durationMs;
      await jest.advanceTimersByTimeAsync(durationMs);
    },
    readRide: () => getRide(sql, RIDE_ID),
    readPoints: () => listTrackPoints(sql, RIDE_ID),
  };

  await createDatabase(async () => sql).write((driver) => insertVehicle(driver, buildVehicle()));
  await createSettingsStore(adapters).update(storedSettings);
  return phone;
}

export async function startRide(storedSettings: Partial<Settings> = {}) {
  const phone = await createPhone(storedSettings);
  const recorder = phone.launchRecorder();
  await recorder.start(VEHICLE_ID);
  return { phone, recorder };
}

/** Records a whole ride from `deliveries` through the service, and returns what it stored. */
export async function recordRide(deliveries: (Fix | Fix[])[], settings: Partial<Settings> = {}) {
  const { phone, recorder } = await startRide(settings);
  for (const delivery of deliveries) {
    const fixes = [delivery].flat();
    phone.nowMs = Math.max(phone.nowMs, ...fixes.map((fix) => fix.timestampMs));
    await phone.adapters.location.emitFixes(fixes);
  }
  await recorder.stop();
  return { ...(await phone.readRide())!, points: await phone.readPoints() };
}
