import type { RideState, RideTotals } from '@/lib/models';
import type { Settings } from '@/lib/settings';
import { MS_PER_SECOND } from '@/lib/time';
import { type ClockOffsets, ZERO_CLOCK_OFFSETS } from './alignClocks';
import type { StopDetector } from './detectStops';
import { EMPTY_FIX_FILTER, type FixFilter } from './filterFix';
import { EMPTY_SPEEDOMETER, type Speedometer } from './measureStep';
import { createTrack, type Track } from './track';

export type RecordingOptions = Pick<Settings, 'autoPause' | 'autoPauseSpeedMps'>;

/**
 * All that is needed to continue a ride. Its size does not grow with the ride. It is stored as JSON
 * in the active session, so a change to its shape needs a database migration.
 */
export interface Recording {
  phase: 'active' | 'paused' | 'finished';
  startedAtMs: number;
  /** The time of Start or of the last Resume. Older fixes are dropped. */
  activeSinceMs: number;
  /** The latest time that any event has carried. */
  clockMs: number;
  clockOffsets: ClockOffsets;
  /** The app was not running from `clockMs` on, and nothing has happened since. */
  isInDowntime: boolean;
  /** Time in which the app was not running. It is no part of the total time. */
  downtimeMs: number;
  /** Auto-pause is off, so moving time follows the clock instead of the steps. */
  countsStops: boolean;
  filter: FixFilter;
  speedometer: Speedometer;
  /** Null until the first fix after Start, Resume or a relocation. */
  stopDetector: StopDetector | null;
  track: Track;
}

export function startRecording(startedAtMs: number, options: RecordingOptions): Recording {
  return {
    phase: 'active',
    startedAtMs,
    activeSinceMs: startedAtMs,
    clockMs: startedAtMs,
    clockOffsets: ZERO_CLOCK_OFFSETS,
    isInDowntime: false,
    downtimeMs: 0,
    countsStops: !options.autoPause,
    filter: EMPTY_FIX_FILTER,
    speedometer: EMPTY_SPEEDOMETER,
    stopDetector: null,
    track: createTrack(startedAtMs),
  };
}

export function getRideState({ phase, stopDetector, countsStops }: Recording): RideState {
  if (phase === 'finished') return 'idle';
  if (phase === 'paused') return 'paused';
  return stopDetector?.isStopped && !countsStops ? 'autoPaused' : 'recording';
}

/**
 * The average never exceeds the maximum. Where it would, as after a fast gap, a finished ride raises
 * its maximum; a running ride caps its average, because the first seconds give no reliable one.
 */
export function getTotals(recording: Recording): RideTotals {
  const { phase, track, startedAtMs, clockMs, downtimeMs } = recording;
  const movingTimeS = track.movingTimeMs / MS_PER_SECOND;
  const meanSpeedMps = movingTimeS > 0 ? track.distanceM / movingTimeS : 0;
  const maxSpeedMps = Math.max(track.maxSpeedMps, phase === 'finished' ? meanSpeedMps : 0);
  return {
    distanceM: track.distanceM,
    movingTimeS,
    totalTimeS: Math.max(movingTimeS, (clockMs - startedAtMs - downtimeMs) / MS_PER_SECOND),
    maxSpeedMps,
    avgSpeedMps: Math.min(meanSpeedMps, maxSpeedMps),
  };
}
