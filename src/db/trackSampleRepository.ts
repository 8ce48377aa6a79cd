import type { SqlDriver } from '@/adapters/types';
import type { TrackSample } from '@/lib/rides/profiles';

/**
 * Lists about `sampleCount` evenly spaced points of a ride, plus both ends of every segment. A
 * shorter track is returned whole. The spacing counts rows, because an imported `seq` may have gaps.
 */
export function listTrackSamples(
  sql: SqlDriver,
  rideId: string,
  sampleCount: number,
): Promise<TrackSample[]> {
  return sql.getAll(
    `WITH points AS NOT MATERIALIZED (
       SELECT * FROM trackPoints WHERE rideKey = (SELECT rideKey FROM rides WHERE id = ?)
     ),
     segmentEnds AS (SELECT min(seq) AS firstSeq, max(seq) AS lastSeq FROM points GROUP BY segment)
     SELECT segment, timestampMs, lat, lon, speedMps, altitudeM
     FROM (SELECT *, row_number() OVER (ORDER BY seq) - 1 AS pointIndex FROM points)
     WHERE pointIndex % (SELECT (count(*) - 1) / CAST(? AS INTEGER) + 1 FROM points) = 0
       OR seq IN (SELECT firstSeq FROM segmentEnds UNION SELECT lastSeq FROM segmentEnds)
     ORDER BY seq`,
    [rideId, sampleCount],
  );
}
