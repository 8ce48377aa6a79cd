import { getDistanceM } from '@/lib/geo/distance';
import type { TrackPoint } from '@/lib/models';
import { MS_PER_SECOND } from '@/lib/time';

export type TrackSample = Omit<TrackPoint, 'seq' | 'accuracyM'>;

/** One value of a profile, at its distance from the start of the ride. */
export interface ProfilePoint {
  distanceM: number;
  value: number;
}

/** Few enough that GPS noise averages out, and enough to fill the width of a phone. */
const BUCKET_COUNT = 90;

/** Averages `points` within each of `BUCKET_COUNT` equal stretches of the ride. */
function averageInBuckets(points: ProfilePoint[], totalDistanceM: number): ProfilePoint[] {
  const buckets: ProfilePoint[][] = Array.from({ length: BUCKET_COUNT + 1 }, () => []);
  for (const point of points) {
    buckets[Math.round((point.distanceM / totalDistanceM) * BUCKET_COUNT)].push(point);
  }
  return buckets.flatMap((bucket, index) =>
    bucket.length === 0
      ? []
      : {
          distanceM: (index / BUCKET_COUNT) * totalDistanceM,
          value: bucket.reduce((sum, point) => sum + point.value, 0) / bucket.length,
        },
  );
}

/** Returns speed (m/s) and elevation (m) over distance. A profile without data is empty. */
export function createProfiles(samples: readonly TrackSample[]): {
  speeds: ProfilePoint[];
  elevations: ProfilePoint[];
} {
  const speeds: ProfilePoint[] = [];
  const elevations: ProfilePoint[] = [];
  let distanceM = 0;
  samples.forEach((sample, index) => {
    const previous = samples[index - 1];
    if (previous?.segment === sample.segment && sample.timestampMs > previous.timestampMs) {
      const stepM = getDistanceM(previous, sample);
      const stepS = (sample.timestampMs - previous.timestampMs) / MS_PER_SECOND;
      distanceM += stepM;
      // Android reports an unknown speed as 0, so 0 falls back to the positions as null does.
      speeds.push({ distanceM, value: sample.speedMps || stepM / stepS });
    }
    if (sample.altitudeM !== null) elevations.push({ distanceM, value: sample.altitudeM });
  });

  if (distanceM === 0) return { speeds: [], elevations: [] };
  return {
    speeds: averageInBuckets(speeds, distanceM),
    elevations: averageInBuckets(elevations, distanceM),
  };
}
