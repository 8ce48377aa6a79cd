import type { Measurement, NumberFormatter } from '@/lib/format/numberFormatter';
import { convertToUnit } from '@/lib/format/units';

/** The range is an estimate, so it is shown in steps of this many kilometres or miles. */
const RANGE_STEP = 5;

/** Stands for a figure that the log does not determine. */
const UNKNOWN_FIGURE = '–';

export function formatAverageConsumption(
  formatter: NumberFormatter,
  litresPer100Km: number | null,
): Measurement | string {
  return litresPer100Km === null ? UNKNOWN_FIGURE : formatter.formatConsumption(litresPer100Km);
}

/** Returns "~140 km". Rounds down, so that the figure does not promise more than the estimate. */
export function formatRange(formatter: NumberFormatter, rangeM: number): Measurement {
  const { distance } = formatter.units;
  const steppedRange = Math.floor(convertToUnit(rangeM, distance) / RANGE_STEP) * RANGE_STEP;
  return { value: `~${formatter.formatNumber(steppedRange)}`, unit: distance.symbol };
}

/** Returns the cost of one kilometre or mile. */
export function formatCostPerDistance(
  formatter: NumberFormatter,
  costPerMetre: number | null,
): string {
  if (costPerMetre === null) return UNKNOWN_FIGURE;
  return formatter.formatCost(costPerMetre * formatter.units.distance.size);
}
