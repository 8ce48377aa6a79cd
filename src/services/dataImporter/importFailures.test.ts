import type { SqlDriver } from '@/adapters/types';
import { insertVehicle } from '@/db/vehicleRepository';
import { InsufficientSpaceError, RideInProgressError } from '@/services/dataTransfer';
import { createBackupHarness, dumpDatabase } from '@test/backupHarness';
import { buildBackup, buildBackupPoint, buildFullBackup } from '@test/builders/backups';
import { buildVehicle } from '@test/builders/records';
import { openInMemorySqlDriver } from '@test/fakes/inMemorySqlDriver';
import { importBackup, previewBackup } from './dataImporter';

const LONG_BACKUP = buildBackup({
  trackPoints: Array.from({ length: 3000 }, (_, seq) => buildBackupPoint({ seq })),
});

/** Returns a driver that rejects the statement at which `countdown.statementCount` reaches 0. */
async function openFailingDriver(countdown: { statementCount: number }): Promise<SqlDriver> {
  const driver = await openInMemorySqlDriver();
  async function countStatement() {
    if (--countdown.statementCount === 0) throw new Error('Injected failure');
  }
  return {
    execute: (...args) => countStatement().then(() => driver.execute(...args)),
    run: (...args) => countStatement().then(() => driver.run(...args)),
    getAll: (...args) => countStatement().then(() => driver.getAll(...args)),
  };
}

test.each([
  ['an empty app', []],
  ['an app with a vehicle', [buildVehicle({ id: 'other' })]],
])('a failure at any statement leaves %s unchanged', async (_name, vehicles) => {
  const countdown = { statementCount: Infinity };
  const openSqlDriver = () => openFailingDriver(countdown);
  const { services, previewContent } = createBackupHarness({ openSqlDriver });
  for (const vehicle of vehicles) {
    await services.database.write((sql) => insertVehicle(sql, vehicle));
  }
  const preview = await previewContent(buildFullBackup());
  const getState = async () => [await dumpDatabase(services), services.settings.store.getState()];
  const expectedState = await getState();

  let failureCount = 0;
  for (;;) {
    countdown.statementCount = failureCount + 1;
    const error = await importBackup(services, preview).then(
      () => null,
      (reason: Error) => reason,
    );
    if (countdown.statementCount > 0) break;
    expect(error?.message).toBe('Injected failure');
    expect(await getState()).toEqual(expectedState);
    failureCount++;
  }

  // The last attempt had no statement left to fail.
  countdown.statementCount = Infinity;
  expect(failureCount).toBeGreaterThan(15);
  expect((await dumpDatabase(services)).trackPoints).toHaveLength(3);
});

test.each([0.3, 1])('cancelling at progress %s changes nothing', async (cancelFraction) => {
  const { services, importContent } = createBackupHarness();
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction >= cancelFraction && controller.abort();
  await expect(
    importContent(LONG_BACKUP, { signal: controller.signal, onProgress }),
  ).rejects.toThrow('cancelled');
  expect(Object.values(await dumpDatabase(services)).flat()).toEqual([]);
});

test('a cancelled preview stops reading', async () => {
  const { files, previewContent } = createBackupHarness();
  const readBytes = jest.spyOn(files, 'readBytes');
  const controller = new AbortController();
  await expect(
    previewContent(LONG_BACKUP, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  ).rejects.toThrow('cancelled');
  expect(readBytes).toHaveBeenCalledTimes(1);
});

test('refuses a file over 16 GB without reading it', async () => {
  const { services } = createBackupHarness();
  const file = { uri: 'file:///absent.json', name: 'absent.json', sizeBytes: 16e9 + 1 };
  await expect(previewBackup(services, file)).rejects.toThrow('limit of 16 GB');
});

test('refuses an import that does not fit in the free space', async () => {
  const { files, importContent } = createBackupHarness();
  files.freeSpaceBytes = 200_000;
  await expect(importContent(LONG_BACKUP)).rejects.toThrow(InsufficientSpaceError);
});

test('refuses an import if a ride has started since the preview', async () => {
  const { services, previewContent } = createBackupHarness();
  await services.database.write((sql) => insertVehicle(sql, buildVehicle()));
  const preview = await previewContent(buildBackup());
  await services.rideRecorder.start('vehicle-1');
  await expect(importBackup(services, preview)).rejects.toThrow(RideInProgressError);
  await services.rideRecorder.stop();
});

test('no ride starts until an import has ended', async () => {
  const { services, previewContent } = createBackupHarness();
  const { rideRecorder } = services;
  await rideRecorder.restore();
  const preview = await previewContent(LONG_BACKUP);
  const rideStates = new Set<string>();
  const onProgress = () => rideStates.add(rideRecorder.store.getState().rideState);
  await Promise.all([
    importBackup(services, preview, { onProgress }),
    rideRecorder.start('vehicle-1'),
  ]);
  expect([...rideStates]).toEqual(['idle']);
  await rideRecorder.stop();
});
