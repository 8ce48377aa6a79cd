import { act } from 'expo-router/testing-library';
import type { SqlDriver } from '@/adapters/types';
import { getRide, updateRide } from '@/db/rideRepository';
import { insertRoute } from '@/db/routeRepository';
import { createRoute } from '@/lib/gpx/createRoute';
import { buildGpx, buildLine, buildRouteGpx, buildTrackXml } from '@test/builders/gpx';
import { buildRide, buildVehicle } from '@test/builders/records';
import type { FakeAdapters } from '@test/fakes/fakeAdapters';
import { advanceTime, fill, press, renderApp, screen } from '@test/renderApp';

const ROUTE = createRoute('Lake loop', buildLine([[0, 3000]]), 0);
const ROUTE_ROW = 'Lake loop, 3.0 km, 0 turns';
const TWO_DAYS_GPX = buildGpx(
  buildTrackXml('Day 1', buildLine([[0, 1000]])),
  buildTrackXml('Day 2', buildLine([[90, 2000]])),
);

async function pickGpx({ files }: FakeAdapters, text: string, buttonName = 'Import GPX route') {
  files.pickedFiles = [files.addFile('route.gpx', text)];
  await press(buttonName);
  await advanceTime();
}

function renderWithRoute() {
  return renderApp({
    url: '/route',
    vehicles: [buildVehicle()],
    rides: [buildRide()],
    async seed(sql: SqlDriver) {
      await insertRoute(sql, ROUTE);
      await updateRide(sql, 'ride-1', { routeId: ROUTE.id });
    },
  });
}

async function chooseMenuItem(label: string) {
  await press('Options for Lake loop');
  await press(label);
}

describe('importing on the Route picker', () => {
  it('lists an imported route with its length and turn count', async () => {
    const { adapters } = await renderApp({ url: '/route' });
    await pickGpx(adapters, buildRouteGpx('Corner'));
    expect(await screen.findByRole('button', { name: 'Corner, 2.0 km, 1 turn' })).toBeVisible();
  });

  it('stays empty when the file picker is cancelled', async () => {
    await renderApp({ url: '/route' });
    await press('Import GPX route');
    expect(screen.getByText('No routes yet')).toBeVisible();
  });

  it('shows progress while the file is read', async () => {
    const { adapters } = await renderApp({ url: '/route' });
    adapters.files.readBytes = () => new Promise(() => undefined);
    await pickGpx(adapters, buildRouteGpx('Corner'));
    expect(screen.getByText('Reading 1 GPX file')).toBeVisible();
  });

  it('imports nothing after Cancel', async () => {
    const { adapters } = await renderApp({ url: '/route' });
    const text = buildRouteGpx('Corner');
    adapters.files.readBytes = () =>
      new Promise((resolve) => setTimeout(() => resolve(new TextEncoder().encode(text)), 5000));
    await pickGpx(adapters, text);
    await press('Cancel');
    await advanceTime(6000);
    expect(screen.getByText('No routes yet')).toBeVisible();
  });

  it('deletes the copy of the picked file', async () => {
    const { adapters } = await renderApp({ url: '/route' });
    await pickGpx(adapters, buildRouteGpx('Corner'));
    expect(adapters.files.getTemporaryFileCount()).toBe(0);
  });

  it('adds nothing for a route that is imported again', async () => {
    const { adapters } = await renderApp({ url: '/route' });
    await pickGpx(adapters, buildRouteGpx('Corner'));
    await pickGpx(adapters, buildRouteGpx('Corner'));
    expect(screen.getByText('Already in your routes')).toBeOnTheScreen();
    expect(screen.getAllByText('Corner')).toHaveLength(1);
  });

  it('imports only the chosen tracks of a file with several', async () => {
    const { adapters } = await renderApp({ url: '/route' });
    await pickGpx(adapters, TWO_DAYS_GPX);
    await press('Day 1, Route · 1.0 km', 'checkbox');
    await press('Import 1 route');
    expect(await screen.findByRole('button', { name: 'Day 2, 2.0 km, 0 turns' })).toBeVisible();
    expect(screen.queryByText('Day 1')).toBeNull();
  });

  it('returns from the choice of tracks to the list with Back', async () => {
    const { adapters } = await renderApp({ url: '/route' });
    await pickGpx(adapters, TWO_DAYS_GPX);
    await press('Back');
    expect(screen.getByText('No routes yet')).toBeVisible();
  });

  it('warns about a route with too few points', async () => {
    const { adapters } = await renderApp({ url: '/route' });
    const points = buildLine([[0, 9000]], { spacingM: 3000 });
    await pickGpx(adapters, buildGpx(buildTrackXml('Via points', points)));
    expect(await screen.findByText(/too far apart/)).toBeVisible();
  });

  it('names the cause of a refusal', async () => {
    const { adapters } = await renderApp({ url: '/route' });
    await pickGpx(adapters, buildGpx('<wpt lat="1" lon="2"/>'));
    expect(screen.getByText('Unsupported file')).toBeVisible();
    expect(screen.getByText(/only waypoints/)).toBeVisible();
  });

  it('takes another file after a refusal', async () => {
    const { adapters } = await renderApp({ url: '/route' });
    adapters.files.pickedFiles = [adapters.files.addFile('notes.txt', 'Left at the church')];
    await press('Import GPX route');
    await pickGpx(adapters, buildRouteGpx('Corner'), 'Choose another file');
    expect(await screen.findByText('Corner')).toBeVisible();
  });
});

