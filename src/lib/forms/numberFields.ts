import { z } from 'zod';
import { joinMeasurement, type NumberFormatter } from '@/lib/format/numberFormatter';
import { type LoneSeparatorRole, parseDecimal } from '@/lib/format/parseDecimal';
import { convertFromUnit, convertToUnit, type Unit } from '@/lib/format/units';
import { MAX_FUEL_VOLUME_L, MAX_ODOMETER_M } from '@/lib/vehicles/limits';
import { type FormField, keepStoredValue } from './formField';

/** Above any bill for a vehicle in any currency. */
export const MAX_COST = 1_000_000_000;

interface NumberRules {
  /** The unit of the text. Omitted for a number that is stored as typed. */
  unit?: Unit;
  maxFractionDigits: number;
  /** Shows a stored fraction with all its digits: "14.50". */
  padsFraction?: boolean;
  loneSeparatorRole: LoneSeparatorRole;
  /** Receives the value in the stored unit. */
  isInRange(value: number): boolean;
  /** Shown for text that is not a number in range. */
  errorMessage: string;
}

const UNITLESS: Unit = { symbol: '', size: 1 };

/** Creates a field that yields a number in the stored unit, or null for blank text. */
export function createOptionalNumberField(
  formatter: NumberFormatter,
  storedValue: number | null,
  {
    unit = UNITLESS,
    maxFractionDigits,
    padsFraction,
    loneSeparatorRole,
    isInRange,
    errorMessage,
  }: NumberRules,
): FormField<number | null> {
  const initialText =
    storedValue === null
      ? ''
      : formatter.formatInput(convertToUnit(storedValue, unit), maxFractionDigits, padsFraction);

  const schema = z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const displayValue = parseDecimal(text, loneSeparatorRole);
    const value = displayValue === null ? null : convertFromUnit(displayValue, unit);
    if (value !== null && isInRange(value)) return value;
    context.addIssue(errorMessage);
    return z.NEVER;
  });

  return keepStoredValue(storedValue, initialText, schema);
}

/** Like `createOptionalNumberField`, but blank text is an error. */
export function createNumberField(
  formatter: NumberFormatter,
  storedValue: number | null,
  rules: NumberRules,
): FormField<number> {
  const { initialText, schema } = createOptionalNumberField(formatter, storedValue, rules);
  return { initialText, schema: schema.pipe(z.number({ error: rules.errorMessage })) };
}

/** Returns the rules of an odometer reading: whole kilometres or miles, stored in metres. */
export function getOdometerRules(formatter: NumberFormatter): NumberRules {
  const maximumText = joinMeasurement(formatter.formatOdometer(MAX_ODOMETER_M));
  return {
    unit: formatter.units.distance,
    maxFractionDigits: 0,
    loneSeparatorRole: 'thousands',
    isInRange: (readingM) => readingM <= MAX_ODOMETER_M,
    errorMessage: `Enter a reading from 0 to ${maximumText}.`,
  };
}

export function createOdometerField(
  formatter: NumberFormatter,
  storedM: number | null,
): FormField<number> {
  return createNumberField(formatter, storedM, getOdometerRules(formatter));
}

/** Returns the rules of a fuel volume: litres or gallons, stored in litres. */
export function getVolumeRules(formatter: NumberFormatter): NumberRules {
  const unit = formatter.units.volume;
  // Rounded down, so that the limit in the message is itself valid.
  const maxVolume = Math.floor(convertToUnit(MAX_FUEL_VOLUME_L, unit));
  return {
    unit,
    maxFractionDigits: 3,
    loneSeparatorRole: 'decimal',
    isInRange: (volumeL) => volumeL > 0 && volumeL <= MAX_FUEL_VOLUME_L,
    errorMessage: `Enter more than 0, up to ${formatter.formatNumber(maxVolume)} ${unit.symbol}.`,
  };
}

export function createCostField(
  formatter: NumberFormatter,
  storedCost: number | null,
): FormField<number | null> {
  // In a currency with three decimals, such as the Kuwaiti dinar, "4.250" is not 4250.
  const hasThreeDecimals = /\p{Nd}{3}/u.test(formatter.formatCost(0));
  return createOptionalNumberField(formatter, storedCost, {
    maxFractionDigits: hasThreeDecimals ? 3 : 2,
    padsFraction: true,
    loneSeparatorRole: hasThreeDecimals ? 'decimal' : 'thousands',
    isInRange: (cost) => cost <= MAX_COST,
    errorMessage: `Enter a cost from 0 to ${formatter.formatNumber(MAX_COST)}.`,
  });
}
