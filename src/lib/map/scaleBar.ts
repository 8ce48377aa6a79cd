import { convertToUnit, type LengthUnits } from '@/lib/format/units';

const MAX_BAR_WIDTH = 72;

/** Returns the longest round distance (1, 2 or 5 × 10^n units) that fits the bar, and its width. */
export function getScaleBar(
  metresPerPoint: number,
  units: LengthUnits,
): { count: number; symbol: string; width: number } {
  const maxDistanceM = metresPerPoint * MAX_BAR_WIDTH;
  const unit = maxDistanceM >= units.distance.size ? units.distance : units.shortDistance;
  const maxCount = convertToUnit(maxDistanceM, unit);
  const magnitude = 10 ** Math.floor(Math.log10(maxCount));
  const count = magnitude * ([5, 2].find((step) => step * magnitude <= maxCount) ?? 1);
  return { count, symbol: unit.symbol, width: (count / maxCount) * MAX_BAR_WIDTH };
}
