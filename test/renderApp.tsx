import { act, fireEvent, renderRouter, screen, userEvent } from 'expo-router/testing-library';
import { AppProviders } from '@/components/app/AppProviders';
import { insertRide } from '@/db/rideRepository';
import { insertVehicle } from '@/db/vehicleRepository';
import { movePosition } from '@/lib/geo/distance';
import { createServices } from '@/services/createServices';
import { createFakeAdapters } from './fakes/fakeAdapters';
import { FakeDatePicker } from './fakes/FakeDatePicker';
import { FakeMapRenderer } from './fakes/FakeMapRenderer';

export { screen };

export const NOW_MS = Date.parse('2027-01-11T10:00:00Z');

/** Moves the fake clock on, and lets promises and renders settle. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the real routes over the real repositories, with fake adapters and fake timers. Pass the
 * `adapters` of an earlier render to simulate a restart, and `seed(sql)` for other records.
 */
export async function renderApp({
  url = '/',
  adapters = undefined,
  viewAdapters = {},
  vehicles = [],
  rides = [],
  settings = undefined,
  seed = undefined,
} = {}) {
  const nowMs = adapters && typeof setTimeout.clock === 'object' ? Date.now() : NOW_MS;
  jest.useRealTimers();
  adapters ??= createFakeAdapters();
  const services = createServices(adapters);
  if (settings) await services.settings.update(settings);
  if (vehicles.length > 0 || seed) {
    await services.database.write(async (sql) => {
      for (const vehicle of vehicles) await insertVehicle(sql, vehicle);
      for (const ride of rides) await insertRide(sql, ride, { isSaved: true, thumbnail: '' });
      await seed?.(sql);
    });
  }
  // SQLite loads as WebAssembly, which fake timers cannot hurry.
  await adapters.openSqlDriver().catch(() => undefined);

  const views = { MapRenderer: FakeMapRenderer, DatePicker: FakeDatePicker, ...viewAdapters };
  const router = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services} viewAdapters={views}>
        {children}
      </AppProviders>
    ),
  });
  jest.setSystemTime(nowMs);
  await advanceTime();
  await advanceTime();

  let position = { lat: 47, lon: 11 };

  /** Delivers one fix a second while heading north, from where the last call ended. */
  async function ride(speedMps, durationS) {
    await act(async () => {
      for (let second = 0; second < durationS; second++) {
        await jest.advanceTimersByTimeAsync(1000);
        position = movePosition(position, 0, speedMps);
        const fix = { ...position, speedMps, accuracyM: 4, headingDeg: 0, altitudeM: 600 };
        await adapters.location.emitFixes([{ ...fix, timestampMs: Date.now() }]);
      }
    });
  }

  return { adapters, services, router, ride };
}

/** Presses the topmost control called `name`. */
export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await advanceTime();
}

export function openTab(name) {
  return press(name, 'tab');
}

export async function hold(name, durationMs = 1100) {
  const button = await screen.findByRole('button', { name });
  await userEvent.setup().longPress(button, { duration: durationMs });
  await advanceTime();
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
