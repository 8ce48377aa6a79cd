import type { Ride } from '@/lib/models';
import { getRideState, getTotals, type Recording } from '@/lib/recording/recording';
import type { RecorderState } from './types';

export const IDLE_STATE: RecorderState = {
  rideState: 'idle',
  currentRide: null,
  isInterrupted: false,
  totals: { distanceM: 0, movingTimeS: 0, totalTimeS: 0, maxSpeedMps: 0, avgSpeedMps: 0 },
  speedMps: 0,
  latestFix: null,
  signal: 'searching',
  updateMode: null,
  hasWriteFailure: false,
};

/** The signal is lost after this long without an accepted fix. */
const SIGNAL_TIMEOUT_MS = 10_000;

/** Returns the state for a stored ride; `recording` is null if the ride was stopped. */
export function getRestoredState(ride: Ride, recording: Recording | null): RecorderState {
  const { id, vehicleId, routeId, distanceM, movingTimeS, totalTimeS } = ride;
  const { maxSpeedMps, avgSpeedMps } = ride;
  return {
    ...IDLE_STATE,
    rideState: recording ? getRideState(recording) : 'idle',
    currentRide: { id, vehicleId, routeId },
    isInterrupted: recording !== null,
    totals: { distanceM, movingTimeS, totalTimeS, maxSpeedMps, avgSpeedMps },
  };
}

/** `fixAgeMs` is the time since a fix was accepted, or null if none was since the app started. */
export function getLiveState(
  recording: Recording,
  fixAgeMs: number | null,
): Partial<RecorderState> {
  const figures = { rideState: getRideState(recording), totals: getTotals(recording) };
  if (fixAgeMs === null || recording.phase === 'finished') {
    return { ...figures, signal: 'searching', speedMps: 0, latestFix: null };
  }
  const latestFix = recording.filter.lastFix;
  return fixAgeMs < SIGNAL_TIMEOUT_MS
    ? { ...figures, signal: 'available', speedMps: recording.speedometer.speedMps, latestFix }
    : { ...figures, signal: 'lost', speedMps: 0, latestFix };
}
