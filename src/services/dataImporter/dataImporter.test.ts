import { insertVehicle } from '@/db/vehicleRepository';
import { sumCounts } from '@/lib/backup/backupFormat';
import { decodeThumbnail } from '@/lib/geo/thumbnail';
import type { Vehicle } from '@/lib/models';
import { createBackupHarness, dumpDatabase } from '@test/backupHarness';
import {
  buildBackup,
  buildBackupFuelEntry,
  buildBackupPoint,
  buildFullBackup,
} from '@test/builders/backups';
import { buildRide, buildVehicle } from '@test/builders/records';
import { importBackup } from './dataImporter';

async function createHarnessWithVehicle(overrides: Partial<Vehicle> = {}) {
  const harness = createBackupHarness();
  await harness.services.database.write((sql) => insertVehicle(sql, buildVehicle(overrides)));
  return harness;
}

async function importAndDump(backup: object) {
  const { services, importContent } = createBackupHarness();
  await importContent(backup);
  return dumpDatabase(services);
}

describe('merging', () => {
  test('imports a file that has only the required fields', async () => {
    const { newCounts } = await createBackupHarness().importContent(buildBackup());
    expect(newCounts).toEqual({
      vehicles: 1,
      rides: 1,
      trackPoints: 3,
      fuelEntries: 1,
      routes: 1,
      maintenanceTasks: 0,
      maintenanceRecords: 0,
    });
  });

  test('stores the same rows whatever the key order', async () => {
    const reversedBackup = Object.fromEntries(Object.entries(buildFullBackup()).reverse());
    expect(await importAndDump(reversedBackup)).toEqual(await importAndDump(buildFullBackup()));
  });

  test('stores the same rows whatever the order of the points', async () => {
    const rides = [buildRide(), buildRide({ id: 'ride-2' })];
    const points = rides.flatMap(({ id }) =>
      [0, 1].map((seq) => buildBackupPoint({ rideId: id, seq, lat: seq })),
    );
    const shuffledPoints = [3, 1, 2, 0].map((index) => points[index]);
    expect(await importAndDump(buildBackup({ rides, trackPoints: shuffledPoints }))).toEqual(
      await importAndDump(buildBackup({ rides, trackPoints: points })),
    );
  });

  test('a preview writes nothing', async () => {
    const { services, previewContent } = createBackupHarness();
    await previewContent(buildFullBackup());
    expect(Object.values(await dumpDatabase(services)).flat()).toEqual([]);
  });

  test('a second import skips everything', async () => {
    const { importContent } = createBackupHarness();
    const firstPlan = await importContent(buildFullBackup());
    const secondPlan = await importContent(buildFullBackup());
    expect(secondPlan.skippedCounts).toEqual(firstPlan.newCounts);
    expect(sumCounts(secondPlan.newCounts)).toBe(0);
  });

  test('a skipped ride skips its points', async () => {
    const { services, importContent } = createBackupHarness();
    await importContent(buildBackup({ trackPoints: [] }));
    const rides = [buildRide(), buildRide({ id: 'ride-2' })];
    const trackPoints = [buildBackupPoint(), buildBackupPoint({ rideId: 'ride-2', lat: 2 })];
    await importContent(buildBackup({ rides, trackPoints }));
    expect((await dumpDatabase(services)).trackPoints).toMatchObject([{ lat: 2 }]);
  });

  test('a record may belong to a vehicle that only the app has', async () => {
    const { importContent } = await createHarnessWithVehicle();
    expect((await importContent(buildBackup({ vehicles: [] }))).newCounts.rides).toBe(1);
  });

  test('a ride whose route is missing is imported without it', async () => {
    const { rides } = await importAndDump(buildBackup({ routes: [] }));
    expect(rides).toMatchObject([{ id: 'ride-1', routeId: null }]);
  });

  test('plans again if the data has changed since the preview', async () => {
    const { services, previewContent } = createBackupHarness();
    const preview = await previewContent(buildBackup());
    await services.database.write((sql) => insertVehicle(sql, buildVehicle()));
    expect((await importBackup(services, preview)).skippedCounts.vehicles).toBe(1);
  });

  test('a long ride gets a thumbnail from its first point to its last', async () => {
    const trackPoints = Array.from({ length: 2001 }, (_, index) =>
      buildBackupPoint({ seq: 7 * index + 3, lat: Math.min(index, 990) / 1e4, lon: index / 1e4 }),
    );
    const { rides } = await importAndDump(buildBackup({ trackPoints }));
    expect(decodeThumbnail(rides[0].thumbnail as string)).toEqual([
      { lat: 0, lon: 0 },
      { lat: 0.099, lon: expect.closeTo(0.099, 2) },
      { lat: 0.099, lon: 0.2 },
    ]);
  });
});

