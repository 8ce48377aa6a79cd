import type { SqlDriver } from '@/adapters/types';
import type { RideSpan } from '@/lib/gpx/rideSpan';
import { MS_PER_SECOND } from '@/lib/time';

/** Lists the span of every ride that has a track, an unsaved one included. */
export function listRideSpans(sql: SqlDriver): Promise<RideSpan[]> {
  return sql.getAll(`
    SELECT startedAtMs, startedAtMs + totalTimeS * ${MS_PER_SECOND} AS endedAtMs, lat, lon
    FROM rides CROSS JOIN trackPoints ON trackPoints.rideKey = rides.rideKey
    WHERE seq = (SELECT min(seq) FROM trackPoints WHERE rideKey = rides.rideKey)
  `);
}
