import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { listVehicles } from '@/db/vehicleRepository';
import { buildBackup, buildFullBackup } from '@test/builders/backups';
import { buildRouteGpx } from '@test/builders/gpx';
import { buildVehicle } from '@test/builders/records';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';
import { advanceTime, press, renderApp, screen } from '@test/renderApp';
import { redirectSystemPath } from '../../app/+native-intent';

const BACKUP_TEXT = JSON.stringify(buildFullBackup());
const OTHER_VEHICLE = buildVehicle({ id: 'other', name: 'Golf' });

async function renderSettings(vehicles = [OTHER_VEHICLE]) {
  const app = await renderApp({ url: '/settings', vehicles });
  const { files } = app.adapters;

  async function pickContents(...contents: string[]) {
    files.pickedFiles = contents.map((content, index) => files.addFile(`${index} 100%25`, content));
    await press(/^Import data/);
    await advanceTime();
  }

  const countVehicles = async () => (await app.services.database.read(listVehicles)).length;
  return { ...app, files, pickContents, countVehicles };
}

/** Makes reads of a file wait until the returned function is called. */
function suspendReads(files: ReturnType<typeof createFakeAdapters>['files']) {
  const { readBytes } = files;
  let resume = () => {};
  const resumption = new Promise<void>((resolve) => (resume = resolve));
  files.readBytes = (...args) => resumption.then(() => readBytes(...args));
  return resume;
}

test('a cancelled picker stays on Settings', async () => {
  const app = await renderSettings();
  await app.pickContents();
  expect(app.router.getPathname()).toBe('/settings');
});

test('the preview counts what is new before anything is written', async () => {
  const app = await renderSettings();
  await app.pickContents(BACKUP_TEXT);
  expect(screen.getByLabelText('Track points: 3 new, 0 skipped')).toBeOnTheScreen();
  expect(await app.countVehicles()).toBe(1);
});

test('the preview shows the new name of a vehicle whose name is taken', async () => {
  const app = await renderSettings([buildVehicle({ id: 'other' })]);
  await app.pickContents(BACKUP_TEXT);
  expect(screen.getByText('“Ténéré 700” will be added as “Ténéré 700 (2)”')).toBeOnTheScreen();
});

test('Cancel during an import returns to the preview and changes nothing', async () => {
  const app = await renderSettings();
  await app.pickContents(BACKUP_TEXT);
  const resumeReads = suspendReads(app.files);
  await press('Import backup');
  await press('Cancel');
  resumeReads();
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Import backup' })).toBeOnTheScreen();
  expect(await app.countVehicles()).toBe(1);
});

test('leaving the screen cancels an import', async () => {
  const app = await renderSettings();
  await app.pickContents(BACKUP_TEXT);
  const resumeReads = suspendReads(app.files);
  jest.spyOn(app.files, 'deleteTemporaryFile').mockResolvedValue();
  await press('Import backup');
  await press('Back');
  resumeReads();
  await advanceTime();
  expect(await app.countVehicles()).toBe(1);
});

test('an import that lacks space can be tried again', async () => {
  const app = await renderSettings();
  await app.pickContents(BACKUP_TEXT);
  app.files.freeSpaceBytes = 0;
  await press('Import backup');
  expect(screen.getByText(/Free up at least 1 MB/)).toBeOnTheScreen();
  app.files.freeSpaceBytes = 1e9;
  await press('Import backup');
  expect(screen.getByText('Backup imported')).toBeOnTheScreen();
});

test('closing the screen deletes the temporary copy', async () => {
  const app = await renderSettings();
  await app.pickContents(BACKUP_TEXT);
  await press('Back');
  expect(app.files.getTemporaryFileCount()).toBe(0);
});

test.each([
  ['another version', [JSON.stringify(buildBackup({ version: 2 }))], /is version 2/],
  ['a truncated backup', [BACKUP_TEXT.slice(0, -40)], /cut short/],
  ['a mix of kinds', [BACKUP_TEXT, buildRouteGpx('Loop')], /different kinds/],
])('%s gives "Unsupported file" with the cause', async (_name, contents, cause) => {
  await (await renderSettings()).pickContents(...contents);
  expect(screen.getByText('Unsupported file')).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
});

test('another file replaces a refused one on the same screen', async () => {
  const app = await renderSettings();
  await app.pickContents('');
  app.files.pickedFiles = [app.files.addFile('backup.json', BACKUP_TEXT)];
  await press('Choose another file');
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Import backup' })).toBeOnTheScreen();
  await press('Back');
  expect(app.router.getPathname()).toBe('/settings');
});

test('a backup is not imported during a ride', async () => {
  const app = await renderSettings();
  await act(() => app.services.rideRecorder.start(OTHER_VEHICLE.id));
  await app.pickContents(BACKUP_TEXT);
  expect(screen.getByText('Finish your ride first')).toBeOnTheScreen();
});

describe('Open with Waywiser', () => {
  const FILE_NAME = 'primary%3ADownload%2FA+B&C?#.gpx';

  test('a cold start shows the preview, with no vehicle yet', async () => {
    const adapters = createFakeAdapters();
    const { uri } = adapters.files.addFile(FILE_NAME, buildRouteGpx('Lake loop'));
    jest.spyOn(adapters.files, 'deleteAllTemporaryFiles').mockResolvedValue();
    await renderApp({ adapters, url: redirectSystemPath({ path: uri }) });
    expect(await screen.findByText('Lake loop')).toBeOnTheScreen();
  });

  test('a warm start shows the preview', async () => {
    const app = await renderSettings();
    const { uri } = app.files.addFile(FILE_NAME, buildRouteGpx('Lake loop'));
    act(() => router.navigate(redirectSystemPath({ path: uri })));
    expect(await screen.findByText('Lake loop')).toBeOnTheScreen();
  });

  test('a changed file is read again when it arrives under the same URI', async () => {
    const app = await renderSettings();
    jest.spyOn(app.files, 'deleteTemporaryFile').mockResolvedValue();
    for (const routeName of ['First draft', 'Second draft']) {
      const { uri } = app.files.addFile(FILE_NAME, buildRouteGpx(routeName));
      act(() => router.navigate(redirectSystemPath({ path: uri })));
      await advanceTime(1000);
    }
    expect(await screen.findByText('Second draft')).toBeOnTheScreen();
  });

  test('a picked file replaces one that could not be read', async () => {
    const app = await renderApp({ url: redirectSystemPath({ path: 'content://downloads/7' }) });
    app.adapters.files.pickedFiles = [app.adapters.files.addFile('backup.json', BACKUP_TEXT)];
    await press('Choose another file');
    expect(await screen.findByRole('button', { name: 'Import backup' })).toBeOnTheScreen();
  });

  test('a file that cannot be read gives an error', async () => {
    await renderApp({ url: redirectSystemPath({ path: 'content://downloads/7' }) });
    expect(await screen.findByText('Nothing was imported')).toBeOnTheScreen();
  });

  test('other links are left alone', () => {
    expect(redirectSystemPath({ path: 'waywiser://history' })).toBe('waywiser://history');
  });
});
