import type { SqlDriver } from '@/adapters/types';
import { insertRide } from '@/db/rideRepository';
import { insertRoute } from '@/db/routeRepository';
import { insertTrackPoints } from '@/db/trackPointRepository';
import { getVehicle, updateVehicle } from '@/db/vehicleRepository';
import { encodeThumbnail } from '@/lib/geo/thumbnail';
import { createRoute } from '@/lib/gpx/createRoute';
import type { GpxTrack } from '@/lib/gpx/gpxTrack';
import { getOdometerAfterImport } from '@/lib/gpx/odometerAfterImport';
import { type ReplayedTrack, replayTrack } from '@/lib/gpx/replayTrack';
import type { GpxImportContext, GpxSelection, TrackPreview } from './types';

/** Stores the selected tracks, none of them a duplicate, in one transaction. */
export function saveGpxSelection(
  { services, readTracks, checkpoint }: GpxImportContext,
  { routeTracks, rideTracks, vehicleId }: GpxSelection,
): Promise<void> {
  const nowMs = services.adapters.getNowMs();
  const trackCount = routeTracks.length + rideTracks.length;
  let savedCount = 0;

  async function saveEachTrack(
    previews: readonly TrackPreview[],
    saveTrack: (track: GpxTrack) => Promise<void>,
  ): Promise<void> {
    for (const { file, trackIndex } of previews) {
      await saveTrack((await readTracks(file))[trackIndex]);
      await checkpoint(++savedCount / trackCount);
    }
  }

  async function saveRides(sql: SqlDriver): Promise<void> {
    const vehicle = vehicleId === null ? null : await getVehicle(sql, vehicleId);
    if (vehicle === null) throw new Error(`No vehicle has the id ${vehicleId}`);

    const rides: ReplayedTrack['ride'][] = [];
    await saveEachTrack(rideTracks, async (track) => {
      const replayedTrack = replayTrack(track, services.settings.store.getState(), nowMs);
      if (replayedTrack === null) throw new Error('A track in rideTracks has no usable times');
      const { ride, points } = replayedTrack;
      const storage = { isSaved: true, thumbnail: encodeThumbnail(points) };
      await insertRide(sql, { ...ride, vehicleId: vehicle.id }, storage);
      await insertTrackPoints(sql, ride.id, points);
      rides.push(ride);
    });

    const { startOdometerM } = getOdometerAfterImport(vehicle, rides);
    await updateVehicle(sql, vehicle.id, { startOdometerM });
  }

  return services.database.write(async (sql) => {
    if (rideTracks.length > 0) await saveRides(sql);
    await saveEachTrack(routeTracks, ({ name, segments }) =>
      insertRoute(sql, createRoute(name, segments.flat(), nowMs)),
    );
  });
}
