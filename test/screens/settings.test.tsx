import { buildVehicle } from '../builders/records';
import { openTab, press, renderApp, screen } from '../renderApp';

const renderSettings = () => renderApp({ url: '/settings', vehicles: [buildVehicle()] });

test('miles apply to other screens at once', async () => {
  await renderSettings();
  await press('Miles', 'radio');
  await openTab('Ride');
  expect(screen.getByText('7,456 mi')).toBeOnTheScreen();
});

test('a raised threshold auto-pauses at a speed that the default counts as moving', async () => {
  const { ride } = await renderSettings();
  for (let step = 0; step < 4; step++) await press('Raise the auto-pause speed');
  await openTab('Ride');
  await press('Start');
  await ride(10, 10);
  await ride(1.5, 7);
  expect(screen.getByText('Auto-paused')).toBeOnTheScreen();
});

test('with auto-pause off a stop keeps recording', async () => {
  const { ride } = await renderSettings();
  await press('Auto-pause', 'switch');
  await openTab('Ride');
  await press('Start');
  await ride(0, 20);
  expect(screen.getByText('Recording')).toBeOnTheScreen();
});

test('a setting that cannot be stored is reported', async () => {
  const { adapters } = await renderSettings();
  jest.spyOn(adapters.settingsStorage, 'write').mockRejectedValue(new Error('Disk full'));
  await press('Dark', 'radio');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});