describe('a row of the Route picker', () => {
  it('opens Navigation', async () => {
    const { router } = await renderWithRoute();
    await press(ROUTE_ROW);
    expect(router.getPathnameWithParams()).toBe(`/route/${ROUTE.id}`);
  });

  it('opens Navigation in reverse', async () => {
    const { router } = await renderWithRoute();
    await chooseMenuItem('Ride in reverse');
    expect(router.getPathnameWithParams()).toBe(`/route/${ROUTE.id}?direction=reverse`);
  });

  it('shows its new name after Rename', async () => {
    await renderWithRoute();
    await chooseMenuItem('Rename route');
    await fill('Name', " Sunday's loop ");
    await press('Save');
    expect(screen.getByRole('button', { name: "Sunday's loop, 3.0 km, 0 turns" })).toBeVisible();
  });

  it('rejects a blank name', async () => {
    await renderWithRoute();
    await chooseMenuItem('Rename route');
    await fill('Name', '  ');
    await press('Save');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('asks before a typed name is discarded', async () => {
    await renderWithRoute();
    await chooseMenuItem('Rename route');
    await fill('Name', 'Other');
    await press('Close');
    expect(screen.getByText('Discard the new name?')).toBeOnTheScreen();
  });

  it('stays when Delete is cancelled', async () => {
    await renderWithRoute();
    await chooseMenuItem('Delete route');
    await press('Cancel');
    expect(screen.getByRole('button', { name: ROUTE_ROW })).toBeVisible();
  });

  it('leaves its rides without a route after Delete', async () => {
    const { services } = await renderWithRoute();
    await chooseMenuItem('Delete route');
    await press('Delete');
    expect(screen.getByText('No routes yet')).toBeVisible();
    expect(await services.database.read((sql) => getRide(sql, 'ride-1'))).toMatchObject({
      routeId: null,
    });
  });

  it('leaves the running ride recording after Delete', async () => {
    const { services } = await renderWithRoute();
    await act(() => services.rideRecorder.start('vehicle-1', ROUTE.id));
    await chooseMenuItem('Delete route');
    await press('Delete');
    expect(services.rideRecorder.store.getState()).toMatchObject({
      rideState: 'recording',
      currentRide: { routeId: null },
    });
  });
});
