import type { UnitSettings } from '@/lib/settings';
import type { Locale } from './locale';
import {
  CONSUMPTION_SYMBOLS,
  convertConsumption,
  convertToUnit,
  LENGTH_UNITS,
  type LengthUnits,
  type Unit,
  VOLUME_UNITS,
} from './units';

/** A formatted quantity, split so that the unit can be drawn smaller than the value. */
export interface Measurement {
  value: string;
  unit: string;
}

export interface NumberFormatter {
  units: LengthUnits & { volume: Unit };
  /** Empty when the phone's region has no currency. */
  currencySymbol: string;
  formatNumber(value: number, fractionDigits?: number): string;
  /** Formats a form field's text: no grouping, Latin digits, and by default no trailing zeros. */
  formatInput(value: number, maxFractionDigits: number, padsFraction?: boolean): string;
  /** One decimal below 1,000 units, none from there. */
  formatDistance(distanceM: number): Measurement;
  /** Rounded to the nearest unit. */
  formatOdometer(distanceM: number): Measurement;
  formatShortDistance(distanceM: number): Measurement;
  formatSpeed(speedMps: number, fractionDigits?: number): Measurement;
  formatVolume(volumeL: number): Measurement;
  formatConsumption(litresPer100Km: number): Measurement;
  formatCost(cost: number): string;
}

/** The smallest distance, in display units, that rounds to 1,000.0 at one decimal. */
const WHOLE_DISTANCE_THRESHOLD = 999.95;

export function joinMeasurement({ value, unit }: Measurement): string {
  return unit === '' ? value : `${value} ${unit}`;
}

/** Returns "1 ride" or "2 rides", with `count` in the rider's locale. */
export function formatCount(formatter: NumberFormatter, count: number, noun: string): string {
  return `${formatter.formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function createNumberFormatter(locale: Locale, settings: UnitSettings): NumberFormatter {
  const units = { ...LENGTH_UNITS[settings.units], volume: VOLUME_UNITS[settings.volumeUnit] };
  // Constructing an Intl.NumberFormat is a slow native call in Hermes, so each is built once.
  const formatsByFractionDigits: Intl.NumberFormat[] = [];
  const costFormat = new Intl.NumberFormat(
    locale.languageTag,
    locale.currencyCode
      ? { style: 'currency', currency: locale.currencyCode }
      : { minimumFractionDigits: 2, maximumFractionDigits: 2 },
  );
  const decimalSeparator = formatNumber(0.5, 1).includes(',') ? ',' : '.';

  function formatNumber(value: number, fractionDigits = 0): string {
    formatsByFractionDigits[fractionDigits] ??= new Intl.NumberFormat(locale.languageTag, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    return formatsByFractionDigits[fractionDigits].format(value);
  }

  function formatInUnit(storedValue: number, unit: Unit, fractionDigits = 0): Measurement {
    const value = formatNumber(convertToUnit(storedValue, unit), fractionDigits);
    return { value, unit: unit.symbol };
  }

  return {
    units,
    currencySymbol: costFormat.format(0).replace(/[\p{Nd}\s.,]/gu, ''),
    formatNumber,
    formatInput: (value, maxFractionDigits, padsFraction = false) => {
      const paddedText = value.toFixed(maxFractionDigits);
      const keepsZeros = padsFraction && !Number.isInteger(value);
      return (keepsZeros ? paddedText : String(Number(paddedText))).replace('.', decimalSeparator);
    },
    formatDistance: (distanceM) => {
      const hasDecimal = convertToUnit(distanceM, units.distance) < WHOLE_DISTANCE_THRESHOLD;
      return formatInUnit(distanceM, units.distance, hasDecimal ? 1 : 0);
    },
    formatOdometer: (distanceM) => formatInUnit(distanceM, units.distance),
    formatShortDistance: (distanceM) => formatInUnit(distanceM, units.shortDistance),
    formatSpeed: (speedMps, fractionDigits) => formatInUnit(speedMps, units.speed, fractionDigits),
    formatVolume: (volumeL) => formatInUnit(volumeL, units.volume, 1),
    formatConsumption: (litresPer100Km) => ({
      value: formatNumber(convertConsumption(litresPer100Km, settings.consumptionUnit), 1),
      unit: CONSUMPTION_SYMBOLS[settings.consumptionUnit],
    }),
    formatCost: (cost) => costFormat.format(cost),
  };
}
