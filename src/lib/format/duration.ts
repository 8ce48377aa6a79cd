import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@/lib/time';
import type { Measurement } from './numberFormatter';

const MINUTES_PER_HOUR = 60;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a duration as a stopwatch does: "0:07", "48:12", "1:22:40". */
export function formatStopwatch(durationS: number): string {
  const hours = Math.floor(durationS / SECONDS_PER_HOUR);
  const minutes = Math.floor((durationS % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const seconds = padTwoDigits(Math.floor(durationS % SECONDS_PER_MINUTE));
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats a duration in at most five characters: "48:12", then "1:22" with the unit "h". */
export function formatCompactStopwatch(durationS: number): Measurement {
  const text = formatStopwatch(durationS);
  return durationS < SECONDS_PER_HOUR
    ? { value: text, unit: '' }
    : { value: text.slice(0, text.lastIndexOf(':')), unit: 'h' };
}

/** Formats a duration in words: "45 s", "20 min", "1 h 23 min". */
export function formatDuration(durationS: number): string {
  if (durationS < SECONDS_PER_MINUTE) return `${Math.floor(durationS)} s`;
  const totalMinutes = Math.round(durationS / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
