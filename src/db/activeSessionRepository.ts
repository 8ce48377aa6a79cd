import type { SqlDriver } from '@/adapters/types';
import { getRideState, type Recording } from '@/lib/recording/recording';
import { getFirstRow } from './rows';

/** Returns the state of the ride that is being recorded, or null after Stop. */
export async function getActiveRecording(sql: SqlDriver): Promise<Recording | null> {
  const row = await getFirstRow<{ recording: string }>(sql, 'SELECT recording FROM activeSession');
  return row && JSON.parse(row.recording);
}

export async function upsertActiveSession(
  sql: SqlDriver,
  rideId: string,
  recording: Recording,
): Promise<void> {
  await sql.run(
    `INSERT OR REPLACE INTO activeSession (singletonKey, rideId, state, lastPointAtMs, recording)
     VALUES (1, ?, ?, ?, ?)`,
    [
      rideId,
      getRideState(recording),
      recording.filter.lastFix?.timestampMs ?? null,
      JSON.stringify(recording),
    ],
  );
}

export async function deleteActiveSession(sql: SqlDriver): Promise<void> {
  await sql.run('DELETE FROM activeSession');
}