describe('vehicle names', () => {
  async function importNames(storedVehicle: Partial<Vehicle>, names: string[]) {
    const { services, importContent } = await createHarnessWithVehicle(storedVehicle);
    const vehicles = names.map((name, index) => buildVehicle({ id: `new-${index}`, name }));
    await importContent(buildBackup({ vehicles }));
    return (await dumpDatabase(services)).vehicles.map(({ name }) => name);
  }

  test('a clashing name gets a number', async () => {
    expect(await importNames({ name: 'Golf' }, ['GOLF'])).toEqual(['Golf', 'GOLF (2)']);
  });

  test('the number avoids the other names in the file', async () => {
    const names = await importNames({ name: 'Golf' }, ['Golf', 'Golf (2)']);
    expect(names).toEqual(['Golf', 'Golf (3)', 'Golf (2)']);
  });

  test('an archived vehicle causes no clash', async () => {
    expect(await importNames({ name: 'Golf', archived: true }, ['Golf'])).toEqual(['Golf', 'Golf']);
  });
});

describe('settings', () => {
  async function importSettings(settings: object, harness = createBackupHarness()) {
    await harness.importContent(buildBackup({ settings }));
    return harness.services.settings.store.getState();
  }

  test('are restored into an app with no vehicles', async () => {
    expect(await importSettings({ theme: 'dark' })).toMatchObject({ theme: 'dark' });
  });

  test('are not restored into an app with a vehicle', async () => {
    const harness = await createHarnessWithVehicle({ id: 'other' });
    const settings = await importSettings({ theme: 'dark' }, harness);
    expect(settings).toMatchObject({ theme: 'system', lastExportAtMs: null });
  });

  test('that describe the other install are not restored', async () => {
    expect((await importSettings({ hasNativeMapLoaded: true })).hasNativeMapLoaded).toBe(false);
  });

  test('that are invalid keep their value', async () => {
    const settings = await importSettings({ theme: 'sepia', units: 'imperial' });
    expect(settings).toMatchObject({ theme: 'system', units: 'imperial' });
  });

  test('a restore counts the backup as the last export', async () => {
    expect((await importSettings({})).lastExportAtMs).toBe(Date.parse(buildBackup().exportedAt));
  });
});

describe('an inconsistent file', () => {
  test.each([
    ['a ride belongs to a vehicle that is missing', { rides: [buildRide({ vehicleId: 'x' })] }],
    ['a track point belongs to a ride that is missing', { rides: [] }],
    [
      'a fill-up belongs to a vehicle that is missing',
      { fuelEntries: [buildBackupFuelEntry({ vehicleId: 'x' })] },
    ],
    ['a service record belongs to a service reminder that is missing', { maintenanceTasks: [] }],
    ['two rides have the same id', { rides: [buildRide(), buildRide()] }],
    [
      'two track points of a ride have the same “seq”',
      { trackPoints: [buildBackupPoint(), buildBackupPoint()] },
    ],
  ])('changes nothing if %s', async (cause, overrides) => {
    const { services, importContent } = createBackupHarness();
    await expect(importContent(buildFullBackup(overrides))).rejects.toMatchObject({
      name: 'UnsupportedFileError',
      message: `This backup is damaged: ${cause}.`,
    });
    expect(Object.values(await dumpDatabase(services)).flat()).toEqual([]);
  });
});
