import type { UseQueryResult } from '@tanstack/react-query';
import { getRide } from '@/db/rideRepository';
import { listTrackSamples } from '@/db/trackSampleRepository';
import type { Ride } from '@/lib/models';
import type { TrackSample } from '@/lib/rides/profiles';
import { useDatabaseQuery } from './useDatabaseQuery';

/** How many points are read: enough for a map card and profiles, or for zooming in to streets. */
const SAMPLE_COUNTS = { overview: 1500, detailed: 15_000 };

export function useRide(rideId: string): UseQueryResult<Ride | null> {
  return useDatabaseQuery(['ride', rideId], (sql) => getRide(sql, rideId));
}

export function useTrackSamples(
  rideId: string,
  detail: keyof typeof SAMPLE_COUNTS,
): UseQueryResult<TrackSample[]> {
  return useDatabaseQuery(
    ['trackSamples', rideId, detail],
    (sql) => listTrackSamples(sql, rideId, SAMPLE_COUNTS[detail]),
    { isImmutable: true },
  );
}
