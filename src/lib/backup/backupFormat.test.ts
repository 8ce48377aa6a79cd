import { buildBackup, buildBackupFuelEntry } from '@test/builders/backups';
import { buildRide, buildVehicle } from '@test/builders/records';
import { RECORD_SCHEMAS } from './backupFormat';

test('a ride time in UTC becomes the local time of the phone', () => {
  const startedAt = new Date(2027, 0, 9, 23, 30).toISOString();
  const ride = RECORD_SCHEMAS.rides.parse(buildRide({ startedAt }));
  expect(ride.startedAt).toMatch(/^2027-01-09T23:30:00\.000[+-]\d\d:\d\d$/);
});

test('a ride time without an offset keeps its digits, in the time zone of the phone', () => {
  const ride = RECORD_SCHEMAS.rides.parse(buildRide({ startedAt: '2027-01-09T23:30:00' }));
  expect(ride.startedAt).toMatch(/^2027-01-09T23:30:00\.000[+-]\d\d:\d\d$/);
});

test('a vehicle may be dated by its day alone', () => {
  const vehicle = buildVehicle({ createdAt: '2027-01-09' });
  expect(RECORD_SCHEMAS.vehicles.parse(vehicle)).toEqual(vehicle);
});

test.each([
  ['one point', []],
  ['a null point', [null]],
  ['a pair in place of a point', [[47, 8]]],
  ['a latitude as text', [{ lat: '47', lon: 8 }]],
  ['a longitude out of range', [{ lat: 47, lon: -181 }]],
])('a route with %s is invalid', (_name, laterPoints) => {
  const route = { ...buildBackup().routes[0], points: [{ lat: 47, lon: 8 }, ...laterPoints] };
  expect(RECORD_SCHEMAS.routes.safeParse(route).error?.issues[0].path).toEqual(['points']);
});

test('a ride time with a numeric offset keeps it', () => {
  const ride = buildRide({ startedAt: '2027-01-09T23:30:00+05:45' });
  expect(RECORD_SCHEMAS.rides.parse(ride)).toEqual(ride);
});

test.each([
  ['a date', '2027-01-09'],
  ['a time with an offset', '2027-01-09T23:30:00-08:00'],
  ['a time without an offset', '2027-01-09T23:30:00'],
  ['a time in UTC', new Date(2027, 0, 9, 23, 30).toISOString()],
  ['midnight in UTC', '2027-01-09T00:00:00.000Z'],
])('a fill-up dated with %s keeps its day', (_name, date) => {
  expect(RECORD_SCHEMAS.fuelEntries.parse(buildBackupFuelEntry({ date })).date).toBe('2027-01-09');
});
