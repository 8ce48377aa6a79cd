import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildRide, buildVehicle } from '../builders/records';
import { advanceTime, fill, hold, openTab, press, renderApp, screen } from '../renderApp';

async function finishRide(speedMps = 10, durationS = 101) {
  const app = await renderApp({ vehicles: [buildVehicle()] });
  await press('Start');
  await app.ride(speedMps, durationS);
  await hold('Hold to stop');
  await screen.findByText('Ride finished');
  return app;
}

test('the summary shows the odometer with the ride included', async () => {
  await finishRide();
  expect(screen.getByText('now 12,001 km')).toBeOnTheScreen();
});

test('Save shows the titled ride in History', async () => {
  await finishRide();
  await fill('Title', ' Lake loop ');
  await press('Save');
  expect(await screen.findByRole('button', { name: /^Lake loop, 1\.0 km/ })).toBeOnTheScreen();
});

test('an earlier search in History does not hide the saved ride', async () => {
  const app = await renderApp({
    url: '/history',
    vehicles: [buildVehicle()],
    rides: [buildRide()],
  });
  await press('Search');
  await fill('Search titles and notes', 'coast');
  await openTab('Ride');
  await press('Start');
  await app.ride(10, 101);
  await hold('Hold to stop');
  await fill('Title', 'Lake loop');

  await press('Save');

  expect(await screen.findByRole('button', { name: /^Lake loop, 1\.0 km/ })).toBeOnTheScreen();
});

test('a failed Save keeps the summary and its title', async () => {
  const { adapters } = await finishRide();
  await fill('Title', 'Lake loop');
  jest.spyOn(await adapters.openSqlDriver(), 'run').mockRejectedValue(new Error('disk is full'));

  await press('Save');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lake loop');
});

test('Discard removes the ride after a confirmation', async () => {
  const { services } = await finishRide();
  await press('Discard');
  await press('Discard ride');
  expect(screen).toHavePathname('/');
  expect(await services.database.read((sql) => sql.getAll('SELECT id FROM rides'))).toEqual([]);
});

test('going back asks before the ride is lost', async () => {
  await finishRide();
  act(() => router.back());
  await advanceTime();
  expect(screen.getByText('Discard this ride?')).toBeOnTheScreen();
});

test.each([
  ['50 m', 1.2, 35],
  ['30 s', 10, 20],
])('a ride under %s is saved only after "Save anyway?"', async (_limit, speedMps, durationS) => {
  await finishRide(speedMps, durationS);
  await press('Save');
  expect(screen.getByText('Save anyway?')).toBeOnTheScreen();
  await press('Save anyway');
  expect(screen).toHavePathname('/history');
});
