import { buildFuelEntry } from '@test/builders/fuel';
import { buildVehicle } from '@test/builders/records';
import { openInMemorySqlDriver } from '@test/fakes/inMemorySqlDriver';
import { createDatabase } from './database';
import { insertFuelEntry, listFuelEntries } from './fuelEntryRepository';
import { insertVehicle } from './vehicleRepository';

it('lists entries by date, then odometer, with a partial fill-up before a full one', async () => {
  const entries = [
    buildFuelEntry({ id: 'a', date: '2026-01-09', odometerM: 5000, note: "'); DROP TABLE rides;" }),
    buildFuelEntry({ id: 'b', date: '2026-01-10', odometerM: 1000, hasMissedPreviousEntry: true }),
    buildFuelEntry({ id: 'c', date: '2026-01-10', odometerM: 2000, fullTank: false }),
    buildFuelEntry({ id: 'd', date: '2026-01-10', odometerM: 2000, cost: 22.5 }),
  ];
  const database = createDatabase(openInMemorySqlDriver);
  await database.write(async (sql) => {
    await insertVehicle(sql, buildVehicle());
    for (const entry of [...entries].reverse()) await insertFuelEntry(sql, entry);
  });

  expect(await database.read((sql) => listFuelEntries(sql, 'vehicle-1'))).toEqual(entries);
});
