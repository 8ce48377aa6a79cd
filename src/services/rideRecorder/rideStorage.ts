import type { SqlDriver } from '@/adapters/types';
import {
  deleteActiveSession,
  getActiveRecording,
  upsertActiveSession,
} from '@/db/activeSessionRepository';
import {
  deleteRide,
  getRide,
  getUnsavedRide,
  insertRide,
  updateRide,
  updateRideDetails,
} from '@/db/rideRepository';
import { insertTrackPoints, listTrackPoints } from '@/db/trackPointRepository';
import { encodeThumbnail } from '@/lib/geo/thumbnail';
import type { Ride, TrackPoint } from '@/lib/models';
import { getTotals, type Recording } from '@/lib/recording/recording';
import { toLocalIsoDateTime } from '@/lib/time';

/** Each function here is one database operation of the recorder. */

export async function readUnsavedRide(
  sql: SqlDriver,
): Promise<{ ride: Ride | null; recording: Recording | null }> {
  return { ride: await getUnsavedRide(sql), recording: await getActiveRecording(sql) };
}

export async function writeStartedRide(
  sql: SqlDriver,
  ride: Pick<Ride, 'id' | 'vehicleId' | 'routeId'>,
  recording: Recording,
): Promise<void> {
  const startedAt = toLocalIsoDateTime(recording.startedAtMs);
  await insertRide(
    sql,
    { ...ride, ...getTotals(recording), title: null, note: null, startedAt, endedAt: startedAt },
    { isSaved: false, thumbnail: '' },
  );
  await upsertActiveSession(sql, ride.id, recording);
}

/** Stores the new points with the totals and the session that include them. */
export async function writeProgress(
  sql: SqlDriver,
  rideId: string,
  recording: Recording,
  points: readonly TrackPoint[],
): Promise<void> {
  await insertTrackPoints(sql, rideId, points);
  const endedAt = toLocalIsoDateTime(recording.clockMs);
  await updateRide(sql, rideId, { ...getTotals(recording), endedAt });
  if (recording.phase === 'finished') {
    const thumbnail = encodeThumbnail(await listTrackPoints(sql, rideId));
    await updateRide(sql, rideId, { thumbnail });
    await deleteActiveSession(sql);
  } else {
    await upsertActiveSession(sql, rideId, recording);
  }
}

export async function writeSavedRide(
  sql: SqlDriver,
  rideId: string,
  details: Pick<Ride, 'title' | 'note'>,
): Promise<void> {
  const ride = await getRide(sql, rideId);
  if (ride === null) return;
  await updateRideDetails(sql, { ...ride, title: details.title, note: details.note });
  await updateRide(sql, rideId, { isSaved: true });
}

export async function deleteUnsavedRide(sql: SqlDriver, rideId: string): Promise<void> {
  // The session still exists if Stop could not be written.
  await deleteActiveSession(sql);
  await deleteRide(sql, rideId);
}
