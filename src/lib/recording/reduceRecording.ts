import type { Fix, TrackPoint } from '@/lib/models';
import { MS_PER_SECOND } from '@/lib/time';
import { alignFixes, alignPhoneClock } from './alignClocks';
import { createStopDetector, detectStops, flushStopDetector, type StopResult } from './detectStops';
import { MIN_DETECTED_SPEED_MPS } from './estimateSpeed';
import { EMPTY_FIX_FILTER, filterFix, flushFilter, type FilterResult } from './filterFix';
import { EMPTY_SPEEDOMETER, measureStep } from './measureStep';
import type { Recording, RecordingOptions } from './recording';
import { addMovingTime, appendSteps } from './track';

/** Android may restart the location task's runtime between deliveries; that is no downtime. */
const MIN_DOWNTIME_MS = 60_000;

/** After a longer downtime the phone may have travelled without the vehicle. */
const MAX_JOINED_DOWNTIME_MS = 30 * 60_000;

/** `timestampMs` is the phone's clock at the event. */
export type RecordingEvent =
  | { type: 'fixes'; fixes: readonly Fix[]; timestampMs: number }
  /** Stops the ride at the time of its latest event. */
  | { type: 'finish' }
  /** `tick`: time passed without fixes. `restore`: the app has restarted. */
  | { type: 'tick' | 'pause' | 'resume' | 'restore' | 'stop'; timestampMs: number };

export interface RecordingResult {
  recording: Recording;
  /** The points that the event added to the ride. */
  points: TrackPoint[];
}

/** The functions below change a draft: a shallow copy of the recording, private to one event. */
interface Draft extends RecordingResult {
  options: RecordingOptions;
}

/** `movingTimeS` is the part of the advance that the rider evidently spent moving. */
function advanceClock({ recording }: Draft, timestampMs: number, movingTimeS = 0): void {
  if (recording.isInDowntime) {
    const elapsedMs = timestampMs - recording.clockMs;
    recording.downtimeMs += Math.max(0, elapsedMs - Math.round(movingTimeS * MS_PER_SECOND));
    recording.isInDowntime = false;
  }
  recording.clockMs = Math.max(recording.clockMs, timestampMs);
  if (recording.phase === 'active' && recording.countsStops) {
    recording.track = addMovingTime(recording.track, Infinity, timestampMs);
  }
}

function applyStopResult(draft: Draft, anchorFix: Fix, result: StopResult): void {
  const { recording } = draft;
  const { track, points } = appendSteps(recording.track, anchorFix, result.countedSteps);
  const isAutoPaused = result.detector.isStopped && draft.options.autoPause;
  recording.track = isAutoPaused ? { ...track, isSegmentOpen: false } : track;
  recording.stopDetector = result.detector;
  draft.points.push(...points);
}

function countPendingGap(draft: Draft): void {
  const { stopDetector } = draft.recording;
  if (stopDetector) applyStopResult(draft, stopDetector.anchorFix, flushStopDetector(stopDetector));
}

function closeSegment(draft: Draft): void {
  const { recording } = draft;
  countPendingGap(draft);
  recording.stopDetector = null;
  recording.track = { ...recording.track, isSegmentOpen: false, endFix: null };
}

function applyAcceptedFix(draft: Draft, fix: Fix): void {
  const { recording, options } = draft;
  const thresholdMps = options.autoPause ? options.autoPauseSpeedMps : MIN_DETECTED_SPEED_MPS;
  const { speedometer, step } = measureStep(recording.speedometer, fix, thresholdMps);
  recording.speedometer = speedometer;
  advanceClock(draft, fix.timestampMs, step.durationS);
  if (recording.phase !== 'active') return;

  const { stopDetector } = recording;
  if (stopDetector) applyStopResult(draft, stopDetector.anchorFix, detectStops(stopDetector, step));
  else recording.stopDetector = createStopDetector(fix);

  if (!options.autoPause && !recording.countsStops) {
    // The clock takes over from this fix, so earlier time must be settled now.
    countPendingGap(draft);
    recording.track = addMovingTime(recording.track, 0, fix.timestampMs);
  }
  recording.countsStops = !options.autoPause;
}

