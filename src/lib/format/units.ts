import type { Settings } from '@/lib/settings';
import { SECONDS_PER_HOUR } from '@/lib/time';

export const METRES_PER_KILOMETRE = 1000;
export const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;

/** A display unit: its symbol, and its size in the stored unit (metres, m/s or litres). */
export interface Unit {
  symbol: string;
  size: number;
}

export interface LengthUnits {
  distance: Unit;
  /** For elevation, accuracy and the distance to a near turn. */
  shortDistance: Unit;
  speed: Unit;
}

export const LENGTH_UNITS: Record<Settings['units'], LengthUnits> = {
  metric: {
    distance: { symbol: 'km', size: METRES_PER_KILOMETRE },
    shortDistance: { symbol: 'm', size: 1 },
    speed: { symbol: 'km/h', size: METRES_PER_KILOMETRE / SECONDS_PER_HOUR },
  },
  imperial: {
    distance: { symbol: 'mi', size: METRES_PER_MILE },
    shortDistance: { symbol: 'ft', size: METRES_PER_FOOT },
    speed: { symbol: 'mph', size: METRES_PER_MILE / SECONDS_PER_HOUR },
  },
};

export const VOLUME_UNITS: Record<Settings['volumeUnit'], Unit> = {
  litre: { symbol: 'L', size: 1 },
  usGallon: { symbol: 'gal', size: 3.785411784 },
  ukGallon: { symbol: 'gal', size: 4.54609 },
};

export function convertToUnit(storedValue: number, unit: Unit): number {
  return storedValue / unit.size;
}

export function convertFromUnit(displayValue: number, unit: Unit): number {
  return displayValue * unit.size;
}

/** Converts a consumption above 0 L/100 km to `consumptionUnit`. */
export function convertConsumption(
  litresPer100Km: number,
  consumptionUnit: Settings['consumptionUnit'],
): number {
  const metresPerLitre = (100 * METRES_PER_KILOMETRE) / litresPer100Km;
  switch (consumptionUnit) {
    case 'litresPer100Km':
      return litresPer100Km;
    case 'kmPerLitre':
      return metresPerLitre / METRES_PER_KILOMETRE;
    case 'usMpg':
      return (metresPerLitre * VOLUME_UNITS.usGallon.size) / METRES_PER_MILE;
    case 'ukMpg':
      return (metresPerLitre * VOLUME_UNITS.ukGallon.size) / METRES_PER_MILE;
  }
}

export const CONSUMPTION_SYMBOLS: Record<Settings['consumptionUnit'], string> = {
  litresPer100Km: 'L/100 km',
  kmPerLitre: 'km/L',
  usMpg: 'mpg',
  ukMpg: 'mpg',
};
