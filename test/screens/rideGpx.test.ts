import type { SqlDriver } from '@/adapters/types';
import { listRouteSummaries } from '@/db/routeRepository';
import { insertTrackPoints } from '@/db/trackPointRepository';
import { readGpx } from '@/lib/gpx/readGpx';
import { buildLine, buildTrackPoints } from '@test/builders/gpx';
import { buildRide, buildVehicle } from '@test/builders/records';
import { press, renderApp, screen } from '@test/renderApp';

const RIDE = buildRide({ title: 'Lake loop' });
const POINTS = buildTrackPoints(buildLine([[0, 10_000]]), {
  startedAt: RIDE.startedAt,
  intervalS: 6,
});

function renderRideDetail(points = POINTS) {
  return renderApp({
    url: `/ride/${RIDE.id}`,
    vehicles: [buildVehicle()],
    rides: [RIDE],
    seed: (sql: SqlDriver) => insertTrackPoints(sql, RIDE.id, points),
  });
}

async function pressRideAgain() {
  await press('Ride options');
  await press('Ride this again');
}

describe('Share as GPX', () => {
  it('shares the whole track in a file named after the ride', async () => {
    const { adapters } = await renderRideDetail();
    await press('Share as GPX');
    const [{ name, mimeType, text }] = adapters.files.sharedFiles;
    expect([name, mimeType]).toEqual(['2027-01-09 Lake loop.gpx', 'application/gpx+xml']);
    expect(readGpx(text, name)[0].segments[0]).toHaveLength(POINTS.length);
  });

  it('says that a ride has no track', async () => {
    await renderRideDetail([]);
    await press('Share as GPX');
    expect(screen.getByText('This ride has no track to share.')).toBeOnTheScreen();
  });

  it('reports a file that cannot be written', async () => {
    const { adapters } = await renderRideDetail();
    adapters.files.appendText = () => Promise.reject(new Error('ENOSPC'));
    await press('Share as GPX');
    expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
  });
});

describe('Ride this again', () => {
  it('shows the track on the Route picker', async () => {
    await renderRideDetail();
    await pressRideAgain();
    expect(
      await screen.findByRole('button', { name: 'Lake loop, 10.0 km, 0 turns' }),
    ).toBeVisible();
  });

  it('adds no second route when it is chosen again', async () => {
    const { services } = await renderRideDetail();
    await pressRideAgain();
    await press('Back');
    await pressRideAgain();
    expect(screen.getByText('Already in your routes')).toBeOnTheScreen();
    expect(await services.database.read(listRouteSummaries)).toHaveLength(1);
  });

  it('says that a ride has no track', async () => {
    await renderRideDetail([]);
    await pressRideAgain();
    expect(screen.getByText('This ride has no track to follow.')).toBeOnTheScreen();
  });
});
