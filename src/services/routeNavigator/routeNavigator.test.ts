import type { Fix } from '@/lib/models';
import { buildFixesAlong, parsePath } from '@test/builders/navigation';
import { createFakeAdapters, type FakeAdapters } from '@test/fakes/fakeAdapters';
import { createServices } from '../createServices';
import { createRouteNavigator } from './routeNavigator';

const ROUTE = parsePath('0,0 0,998 1000,998');
const FIXES = buildFixesAlong(ROUTE);

function startNavigator(overrides: Partial<FakeAdapters> = {}) {
  const adapters = createFakeAdapters(overrides);
  const services = createServices(adapters);
  const navigator = createRouteNavigator(services, ROUTE);
  const stop = navigator.start();

  async function ride(fixes: Fix[]) {
    for (const latestFix of fixes) {
      services.rideRecorder.store.setState({ latestFix, speedMps: 10 });
      await jest.advanceTimersByTimeAsync(1000);
    }
  }

  return { ...services, deviceState: adapters.deviceState, navigator, stop, ride };
}

const reject = () => Promise.reject(new Error('Native call failed'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('speaks the prompts of the fixes that the recorder publishes', async () => {
  const { ride, deviceState } = startNavigator();

  await ride(FIXES.slice(0, 100));

  expect(deviceState.spokenTexts).toEqual(['In 200 metres, turn right', 'Turn right']);
});

test('does not speak a prompt late that fell due while muted', async () => {
  const { ride, deviceState, settings } = startNavigator();

  await settings.update({ isVoiceMuted: true });
  await ride(FIXES.slice(0, 85));
  await settings.update({ isVoiceMuted: false });
  await ride(FIXES.slice(85, 100));

  expect(deviceState.spokenTexts).toEqual(['Turn right']);
});

test('muting interrupts the prompt in progress', async () => {
  const speech = { speak: jest.fn(), stop: jest.fn(async () => undefined) };

  await startNavigator({ speech }).settings.update({ isVoiceMuted: true });

  expect(speech.stop).toHaveBeenCalled();
});

test('ignores a recorder update without a new fix', async () => {
  const { ride, navigator, rideRecorder } = startNavigator();
  await ride(FIXES.slice(0, 2));
  const state = navigator.store.getState();

  rideRecorder.store.setState({ signal: 'lost', speedMps: 0 });

  expect(navigator.store.getState()).toBe(state);
});

test('ignores fixes once stopped', async () => {
  const { ride, navigator, stop } = startNavigator();

  stop();
  await ride(FIXES.slice(0, 2));

  expect(navigator.store.getState().guidance).toBeNull();
});

test('dims without any fix arriving', async () => {
  const { navigator, deviceState } = startNavigator();

  navigator.enableDimming();
  await jest.advanceTimersByTimeAsync(45_000);

  expect(deviceState.dimLevel).toBe(0.1);
});

test('guides on when every brightness and speech call fails', async () => {
  const { ride, navigator } = startNavigator({
    brightness: { dim: reject, restore: reject },
    speech: { speak: reject, stop: reject },
  });

  navigator.enableDimming();
  await ride(FIXES);

  expect(navigator.store.getState().guidance?.status).toBe('arrived');
});
