import { act } from 'expo-router/testing-library';
import { buildRide, buildVehicle } from '@test/builders/records';
import { advanceTime, NOW_MS, press, renderApp, screen } from '@test/renderApp';

const vehicles = [buildVehicle()];
const OLD_RIDE = buildRide({ startedAt: '2026-12-01T08:00:00.000+01:00' });
const REMINDER_TITLE = 'Time for a backup';

const renderSettings = () => renderApp({ url: '/settings', vehicles });

test('Export data opens the share sheet with a dated file', async () => {
  const { adapters } = await renderSettings();
  await press('Export data, Not exported yet');
  expect(adapters.files.sharedFiles).toMatchObject([
    { name: 'Waywiser backup 2027-01-11.json', mimeType: 'application/json' },
  ]);
});

test('a closed share sheet is not taken for a saved backup', async () => {
  await renderSettings();
  await press(/^Export data/);
  expect(screen.getByText(/cannot tell whether it was saved/)).toBeOnTheScreen();
});

test('Settings shows the last export', async () => {
  await renderSettings();
  await press(/^Export data/);
  await press('Done');
  expect(screen.getByText('Last export today')).toBeOnTheScreen();
});

test('the file can be shared again after the share sheet has failed', async () => {
  const { adapters } = await renderSettings();
  jest.spyOn(adapters.files, 'shareFile').mockRejectedValueOnce(new Error('No activity'));
  await press(/^Export data/);
  expect(screen.getByText('The file could not be shared. Try again.')).toBeOnTheScreen();
  await press('Share again');
  expect(adapters.files.sharedFiles).toHaveLength(1);
});

test('Cancel leaves no file and opens no share sheet', async () => {
  const { adapters } = await renderSettings();
  let resumeWrite = () => {};
  const write = new Promise<void>((resolve) => (resumeWrite = resolve));
  jest.spyOn(adapters.files, 'appendText').mockReturnValueOnce(write);
  await press(/^Export data/);
  await press('Cancel');
  resumeWrite();
  await advanceTime();
  expect([adapters.files.sharedFiles.length, adapters.files.getTemporaryFileCount()]).toEqual([
    0, 0,
  ]);
});

test('an export that lacks space can be tried again', async () => {
  const { adapters } = await renderSettings();
  adapters.files.freeSpaceBytes = 0;
  await press(/^Export data/);
  expect(screen.getByText(/Free up at least 1 MB/)).toBeOnTheScreen();
  adapters.files.freeSpaceBytes = 1e9;
  await press('Try again');
  expect(adapters.files.sharedFiles).toHaveLength(1);
});

test('an export does not start during a ride', async () => {
  const { services } = await renderSettings();
  await act(() => services.rideRecorder.start('vehicle-1'));
  await press(/^Export data/);
  expect(screen.getByText('Finish your ride first')).toBeOnTheScreen();
});

test('"Go to your ride" leads from the refusal to the Ride tab', async () => {
  const { services, router } = await renderSettings();
  await act(() => services.rideRecorder.start('vehicle-1'));
  await press(/^Export data/);
  await press('Go to your ride');
  expect(router.getPathname()).toBe('/');
});

describe('the reminder in History', () => {
  test('shows for a ride that has gone unexported for 30 days, until it is dismissed', async () => {
    await renderApp({ url: '/history', vehicles, rides: [OLD_RIDE] });
    expect(await screen.findByText(REMINDER_TITLE)).toBeOnTheScreen();
    await press('Not now');
    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
  });

  test('goes after an export', async () => {
    await renderApp({ url: '/history', vehicles, rides: [OLD_RIDE] });
    await press('Export data');
    await press('Done');
    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
  });

  test('does not show if only recent rides are unexported', async () => {
    const settings = { lastExportAtMs: NOW_MS - 35 * 86_400_000 };
    const rides = [OLD_RIDE, buildRide({ id: 'ride-2', title: 'Recent ride' })];
    await renderApp({ url: '/history', vehicles, rides, settings });
    await screen.findByText('Recent ride');
    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
  });
});
