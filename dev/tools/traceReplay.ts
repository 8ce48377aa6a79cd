import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';
import { createDatabase } from '@/db/database';
import { getRide } from '@/db/rideRepository';
import { insertVehicle } from '@/db/vehicleRepository';
import type { Fix, RideTotals } from '@/lib/models';
import { createRideRecorder } from '@/services/rideRecorder/rideRecorder';
import { createSettingsStore } from '@/services/settingsStore';
import { buildVehicle } from '@test/builders/records';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';

/** Assumed for a row without accuracy: a phone under open sky. */
const DEFAULT_ACCURACY_M = 5;

const traceRowSchema = z.object({
  timestampMs: z.number(),
  lat: z.number(),
  lon: z.number(),
  speedMps: z.number().nullish(),
  accuracyM: z.number().nullish(),
  altitudeM: z.number().nullish(),
});

function parseTrace(csvText: string): Fix[] {
  const { data: rows } = Papa.parse(csvText, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: 'greedy',
    transform: (value) => value.trim(),
    transformHeader: (header) => header.trim(),
  });
  if (rows.length === 0) throw new Error('The trace has no rows');
  return rows.map((row, index) => {
    const { data, error } = traceRowSchema.safeParse(row);
    if (error) throw new Error(`Row ${index + 1}: ${error.issues[0].path.join()} is not a number`);
    return {
      ...data,
      timestampMs: Math.round(data.timestampMs),
      speedMps: data.speedMps ?? null,
      accuracyM: data.accuracyM ?? DEFAULT_ACCURACY_M,
      altitudeM: data.altitudeM ?? null,
      headingDeg: null,
    };
  });
}

/** Feeds a trace to the recorder in file order, one fix a delivery, and returns the saved totals. */
export async function replayTraceFile(filePath: string): Promise<RideTotals> {
  const fixes = parseTrace(readFileSync(filePath, 'utf8'));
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
