import { act, fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildVehicle } from '../builders/records';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { advanceTime, hold, openTab, press, renderApp, screen } from '../renderApp';
import { renderNavigation } from '../renderNavigation';

const vehicles = [buildVehicle(), buildVehicle({ id: 'vehicle-2', name: 'Golf', type: 'car' })];

function renderWithLocation(changes) {
  const adapters = createFakeAdapters();
  Object.assign(adapters.location, changes);
  return renderApp({ adapters, vehicles });
}

async function startRide(locationChanges = {}) {
  const app = await renderWithLocation(locationChanges);
  await press('Start');
  await app.ride(10, 41);
  return app;
}

const getStartButton = () => screen.getByRole('button', { name: 'Start' });

test('the first launch opens Vehicles', async () => {
  await renderApp();
  expect(screen.getByText('Add your first vehicle')).toBeOnTheScreen();
});

describe('location access', () => {
  test.each([
    ['undetermined', 'Waywiser needs your location'],
    ['denied', 'Location access is off'],
    ['approximate', 'Precise location is off'],
    ['servicesOff', 'Location is switched off'],
  ])('%s disables Start and explains why', async (access, expectedTitle) => {
    await renderWithLocation({ access });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
  });

  test('allowing it enables Start', async () => {
    await renderWithLocation({ access: 'undetermined' });
    await press('Allow location');
    expect(getStartButton()).toBeEnabled();
  });

  test('a denial leads to the system settings', async () => {
    const { adapters } = await renderWithLocation({ access: 'denied' });
    await press('Open settings');
    expect(adapters.location.openSettingsCount).toBe(1);
  });

  test('a refused background task shows the banner', async () => {
    await startRide({ updateMode: 'foregroundOnly' });
    expect(screen.getByText('Keep Waywiser on screen')).toBeOnTheScreen();
  });

  test('updates start again when location is switched back on', async () => {
    const { adapters } = await startRide();
    Object.assign(adapters.location, { access: 'servicesOff', fixHandler: null });
    await advanceTime(4000);

    adapters.location.access = 'granted';
    await advanceTime(4000);

    expect(adapters.location.fixHandler).not.toBeNull();
  });
});

describe('the vehicle switcher', () => {
  test('is remembered after a restart', async () => {
    const { adapters } = await renderApp({ vehicles });
    await press(/^Switch vehicle/);
    await press(/^Golf/, 'radio');
    screen.unmount();

    await renderApp({ adapters });

    expect(screen.getByRole('button', { name: /^Switch vehicle\. Golf/ })).toBeOnTheScreen();
  });

  test('is locked during a ride', async () => {
    await startRide();
    expect(screen.queryByRole('button', { name: /^Switch vehicle/ })).toBeNull();
  });
});

describe('during a ride', () => {
  test('Back to route reopens the route that the ride follows', async () => {
    await renderNavigation();
    act(() => router.dismissTo('/'));

    await press('Back to route');

    expect(screen).toHavePathname('/route/route-1');
  });

  test('the screen searches for GPS until the first fix', async () => {
    await renderApp({ vehicles });
    await press('Start');
    expect(screen.getByText('Finding GPS')).toBeOnTheScreen();
  });

  test('the accuracy is shown', async () => {
    await startRide();
    expect(screen.getByText('GPS ±4 m')).toBeOnTheScreen();
  });

  test('10 s without a fix reads "No GPS signal"', async () => {
    await startRide();
    await advanceTime(10_100);
    expect(screen.getByText('No GPS signal')).toBeOnTheScreen();
  });

  test('distance travelled during a manual pause is not counted', async () => {
    const { ride } = await startRide();
    await press('Pause');
    await ride(10, 100);
    await press('Resume');
    await ride(10, 11);
    expect(screen.getByLabelText('Distance: 0.5 km')).toBeOnTheScreen();
  });

  test('the screen stays awake until Stop', async () => {
    const { adapters } = await startRide();
    expect(adapters.deviceState.isKeptAwake).toBe(true);
    await hold('Hold to stop');
    expect(adapters.deviceState.isKeptAwake).toBe(false);
  });

  test('other tabs lead back to the ride', async () => {
    await startRide();
    await openTab('Settings');
    await press('Recording. Back to ride');
    expect(screen).toHavePathname('/');
  });

  test('a short tap on Stop explains the hold and keeps recording', async () => {
    await startRide();
    await hold('Hold to stop', 300);
    await advanceTime(1000);
    expect(screen.getByText('Hold for 1 second')).toBeOnTheScreen();
    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  test('a double tap on Stop keeps recording', async () => {
    await startRide();
    const button = screen.getByRole('button', { name: 'Hold to stop' });
    // Pressable reports one release for both taps.
    fireEvent(button, 'pressIn');
    fireEvent(button, 'pressIn');
    fireEvent(button, 'pressOut');
    await advanceTime(1500);
    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  test('a screen reader stops the ride without a hold', async () => {
    await startRide();
    fireEvent(screen.getByRole('button', { name: 'Hold to stop' }), 'accessibilityAction');
    expect(await screen.findByText('Ride finished')).toBeOnTheScreen();
  });

  test('a failed write is reported', async () => {
    const { adapters, ride } = await startRide();
    const sql = await adapters.openSqlDriver();
    jest.spyOn(sql, 'run').mockRejectedValue(new Error('database or disk is full'));
    await ride(10, 2);
    expect(screen.getByText('Your ride is not being saved')).toBeOnTheScreen();
  });

  test('a fix reads nothing from the database', async () => {
    const { adapters, ride } = await startRide();
    await openTab('History');
    await openTab('Vehicles');
    await openTab('Ride');
    const getAll = jest.spyOn(await adapters.openSqlDriver(), 'getAll');
    await ride(10, 30);
    expect(getAll).not.toHaveBeenCalled();
  });
});
