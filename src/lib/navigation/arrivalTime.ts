import type { RideTotals } from '@/lib/models';
import { MS_PER_SECOND } from '@/lib/time';

/** Over less moving time than this, the average mostly reflects pulling away. */
const MIN_MOVING_TIME_S = 15;
/** A lower average gives an estimate of days. */
const MIN_AVERAGE_SPEED_MPS = 1;

/** Extrapolates the ride's average moving speed. Returns null until there is a usable average. */
export function estimateArrivalMs(
  remainingM: number,
  { movingTimeS, avgSpeedMps }: Pick<RideTotals, 'movingTimeS' | 'avgSpeedMps'>,
  nowMs: number,
): number | null {
  if (movingTimeS < MIN_MOVING_TIME_S || avgSpeedMps < MIN_AVERAGE_SPEED_MPS) return null;
  return nowMs + (remainingM / avgSpeedMps) * MS_PER_SECOND;
}
