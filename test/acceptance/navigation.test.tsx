import { act } from 'expo-router/testing-library';
import { advanceTime, press, screen } from '@test/renderApp';
import { renderNavigation, touchScreen } from '@test/renderNavigation';

const queryCountdown = () => screen.queryByRole('button', { name: 'Recenter' });

describe('acceptance check 9: recenter countdown', () => {
  async function renderPannedMap() {
    const app = await renderNavigation();
    await app.rideOn(3);
    act(app.map.pan);
    app.map.transitions.length = 0;
    return app;
  }

  test('before a pan, each fix makes one camera call of 900 ms', async () => {
    const { map, rideOn } = await renderNavigation();

    await rideOn(5);

    expect(map.transitions.map(({ durationMs }) => durationMs)).toEqual([900, 900, 900, 900, 900]);
  });

  test('a pan starts a countdown from 10, during which the camera stays', async () => {
    const { map, rideOn } = await renderPannedMap();
    expect(queryCountdown()).toHaveTextContent(/Recenter10$/);

    await rideOn(9);

    expect(queryCountdown()).toHaveTextContent(/Recenter1$/);
    expect(map.transitions).toEqual([]);
  });

  test('the camera recenters on the rider at 0', async () => {
    const { map, rideOn, services } = await renderPannedMap();
    await rideOn(9);

    await advanceTime(1000);

    const { lat } = services.rideRecorder.store.getState().latestFix;
    expect(queryCountdown()).toBeNull();
    expect(map.transitions).toMatchObject([
      { camera: { center: { lat: expect.closeTo(lat, 6) } } },
    ]);
  });

  test('a new gesture restarts the countdown', async () => {
    const { map, rideOn } = await renderPannedMap();
    await rideOn(6);

    act(map.pan);
    await rideOn(6);

    expect(queryCountdown()).toHaveTextContent(/Recenter4$/);
  });

  test('tapping the chip recenters at once', async () => {
    const { map } = await renderPannedMap();

    await press('Recenter');

    expect(queryCountdown()).toBeNull();
    expect(map.transitions).toHaveLength(1);
  });
});

describe('acceptance check 10: dimming', () => {
  test('the screen dims to 10% after 45 s without a touch', async () => {
    const { deviceState, rideOn } = await renderNavigation();
    await touchScreen();

    await rideOn(44);
    expect(deviceState.dimLevel).toBeNull();

    await rideOn(1);
    expect(deviceState.dimLevel).toBe(0.1);
  });

  test('at 10 m/s it brightens 200 m before a turn', async () => {
    const { deviceState, rideOn } = await renderNavigation();

    await rideOn(80);
    expect(deviceState.dimLevel).toBe(0.1);

    await rideOn(1);
    expect(screen.getByRole('heading', { name: '200 m, Turn right' })).toBeOnTheScreen();
    expect(deviceState.dimLevel).toBeNull();
  });

  test('it stays bright for 10 s after the turn', async () => {
    const { deviceState, rideOn } = await renderNavigation();
    await rideOn(101);

    await rideOn(9);
    expect(deviceState.dimLevel).toBeNull();

    await rideOn(1);
    expect(deviceState.dimLevel).toBe(0.1);
  });

  test('a touch restores the brightness', async () => {
    const { deviceState, rideOn } = await renderNavigation();
    await rideOn(50);

    await touchScreen();

    expect(deviceState.dimLevel).toBeNull();
  });
});
