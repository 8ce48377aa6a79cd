import { buildBackupFuelEntry } from '@test/builders/backups';
import { buildRide } from '@test/builders/records';
import { RECORD_SCHEMAS } from './backupFormat';

test('a ride time in UTC becomes the local time of the phone', () => {
  const startedAt = new Date(2027, 0, 9, 23, 30).toISOString();
  const ride = RECORD_SCHEMAS.rides.parse(buildRide({ startedAt }));
  expect(ride.startedAt).toMatch(/^2027-01-09T23:30:00\.000[+-]\d\d:\d\d$/);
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
