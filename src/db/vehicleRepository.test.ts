import type { SqlDriver } from '@/adapters/types';
import { buildRecord, buildTask } from '@test/builders/maintenance';
import { buildRide, buildVehicle } from '@test/builders/records';
import { openInMemorySqlDriver } from '@test/fakes/inMemorySqlDriver';
import { createDatabase } from './database';
import {
  getMaintenanceRecord,
  insertMaintenanceRecord,
  insertMaintenanceTask,
} from './maintenanceRepository';
import { getRide, insertRide } from './rideRepository';
import {
  archiveVehicle,
  deleteVehicle,
  getVehicle,
  insertVehicle,
  setOdometer,
} from './vehicleRepository';

let sql: SqlDriver;

function insertUnsavedRide() {
  const ride = buildRide({ id: 'unsaved', distanceM: 3000 });
  return insertRide(sql, ride, { isSaved: false, thumbnail: '' });
}

beforeEach(async () => {
  sql = await createDatabase(openInMemorySqlDriver).read(async (driver) => driver);
  await insertVehicle(sql, buildVehicle({ startOdometerM: 12_000_000 }));
  await insertRide(sql, buildRide({ distanceM: 10_000 }), { isSaved: true, thumbnail: '' });
});

test('the total odometer is the starting odometer plus saved rides', async () => {
  await insertUnsavedRide();
  expect(await getVehicle(sql, 'vehicle-1')).toMatchObject({
    rideCount: 1,
    appDistanceM: 10_000,
    totalOdometerM: 12_010_000,
  });
});

describe('setOdometer', () => {
  const READ_AT_MS = Date.parse('2027-01-11T10:00:00Z');

  test('moves the starting odometer by the difference', async () => {
    await setOdometer(sql, 'vehicle-1', 12_500_000, READ_AT_MS);
    expect(await getVehicle(sql, 'vehicle-1')).toMatchObject({
      startOdometerM: 12_490_000,
      totalOdometerM: 12_500_000,
    });
  });

  test('does not count an unsaved ride twice', async () => {
    await insertUnsavedRide();
    await setOdometer(sql, 'vehicle-1', 12_500_000, READ_AT_MS);
    expect(await getVehicle(sql, 'vehicle-1')).toMatchObject({ totalOdometerM: 12_497_000 });
  });

  test('rejects a reading below the recorded distance', async () => {
    await expect(setOdometer(sql, 'vehicle-1', 9999, READ_AT_MS)).rejects.toThrow(RangeError);
  });
});

test('deleteVehicle deletes the rides and maintenance records too', async () => {
  await insertMaintenanceTask(sql, buildTask());
  await insertMaintenanceRecord(sql, buildRecord());
  await deleteVehicle(sql, 'vehicle-1');
  expect(await getRide(sql, 'ride-1')).toBeNull();
  expect(await getMaintenanceRecord(sql, 'record-1')).toBeNull();
});

test.each([
  ['archiveVehicle', archiveVehicle],
  ['deleteVehicle', deleteVehicle],
])('%s rejects a vehicle with an unsaved ride', async (_, removeVehicle) => {
  await insertUnsavedRide();
  await expect(removeVehicle(sql, 'vehicle-1')).rejects.toThrow('has an unsaved ride');
});
