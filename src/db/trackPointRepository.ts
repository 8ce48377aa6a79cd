import type { SqlDriver, SqlValue } from '@/adapters/types';
import type { TrackPoint } from '@/lib/models';

const COLUMNS = 'seq, segment, timestampMs, lat, lon, accuracyM, speedMps, altitudeM';
const ROW_PLACEHOLDERS = '(?, ?, ?, ?, ?, ?, ?, ?)';
const RIDE_KEY = '(SELECT rideKey FROM rides WHERE id = ?)';

/** Rows per INSERT: few native calls, and far below SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 500;

export async function insertTrackPoints(
  sql: SqlDriver,
  rideId: string,
  points: readonly TrackPoint[],
): Promise<void> {
  for (let startIndex = 0; startIndex < points.length; startIndex += INSERT_BATCH_SIZE) {
    const batch = points.slice(startIndex, startIndex + INSERT_BATCH_SIZE);
    const parameters: SqlValue[] = [rideId];
    for (const { seq, segment, timestampMs, lat, lon, accuracyM, speedMps, altitudeM } of batch) {
      parameters.push(seq, segment, timestampMs, lat, lon, accuracyM, speedMps, altitudeM);
    }
    await sql.run(
      `INSERT INTO trackPoints (rideKey, ${COLUMNS})
       SELECT ${RIDE_KEY}, * FROM (VALUES ${batch.map(() => ROW_PLACEHOLDERS).join(', ')})`,
      parameters,
    );
  }
}

/** Lists a ride's points in order: all of them, or one page of those after `page.afterSeq`. */
export function listTrackPoints(
  sql: SqlDriver,
  rideId: string,
  page = { afterSeq: -1, limit: -1 },
): Promise<TrackPoint[]> {
  return sql.getAll(
    `SELECT ${COLUMNS} FROM trackPoints WHERE rideKey = ${RIDE_KEY} AND seq > ? ORDER BY seq LIMIT ?`,
    [rideId, page.afterSeq, page.limit],
  );
}
