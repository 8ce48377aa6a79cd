import { MS_PER_SECOND } from '@/lib/time';

const RECENTER_DELAY_S = 10;

export interface RecenterCountdown {
  restart(): void;
  finish(): void;
}

/** `onChange` receives the seconds left, and null when the countdown finishes. */
export function createRecenterCountdown(
  onChange: (remainingS: number | null) => void,
): RecenterCountdown {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function countFrom(remainingS: number): void {
    clearTimeout(timer);
    if (remainingS > 0) timer = setTimeout(() => countFrom(remainingS - 1), MS_PER_SECOND);
    onChange(remainingS > 0 ? remainingS : null);
  }

  return { restart: () => countFrom(RECENTER_DELAY_S), finish: () => countFrom(0) };
}
