import type { SqlDriver } from '@/adapters/types';
import type { RideSpan } from '@/lib/gpx/rideSpan';
import type { Ride, RideTotals } from '@/lib/models';
import { getRideTitle } from '@/lib/rides/rideTitle';
import { normalizeSearchText } from '@/lib/rides/searchText';
import { MS_PER_SECOND } from '@/lib/time';
import { getFirstRow, insertRow, updateRow } from './rows';

const RIDE_COLUMNS = `id, vehicleId, title, note, startedAt, endedAt, distanceM, movingTimeS,
  totalTimeS, maxSpeedMps, avgSpeedMps, routeId`;

function getSearchText(ride: Pick<Ride, 'title' | 'note' | 'startedAt'>): string {
  return normalizeSearchText(`${getRideTitle(ride)}\n${ride.note ?? ''}`);
}

/** History and odometers count a ride only once `isSaved` is true. */
export function insertRide(
  sql: SqlDriver,
  ride: Ride,
  storage: { isSaved: boolean; thumbnail: string },
): Promise<void> {
  return insertRow(sql, 'rides', {
    ...ride,
    ...storage,
    startedAtMs: Date.parse(ride.startedAt),
    searchText: getSearchText(ride),
  });
}

export function getRide(sql: SqlDriver, rideId: string): Promise<Ride | null> {
  return getFirstRow(sql, `SELECT ${RIDE_COLUMNS} FROM rides WHERE id = ?`, [rideId]);
}

/** Returns the ride that is being recorded or waits on Ride summary. There is at most one. */
export function getUnsavedRide(sql: SqlDriver): Promise<Ride | null> {
  return getFirstRow(sql, `SELECT ${RIDE_COLUMNS} FROM rides WHERE isSaved = 0`);
}

/** Lists the span of every ride that has a track, an unsaved one included. */
export function listRideSpans(sql: SqlDriver): Promise<RideSpan[]> {
  return sql.getAll(`
    SELECT startedAtMs, startedAtMs + totalTimeS * ${MS_PER_SECOND} AS endedAtMs, lat, lon
    FROM rides CROSS JOIN trackPoints ON trackPoints.rideKey = rides.rideKey
    WHERE seq = (SELECT min(seq) FROM trackPoints WHERE rideKey = rides.rideKey)
  `);
}

export type RideChanges = Partial<
  RideTotals & Pick<Ride, 'endedAt' | 'routeId'> & { isSaved: boolean; thumbnail: string }
>;

export function updateRide(sql: SqlDriver, rideId: string, changes: RideChanges): Promise<void> {
  return updateRow(sql, 'rides', rideId, changes);
}

/** Stores the fields of `ride` that the rider can edit. */
export function updateRideDetails(sql: SqlDriver, ride: Ride): Promise<void> {
  const { title, note, vehicleId } = ride;
  return updateRow(sql, 'rides', ride.id, {
    title,
    note,
    vehicleId,
    searchText: getSearchText(ride),
  });
}

/** Deletes a ride with its track points. */
export async function deleteRide(sql: SqlDriver, rideId: string): Promise<void> {
  await sql.run('DELETE FROM rides WHERE id = ?', [rideId]);
}
