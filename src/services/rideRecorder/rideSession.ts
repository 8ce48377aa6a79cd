import type { Database } from '@/db/database';
import type { TrackPoint } from '@/lib/models';
import type { Recording, RecordingOptions } from '@/lib/recording/recording';
import { reduceRecording, type RecordingEvent } from '@/lib/recording/reduceRecording';
import { writeProgress } from './rideStorage';

/** One ride in memory, which runs ahead of the database for as long as writes fail. */
export interface RideSession {
  getRecording(): Recording;
  applyEvent(event: RecordingEvent, options: RecordingOptions): void;
  /** Commits all that the events changed. After a rejection, the next call includes it again. */
  commit(): Promise<void>;
}

/** No event may be applied while a commit is in progress. */
export function createRideSession(
  database: Database,
  rideId: string,
  storedRecording: Recording,
): RideSession {
  let recording = storedRecording;
  let committedRecording = storedRecording;
  let uncommittedPoints: TrackPoint[] = [];

  return {
    getRecording: () => recording,
    applyEvent(event, options) {
      const result = reduceRecording(recording, event, options);
      recording = result.recording;
      for (const point of result.points) uncommittedPoints.push(point);
    },
    async commit() {
      if (recording === committedRecording) return;
      await database.write((sql) => writeProgress(sql, rideId, recording, uncommittedPoints));
      committedRecording = recording;
      uncommittedPoints = [];
    },
  };
}
