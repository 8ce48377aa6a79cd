import { buildRide, buildVehicle } from '@test/builders/records';
import { openInMemorySqlDriver } from '@test/fakes/inMemorySqlDriver';
import { createDatabase } from './database';
import { listHistoryRides, listMonthTotals } from './historyRepository';
import { insertRide } from './rideRepository';
import { insertVehicle } from './vehicleRepository';

const NO_FILTER = { vehicleId: null, searchText: '' };

async function createSql(rides, { isSaved = true } = {}) {
  return createDatabase(openInMemorySqlDriver).write(async (sql) => {
    await insertVehicle(sql, buildVehicle());
    for (const ride of rides) await insertRide(sql, buildRide(ride), { isSaved, thumbnail: '' });
    return sql;
  });
}

async function listIds(sql, filter = {}) {
  const rides = await listHistoryRides(sql, { ...NO_FILTER, ...filter }, { offset: 0, limit: 9 });
  return rides.map((ride) => ride.id);
}

const TOKYO_RIDE = { id: 'tokyo', startedAt: '2027-02-01T00:30:00.000+09:00' };
const LISBON_RIDE = { id: 'lisbon', startedAt: '2027-01-31T20:00:00.000+00:00' };

test('rides are sorted by instant, not by local time', async () => {
  expect(await listIds(await createSql([TOKYO_RIDE, LISBON_RIDE]))).toEqual(['lisbon', 'tokyo']);
});

test('a ride abroad counts in its local month', async () => {
  expect(await listMonthTotals(await createSql([TOKYO_RIDE]), NO_FILTER)).toEqual([
    { month: '2027-02', rideCount: 1, distanceM: 10_000 },
  ]);
});

test('an unsaved ride is not listed', async () => {
  expect(await listIds(await createSql([{}], { isSaved: false }))).toEqual([]);
});

test.each([
  ['letter case and accents', 'ÉTÉ', ['title']],
  ['words in any order, in the note', 'bridge gravel', ['note']],
  ['the default title', 'morning', ['note']],
  ['SQL wildcards and quotes as text', "%'_", []],
])('search handles %s', async (_name, searchText, expectedIds) => {
  const sql = await createSql([
    { id: 'title', title: 'Tour d’ete' },
    { id: 'note', note: 'Gravel after the bridge' },
  ]);
  expect(await listIds(sql, { searchText })).toEqual(expectedIds);
});
