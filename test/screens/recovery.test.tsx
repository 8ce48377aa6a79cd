import { buildRide, buildVehicle } from '../builders/records';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { hold, openTab, press, renderApp, screen } from '../renderApp';

const vehicles = [buildVehicle()];

async function recordOneKilometre(options = {}) {
  const app = await renderApp({ vehicles, ...options });
  await press('Start');
  await app.ride(10, 101);
  return app;
}

function restartApp(adapters) {
  screen.unmount();
  return renderApp({ adapters });
}

test('a restart during a ride shows its figures', async () => {
  await restartApp((await recordOneKilometre()).adapters);
  expect(screen.getByTestId('modal-wrapper')).toHaveTextContent(/Your ride is safe.*1\.0 km/);
});

test('Resume carries on recording', async () => {
  await restartApp((await recordOneKilometre()).adapters);
  await press('Resume');
  expect(screen.queryByText('Your ride is safe')).toBeNull();
  expect(screen.getByText('Recording')).toBeOnTheScreen();
});

test('Finish opens Ride summary', async () => {
  await restartApp((await recordOneKilometre()).adapters);
  await press('Finish');
  expect(await screen.findByText('Ride finished')).toBeOnTheScreen();
});

test('a restart on Ride summary reopens it', async () => {
  const { adapters } = await recordOneKilometre();
  await hold('Hold to stop');
  await restartApp(adapters);
  expect(await screen.findByText('Ride finished')).toBeOnTheScreen();
});

test('a database that cannot be opened shows an error, and opens on a retry', async () => {
  const adapters = createFakeAdapters();
  await adapters.openSqlDriver();
  const openSqlDriver = jest
    .spyOn(adapters, 'openSqlDriver')
    .mockRejectedValue(new Error('Locked'));
  await renderApp({ adapters });
  expect(screen.getByText('Your rides could not be opened')).toBeOnTheScreen();

  openSqlDriver.mockImplementation(createFakeAdapters().openSqlDriver);
  await press('Try again');

  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
});

test('a database with a newer schema asks for an update', async () => {
  const adapters = createFakeAdapters();
  await (await adapters.openSqlDriver()).execute('PRAGMA user_version = 99');
  await renderApp({ adapters });
  expect(screen.getByText('Update Waywiser')).toBeOnTheScreen();
});

describe('a render error', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => jest.restoreAllMocks());

  test('leaves the ride recording and offers a way back', async () => {
    // Formatting this date throws, which breaks History.
    const seed = (sql) => sql.run("UPDATE rides SET startedAt = 'not a date'");
    const { ride } = await recordOneKilometre({ rides: [buildRide()], seed });
    await openTab('History');
    expect(await screen.findByText('Your ride is still being recorded.')).toBeOnTheScreen();

    await ride(10, 100);
    await press('Back to Waywiser');

    expect(screen.getByLabelText('Distance: 2.0 km')).toBeOnTheScreen();
  });
});
