import { deleteVehicle } from '@/db/vehicleRepository';
import { createBackupHarness } from '@test/backupHarness';
import { buildBackup, buildBackupPoint, buildFullBackup } from '@test/builders/backups';
import { buildRide } from '@test/builders/records';
import { exportBackup, shareBackup } from './dataExporter';
import { InsufficientSpaceError, RideInProgressError } from './dataTransfer';

async function createHarnessWithData(backup: object = buildFullBackup()) {
  const harness = createBackupHarness();
  await harness.importContent(backup);
  await harness.files.deleteAllTemporaryFiles();
  return harness;
}

async function exportJson({ services, files }: ReturnType<typeof createBackupHarness>) {
  await shareBackup(services, await exportBackup(services));
  return JSON.parse(files.sharedFiles[0].text);
}

test('writes the fields of version 1', async () => {
  const exportedAt = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
  const expected = JSON.parse(JSON.stringify(buildFullBackup()));
  expect(await exportJson(await createHarnessWithData())).toMatchObject({
    ...expected,
    exportedAt,
  });
});

test('writes valid JSON for an empty app', async () => {
  expect(await exportJson(createBackupHarness())).toMatchObject({ vehicles: [], trackPoints: [] });
});

test('leaves out the settings that describe this install', async () => {
  const { settings } = await exportJson(createBackupHarness());
  expect(settings).not.toHaveProperty('hasNativeMapLoaded');
});

test.each([1000, 2001])('writes each of %i rides and points once', async (count) => {
  const indexes = Array.from({ length: count }, (_, index) => index);
  const rides = indexes.map((index) => buildRide({ id: `ride-${index}` }));
  const trackPoints = indexes.map((seq) => buildBackupPoint({ seq, altitudeM: null }));
  const json = await exportJson(await createHarnessWithData(buildBackup({ rides, trackPoints })));
  expect([json.rides, json.trackPoints]).toEqual([rides, trackPoints]);
});

test('writes a snapshot, whatever is deleted meanwhile', async () => {
  const { services, files } = await createHarnessWithData();
  const onProgress = () => void services.database.write((sql) => deleteVehicle(sql, 'vehicle-1'));
  await shareBackup(services, await exportBackup(services, { onProgress }));
  expect(JSON.parse(files.sharedFiles[0].text).trackPoints).toHaveLength(3);
});

test('notes the time of an export once it is shared', async () => {
  const { services } = createBackupHarness({ getNowMs: () => 1_800_000_000_000 });
  const backup = await exportBackup(services);
  expect(services.settings.store.getState().lastExportAtMs).toBeNull();
  await shareBackup(services, backup);
  expect(services.settings.store.getState().lastExportAtMs).toBe(1_800_000_000_000);
});

test('a cancelled export leaves no file', async () => {
  const { services, files } = await createHarnessWithData();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(exportBackup(services, options)).rejects.toThrow('cancelled');
  expect(files.getTemporaryFileCount()).toBe(0);
});

test('a failed write leaves no file', async () => {
  const { services, files } = await createHarnessWithData();
  jest.spyOn(files, 'appendText').mockRejectedValue(new Error('Disk full'));
  await expect(exportBackup(services)).rejects.toThrow('Disk full');
  expect(files.getTemporaryFileCount()).toBe(0);
});

test('refuses an export that does not fit in the free space', async () => {
  const { services, files } = await createHarnessWithData();
  files.freeSpaceBytes = 1000;
  await expect(exportBackup(services)).rejects.toThrow(InsufficientSpaceError);
});

test('refuses an export while a stopped ride waits to be saved', async () => {
  const { services } = await createHarnessWithData();
  await services.rideRecorder.start('vehicle-1');
  await services.rideRecorder.stop();
  await expect(exportBackup(services)).rejects.toThrow(RideInProgressError);
});
