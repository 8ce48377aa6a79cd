import { dumpDatabase } from '@test/backupHarness';
import { buildFullBackup } from '@test/builders/backups';
import { advanceTime, openTab, press, renderApp, screen } from '@test/renderApp';

test('acceptance check 8: export and import', async () => {
  const { adapters, services } = await renderApp({ url: '/vehicles' });
  async function pickText(buttonName: string | RegExp, text: string) {
    adapters.files.pickedFiles = [adapters.files.addFile('backup.json', text)];
    await press(buttonName);
    await advanceTime();
  }

  await pickText('Restore from a backup', JSON.stringify(buildFullBackup()));
  await press('Import backup');
  await press('Done');
  const expectedRows = await dumpDatabase(services);

  await openTab('Settings');
  await press(/^Export data/);
  await press('Done');
  const exportedText = adapters.files.sharedFiles[0].text;

  await openTab('Vehicles');
  await press('Edit Ténéré 700');
  await press('Delete vehicle');
  await press('Also delete its rides');
  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();

  await openTab('Settings');
  await pickText(/^Import data/, exportedText);
  await press('Import backup');
  expect(screen.getByLabelText('Vehicles: 1 added, 0 skipped')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rides: 1 added, 0 skipped')).toBeOnTheScreen();
  expect(screen.getByLabelText('Track points: 3 added, 0 skipped')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fill-ups: 1 added, 0 skipped')).toBeOnTheScreen();
  expect(await dumpDatabase(services)).toEqual(expectedRows);
  await press('Done');

  await pickText(/^Import data/, exportedText);
  expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/: 0 new, [1-9] skipped$/)).toHaveLength(7);
});
