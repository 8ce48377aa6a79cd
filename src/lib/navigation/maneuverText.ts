import type { Measurement, NumberFormatter } from '@/lib/format/numberFormatter';
import { convertToUnit, type LengthUnits, type Unit } from '@/lib/format/units';
import type { ManeuverKind } from './guidance';

export const MANEUVER_LABELS: Record<ManeuverKind, string> = {
  left: 'Turn left',
  right: 'Turn right',
  'slight-left': 'Bear left',
  'slight-right': 'Bear right',
  'u-turn': 'Make a U-turn',
  finish: 'Finish',
};

/** Limits and steps in metres or feet. Coarse steps keep the digits readable at a glance. */
const FINE_STEP = 10;
const MAX_FINE_DISTANCE = 300;
const COARSE_STEP = 50;
const MAX_SHORT_DISTANCE = 950;
/** In kilometres or miles. */
const MAX_DISTANCE_WITH_DECIMAL = 9.95;

const SPOKEN_UNITS: Record<string, string> = {
  m: 'metres',
  km: 'kilometres',
  ft: 'feet',
  mi: 'miles',
};

interface RoundedDistance {
  value: number;
  unit: Unit;
  fractionDigits: number;
}

function roundDistance(distanceM: number, units: LengthUnits): RoundedDistance {
  const shortValue = convertToUnit(distanceM, units.shortDistance);
  const step = shortValue <= MAX_FINE_DISTANCE ? FINE_STEP : COARSE_STEP;
  const roundedShortValue = Math.round(shortValue / step) * step;
  if (roundedShortValue <= MAX_SHORT_DISTANCE) {
    return { value: roundedShortValue, unit: units.shortDistance, fractionDigits: 0 };
  }
  const value = convertToUnit(distanceM, units.distance);
  const fractionDigits = value < MAX_DISTANCE_WITH_DECIMAL ? 1 : 0;
  return { value: Number(value.toFixed(fractionDigits)), unit: units.distance, fractionDigits };
}

/** Formats a distance ahead: "40 m", "350 m", "1.2 km", "31 km". */
export function formatDistanceAhead(distanceM: number, formatter: NumberFormatter): Measurement {
  const { value, unit, fractionDigits } = roundDistance(distanceM, formatter.units);
  return { value: formatter.formatNumber(value, fractionDigits), unit: unit.symbol };
}

/** Formats a distance for an English voice, whatever the phone's locale: "200 metres". */
export function formatSpokenDistance(distanceM: number, units: LengthUnits): string {
  const { value, unit } = roundDistance(distanceM, units);
  const unitName = SPOKEN_UNITS[unit.symbol];
  return `${value} ${value === 1 ? unitName.replace(/s$/, '') : unitName}`;
}
