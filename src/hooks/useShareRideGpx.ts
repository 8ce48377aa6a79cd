import { listTrackPoints } from '@/db/trackPointRepository';
import { writeGpx } from '@/lib/gpx/writeGpx';
import type { Ride } from '@/lib/models';
import { getRideTitle } from '@/lib/rides/rideTitle';
import { shareTextFile } from '@/services/textFiles';
import { type Action, useAction } from './useAction';
import { useServices } from './useServices';
import { useShowSnackbar } from './useShowSnackbar';

/** Opens the share sheet with a ride as a GPX file. */
export function useShareRideGpx(): Action<Ride> {
  const { adapters, database } = useServices();
  const showSnackbar = useShowSnackbar();
  return useAction(
    async (ride: Ride) => {
      const points = await database.read((sql) => listTrackPoints(sql, ride.id));
      if (points.length === 0) return showSnackbar('This ride has no track to share.');
      await shareTextFile(adapters.files, {
        stem: `${ride.startedAt.split('T')[0]} ${getRideTitle(ride)}`,
        extension: 'gpx',
        mimeType: 'application/gpx+xml',
        text: writeGpx(ride, points),
      });
    },
    { failureMessage: 'The GPX file could not be shared. Check your free storage and try again.' },
  );
}
