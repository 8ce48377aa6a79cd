import type { SqlDriver } from '@/adapters/types';
import type { Ride } from '@/lib/models';
import { buildRide, buildVehicle } from '@test/builders/records';
import { openInMemorySqlDriver } from '@test/fakes/inMemorySqlDriver';
import { createDatabase } from './database';
import { insertRide } from './rideRepository';
import { insertVehicle } from './vehicleRepository';
import { getVehicleStatistics } from './vehicleStatisticsRepository';

const EMPTY_STATISTICS = {
  movingTimeS: 0,
  avgSpeedMps: 0,
  longestRideM: 0,
  maxSpeedMps: 0,
  monthlyDistances: [],
};

let sql: SqlDriver;

async function insertSavedRides(...rides: Partial<Ride>[]) {
  for (const [index, ride] of rides.entries()) {
    const storage = { isSaved: true, thumbnail: '' };
    await insertRide(sql, buildRide({ id: `ride-${index}`, ...ride }), storage);
  }
}

beforeEach(async () => {
  sql = await createDatabase(openInMemorySqlDriver).read(async (driver) => driver);
  await insertVehicle(sql, buildVehicle());
});

test('totals and records cover all saved rides', async () => {
  await insertSavedRides(
    { distanceM: 9000, movingTimeS: 300, maxSpeedMps: 35 },
    { distanceM: 11_000, movingTimeS: 1700, maxSpeedMps: 20 },
  );
  expect(await getVehicleStatistics(sql, 'vehicle-1')).toEqual({
    movingTimeS: 2000,
    avgSpeedMps: 10,
    longestRideM: 11_000,
    maxSpeedMps: 35,
    monthlyDistances: [{ month: '2027-01', distanceM: 20_000 }],
  });
});

test('a ride without moving time does not raise the average speed', async () => {
  await insertSavedRides({ distanceM: 1000, movingTimeS: 100 }, { movingTimeS: 0 });
  expect((await getVehicleStatistics(sql, 'vehicle-1')).avgSpeedMps).toBe(10);
});

test('a ride belongs to its local month', async () => {
  await insertSavedRides(
    { startedAt: '2027-01-01T00:30:00.000+13:00', distanceM: 1 },
    { startedAt: '2026-12-31T23:30:00.000-08:00', distanceM: 2 },
  );
  expect((await getVehicleStatistics(sql, 'vehicle-1')).monthlyDistances).toEqual([
    { month: '2026-12', distanceM: 2 },
    { month: '2027-01', distanceM: 1 },
  ]);
});

test('an unsaved ride does not count', async () => {
  await insertRide(sql, buildRide(), { isSaved: false, thumbnail: '' });
  expect(await getVehicleStatistics(sql, 'vehicle-1')).toEqual(EMPTY_STATISTICS);
});

test("another vehicle's ride does not count", async () => {
  await insertVehicle(sql, buildVehicle({ id: 'vehicle-2' }));
  await insertSavedRides({ vehicleId: 'vehicle-2' });
  expect(await getVehicleStatistics(sql, 'vehicle-1')).toEqual(EMPTY_STATISTICS);
});
