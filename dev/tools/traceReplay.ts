import { readFileSync } from 'node:fs';
import { ensureString } from 'ensure-string';
import { createDatabase } from '@/db/database';
import { getRide } from '@/db/rideRepository';
import { insertVehicle } from '@/db/vehicleRepository';
import type { RideTotals } from '@/lib/models';
import { createRideRecorder } from '@/services/rideRecorder/rideRecorder';
import { createSettingsStore } from '@/services/settingsStore';
import { buildVehicle } from '@test/builders/records';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';
import { parseTrace } from './parseTrace';

/** Feeds a trace to the recorder in file order, one fix a delivery, and returns the saved totals. */
export async function replayTraceFile(filePath: string): Promise<RideTotals> {
  const fixes = parseTrace(ensureString(readFileSync(filePath)));
  let nowMs = fixes[0].timestampMs;
  const rideId = 'replayed-ride';
  const adapters = createFakeAdapters({ getNowMs: () => nowMs, createId: () => rideId });
  const database = createDatabase(adapters.openSqlDriver);
  const settings = createSettingsStore(adapters);
  const recorder = createRideRecorder({ adapters, database, settings });
  const vehicle = buildVehicle();

  await database.write((sql) => insertVehicle(sql, vehicle));
  await recorder.start(vehicle.id);
  for (const fix of fixes) {
    nowMs = Math.max(nowMs, fix.timestampMs);
    await adapters.location.emitFixes([fix]);
  }
  await recorder.stop();
  await recorder.save({ title: null, note: null });

  const ride = await database.read((sql) => getRide(sql, rideId));
  if (ride === null) throw new Error(`The recorder saved no ride for ${filePath}`);
  const { distanceM, movingTimeS, totalTimeS, maxSpeedMps, avgSpeedMps } = ride;
  return { distanceM, movingTimeS, totalTimeS, maxSpeedMps, avgSpeedMps };
}
