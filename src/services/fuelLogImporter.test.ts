import type { SqlDriver } from '@/adapters/types';
import { createDatabase } from '@/db/database';
import { updateFuelEntry } from '@/db/fuelEntryRepository';
import { insertVehicle, updateVehicle } from '@/db/vehicleRepository';
import { type Destination, planImport, proposeDestinations } from '@/lib/fuelCsv/importPlan';
import type { Vehicle } from '@/lib/models';
import { buildFuellyCsv, IMPORT_DAY, parseFuelCsv } from '@test/builders/fuelCsv';
import { buildVehicle } from '@test/builders/records';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';
import type { TransferOptions } from './dataTransfer';
import { importFuelLog, listStoredVehicles, readFuelLogFile } from './fuelLogImporter';

const CSV = buildFuellyCsv([
  'Golf,90600,600,36,1.5,2026-01-17,,0,0',
  'Vespa,4000,0,6,1.5,2026-01-12,,0,0',
  'Golf,90000,0,40,1.5,2026-01-10,,0,0',
]);

async function setUp(vehicles: Vehicle[] = [], wrapSql = (sql: SqlDriver) => sql) {
  const adapters = createFakeAdapters();
  const database = createDatabase(async () => wrapSql(await adapters.openSqlDriver()));
  for (const vehicle of vehicles) await database.write((sql) => insertVehicle(sql, vehicle));
  const listStored = () => database.read(listStoredVehicles);

  async function importCsv(destinations?: Destination[], options?: TransferOptions) {
    const logs = parseFuelCsv(CSV);
    const stored = await listStored();
    const plans = planImport(logs, destinations ?? proposeDestinations(logs, stored), stored);
    const chosenPlans = plans.filter((plan) => plan !== null);
    await importFuelLog({ adapters, database }, chosenPlans, options);
  }
  return { database, listStored, importCsv };
}

describe('importing a fuel log', () => {
  it('creates each vehicle of the file at its last reading', async () => {
    const { importCsv, listStored } = await setUp();
    await importCsv();
    expect(await listStored()).toMatchObject([
      {
        vehicle: { name: 'Golf' },
        odometerM: 90_600_000,
        entries: [{ volumeL: 40 }, { volumeL: 36 }],
      },
      { vehicle: { name: 'Vespa' }, odometerM: 4_000_000, entries: [{ volumeL: 6 }] },
    ]);
  });

  it('adds nothing the second time, even after the rider has edited the vehicle and an entry', async () => {
    const { database, importCsv, listStored } = await setUp();
    await importCsv();
    const [, { vehicle, entries }] = await listStored();
    await database.write(async (sql) => {
      await updateVehicle(sql, vehicle.id, { name: 'Primavera' });
      await updateFuelEntry(sql, entries[0].id, { volumeL: 7 });
    });
    const before = await listStored();
    await importCsv();
    expect(await listStored()).toEqual(before);
  });

  it.each([
    ['leaves an odometer that covers the history', 95_000_000, 95_000_000],
    ['raises a lower odometer to the last reading', 90_100_000, 90_600_000],
  ])('%s', async (_, startOdometerM, expectedM) => {
    const { importCsv, listStored } = await setUp([buildVehicle({ name: 'golf', startOdometerM })]);
    await importCsv();
    expect((await listStored())[0]).toMatchObject({ odometerM: expectedM, entries: [{}, {}] });
  });

  it('numbers a new vehicle whose name is taken, and omits a log that is left out', async () => {
    const { importCsv, listStored } = await setUp([buildVehicle({ name: 'Golf' })]);
    await importCsv([{ kind: 'new', type: 'car' }, { kind: 'none' }]);
    expect((await listStored()).map(({ vehicle }) => vehicle.name)).toEqual(['Golf', 'Golf (2)']);
  });

  it.each([1, 2, 3, 4, 5, 6, 7])('changes nothing when write %d fails', async (failingWrite) => {
    let writeCount = 0;
    const failOnce = (sql: SqlDriver): SqlDriver => ({
      ...sql,
      run: (statement, parameters) =>
        ++writeCount === failingWrite
          ? Promise.reject(new Error('disk full'))
          : sql.run(statement, parameters),
    });
    const { importCsv, listStored } = await setUp([], failOnce);
    await expect(importCsv()).rejects.toThrow('disk full');
    expect(await listStored()).toEqual([]);
  });

  it('changes nothing when it is cancelled at the last fill-up', async () => {
    const { importCsv, listStored } = await setUp();
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction === 1 && controller.abort();
    await expect(importCsv(undefined, { signal: controller.signal, onProgress })).rejects.toThrow(
      'cancelled',
    );
    expect(await listStored()).toEqual([]);
  });
});

describe('readFuelLogFile', () => {
  it('refuses a file over the size limit without reading it', async () => {
    const file = { uri: 'file:///absent.csv', name: 'absent.csv', sizeBytes: 5_000_001 };
    await expect(readFuelLogFile(createFakeAdapters().files, file, IMPORT_DAY)).rejects.toThrow(
      'limit of 5 MB',
    );
  });

  it.each([
    ['Windows-1252', Buffer.from(CSV.replaceAll('Golf', 'Mégane'), 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${CSV.replaceAll('Golf', 'Mégane')}`, 'utf16le')],
  ])('reads a file saved as %s', async (_, bytes) => {
    const { files } = createFakeAdapters();
    const { table } = await readFuelLogFile(files, files.addFile('log.csv', bytes), IMPORT_DAY);
    expect(table.rows[0].cells.vehicle).toBe('Mégane');
  });
});
