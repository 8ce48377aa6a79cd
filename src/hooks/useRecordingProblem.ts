import { useLocationAccess } from './useLocationAccess';
import { useIsRideActive, useRecorder } from './useRecorder';
import type { StartBlocker } from './useRideReadiness';

type RecordingProblem = 'writeFailure' | 'foregroundOnly' | 'noUpdates' | StartBlocker;

/** Returns the most serious threat to the running ride, or null if there is none. */
export function useRecordingProblem(): RecordingProblem | null {
  const isRideActive = useIsRideActive();
  const access = useLocationAccess();
  const isInterrupted = useRecorder((state) => state.isInterrupted);
  const hasWriteFailure = useRecorder((state) => state.hasWriteFailure);
  const updateMode = useRecorder((state) => state.updateMode);

  if (!isRideActive || isInterrupted) return null;
  if (hasWriteFailure) return 'writeFailure';
  if (access && access !== 'granted') return access;
  return updateMode === 'background' ? null : (updateMode ?? 'noUpdates');
}
