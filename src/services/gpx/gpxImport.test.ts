import type { FileReference } from '@/adapters/types';
import { getRide, insertRide } from '@/db/rideRepository';
import { getRoute, listRouteSummaries } from '@/db/routeRepository';
import { insertTrackPoints, listTrackPoints } from '@/db/trackPointRepository';
import { insertVehicle, listVehicles } from '@/db/vehicleRepository';
import { movePosition } from '@/lib/geo/distance';
import { writeGpx } from '@/lib/gpx/writeGpx';
import {
  buildGpx,
  buildLine,
  buildRideGpx,
  buildRouteGpx,
  buildTrackPoints,
  buildTrackXml,
  ORIGIN,
} from '@test/builders/gpx';
import { buildRide, buildVehicle } from '@test/builders/records';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';
import { createServices } from '../createServices';
import { previewGpxFiles } from './previewGpxFiles';
import { createGpxFileReader } from './readGpxFile';
import { saveGpxSelection } from './saveGpxSelection';
import type { GpxImportContext } from './types';

const VEHICLE = buildVehicle({ startOdometerM: 12_000_000, createdAt: '2026-01-01T09:00:00Z' });
const EARLIER_RIDE = buildRideGpx('Earlier', '2025-06-01T10:00:00Z');
const LATER_RIDE = buildRideGpx('Later', '2026-06-01T10:00:00Z');

async function setUpImport() {
  const adapters = createFakeAdapters({ getNowMs: () => Date.UTC(2027, 0, 10) });
  const services = createServices(adapters);
  const { database } = services;
  await database.write((sql) => insertVehicle(sql, VEHICLE));
  const context: GpxImportContext = {
    services,
    readTracks: createGpxFileReader(adapters.files),
    checkpoint: async () => undefined,
  };

  function previewFiles(files: FileReference[]) {
    return previewGpxFiles(context, files, { includesRides: true });
  }

  function previewTexts(...texts: string[]) {
    return previewFiles(texts.map((text, index) => adapters.files.addFile(`${index}.gpx`, text)));
  }

  async function importTexts(texts: string[], saveContext = context) {
    const { tracks } = await previewTexts(...texts);
    await saveGpxSelection(saveContext, {
      routeTracks: tracks.filter(({ ride }) => ride === null),
      rideTracks: tracks.filter(({ ride }) => ride !== null),
      vehicleId: VEHICLE.id,
    });
    return tracks;
  }

  return { database, context, previewFiles, previewTexts, importTexts };
}

describe('previewGpxFiles', () => {
  it('refuses a file over 25 MB without reading it', async () => {
    const { previewFiles } = await setUpImport();
    const file = { uri: 'file:///absent.gpx', name: 'absent.gpx', sizeBytes: 25_000_001 };
    await expect(previewFiles([file])).rejects.toThrow('limit of 25 MB');
  });

  it('lists a refused file beside the tracks of the others', async () => {
    const { previewTexts } = await setUpImport();
    expect(await previewTexts('<kml/>', LATER_RIDE)).toMatchObject({
      tracks: [{ name: 'Later' }],
      refusedFiles: [{ fileName: '0.gpx', message: expect.stringContaining('not a GPX file') }],
    });
  });

  it('names the first cause when every file is refused', async () => {
    const { previewTexts } = await setUpImport();
    await expect(previewTexts('', '<kml/>')).rejects.toThrow('0.gpx: This file is empty.');
  });

  it('marks an imported ride as a duplicate', async () => {
    const { previewTexts, importTexts } = await setUpImport();
    await importTexts([LATER_RIDE]);
    const { tracks } = await previewTexts(LATER_RIDE, EARLIER_RIDE);
    expect(tracks.map(({ ride }) => ride?.isDuplicate)).toEqual([true, false]);
  });

  it('marks an imported route as a duplicate under any name', async () => {
    const { previewTexts, importTexts } = await setUpImport();
    await importTexts([buildRouteGpx('First')]);
    const { tracks } = await previewTexts(buildRouteGpx('Second'));
    expect(tracks[0].route.isDuplicate).toBe(true);
  });

  it('marks a second log of the same ride in one batch as a duplicate', async () => {
    const { previewTexts } = await setUpImport();
    const { tracks } = await previewTexts(
      LATER_RIDE,
      buildRideGpx('Watch', '2026-06-01T10:00:20Z'),
    );
    expect(tracks.map(({ ride }) => ride?.isDuplicate)).toEqual([false, true]);
  });

  it('accepts a ride at the same time that starts at another position', async () => {
    const { previewTexts } = await setUpImport();
    const points = buildLine([[0, 5000]], { origin: movePosition(ORIGIN, 90, 20_000) });
    const times = { startedAt: '2026-06-01T10:00:00Z', intervalS: 5 };
    const { tracks } = await previewTexts(
      LATER_RIDE,
      buildGpx(buildTrackXml('Far', points, times)),
    );
    expect(tracks[1].ride?.isDuplicate).toBe(false);
  });

  it('marks the export of a stored ride as a duplicate', async () => {
    const { database, previewTexts } = await setUpImport();
    const ride = buildRide();
    const times = { startedAt: ride.startedAt, intervalS: 6 };
    const points = buildTrackPoints(buildLine([[0, 10_000]]), times);
    await database.write(async (sql) => {
      await insertRide(sql, ride, { isSaved: true, thumbnail: '' });
      await insertTrackPoints(sql, ride.id, points);
    });
    const { tracks } = await previewTexts(writeGpx(ride, points));
    expect(tracks[0].ride?.isDuplicate).toBe(true);
  });
});

describe('saveGpxSelection', () => {
  it('stores the previewed ride with its points', async () => {
    const { database, importTexts } = await setUpImport();
    const [{ ride }] = await importTexts([LATER_RIDE]);
    expect(await database.read((sql) => getRide(sql, ride!.id))).toMatchObject({
      title: 'Later',
      vehicleId: VEHICLE.id,
      distanceM: ride!.distanceM,
    });
    expect(await database.read((sql) => listTrackPoints(sql, ride!.id))).toHaveLength(101);
  });

  it('adds only the later ride to the total odometer', async () => {
    const { database, importTexts } = await setUpImport();
    await importTexts([EARLIER_RIDE, LATER_RIDE]);
    expect(await database.read(listVehicles)).toMatchObject([
      { appDistanceM: expect.closeTo(10_000), totalOdometerM: expect.closeTo(12_005_000) },
    ]);
  });

  it('stores a route with every digit of its points', async () => {
    const { database, importTexts } = await setUpImport();
    const points = buildLine([[45, 200]]);
    await importTexts([buildGpx(buildTrackXml('Lane', points))]);
    const [{ id }] = await database.read(listRouteSummaries);
    expect((await database.read((sql) => getRoute(sql, id)))?.points).toEqual(points);
  });

  it('rolls everything back when it is cancelled at the last track', async () => {
    const { database, context, importTexts } = await setUpImport();
    const vehiclesBefore = await database.read(listVehicles);
    async function checkpoint(fraction: number) {
      if (fraction === 1) throw new Error('Cancelled');
    }
    await expect(
      importTexts([EARLIER_RIDE, buildRouteGpx('Lane')], { ...context, checkpoint }),
    ).rejects.toThrow('Cancelled');
    expect(await database.read(listVehicles)).toEqual(vehiclesBefore);
    expect(await database.read(listRouteSummaries)).toEqual([]);
  });
});
