import type { Fix } from '@/lib/models';

/** Clocks that differ by less than this are taken to agree. */
const MAX_CLOCK_SKEW_MS = 5000;

/** Deliveries of live fixes are equally late, to within this. Cached or replayed ones are not. */
const MAX_LATENCY_JITTER_MS = 2000;

/** A skew is believed once it has held for this long. */
const SKEW_CONFIRMATION_MS = 5000;

/** What to add to the phone's clock and to fix timestamps to get ride time, which never goes back. */
export interface ClockOffsets {
  phoneOffsetMs: number;
  fixOffsetMs: number;
  /** The `fixOffsetMs` that the latest deliveries suggest, and the ride time of the first of them. */
  suspectedSkew: { fixOffsetMs: number; sinceMs: number } | null;
}

export const ZERO_CLOCK_OFFSETS: ClockOffsets = {
  phoneOffsetMs: 0,
  fixOffsetMs: 0,
  suspectedSkew: null,
};

/** If the phone's clock was set back, ride time continues from `latestRideTimeMs`. */
export function alignPhoneClock(
  offsets: ClockOffsets,
  phoneTimeMs: number,
  latestRideTimeMs: number,
): ClockOffsets {
  const lagMs = latestRideTimeMs - phoneTimeMs;
  // Also ends an offset, as when a phone that booted with a stale clock gets the time again.
  if (lagMs <= MAX_CLOCK_SKEW_MS) return { ...offsets, phoneOffsetMs: 0 };
  const isSetBack = lagMs - offsets.phoneOffsetMs > MAX_CLOCK_SKEW_MS;
  return isSetBack ? { ...offsets, phoneOffsetMs: lagMs } : offsets;
}

/** The ride times that a new fix can have: not before `earliestMs`, and not after its delivery. */
interface DeliveryWindow {
  earliestMs: number;
  deliveredAtMs: number;
}

function trackSkew(offsets: ClockOffsets, fixTimeMs: number, nowMs: number): ClockOffsets {
  const { suspectedSkew } = offsets;
  const fixOffsetMs = nowMs - fixTimeMs;
  if (!suspectedSkew || Math.abs(fixOffsetMs - suspectedSkew.fixOffsetMs) > MAX_LATENCY_JITTER_MS) {
    return { ...offsets, suspectedSkew: { fixOffsetMs, sinceMs: nowMs } };
  }
  const isConfirmed = nowMs - suspectedSkew.sinceMs >= SKEW_CONFIRMATION_MS;
  return isConfirmed ? { ...offsets, fixOffsetMs, suspectedSkew: null } : offsets;
}

/**
 * Returns `fixes` in ride time, without those from the future. Deliveries that keep missing
 * `window` by the same amount show that the receiver's clock and the phone's differ by that much.
 */
export function alignFixes(
  previousOffsets: ClockOffsets,
  fixes: readonly Fix[],
  window: DeliveryWindow,
): { offsets: ClockOffsets; fixes: Fix[] } {
  const latestMs = window.deliveredAtMs + MAX_CLOCK_SKEW_MS;
  const newestFixTimeMs = fixes.reduce(
    (max, { timestampMs }) => (timestampMs > max ? timestampMs : max),
    0,
  );
  const newestRideTimeMs = newestFixTimeMs + previousOffsets.fixOffsetMs;
  const offsets =
    newestRideTimeMs >= window.earliestMs && newestRideTimeMs <= latestMs
      ? { ...previousOffsets, suspectedSkew: null }
      : trackSkew(previousOffsets, newestFixTimeMs, window.deliveredAtMs);

  return {
    offsets,
    fixes: fixes
      .map((fix) => ({ ...fix, timestampMs: fix.timestampMs + offsets.fixOffsetMs }))
      .filter((fix) => fix.timestampMs <= latestMs),
  };
}
