import type { Fix, RideTotals, TrackPoint } from '@/lib/models';
import { getTotals, startRecording, type RecordingOptions } from './recording';
import { reduceRecording } from './reduceRecording';

/** Returns the ride that the recorder makes of `fixes`, from the earliest to the latest of them. */
export function replayFixes(
  fixes: readonly Fix[],
  options: RecordingOptions,
): { points: TrackPoint[]; totals: RideTotals } {
  const timestampsMs = fixes.map((fix) => fix.timestampMs).filter(Number.isFinite);
  const firstTimestampMs = timestampsMs[0] ?? 0;
  const startedAtMs = timestampsMs.reduce((min, next) => Math.min(min, next), firstTimestampMs);
  const endedAtMs = timestampsMs.reduce((max, next) => Math.max(max, next), firstTimestampMs);

  const ridden = reduceRecording(
    startRecording(startedAtMs, options),
    { type: 'fixes', fixes, timestampMs: endedAtMs },
    options,
  );
  const stopped = reduceRecording(
    ridden.recording,
    { type: 'stop', timestampMs: endedAtMs },
    options,
  );
  return { points: ridden.points.concat(stopped.points), totals: getTotals(stopped.recording) };
}
