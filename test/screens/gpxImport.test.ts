import { act } from 'expo-router/testing-library';
import { listRouteSummaries } from '@/db/routeRepository';
import { listVehicles } from '@/db/vehicleRepository';
import { buildRideGpx, buildRouteGpx } from '@test/builders/gpx';
import { buildVehicle } from '@test/builders/records';
import type { FakeAdapters } from '@test/fakes/fakeAdapters';
import { advanceTime, fill, press, renderApp, screen } from '@test/renderApp';

const MOTORCYCLE = buildVehicle({ createdAt: '2026-01-01T09:00:00.000Z' });
const BICYCLE = buildVehicle({ id: 'vehicle-2', name: 'Commuter', startOdometerM: 0 });
const EARLIER_RIDE = buildRideGpx('Earlier', '2025-06-01T10:00:00Z');
const LATER_RIDE = buildRideGpx('Later', '2026-06-01T10:00:00Z');

async function pickTexts({ files }: FakeAdapters, texts: string[]) {
  files.pickedFiles = texts.map((text, index) => files.addFile(`file-${index}.gpx`, text));
  await press(/^Import data/);
  await advanceTime();
}

async function renderPreview(texts: string[], vehicles = [MOTORCYCLE, BICYCLE]) {
  const app = await renderApp({ url: '/settings', vehicles });
  await pickTexts(app.adapters, texts);
  return app;
}

describe('importing GPX files with Import data', () => {
  it('previews the odometer without the rides from before the vehicle was added', async () => {
    await renderPreview([EARLIER_RIDE, LATER_RIDE]);
    expect(await screen.findByLabelText('Odometer before: 12,000 km')).toBeVisible();
    expect(screen.getByLabelText('Odometer after: 12,005 km')).toBeVisible();
  });

  it('stores the rides on the chosen vehicle', async () => {
    const { services } = await renderPreview([EARLIER_RIDE, LATER_RIDE]);
    await press('Commuter', 'radio');
    await press('Import 2 rides');
    expect(await screen.findByText('2 rides imported')).toBeVisible();
    expect(await services.database.read(listVehicles)).toMatchObject([
      { rideCount: 0 },
      { rideCount: 2 },
    ]);
  });

  it('offers a file without times as a route beside the rides', async () => {
    await renderPreview([LATER_RIDE, buildRouteGpx('Plan')]);
    await press('Import 1 ride and 1 route');
    expect(await screen.findByText('1 ride and 1 route imported')).toBeVisible();
  });

  it('imports a file with times as a route on request', async () => {
    const { services } = await renderPreview([LATER_RIDE]);
    await press('Routes to follow', 'radio');
    await press('Import 1 route');
    expect(await services.database.read(listRouteSummaries)).toMatchObject([{ name: 'Later' }]);
  });

  it('opens the Route picker from the result of a route import', async () => {
    await renderPreview([buildRouteGpx('Plan')]);
    await press('Import 1 route');
    await press('Show routes');
    expect(await screen.findByRole('button', { name: 'Plan, 2.0 km, 1 turn' })).toBeVisible();
  });

  it('has nothing to import the second time', async () => {
    const { adapters } = await renderPreview([LATER_RIDE]);
    await press('Import 1 ride');
    await press('Done');
    await pickTexts(adapters, [LATER_RIDE]);
    expect(await screen.findByText('Nothing new to import')).toBeVisible();
  });

  it('names a refused file among good ones', async () => {
    await renderPreview([LATER_RIDE, LATER_RIDE.slice(0, 500)]);
    expect(await screen.findByText(/file-1.gpx: This GPX file is incomplete/)).toBeVisible();
  });

  it('offers the good files when another one is empty', async () => {
    await renderPreview([LATER_RIDE, '']);
    expect(await screen.findByText('file-1.gpx: This file is empty.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Import 1 ride' })).toBeEnabled();
  });

  it('leaves the screen on for a ride in progress', async () => {
    const { adapters, services } = await renderApp({ url: '/settings', vehicles: [MOTORCYCLE] });
    await act(() => services.rideRecorder.start(MOTORCYCLE.id));
    await pickTexts(adapters, [buildRouteGpx('Plan')]);
    await press('Import 1 route');
    await screen.findByText('1 route imported');
    expect(adapters.deviceState.isKeptAwake).toBe(true);
  });

  it('disables Import while rides have no vehicle', async () => {
    await renderPreview([LATER_RIDE], []);
    expect(await screen.findByRole('button', { name: 'Import 1 ride' })).toBeDisabled();
  });

  it('keeps the files while a vehicle is added', async () => {
    await renderPreview([LATER_RIDE], []);
    await press('Add vehicle');
    await fill('Name', 'Vespa');
    await press('Save');
    await press('Import 1 ride');
    expect(await screen.findByText(/The odometer of Vespa reads 5 km/)).toBeVisible();
  });
});
