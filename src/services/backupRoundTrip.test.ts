import fc from 'fast-check';
import type { SqlDriver } from '@/adapters/types';
import { insertFuelEntry } from '@/db/fuelEntryRepository';
import { insertMaintenanceRecord, insertMaintenanceTask } from '@/db/maintenanceRepository';
import { insertRide } from '@/db/rideRepository';
import { insertRoute } from '@/db/routeRepository';
import { insertTrackPoints } from '@/db/trackPointRepository';
import { insertVehicle } from '@/db/vehicleRepository';
import { encodeThumbnail } from '@/lib/geo/thumbnail';
import { VEHICLE_TYPES } from '@/lib/models';
import { createBackupHarness, dumpDatabase } from '@test/backupHarness';
import { exportBackup, shareBackup } from './dataExporter';

/** Adding 0 turns -0, which JSON cannot write, into 0. */
const number = (min: number, max: number) => fc.double({ min, max, noNaN: true }).map((n) => n + 0);
const list = <Item>(item: fc.Arbitrary<Item>) => fc.array(item, { maxLength: 3 });
const character = fc.constantFrom(...'"\'\\{}[],:;%?\n\t <&éß日🏍\u2028aZ0');
const text = fc.string({ unit: character });
const name = fc.string({ unit: character, maxLength: 10 }).map((middle) => `A${middle}Z`);
const timestampMs = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
const utcTime = timestampMs.map((ms) => new Date(ms).toISOString());
const offsetTime = fc
  .tuple(utcTime, fc.constantFrom('+00:00', '+05:45', '-08:00'))
  .map(([time, offset]) => time.replace('Z', offset));
const date = utcTime.map((time) => time.slice(0, 10));
const quantity = number(0, 2e9);
const position = { lat: number(-90, 90), lon: number(-180, 180) };

const point = fc.record({
  ...position,
  segment: fc.nat(5),
  timestampMs,
  accuracyM: number(0, 30),
  speedMps: fc.option(number(-1, 100)),
  altitudeM: fc.option(number(-400, 9000)),
});
const ride = fc.record({
  title: fc.option(text),
  note: fc.option(text),
  startedAt: offsetTime,
  endedAt: offsetTime,
  distanceM: quantity,
  movingTimeS: quantity,
  totalTimeS: quantity,
  maxSpeedMps: quantity,
  avgSpeedMps: quantity,
  routeIndex: fc.nat(3),
  points: fc.array(point),
});
const payment = { date, odometerM: quantity, cost: fc.option(quantity), note: fc.option(text) };
const fuelEntry = fc.record({
  ...payment,
  volumeL: number(0.01, 500),
  fullTank: fc.boolean(),
  hasMissedPreviousEntry: fc.boolean(),
});
const task = fc
  .record({
    name,
    intervalM: fc.option(number(1, 2e9)),
    intervalMonths: fc.option(fc.integer({ min: 1, max: 120 })),
    baselineDate: date,
    baselineOdometerM: quantity,
    records: list(fc.record(payment)),
  })
  .filter(({ intervalM, intervalMonths }) => intervalM !== null || intervalMonths !== null);
const vehicle = fc.record({
  name,
  type: fc.constantFrom(...VEHICLE_TYPES),
  motorised: fc.boolean(),
  startOdometerM: quantity,
  odometerReadAt: fc.option(utcTime),
  tankCapacityL: fc.option(number(1, 500)),
  archived: fc.boolean(),
  createdAt: utcTime,
  rides: list(ride),
  fuelEntries: list(fuelEntry),
  tasks: list(task),
});
const route = fc.record({
  name,
  points: fc.array(fc.record({ lat: number(47, 47.1), lon: number(8, 8.1) }), { minLength: 2 }),
  lengthM: quantity,
  importedAt: fc.oneof(utcTime, offsetTime),
});
const appData = fc.record({
  vehicles: fc.uniqueArray(vehicle, { maxLength: 3, selector: ({ name }) => name.toLowerCase() }),
  routes: list(route),
});

type AppData = typeof appData extends fc.Arbitrary<infer Value> ? Value : never;

async function insertAppData(sql: SqlDriver, { vehicles, routes }: AppData) {
  let idCount = 0;
  const createId = () => `id-${idCount++}`;
  const routeIds = routes.map(createId);
  for (const [index, id] of routeIds.entries()) await insertRoute(sql, { ...routes[index], id });
  for (const { rides, fuelEntries, tasks, ...vehicleFields } of vehicles) {
    const vehicleId = createId();
    await insertVehicle(sql, { ...vehicleFields, id: vehicleId });
    for (const { points, routeIndex, ...rideFields } of rides) {
      const ids = { id: createId(), vehicleId, routeId: routeIds[routeIndex] ?? null };
      const storage = { isSaved: true, thumbnail: encodeThumbnail(points) };
      await insertRide(sql, { ...rideFields, ...ids }, storage);
      const track = points.map((pointFields, seq) => ({ ...pointFields, seq }));
      await insertTrackPoints(sql, ids.id, track);
    }
    for (const entry of fuelEntries) {
      await insertFuelEntry(sql, { ...entry, id: createId(), vehicleId });
    }
    for (const { records, ...taskFields } of tasks) {
      const taskId = createId();
      await insertMaintenanceTask(sql, { ...taskFields, id: taskId, vehicleId });
      for (const record of records) {
        await insertMaintenanceRecord(sql, { ...record, id: createId(), taskId });
      }
    }
  }
}

test('export and import reproduce every column of every row', async () => {
  await fc.assert(
    fc.asyncProperty(appData, async (data) => {
      const source = createBackupHarness();
      await source.services.database.write((sql) => insertAppData(sql, data));
      await shareBackup(source.services, await exportBackup(source.services));

      const target = createBackupHarness();
      await target.importContent(source.files.sharedFiles[0].text);
      expect(await dumpDatabase(target.services)).toEqual(await dumpDatabase(source.services));
    }),
  );
});
