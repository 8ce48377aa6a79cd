import { listVehicles } from '@/db/vehicleRepository';
import { buildRide, buildVehicle } from '@test/builders/records';
import { fill, openTab, press, renderApp, screen } from '@test/renderApp';

const rides = [
  buildRide({ id: 'january', distanceM: 10_400 }),
  buildRide({ id: 'july', distanceM: 80_000, startedAt: '2026-07-04T10:00:00.000+02:00' }),
  buildRide({ id: 'earlier-year', distanceM: 30_000, startedAt: '2025-05-04T10:00:00.000+02:00' }),
];

function renderDetail() {
  return renderApp({ url: '/vehicle/vehicle-1', vehicles: [buildVehicle()], rides });
}

test('Stats shows the odometer, totals and records', async () => {
  await renderDetail();
  expect(screen.getByLabelText('Total odometer: 12,120 km')).toBeOnTheScreen();
  expect(screen.getByText('12,000 km at start + 120.4 km recorded')).toBeOnTheScreen();
  expect(screen.getByLabelText('Moving time: 1 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Longest ride: 80.0 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Top speed: 43 km/h')).toBeOnTheScreen();
});

test('Stats names the distance that a running ride will add', async () => {
  const { ride } = await renderApp({ url: '/', vehicles: [buildVehicle()] });
  await press('Start');
  await ride(50, 101);
  await openTab('Vehicles');
  await press(/^Ténéré 700, Motorcycle/);
  expect(screen.getByText('Your ride in progress adds 5.0 km when you save it.')).toBeOnTheScreen();
});

test('an unknown id shows the not-found state', async () => {
  await renderApp({ url: '/vehicle/unknown', vehicles: [buildVehicle()] });
  expect(screen.getByText('Vehicle not found')).toBeOnTheScreen();
});

describe('the monthly chart', () => {
  test('announces twelve months, empty ones included', async () => {
    await renderDetail();
    expect(screen.getAllByRole('radio')).toHaveLength(12);
    expect(screen.getByRole('radio', { name: 'August 2026: 0.0 km' })).toBeOnTheScreen();
  });

  test('shows the distance of a pressed month', async () => {
    await renderDetail();
    await press(/^July 2026/, 'radio');
    expect(screen.getByText('Jul · 80.0 km')).toBeOnTheScreen();
  });

  test('pages back as far as the oldest ride', async () => {
    await renderDetail();
    await press('Earlier months');
    expect(screen.getByRole('radio', { name: 'May 2025: 30.0 km' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Earlier months' })).toBeDisabled();
  });
});

describe('Update odometer', () => {
  async function enterReading(text) {
    const app = await renderDetail();
    await press('Update odometer');
    await fill('Dashboard reading', text);
    await press('Save');
    return app;
  }

  test('sets the total and keeps the recorded distance', async () => {
    await enterReading('13,000');
    expect(screen.getByLabelText('Total odometer: 13,000 km')).toBeOnTheScreen();
    expect(screen.getByText('12,880 km at start + 120.4 km recorded')).toBeOnTheScreen();
  });

  test('rejects a reading below the recorded distance', async () => {
    await enterReading('119');
    expect(
      screen.getByText('Must be at least 120 km, the distance of your recorded rides.'),
    ).toBeOnTheScreen();
  });

  test('the rounded recorded distance gives a starting odometer of 0', async () => {
    const { services } = await enterReading('120');
    expect(await services.database.read(listVehicles)).toMatchObject([{ startOdometerM: 0 }]);
  });
});
