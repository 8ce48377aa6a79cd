import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';
import { advanceTime, hold, press, screen } from '@test/renderApp';
import { renderNavigation } from '@test/renderNavigation';

const getBanner = (name: string | RegExp) => screen.getByRole('heading', { name });
const getRecorderState = ({ services }) => services.rideRecorder.store.getState();

describe('the ride', () => {
  test('opening a route starts a ride on it', async () => {
    expect(getRecorderState(await renderNavigation())).toMatchObject({
      rideState: 'recording',
      currentRide: { vehicleId: 'vehicle-1', routeId: 'route-1' },
    });
  });

  test('opening a route assigns it to the active ride', async () => {
    const app = await renderNavigation({ url: '/' });
    await press('Start');
    const { id } = getRecorderState(app).currentRide;

    act(() => router.push('/route/route-1'));
    await advanceTime();

    expect(getRecorderState(app).currentRide).toMatchObject({ id, routeId: 'route-1' });
  });

  test('without a vehicle, a prompt takes the position of the map', async () => {
    const app = await renderNavigation({ vehicles: [] });

    expect(screen.getByText('Add a vehicle to start')).toBeOnTheScreen();
    expect(getRecorderState(app).rideState).toBe('idle');
  });

  test('allowing location starts the ride', async () => {
    const adapters = createFakeAdapters();
    adapters.location.access = 'undetermined';
    const app = await renderNavigation({ adapters });

    await press('Allow location');
    await advanceTime();

    expect(getRecorderState(app).rideState).toBe('recording');
  });

  test('a start that failed can be tried again', async () => {
    const createId = jest.fn(() => 'ride-1');
    createId.mockImplementationOnce(() => {
      throw new Error('Disk full');
    });
    const app = await renderNavigation({ adapters: createFakeAdapters({ createId }) });

    await press('Try again');

    expect(getRecorderState(app).rideState).toBe('recording');
  });

  test('a deleted route starts no ride', async () => {
    const app = await renderNavigation({ url: '/route/deleted' });

    expect(screen.getByText('Route not found')).toBeOnTheScreen();
    expect(getRecorderState(app).rideState).toBe('idle');
  });

  test('going back leaves the ride running', async () => {
    const app = await renderNavigation();

    await press('Back');

    expect(screen).toHavePathname('/');
    expect(getRecorderState(app).rideState).toBe('recording');
  });

  test('holding End leads to Ride summary', async () => {
    await (await renderNavigation()).rideOn(5);

    await hold('Hold to end');

    expect(screen).toHavePathname('/ride/summary');
  });

  test('the strip shows a pause', async () => {
    await (await renderNavigation()).rideOn(5);

    await press('Pause');

    expect(screen.getByLabelText(/^Moving time: .*, Paused$/)).toBeOnTheScreen();
  });

  test('foreground-only recording shows a notice', async () => {
    const adapters = createFakeAdapters();
    adapters.location.updateMode = 'foregroundOnly';

    await renderNavigation({ adapters });

    expect(screen.getByText('Keep Waywiser on screen')).toBeOnTheScreen();
  });
});

describe('guidance', () => {
  test('waits for the first fix', async () => {
    await renderNavigation();

    expect(getBanner(/^Finding GPS/)).toBeOnTheScreen();
  });

  test('shows no turn while the signal is lost', async () => {
    await (await renderNavigation()).rideOn(3);

    await advanceTime(12_000);

    expect(getBanner(/^No GPS signal/)).toBeOnTheScreen();
  });

  test('shows the distance left and the time of arrival', async () => {
    await (await renderNavigation()).rideOn(31);

    expect(screen.getByText('1.7 km to go')).toBeOnTheScreen();
    expect(screen.getByText(/^Arrive \d+:\d3$/)).toBeOnTheScreen();
  });

  test('off route, shows the distance to the line and the next turn', async () => {
    await (await renderNavigation({ riddenPath: '0,500 -80,500' })).rideOn(9);

    expect(getBanner('80 m, Off route')).toBeOnTheScreen();
    expect(screen.getByLabelText('Then 500 m, Turn right')).toBeOnTheScreen();
  });

  test('off route, the distance left includes the way to the line', async () => {
    await (await renderNavigation({ riddenPath: '-5000,500 -4000,500' })).rideOn(1);

    expect(screen.getByText('6.5 km to go')).toBeOnTheScreen();
  });

  test('shows no progress before the rider has joined the route', async () => {
    await (await renderNavigation({ riddenPath: '-5000,500 -4000,500' })).rideOn(1);

    expect(screen.getByLabelText('Route progress')).toHaveAccessibilityValue({ now: 0 });
  });

  test('in reverse, the right turn is a left turn', async () => {
    const url = '/route/route-1?direction=reverse';

    await (await renderNavigation({ url, riddenPath: '1000,998 0,998' })).rideOn(1);

    expect(getBanner('1.0 km, Turn left')).toBeOnTheScreen();
  });

  test('the mute button is remembered, and silences prompts', async () => {
    const { rideOn, adapters } = await renderNavigation({ riddenPath: '0,900 0,998' });

    await press('Mute voice');
    await rideOn(10);

    expect(JSON.parse(await adapters.settingsStorage.read()).isVoiceMuted).toBe(true);
    expect(adapters.deviceState.spokenTexts).toEqual([]);
  });

  test('a zoom button zooms by one level and starts the countdown', async () => {
    const { map, rideOn } = await renderNavigation();
    await rideOn(1);

    await press('Zoom out');

    const [following, zoomed] = map.transitions;
    expect(zoomed.camera.zoom).toBe(following.camera.zoom - 1);
    expect(screen.getByRole('button', { name: 'Recenter' })).toBeOnTheScreen();
  });
});

describe('brightness', () => {
  function leaveForeground() {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === 'change') listener('background');
    }
  }

  test.each([
    ['navigation ends', () => router.replace('/')],
    ['another screen covers it', () => router.push('/vehicle/new')],
    ['the app leaves the foreground', leaveForeground],
  ])('is restored when %s', async (_, leave) => {
    const { deviceState } = await renderNavigation();
    await advanceTime(46_000);
    expect(deviceState.dimLevel).toBe(0.1);

    act(leave);
    await advanceTime();

    expect(deviceState.dimLevel).toBeNull();
  });

  test('stays unchanged with dimming switched off', async () => {
    const { deviceState } = await renderNavigation({ settings: { dimming: false } });

    await advanceTime(60_000);

    expect(deviceState.dimLevel).toBeNull();
  });
});