/** No line and no speed will join the next fix to the earlier ones. */
function relocate(draft: Draft): void {
  closeSegment(draft);
  draft.recording.speedometer = EMPTY_SPEEDOMETER;
}

function applyFilterResult(draft: Draft, result: FilterResult): void {
  draft.recording.filter = result.filter;
  if (result.isRelocation) relocate(draft);
  for (const fix of result.acceptedFixes) applyAcceptedFix(draft, fix);
}

function applyFix(draft: Draft, fix: Fix): void {
  const { recording } = draft;
  if (fix.timestampMs < recording.activeSinceMs) return;
  if (recording.isInDowntime && fix.timestampMs - recording.clockMs > MAX_JOINED_DOWNTIME_MS) {
    relocate(draft);
    recording.filter = EMPTY_FIX_FILTER;
    recording.activeSinceMs = fix.timestampMs;
  }
  applyFilterResult(draft, filterFix(recording.filter, fix));
}

function applyFixes(draft: Draft, reportedFixes: readonly Fix[], deliveredAtMs: number): void {
  const { recording } = draft;
  const earliestMs = Math.max(recording.activeSinceMs, recording.filter.lastFix?.timestampMs ?? 0);
  const window = { earliestMs, deliveredAtMs };
  const { offsets, fixes } = alignFixes(recording.clockOffsets, reportedFixes, window);
  recording.clockOffsets = offsets;
  fixes.sort((first, second) => first.timestampMs - second.timestampMs);
  for (const fix of fixes) applyFix(draft, fix);
}

function endActivePhase(draft: Draft, phase: Recording['phase'], timestampMs: number): void {
  applyFilterResult(draft, flushFilter(draft.recording.filter));
  closeSegment(draft);
  advanceClock(draft, timestampMs);
  draft.recording.phase = phase;
}

function resumeActivePhase(draft: Draft, timestampMs: number): void {
  const { recording } = draft;
  advanceClock(draft, timestampMs);
  recording.phase = 'active';
  recording.activeSinceMs = timestampMs;
  recording.countsStops = !draft.options.autoPause;
  recording.filter = { ...recording.filter, heldFixes: [] };
  recording.track = addMovingTime(recording.track, 0, timestampMs);
}

function beginDowntime(draft: Draft): void {
  const { recording } = draft;
  // Released later, a fix from before the downtime would be taken for its end.
  applyFilterResult(draft, flushFilter(recording.filter));
  recording.isInDowntime = true;
  // Until the next fix, so that the downtime is measured as a gap even with auto-pause off.
  recording.countsStops = false;
}

function applyEvent(draft: Draft, event: RecordingEvent): void {
  const { recording } = draft;
  if (event.type === 'finish') return endActivePhase(draft, 'finished', recording.clockMs);

  const { clockOffsets, clockMs } = recording;
  recording.clockOffsets = alignPhoneClock(clockOffsets, event.timestampMs, clockMs);
  const timestampMs = event.timestampMs + recording.clockOffsets.phoneOffsetMs;
  switch (event.type) {
    case 'fixes':
      return applyFixes(draft, event.fixes, timestampMs);
    case 'tick':
      if (!recording.isInDowntime) advanceClock(draft, timestampMs);
      return;
    case 'pause':
      return endActivePhase(draft, 'paused', timestampMs);
    case 'stop':
      return endActivePhase(draft, 'finished', timestampMs);
    case 'resume':
      if (recording.phase === 'paused') resumeActivePhase(draft, timestampMs);
      return;
    case 'restore':
      if (timestampMs - recording.clockMs > MIN_DOWNTIME_MS) beginDowntime(draft);
      return;
  }
}

/** Returns the recording after `event`. It reads no clock and leaves its arguments unchanged. */
export function reduceRecording(
  recording: Recording,
  event: RecordingEvent,
  options: RecordingOptions,
): RecordingResult {
  if (recording.phase === 'finished') return { recording, points: [] };
  const draft: Draft = { recording: { ...recording }, points: [], options };
  applyEvent(draft, event);
  return { recording: draft.recording, points: draft.points };
}
